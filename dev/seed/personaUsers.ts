import { addDays, listDays, toDay } from '../../domain/time';
import { ADDRESSES } from '../factories/addresses';
import { createCaregiver, DEFAULT_SERVICES } from '../factories/caregivers';
import { createOperator } from '../factories/users';
import type { LocalServer } from '../server/localServer';
import { seedOwner } from './owners';
import { PERSONAS } from './personas';

export type PersonaUsers = Awaited<ReturnType<typeof seedPersonaUsers>>;

export async function seedPersonaUsers(server: LocalServer) {
  const today = toDay(server.context.clock.now());
  const operator = await createOperator(server, {
    ...PERSONAS.operator,
    phone: '55 5555 0201',
    variant: 205,
  });

  const owner = await seedOwner(
    server,
    { ...PERSONAS.owner, home: ADDRESSES.condesa, variant: 201 },
    [
      {
        variant: 0,
        name: 'Canela',
        medication: 'Media tableta para la alergia con la cena.',
        diet: 'Una taza de croquetas a las 8:00 y otra a las 19:00. Nada de pollo.',
        routine: 'Dos paseos al día. Duerme en su cobija amarilla.',
        vaccines: 'Rabia y séxtuple al corriente.',
        temperament: 'Sociable. Le asustan los cohetes.',
        vet: 'Dra. Solís, 55 5555 0301',
        emergencyContact: 'Marta, mi hermana, 55 5555 0302',
      },
    ],
  );

  const twoDogOwner = await seedOwner(
    server,
    { ...PERSONAS.twoDogOwner, phone: '55 5555 0202', home: ADDRESSES.delValle, variant: 202 },
    [
      {
        variant: 1,
        name: 'Bruno',
        breed: 'Labrador',
        size: 'large',
        weightKg: 32,
        routine: 'Necesita correr en la mañana.',
      },
      { variant: 3, name: 'Pulga', breed: 'Jack Russell', weightKg: 6 },
    ],
  );

  const host = await createCaregiver(server, {
    ...PERSONAS.host,
    operator,
    variant: 1,
    bio: 'Soy traductora y trabajo desde mi depa en la Narvarte. Cuido perros desde hace seis años: duermen en la sala, salimos tres veces al día y te mando fotos de todo.',
    services: { homeCapacity: 4 },
    availableDays: listDays(today, addDays(today, 365)),
  });

  const walker = await createCaregiver(server, {
    ...PERSONAS.walker,
    operator,
    variant: 204,
    phone: '55 5555 0204',
    home: ADDRESSES.roma,
    bio: 'Paseo perros por la Roma y la Condesa desde hace cuatro años. Nada de manadas: salgo solo con los tuyos y a su ritmo.',
    homeFacts: null,
    services: {
      rates: { boarding: null, daycare: null, walk: DEFAULT_SERVICES.rates.walk },
      walkAreas: ['09014', '09015'],
    },
    availableDays: [],
  });

  return { operator, owner, twoDogOwner, host, walker };
}
