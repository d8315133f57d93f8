import { randomUUID } from 'node:crypto';

import type { Dog } from '../../domain/dog';

export function buildDog(ownerId: string, overrides: Partial<Dog> = {}): Dog {
  return {
    id: randomUUID(),
    ownerId,
    name: 'Canela',
    breed: 'Mestiza',
    birthDate: '2022-03-15',
    size: 'small',
    weightKg: 8,
    photoUrl: null,
    medication: '',
    diet: '',
    routine: '',
    vaccines: '',
    temperament: '',
    vet: '',
    emergencyContact: '',
    archived: false,
    ...overrides,
  };
}
