import type { Dog } from '../../domain/dog';
import { addDays, toDay } from '../../domain/time';
import { uploadIllustration } from '../factories/photos';
import { createDog, createUser, type OwnerClient, type UserOptions } from '../factories/users';
import { createRandom, getCyclicItem } from '../random';
import type { LocalServer } from '../server/localServer';
import { generatePerson } from './people';

const DOG_NAMES =
  'Frida Taco Luna Churro Nala Pancho Kira Mole Lola Rocky Maya Chispa Tomasa'.split(' ');

const BREEDS: Partial<Dog>[] = [
  { breed: 'Mestizo', size: 'medium', weightKg: 17 },
  { breed: 'Chihuahua', size: 'small', weightKg: 2.8 },
  { breed: 'Labrador', size: 'large', weightKg: 31 },
  { breed: 'Schnauzer', size: 'small', weightKg: 7.5 },
  { breed: 'Border collie', size: 'medium', weightKg: 19 },
];

/** Creates an owner and their dogs. A dog's `variant` selects its illustration. */
export async function seedOwner(
  server: LocalServer,
  person: UserOptions,
  dogs: (Partial<Dog> & { variant: number })[],
): Promise<OwnerClient> {
  const owner: OwnerClient = { ...(await createUser(server, person)), dogs: [] };
  const today = toDay(server.context.clock.now());

  for (const { variant, ...dog } of dogs) {
    const photoUrl = await uploadIllustration(server, owner.id, { kind: 'dog', variant });
    const birthDate = addDays(today, -createRandom(variant).pickInteger(400, 3500));
    owner.dogs.push(await createDog(server, owner.id, { photoUrl, birthDate, ...dog }));
  }
  return owner;
}

export function seedGeneratedOwner(server: LocalServer, index: number): Promise<OwnerClient> {
  return seedOwner(server, generatePerson(index, createRandom(index)), [
    {
      ...getCyclicItem(BREEDS, index),
      name: getCyclicItem(DOG_NAMES, index),
      routine: 'Sale temprano y antes de dormir. Come a las 8:00 y a las 19:00.',
      variant: index,
    },
  ]);
}
