import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { UnitOfWork } from './unitOfWork';

export function getOwnerLockRef(db: Firestore, ownerId: string) {
  return db.collection('ownerLocks').doc(ownerId);
}

/**
 * Serializes the creation of one owner's threads, so that their daily count can be queried
 * outside the transaction. In the emulator, a query inside one locks the whole collection.
 */
export async function acquireOwnerLock(unit: UnitOfWork, ownerId: string): Promise<void> {
  const ref = getOwnerLockRef(unit.context.db, ownerId);
  await unit.transaction.get(ref);
  unit.deferWrite(() =>
    unit.transaction.set(ref, { version: FieldValue.increment(1) }, { merge: true }),
  );
}
