import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '../../../domain/errors';
import type { CaregiverDocuments, VerificationState } from '../../../domain/verification';
import type { ServerContext } from '../core/context';
import { getDocumentRef, readDocument } from '../core/firestore';
import { readCaregiver, writeCaregiver } from './store';

/** Reads all of a caregiver's documents. Throws `notFound` if `caregiverId` is no caregiver. */
export async function readVerificationState(
  { db }: ServerContext,
  transaction: Transaction,
  caregiverId: string,
): Promise<CaregiverDocuments> {
  const [caregiver, verification] = await Promise.all([
    readCaregiver(db, caregiverId, transaction),
    readDocument(db, 'verifications', caregiverId, transaction),
  ]);
  if (!caregiver || !verification) throw new AppError('notFound');
  return { ...caregiver, verification };
}

/** Writes the documents that a transition from `stored` replaced. */
export function writeVerificationState(
  context: ServerContext,
  transaction: Transaction,
  stored: CaregiverDocuments,
  { profile, verification }: VerificationState,
): void {
  if (profile !== stored.profile) writeCaregiver(context, transaction, stored, { profile });
  if (verification !== stored.verification) {
    transaction.set(getDocumentRef(context.db, 'verifications', profile.userId), verification);
  }
}
