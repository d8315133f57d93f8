import type { BoroughId } from '../../domain/boroughs';
import { SLEEPING_AREAS, type HomeFacts, type VerificationStatus } from '../../domain/caregiver';
import type { SizeRates } from '../../domain/price';
import { addDays, getWeekdayIndex, listDays, toDay, type Day } from '../../domain/time';
import { createCaregiver } from '../factories/caregivers';
import type { UserClient } from '../factories/users';
import { createRandom, type Random } from '../random';
import type { LocalServer } from '../server/localServer';
import { generatePerson } from './people';
import { generateBio } from './texts';

const CENTRAL_BOROUGHS: BoroughId[] = ['09014', '09015'];

function generateRates(smallPesos: number, stepPesos: number): SizeRates {
  return {
    small: smallPesos * 100,
    medium: (smallPesos + stepPesos) * 100,
    large: (smallPesos + 2 * stepPesos) * 100,
  };
}

function generateServices(borough: BoroughId, isHost: boolean, random: Random) {
  const maxDogs = random.pickItem([1, 2, 2, 2, 3, 3]);
  const offersDaycare = isHost && random.pickBoolean(75);
  const offersWalks = !isHost || random.pickBoolean(70);
  const walksBothCentralBoroughs = CENTRAL_BOROUGHS.includes(borough) && random.pickBoolean();
  return {
    rates: {
      boarding: isHost
        ? generateRates(random.pickInteger(28, 52) * 10, random.pickItem([40, 50, 70]))
        : null,
      daycare: offersDaycare ? generateRates(random.pickInteger(4, 9) * 10, 10) : null,
      walk: offersWalks ? generateRates(random.pickInteger(7, 13) * 10, 10) : null,
    },
    dogsAtHome: random.pickItem([0, 0, 0, 1, 1, 2]),
    maxDogs,
    homeCapacity: maxDogs + random.pickInteger(0, 1),
    givesMedication: random.pickBoolean(65),
    walkAreas: walksBothCentralBoroughs ? CENTRAL_BOROUGHS : [borough],
  };
}

function generateHomeFacts(random: Random): HomeFacts {
  const isHouse = random.pickBoolean(35);
  return {
    type: isHouse ? 'house' : 'apartment',
    outdoorSpace: random.pickItem(
      isHouse ? (['patio', 'garden'] as const) : (['none', 'balcony'] as const),
    ),
    hasChildren: random.pickBoolean(25),
    otherPets: random.pickItem(['', '', '', '', 'Un gato', 'Dos peces']),
    sleepingArea: random.pickItem(SLEEPING_AREAS),
    maxHoursAlone: random.pickInteger(0, 4),
  };
}

function generateAvailableDays(firstDay: Day, random: Random): Day[] {
  const closedWeekdays = random.pickItem<number[]>([[], [], [], [], [], [], [0], [5, 6], [1, 2]]);
  const days = listDays(firstDay, addDays(firstDay, random.pickInteger(150, 300)));
  return days.filter((day) => !closedWeekdays.includes(getWeekdayIndex(day)));
}

export function seedCaregiver(
  server: LocalServer,
  index: number,
  verification: VerificationStatus,
  operator: UserClient,
): Promise<UserClient> {
  const random = createRandom(index);
  const person = generatePerson(index, random);
  const isHost = index % 7 !== 6;

  return createCaregiver(server, {
    ...person,
    bio: generateBio(index),
    homeFacts: isHost ? generateHomeFacts(random) : null,
    services: generateServices(person.home.borough, isHost, random),
    availableDays: generateAvailableDays(toDay(server.context.clock.now()), random),
    verification,
    operator,
  });
}
