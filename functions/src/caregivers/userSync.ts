import { isDeepStrictEqual } from 'node:util';

import type { Transaction } from 'firebase-admin/firestore';

import { OPEN_STATUSES } from '../../../domain/booking';
import { AppError } from '../../../domain/errors';
import {
  buildNewCaregiver,
  buildNewVerification,
  getNameFields,
  getPublicUserFields,
} from '../../../domain/newCaregiver';
import { isStay, SERVICES } from '../../../domain/schedule';
import { isBookingOpen } from '../../../domain/transitions';
import { getHomeAddress, type User } from '../../../domain/user';
import {
  editVerification,
  isIdentityApproved,
  moveHome,
  type VerificationState,
} from '../../../domain/verification';
import type { ServerContext } from '../core/context';
import { getCollection, getDocumentRef, readQuery } from '../core/firestore';
import { deleteCaregiver, writeCaregiver } from './store';
import { readVerificationState, writeVerificationState } from './verificationStore';

const OPEN_STAY_QUERY_LIMIT = 50;

/** Creates the documents of a user who has just become a caregiver. Reads nothing. */
export function createCaregiverDocuments(
  context: ServerContext,
  transaction: Transaction,
  user: User,
): void {
  const caregiver = buildNewCaregiver(user);
  writeCaregiver(context, transaction, caregiver, caregiver);
  transaction.set(getDocumentRef(context.db, 'verifications', user.id), buildNewVerification(user));
}

export function deleteCaregiverDocuments(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
): void {
  deleteCaregiver(context, transaction, userId);
  transaction.delete(getDocumentRef(context.db, 'verifications', userId));
}

async function hasOpenStay(
  { db, clock }: ServerContext,
  transaction: Transaction,
  caregiverId: string,
): Promise<boolean> {
  const query = getCollection(db, 'bookings')
    .where('caregiverId', '==', caregiverId)
    .where('status', 'in', OPEN_STATUSES)
    .where('service', 'in', SERVICES.filter(isStay))
    .limit(OPEN_STAY_QUERY_LIMIT);
  const stays = await readQuery(query, transaction);
  return (
    stays.length === OPEN_STAY_QUERY_LIMIT || stays.some((stay) => isBookingOpen(stay, clock.now()))
  );
}

/**
 * Carries an edit of the user document into the caregiver's documents, or refuses it with
 * `nameLocked` or `addressLocked`. Reads before it writes. Does nothing for a non-caregiver.
 */
export async function applyUserChange(
  context: ServerContext,
  transaction: Transaction,
  before: User,
  after: User,
): Promise<void> {
  if (!before.roles.includes('caregiver')) return;

  const now = context.clock.now();
  const stored = await readVerificationState(context, transaction, before.id);
  let state: VerificationState = {
    profile: { ...stored.profile, ...getPublicUserFields(after) },
    verification: stored.verification,
  };

  if (after.name !== before.name) {
    if (isIdentityApproved(state.profile)) throw new AppError('nameLocked');
    state = editVerification(state, getNameFields(after), now);
  }
  if (!isDeepStrictEqual(getHomeAddress(after), getHomeAddress(before))) {
    // A stay takes its address from the user document at payment, so a request also locks it.
    if (await hasOpenStay(context, transaction, before.id)) throw new AppError('addressLocked');
    state = moveHome(state, before.homeAddress, now);
  }
  writeVerificationState(context, transaction, stored, state);
}
