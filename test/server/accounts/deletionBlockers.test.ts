import { expect, it, vi } from 'vitest';

import { createBooking } from '../../../dev/factories/bookings';
import { createCaregiver } from '../../../dev/factories/caregivers';
import { createOwner, type UserClient } from '../../../dev/factories/users';
import { POST_SERVICE_ACCESS_MS } from '../../../domain/booking';
import { DAY_MS } from '../../../domain/time';
import { getCollection, readDocument, readQuery } from '../../../functions/src/core/firestore';
import { createTestServer } from '../../support/server';
import { closeOpenIncidents } from './sharedHistory';

async function createPair() {
  const server = createTestServer();
  return { server, owner: await createOwner(server), caregiver: await createCaregiver(server) };
}

function listBlockers(user: UserClient) {
  return user.call('accounts.listDeletionBlockers', {});
}

it('refuses to delete either party of an open booking', async () => {
  const { server, ...pair } = await createPair();
  await createBooking(server, pair);

  for (const user of [pair.owner, pair.caregiver]) {
    await expect(user.call('accounts.deleteAccount', {})).rejects.toMatchObject({
      code: 'deletionBlocked',
      details: { blocker: 'openBooking' },
    });
    expect(await readDocument(server.db, 'users', user.id)).not.toBeNull();
  }
});

it('does not wait for the sweep to expire a request', async () => {
  const { server, ...pair } = await createPair();
  await createBooking(server, pair);
  server.clock.advanceTime(DAY_MS);
  expect(await listBlockers(pair.owner)).toEqual([]);
});

it('deletes an owner whose only request has expired since the last sweep', async () => {
  const { server, ...pair } = await createPair();
  await createBooking(server, pair);
  server.clock.advanceTime(DAY_MS);

  await pair.owner.call('accounts.deleteAccount', {});
  expect(await readDocument(server.db, 'users', pair.owner.id)).toBeNull();
});

it('waits until an operator closes a report', async () => {
  const { server, ...pair } = await createPair();
  const { id: bookingId, totalCents } = await createBooking(server, { ...pair, status: 'paid' });
  const { owner } = pair;
  await owner.call('bookings.reportProblem', { bookingId, kind: 'cage', description: 'Una jaula' });
  await owner.call('bookings.cancel', { bookingId, expectedRefundCents: totalCents, reason: '' });

  expect(await listBlockers(owner)).toEqual(['openIncident']);
  await closeOpenIncidents(server);
  expect(await listBlockers(owner)).toEqual([]);
});

it('waits while a refund is owed', async () => {
  const { server, ...pair } = await createPair();
  const { id: bookingId, totalCents } = await createBooking(server, { ...pair, status: 'paid' });
  const { owner } = pair;
  vi.spyOn(server.context.paymentGateway, 'refund').mockRejectedValue(new Error('Gateway is down'));
  await owner.call('bookings.cancel', { bookingId, expectedRefundCents: totalCents, reason: '' });

  expect(await listBlockers(owner)).toContain('unsettledPayment');
});

it('makes a caregiver wait while the dog may still be in care', async () => {
  const { server, ...pair } = await createPair();
  await createBooking(server, { ...pair, status: 'completed' });
  await closeOpenIncidents(server);

  server.clock.advanceTime(POST_SERVICE_ACCESS_MS - 1);
  expect(await listBlockers(pair.caregiver)).toEqual(['recentService']);
  server.clock.advanceTime(1);
  expect(await listBlockers(pair.caregiver)).toEqual([]);
});

it.each(['owner', 'caregiver'])(
  'refuses a request whose %s is deleted after the call was authorized',
  async (party) => {
    const { server, ...pair } = await createPair();
    vi.spyOn(server.db, 'runTransaction').mockImplementationOnce(async (...args) => {
      await pair[party].call('accounts.deleteAccount', {});
      return server.db.runTransaction(...args);
    });

    await expect(createBooking(server, pair)).rejects.toMatchObject({ name: 'AppError' });
    expect(await readQuery(getCollection(server.db, 'bookings'))).toEqual([]);
  },
);
