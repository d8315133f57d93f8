import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { arrayRemove, arrayUnion, doc, setDoc } from 'firebase/firestore';
import { afterAll, test } from 'vitest';

import { createOwner } from '../../dev/factories/users';
import { openRulesEnvironment } from '../support/rules';

const { server, connectClient, close } = await openRulesEnvironment();
afterAll(close);

const blocker = await createOwner(server);
const blockListRef = doc(connectClient(blocker.id), 'blocks', blocker.id);
const mergeBlockList = (fields) => setDoc(blockListRef, fields, { merge: true });

test('a user adds and removes blocked ids, one at a time', async () => {
  const blockedId = randomUUID();

  await assertSucceeds(mergeBlockList({ blockedIds: arrayUnion(blockedId) }));
  await assertSucceeds(mergeBlockList({ blockedIds: arrayUnion(randomUUID()) }));
  await assertSucceeds(mergeBlockList({ blockedIds: arrayRemove(blockedId) }));
});

test.each([
  ['their own id', { blockedIds: arrayUnion(blocker.id) }],
  ['a value that is no user id', { blockedIds: arrayUnion('users/1') }],
  ['two ids at once', { blockedIds: arrayUnion(randomUUID(), randomUUID()) }],
  ['text in place of the list', { blockedIds: randomUUID() }],
  ['another field', { blockedIds: [], note: '' }],
])('a user cannot write %s', async (_, fields) => {
  await assertFails(mergeBlockList(fields));
});
