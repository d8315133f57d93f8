import { randomUUID } from 'node:crypto';

import { toInstant } from '../../domain/time';
import type { Role } from '../../domain/user';
import { createCaregiver, getDefaultOperator } from '../factories/caregivers';
import {
  restoreDatabaseSnapshot,
  takeDatabaseSnapshot,
  type DatabaseSnapshot,
} from '../factories/databaseSnapshot';
import { createOwner } from '../factories/users';
import { createLocalServer } from '../server/localServer';
import { createManualClock } from '../server/manualClock';
import { getTestStack } from '../tools/stack';

const START_TIME = toInstant('2030-03-04', '09:00');

// Odd amounts, so that fees and half refunds need rounding.
const RATES = {
  boarding: { small: 400_05, medium: 450_01, large: 550_37 },
  daycare: { small: 60_13, medium: 70_01, large: 80_99 },
  walk: { small: 100_01, medium: 110_01, large: 120_55 },
};

export type ModelServer = ReturnType<typeof createEmptyServer>;

/** The users of a sequence and their documents, built once and copied into each database. */
export interface Fixture {
  userIds: Record<Role, string>;
  dogIds: string[];
  snapshot: DatabaseSnapshot;
}

function createEmptyServer() {
  const clock = createManualClock(START_TIME);
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const { stateDirectory } = getTestStack();
  return { ...createLocalServer({ projectId, stateDirectory, clock }), clock };
}

export async function buildFixture(): Promise<Fixture> {
  const server = createEmptyServer();
  const owner = await createOwner(server, { dogs: [{ size: 'small' }, { size: 'large' }] });
  const caregiver = await createCaregiver(server, { services: { rates: RATES, homeCapacity: 4 } });
  const operator = await getDefaultOperator(server);

  const snapshot = await takeDatabaseSnapshot(server.context.db);
  await server.close();
  return {
    userIds: { owner: owner.id, caregiver: caregiver.id, operator: operator.id },
    dogIds: owner.dogs.map((dog) => dog.id),
    snapshot,
  };
}

/** Creates a server with its own database, clock and ledger. */
export async function createModelServer(fixture: Fixture): Promise<ModelServer> {
  const server = createEmptyServer();
  await restoreDatabaseSnapshot(server.context.db, fixture.snapshot);
  return server;
}
