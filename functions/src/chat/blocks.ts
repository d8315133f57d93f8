import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { hasBlocked } from '../../../domain/chat/block';
import type { PartyIds } from '../../../domain/party';
import { getDocumentRef, readDocument, runTransaction } from '../core/firestore';

/** Returns the users whom `userId` has blocked or who have blocked `userId`. */
export async function readBlockedUserIds(db: Firestore, userId: string): Promise<string[]> {
  const [blockList, incomingBlocks] = await db.getAll(
    getDocumentRef(db, 'blocks', userId),
    getDocumentRef(db, 'incomingBlocks', userId),
  );
  return [...(blockList?.get('blockedIds') ?? []), ...(incomingBlocks?.get('blockerIds') ?? [])];
}

/** Returns true if either party has blocked the other. It does not depend on the trigger. */
export async function isPairBlocked(
  db: Firestore,
  { ownerId, caregiverId }: PartyIds,
  transaction?: Transaction,
): Promise<boolean> {
  const [ownerBlocks, caregiverBlocks] = await Promise.all([
    readDocument(db, 'blocks', ownerId, transaction),
    readDocument(db, 'blocks', caregiverId, transaction),
  ]);
  return hasBlocked(ownerBlocks, caregiverId) || hasBlocked(caregiverBlocks, ownerId);
}

function syncIncomingBlock(db: Firestore, blockerId: string, blockedId: string): Promise<void> {
  return runTransaction(db, async (transaction) => {
    const [blockList, blockedUser] = await Promise.all([
      readDocument(db, 'blocks', blockerId, transaction),
      readDocument(db, 'users', blockedId, transaction),
    ]);
    if (!blockedUser) return;

    const blockerIds = hasBlocked(blockList, blockedId)
      ? FieldValue.arrayUnion(blockerId)
      : FieldValue.arrayRemove(blockerId);
    const ref = getDocumentRef(db, 'incomingBlocks', blockedId);
    transaction.set(ref, { blockerIds }, { merge: true });
  });
}

/** Copies the stored list and not the event's, so that events may repeat or arrive out of order. */
export async function syncIncomingBlocks(
  db: Firestore,
  blockerId: string,
  { previousIds, nextIds }: { previousIds: string[]; nextIds: string[] },
): Promise<void> {
  const changedIds = [
    ...previousIds.filter((id) => !nextIds.includes(id)),
    ...nextIds.filter((id) => !previousIds.includes(id)),
  ];
  await Promise.all(changedIds.map((blockedId) => syncIncomingBlock(db, blockerId, blockedId)));
}

export async function eraseBlocks(db: Firestore, userId: string): Promise<void> {
  await Promise.all([
    getDocumentRef(db, 'blocks', userId).delete(),
    getDocumentRef(db, 'incomingBlocks', userId).delete(),
  ]);
}
