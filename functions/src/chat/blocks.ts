import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { buildBlockId } from '../../../domain/chat/block';
import type { PartyIds } from '../../../domain/party';
import { getCollection, readDocument, readQuery } from '../core/firestore';

const MAX_BLOCK_COUNT = 500;

/** Returns the users whom `userId` has blocked or who have blocked `userId`. */
export async function readBlockedUserIds(db: Firestore, userId: string): Promise<Set<string>> {
  const blocks = await readQuery(
    getCollection(db, 'blocks').where('userIds', 'array-contains', userId).limit(MAX_BLOCK_COUNT),
  );
  return new Set(blocks.flatMap((block) => block.userIds).filter((id) => id !== userId));
}

/** Returns true if either party has blocked the other. */
export async function isPairBlocked(
  db: Firestore,
  { ownerId, caregiverId }: PartyIds,
  transaction?: Transaction,
): Promise<boolean> {
  const blockIds = [buildBlockId(ownerId, caregiverId), buildBlockId(caregiverId, ownerId)];
  const blocks = await Promise.all(
    blockIds.map((id) => readDocument(db, 'blocks', id, transaction)),
  );
  return blocks.some((block) => block !== null);
}
