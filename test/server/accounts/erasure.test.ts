import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';

import { expect, it, vi } from 'vitest';

import { createBooking } from '../../../dev/factories/bookings';
import { createCaregiver, getDefaultOperator } from '../../../dev/factories/caregivers';
import { createAccount, createOwner } from '../../../dev/factories/users';
import { POST_SERVICE_ACCESS_MS } from '../../../domain/booking';
import { MINUTE_MS } from '../../../domain/time';
import {
  getCollection,
  getDocumentRef,
  readDocument,
  readQuery,
} from '../../../functions/src/core/firestore';
import { runSweeps } from '../../../functions/src/sweeps';
import { createTestServer } from '../../support/server';
import { findTextOccurrences } from './databaseScan';
import { createSharedHistory } from './sharedHistory';

const RETAINED_PATH = /^(bookings|payments|reviews|incidents|auditLog)\//;

/** Scans the database for `personalTexts`, and for the user's id outside the retained records. */
async function findRemainingData(server, user, personalTexts: string[]) {
  const mediaPathPrefix = `/${user.id}/`;
  const texts = [...personalTexts, user.email, mediaPathPrefix, user.id];
  return (await findTextOccurrences(server.db, texts)).filter(
    ({ path, text }) => text !== user.id || !RETAINED_PATH.test(path),
  );
}

it('leaves nothing personal of an owner in any collection', async () => {
  const server = createTestServer();
  const { owner } = await createSharedHistory(server);
  const personalTexts = ['Ximena', 'Zubieta', '5524681357', 'Amores', '19.3803', 'Firulais'];
  const storedTexts = (await findTextOccurrences(server.db, personalTexts)).map(({ text }) => text);
  expect(new Set(storedTexts)).toEqual(new Set(personalTexts));

  await owner.call('accounts.deleteAccount', {});
  expect(await findRemainingData(server, owner, personalTexts)).toEqual([]);
});

it('leaves nothing personal of a caregiver in any collection', async () => {
  const server = createTestServer();
  const { caregiver } = await createSharedHistory(server);
  server.clock.advanceTime(POST_SERVICE_ACCESS_MS);

  await caregiver.call('accounts.deleteAccount', {});
  const personalTexts = ['Bartolomé', 'Quiroga', '5587654321', 'Colima', '19.4193', 'Roma Norte'];
  expect(await findRemainingData(server, caregiver, personalTexts)).toEqual([]);
});

it("removes an operator's name from the audit log", async () => {
  const server = createTestServer();
  await createCaregiver(server);
  const operator = await getDefaultOperator(server);

  await operator.call('accounts.deleteAccount', {});
  expect(await findRemainingData(server, operator, ['Olivia'])).toEqual([]);
});

it("keeps payment records and the other party's rating", async () => {
  const server = createTestServer();
  const { owner, caregiver } = await createSharedHistory(server);
  const expectedPayments = await readQuery(getCollection(server.db, 'payments'));

  await owner.call('accounts.deleteAccount', {});
  expect(await readQuery(getCollection(server.db, 'payments'))).toEqual(expectedPayments);
  expect(await readDocument(server.db, 'caregiverProfiles', caregiver.id)).toMatchObject({
    ratingAvg: 4,
    ratingCount: 1,
  });
});

it('deletes uploaded files', async () => {
  const server = createTestServer();
  const owner = await createOwner(server);
  const location = { userId: owner.id, directory: 'private', fileId: 'id-card' } as const;
  await server.mediaFiles.writeFileOnce(location, new Uint8Array(1));

  await owner.call('accounts.deleteAccount', {});
  expect(existsSync(server.mediaFiles.getFilePath(location))).toBe(false);
});

it('deletes the Auth user', async () => {
  const server = createTestServer();
  const account = await createAccount(server);
  await server.context.auth.createUser({ uid: account.id });

  await account.call('accounts.deleteAccount', {});
  await expect(server.context.auth.getUser(account.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

it('is finished by the sweep after a failed step', async () => {
  const server = createTestServer();
  const owner = await createOwner(server);
  const location = { userId: owner.id, directory: 'private', fileId: 'id-card' } as const;
  await server.mediaFiles.writeFileOnce(location, new Uint8Array(1));
  vi.spyOn(server.mediaFiles, 'removeUserFiles').mockRejectedValueOnce(new Error('Store is down'));

  await owner.call('accounts.deleteAccount', {});
  expect(existsSync(server.mediaFiles.getFilePath(location))).toBe(true);
  await runSweeps(server.context);
  expect(existsSync(server.mediaFiles.getFilePath(location))).toBe(false);
  expect(await findRemainingData(server, owner, [])).toEqual([]);
});

it('runs the other steps when one fails', async () => {
  const server = createTestServer();
  const owner = await createOwner(server);
  vi.spyOn(server.context.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is down'));

  await owner.call('accounts.deleteAccount', {});
  expect(await findTextOccurrences(server.db, ['Canela'])).toEqual([]);
});

it('erases the audit reasons of more bookings than one `in` filter takes', async () => {
  const server = createTestServer();
  const owner = await createOwner(server);
  const booking = await createBooking(server, { owner, caregiver: await createCaregiver(server) });
  const batch = server.db.batch();
  for (const id of [booking.id, ...Array.from({ length: 30 }, () => randomUUID())]) {
    batch.set(getDocumentRef(server.db, 'bookings', id), { ...booking, id, status: 'cancelled' });
    batch.set(getDocumentRef(server.db, 'auditLog', id), { subjectId: id, reason: 'Canela' });
  }
  await batch.commit();

  await owner.call('accounts.deleteAccount', {});
  expect(await findRemainingData(server, owner, ['Canela'])).toEqual([]);
});

it('gives the same address a new account afterwards', async () => {
  const server = createTestServer();
  const owner = await createOwner(server);
  await owner.call('accounts.deleteAccount', {});

  server.clock.advanceTime(MINUTE_MS);
  expect((await createAccount(server, owner.email)).id).not.toBe(owner.id);
});
