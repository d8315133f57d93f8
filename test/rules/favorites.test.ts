import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { expect, test } from 'vitest';

import { createUser } from '../../dev/factories/users';
import { buildFavoriteId } from '../../domain/search/favorite';
import { createRulesEnvironment } from '../support/rules';

async function createFavoriteFixture(roles = ['owner']) {
  const { server, connectClient } = await createRulesEnvironment();
  const owner = await createUser(server, { roles });
  const stranger = await createUser(server);
  const favorite = { ownerId: owner.id, caregiverId: randomUUID() };
  return {
    favorite,
    path: `favorites/${buildFavoriteId(favorite)}`,
    ownerDb: connectClient(owner.id),
    strangerDb: connectClient(stranger.id),
  };
}

function listFavorites(db, ownerId) {
  return db.collection('favorites').where('ownerId', '==', ownerId).limit(200).get();
}

test('an owner adds, lists and removes a favorite, and may repeat each write', async () => {
  const { ownerDb, favorite, path } = await createFavoriteFixture();

  await ownerDb.doc(path).set(favorite);
  await assertSucceeds(ownerDb.doc(path).set(favorite));
  expect((await listFavorites(ownerDb, favorite.ownerId)).size).toBe(1);

  await ownerDb.doc(path).delete();
  await assertSucceeds(ownerDb.doc(path).delete());
  expect((await listFavorites(ownerDb, favorite.ownerId)).size).toBe(0);
});

test("a stranger cannot write, list or remove an owner's favorites", async () => {
  const { ownerDb, strangerDb, favorite, path } = await createFavoriteFixture();
  await assertFails(strangerDb.doc(path).set(favorite));

  await ownerDb.doc(path).set(favorite);

  await assertFails(listFavorites(strangerDb, favorite.ownerId));
  await assertFails(strangerDb.doc(path).delete());
});

test('a malformed favorite is denied', async () => {
  const { ownerDb, favorite, path } = await createFavoriteFixture();
  const invalidIdFavorite = { ...favorite, caregiverId: 'x' };

  await assertFails(ownerDb.doc(path).set({ ...favorite, note: 'extra field' }));
  await assertFails(ownerDb.doc(path).set({ ...favorite, caregiverId: randomUUID() }));
  await assertFails(
    ownerDb.doc(`favorites/${buildFavoriteId(invalidIdFavorite)}`).set(invalidIdFavorite),
  );
});

test('a user who is not an owner cannot add a favorite', async () => {
  const { ownerDb, favorite, path } = await createFavoriteFixture(['caregiver']);

  await assertFails(ownerDb.doc(path).set(favorite));
});
