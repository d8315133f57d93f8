import { FirebaseAuthError } from 'firebase-admin/auth';
import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { AppError } from '../../../domain/errors';
import { getOwnerLockRef } from '../bookings/ownerLock';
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
import { commitUserDeadlines, findDeletionBlockers } from './deletionBlockers';

/** Exists from the moment an account is closed until all of its data has been erased. */
interface PendingDeletion {
  userId: string;
}

function getPendingDeletions(db: Firestore) {
  return db.collection('pendingDeletions') as CollectionReference<PendingDeletion>;
}

/** One transaction: a new booking either is found as a blocker, or finds the user missing. */
function closeAccount(context: ServerContext, userId: string): Promise<void> {
  const { db } = context;
  return runTransaction(db, async (transaction) => {
    const user = await readDocument(db, 'users', userId, transaction);
    const [blocker] = await findDeletionBlockers(context, userId, transaction);
    if (blocker) throw new AppError('deletionBlocked', { blocker });

    if (user?.roles.includes('caregiver')) deleteCaregiverDocuments(context, transaction, userId);
    transaction.delete(getDocumentRef(db, 'users', userId));
    transaction.delete(getDocumentRef(db, 'accounts', userId));
    transaction.delete(getOwnerLockRef(db, userId));
    transaction.set(getPendingDeletions(db).doc(userId), { userId });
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

/** Every step can be repeated, and the pending record is removed only after all have succeeded. */
async function eraseUserData(context: ServerContext, userId: string): Promise<void> {
  const { db, mediaAdmin } = context;
  const personalQueries: Query[] = [
    getCollection(db, 'dogs').where('ownerId', '==', userId),
    getCollection(db, 'careCards').where('participantIds', 'array-contains', userId),
    getCollection(db, 'favorites').where('ownerId', '==', userId),
    getCollection(db, 'favorites').where('caregiverId', '==', userId),
  ];

  await deleteAuthUser(context, userId);
  await Promise.all(personalQueries.map((query) => deleteQueryResults(query)));
  await anonymizeSharedRecords(db, userId);
  await eraseChatData(context, userId);
  await deleteTrackingData(context, userId);
  await mediaAdmin?.removeUserFiles(userId);
  await getPendingDeletions(db).doc(userId).delete();
}

export const listDeletionBlockers: Handler<'accounts.listDeletionBlockers'> = async (
  context,
  _input,
  account,
) => {
  await commitUserDeadlines(context, account.id);
  return findDeletionBlockers(context, account.id);
};

export const deleteAccount: Handler<'accounts.deleteAccount'> = async (context, _input, { id }) => {
  await commitUserDeadlines(context, id);
  await closeAccount(context, id);
  try {
    await eraseUserData(context, id);
  } catch (error) {
    // The caller has no account left to retry with, so `finishPendingDeletions` retries.
    logger.error(`Erasing user data failed for userId=${id}`, error);
  }
};

export const finishPendingDeletions: Sweep = (context) =>
  sweepQuery(getPendingDeletions(context.db), ({ userId }) => eraseUserData(context, userId));
