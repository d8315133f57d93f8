import { FirebaseAuthError } from 'firebase-admin/auth';
import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { AppError } from '../../../domain/errors';
import type { DeletionBlocker } from '../../../domain/user';
import { deleteCaregiverDocuments } from '../caregivers/userSync';
import { eraseChatData } from '../chat/userSync';
import type { ServerContext } from '../core/context';
import {
  deleteQueryResults,
  getCollection,
  getDocumentRef,
  readDocument,
  runTransaction,
  sweepQuery,
} from '../core/firestore';
import type { Handler, Sweep } from '../core/handlers';
import { deleteTrackingData } from '../tracking/userData';
import { anonymizeSharedRecords } from './anonymization';
import { findDeletionBlockers, retryAfterDeadlines } from './deletionBlockers';

/** Exists from the moment an account is closed until all of its data has been erased. */
interface PendingDeletion {
  userId: string;
}

function getPendingDeletions(db: Firestore) {
  return db.collection('pendingDeletions') as CollectionReference<PendingDeletion>;
}

/**
 * Closes the account, or returns what blocks that. It is one transaction, so a new booking either
 * is found as a blocker, or finds the user missing.
 */
function tryCloseAccount(context: ServerContext, userId: string): Promise<DeletionBlocker[]> {
  const { db } = context;
  return runTransaction(db, async (transaction) => {
    const user = await readDocument(db, 'users', userId, transaction);
    const blockers = await findDeletionBlockers(context, user, transaction);
    if (blockers.length > 0) return blockers;

    if (user?.roles.includes('caregiver')) deleteCaregiverDocuments(context, transaction, userId);
    transaction.delete(getDocumentRef(db, 'users', userId));
    transaction.delete(getDocumentRef(db, 'accounts', userId));
    transaction.set(getPendingDeletions(db).doc(userId), { userId });
    return [];
  });
}

async function deleteAuthUser({ auth }: ServerContext, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    const isMissing = error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isMissing) throw error;
  }
}

/** The steps are independent and idempotent. The pending record outlasts any that fails. */
async function eraseUserData(context: ServerContext, userId: string): Promise<void> {
  const { db, mediaAdmin } = context;
  const personalQueries: Query[] = [
    getCollection(db, 'dogs').where('ownerId', '==', userId),
    getCollection(db, 'careCards').where('participantIds', 'array-contains', userId),
    getCollection(db, 'favorites').where('ownerId', '==', userId),
    getCollection(db, 'favorites').where('caregiverId', '==', userId),
  ];

  // Waits for every step, because a function instance is throttled once it has replied.
  const results = await Promise.allSettled([
    deleteAuthUser(context, userId),
    ...personalQueries.map((query) => deleteQueryResults(query)),
    anonymizeSharedRecords(db, userId),
    eraseChatData(context, userId),
    deleteTrackingData(context, userId),
    mediaAdmin?.removeUserFiles(userId),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;

  await getPendingDeletions(db).doc(userId).delete();
}

export const listDeletionBlockers: Handler<'accounts.listDeletionBlockers'> = async (
  context,
  _input,
  { id },
) => {
  const user = await readDocument(context.db, 'users', id);
  return retryAfterDeadlines(context, id, () => findDeletionBlockers(context, user));
};

export const deleteAccount: Handler<'accounts.deleteAccount'> = async (context, _input, { id }) => {
  const [blocker] = await retryAfterDeadlines(context, id, () => tryCloseAccount(context, id));
  if (blocker) throw new AppError('deletionBlocked', { blocker });

  try {
    await eraseUserData(context, id);
  } catch (error) {
    // The caller has no account left to retry with, so `finishPendingDeletions` retries.
    logger.error(`Erasing user data failed for userId=${id}`, error);
  }
};

export const finishPendingDeletions: Sweep = (context) =>
  sweepQuery(getPendingDeletions(context.db), ({ userId }) => eraseUserData(context, userId));
