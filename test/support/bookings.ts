import { randomUUID } from 'node:crypto';

import { buildSchedule, createBooking, readBooking } from '../../dev/factories/bookings';
import {
  createCaregiver,
  getDefaultOperator,
  type CaregiverOptions,
} from '../../dev/factories/caregivers';
import {
  restoreDatabaseSnapshot,
  takeDatabaseSnapshot,
} from '../../dev/factories/databaseSnapshot';
import { createOwner } from '../../dev/factories/users';
import { WALLET_TOKENS } from '../../dev/walletTokens';
import type { BookingStatus } from '../../domain/booking';
import type { CollectionName } from '../../domain/collections';
import { getErrorCode } from '../../domain/errors';
import { DAY_MS } from '../../domain/time';
import { bookingSweeps } from '../../functions/src/bookings/sweeps';
import { getCollection, readDocument, readQuery } from '../../functions/src/core/firestore';
import { createTestServer, TEST_START_TIME } from './server';

/** Three nights, a week ahead. */
export const STAY = buildSchedule('boarding', TEST_START_TIME + 7 * DAY_MS, 3);
/** The price of `STAY` for the scenario's small dog and large dog. */
export const STAY_TOTAL_CENTS = 3135_00;

/** Returns `ok` or the error code of each call. */
export function collectOutcomes(calls: Promise<unknown>[]) {
  return Promise.all(calls.map((call) => call.then(() => 'ok', getErrorCode)));
}

async function buildFixture(caregiverOptions: CaregiverOptions) {
  const server = createTestServer();
  const owner = await createOwner(server, {
    dogs: [
      { name: 'Canela', size: 'small', vet: 'Dra. Ruiz 55 1111 2222', emergencyContact: 'Luis' },
      { name: 'Max', size: 'large' },
    ],
  });
  const caregiver = await createCaregiver(server, caregiverOptions);
  const operator = await getDefaultOperator(server);
  return { users: [owner, caregiver, operator], snapshot: await takeDatabaseSnapshot(server.db) };
}

const fixturesByOptions = new Map();

/** A server with an owner of two dogs, an approved caregiver and an operator. */
export async function createScenario(caregiverOptions: CaregiverOptions = {}) {
  const key = JSON.stringify(caregiverOptions);
  const fixture = fixturesByOptions.get(key) ?? (await buildFixture(caregiverOptions));
  fixturesByOptions.set(key, fixture);

  const server = createTestServer();
  await restoreDatabaseSnapshot(server.db, fixture.snapshot);
  const [owner, caregiver, operator] = fixture.users.map((user) => ({
    ...user,
    call: (action, input) => server.callAction(user.id, action, input),
  }));

  return {
    ...server,
    server,
    owner,
    caregiver,
    operator,
    gateway: server.context.paymentGateway,

    buildRequest: (overrides = {}) => ({
      ...STAY,
      bookingId: randomUUID(),
      caregiverId: caregiver.id,
      dogIds: owner.dogs.map((dog) => dog.id),
      expectedTotalCents: STAY_TOTAL_CENTS,
      ...overrides,
    }),

    /** Books `STAY`, or a stay that begins at once if `status` needs it started. Returns its id. */
    async createBooking(status: BookingStatus, options = {}) {
      const schedule = status === 'active' || status === 'completed' ? undefined : STAY;
      return (await createBooking(server, { owner, caregiver, status, schedule, ...options })).id;
    },

    payBooking: (bookingId: string, walletToken: string = WALLET_TOKENS.approve) =>
      owner.call('bookings.pay', { bookingId, walletToken }),

    cancelBooking: (bookingId: string, expectedRefundCents = 0, user = owner) =>
      user.call('bookings.cancel', { bookingId, expectedRefundCents, reason: '' }),

    suspendCaregiver: () =>
      operator.call('admin.suspendCaregiver', { caregiverId: caregiver.id, reason: 'Jaulas' }),

    async runSweeps() {
      for (const runSweep of Object.values(bookingSweeps)) await runSweep(server.context);
    },

    readBooking: (bookingId: string) => readBooking(server, bookingId),
    readStatus: async (bookingId: string) => (await readBooking(server, bookingId)).status,
    readDocument: (name: CollectionName, id: string) => readDocument(server.db, name, id),
    readCollection: (name: CollectionName) => readQuery(getCollection(server.db, name)),

    /** The money that the gateway moved, oldest first: captures positive, refunds negative. */
    async readMovements() {
      const entries = (await server.ledger.list()).filter(({ kind }) => kind !== 'decline');
      return entries
        .map(({ kind, amountCents }) => (kind === 'capture' ? amountCents : -amountCents))
        .reverse();
    },
  };
}
