import type { Transaction } from 'firebase-admin/firestore';

import type { Caregiver } from '../../../domain/caregiver';
import { AppError } from '../../../domain/errors';
import type { VerificationState } from '../../../domain/verification';
import type { ServerContext } from '../core/context';
import { getDocumentRef, readDocument } from '../core/firestore';
import { readCaregiver, writeCaregiver } from './store';

type StoredState = Caregiver & VerificationState;

/** Reads all of a caregiver's documents. Throws `notFound` if `caregiverId` is no caregiver. */
export async function readVerificationState(
  { db }: ServerContext,
  transaction: Transaction,
  caregiverId: string,
): Promise<StoredState> {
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
  stored: StoredState,
  { profile, verification }: VerificationState,
): void {
  if (profile !== stored.profile) writeCaregiver(context, transaction, stored, { profile });
  if (verification !== stored.verification) {
    transaction.set(getDocumentRef(context.db, 'verifications', profile.userId), verification);
  }
}
