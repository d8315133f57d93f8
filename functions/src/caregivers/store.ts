import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Availability, Caregiver, CaregiverProfile, Rates } from '../../../domain/caregiver';
import type { ServerContext } from '../core/context';
import { getDocumentRef } from '../core/firestore';
import { writeSearchCard } from '../search/indexWriter';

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
