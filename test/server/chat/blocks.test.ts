import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { readBlockedUserIds, syncIncomingBlocks } from '../../../functions/src/chat/blocks';
import { readDocument } from '../../../functions/src/core/firestore';
import { blockUser, createChatPair } from '../../support/chat';
import { createTestServer } from '../../support/server';

async function createBlockedOwner() {
  const server = createTestServer();
  const { owner, caregiver } = await createChatPair(server);
  const { unblockUser } = await blockUser(server, caregiver.id, owner.id);
  return { server, owner, caregiver, unblockUser };
}

test('a block is found from both sides', async () => {
  const { server, owner, caregiver } = await createBlockedOwner();

  expect(await readBlockedUserIds(server.db, owner.id)).toEqual([caregiver.id]);
  expect(await readBlockedUserIds(server.db, caregiver.id)).toEqual([owner.id]);
});

test('a late event does not restore a removed block', async () => {
  const { server, owner, caregiver, unblockUser } = await createBlockedOwner();
  await unblockUser();

  await syncIncomingBlocks(server.db, caregiver.id, { previousIds: [], nextIds: [owner.id] });

  expect(await readBlockedUserIds(server.db, owner.id)).toEqual([]);
});

test('blocking an id with no user stores nothing under that id', async () => {
  const { server, caregiver } = await createBlockedOwner();
  const unknownId = randomUUID();

  await blockUser(server, caregiver.id, unknownId);

  expect(await readDocument(server.db, 'incomingBlocks', unknownId)).toBeNull();
});
