import type { VerificationStatus } from '../../domain/caregiver';
import { addDays, DAY_MS, HOUR_MS, toDay, toInstant, type Instant } from '../../domain/time';
import { getCyclicItem } from '../random';
import { createLocalServer } from '../server/localServer';
import { createManualClock } from '../server/manualClock';
import type { Stack } from '../tools/stack';
import { seedCaregiver } from './caregivers';
import { seedConversations } from './conversations';
import { seedHistory } from './history';
import { seedGeneratedOwner } from './owners';
import { seedPersonaUsers } from './personaUsers';
import { seedStories } from './stories';

const APPROVED_CAREGIVER_COUNT = 54;
const APPLICANT_STATUSES: VerificationStatus[] = ['rejected', 'pending', 'pending', 'pending'];
const OWNER_COUNT = 24;
// An index selects a name and a portrait, so no two people share one.
const FIRST_CAREGIVER_INDEX = 2;
const FIRST_APPLICANT_INDEX = 70;
const FIRST_OWNER_INDEX = 100;
const HISTORY_DAY_COUNT = 62;

// In sequence, because the emulator's locks make simultaneous transactions wait for seconds.
async function createMany<Item>(
  count: number,
  createItem: (index: number) => Promise<Item>,
): Promise<Item[]> {
  const items: Item[] = [];
  for (let index = 0; index < count; index += 1) items.push(await createItem(index));
  return items;
}

/** Fills an empty database through the product's own actions, with dates relative to `now`. */
export async function seedCity(stack: Stack, now: Instant): Promise<void> {
  const historyStartAt = toInstant(addDays(toDay(now), -HISTORY_DAY_COUNT), '10:00');
  const clock = createManualClock(historyStartAt - 5 * DAY_MS);
  const server = { ...createLocalServer({ ...stack, clock }), clock };

  const personas = await seedPersonaUsers(server);
  const caregivers = await createMany(APPROVED_CAREGIVER_COUNT, (index) =>
    seedCaregiver(server, FIRST_CAREGIVER_INDEX + index, 'approved', personas.operator),
  );
  const owners = await createMany(OWNER_COUNT, (index) =>
    seedGeneratedOwner(server, FIRST_OWNER_INDEX + index),
  );

  await seedHistory(
    server,
    owners,
    [personas.host, personas.walker, ...caregivers],
    historyStartAt,
  );
  await seedStories({ ...personas, server, now, neighbor: getCyclicItem(owners, 0) });

  await seedConversations(server, personas, now);

  clock.setTime(now - 2 * DAY_MS);
  for (const [index, status] of APPLICANT_STATUSES.entries()) {
    clock.advanceTime(10 * HOUR_MS);
    await seedCaregiver(server, FIRST_APPLICANT_INDEX + index, status, personas.operator);
  }
  await server.close();
}
