import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, readQuery } from '../core/firestore';

const MAX_BLOCK_COUNT = 500;

/** Returns the users whom `userId` has blocked or who have blocked `userId`. */
export async function readBlockedUserIds(db: Firestore, userId: string): Promise<Set<string>> {
  const blocks = await readQuery(
    getCollection(db, 'blocks').where('userIds', 'array-contains', userId).limit(MAX_BLOCK_COUNT),
  );
  return new Set(blocks.flatMap((block) => block.userIds).filter((id) => id !== userId));
}
