import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Availability, Caregiver, CaregiverProfile, Rates } from '../../../domain/caregiver';
import { AppError } from '../../../domain/errors';
import type { ServerContext } from '../core/context';
import { getDocumentRef, runTransaction } from '../core/firestore';
import { removeSearchCard, writeSearchCard } from '../search/indexWriter';

function getCaregiverRefs(db: Firestore, caregiverId: string) {
  return {
    profile: getDocumentRef(db, 'caregiverProfiles', caregiverId),
    rates: getDocumentRef(db, 'rates', caregiverId),
    availability: getDocumentRef(db, 'availability', caregiverId),
  };
}

/** Reads a caregiver's three documents, which are always created and deleted together. */
export async function readCaregiver(
  db: Firestore,
  caregiverId: string,
  transaction?: Transaction,
): Promise<Caregiver | null> {
  const refs: FirebaseFirestore.DocumentReference[] = Object.values(
    getCaregiverRefs(db, caregiverId),
  );
  const snapshots = await (transaction ? transaction.getAll(...refs) : db.getAll(...refs));
  const [profile, rates, availability] = snapshots.map((snapshot) => snapshot.data());
  if (!profile) return null;
  return {
    profile: profile as CaregiverProfile,
    rates: rates as Rates,
    availability: availability as Availability,
  };
}

/**
 * Writes the documents in `changes` and the search card in one transaction. `caregiver` must have
 * been read in that transaction. Nothing else may write these documents, or search goes stale.
 */
export function writeCaregiver(
  context: ServerContext,
  transaction: Transaction,
  caregiver: Caregiver,
  changes: Partial<Caregiver>,
): void {
  const refs = getCaregiverRefs(context.db, caregiver.profile.userId);
  if (changes.profile) transaction.set(refs.profile, changes.profile);
  if (changes.rates) transaction.set(refs.rates, changes.rates);
  if (changes.availability) transaction.set(refs.availability, changes.availability);
  writeSearchCard(context, transaction, { ...caregiver, ...changes });
}

/** Applies `buildChanges` to the caregiver's current documents, in a transaction of its own. */
export function updateCaregiver(
  context: ServerContext,
  caregiverId: string,
  buildChanges: (caregiver: Caregiver) => Partial<Caregiver>,
): Promise<void> {
  return runTransaction(context.db, async (transaction) => {
    const caregiver = await readCaregiver(context.db, caregiverId, transaction);
    if (!caregiver) throw new AppError('notFound');
    writeCaregiver(context, transaction, caregiver, buildChanges(caregiver));
  });
}

export function deleteCaregiver(
  context: ServerContext,
  transaction: Transaction,
  caregiverId: string,
): void {
  for (const ref of Object.values(getCaregiverRefs(context.db, caregiverId))) {
    transaction.delete(ref);
  }
  removeSearchCard(context, transaction, caregiverId);
}
