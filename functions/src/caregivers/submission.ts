import { isDeepStrictEqual } from 'node:util';

import { AppError } from '../../../domain/errors';
import type { Instant } from '../../../domain/time';
import {
  editVerification,
  isIdentityApproved,
  submitVerification,
  withdrawHome,
  type VerificationEdit,
  type VerificationState,
} from '../../../domain/verification';
import type { ServerContext } from '../core/context';
import { runTransaction } from '../core/firestore';
import type { Handler } from '../core/handlers';
import { assertOwnMediaUrl } from '../core/media';
import { readVerificationState, writeVerificationState } from './verificationStore';

function runTransition(
  context: ServerContext,
  caregiverId: string,
  getNextState: (state: VerificationState, now: Instant) => VerificationState,
): Promise<void> {
  return runTransaction(context.db, async (transaction) => {
    const stored = await readVerificationState(context, transaction, caregiverId);
    writeVerificationState(context, transaction, stored, getNextState(stored, context.clock.now()));
  });
}

/** A save that changes nothing keeps the submission's version and its position in the queue. */
function applyEdit(state: VerificationState, edit: VerificationEdit, now: Instant) {
  const isUnchanged = isDeepStrictEqual({ ...state.verification, ...edit }, state.verification);
  return isUnchanged ? state : editVerification(state, edit, now);
}

export const saveIdentity: Handler<'caregivers.saveIdentity'> = async (context, photos, caller) => {
  for (const url of [photos.idPhotoUrl, photos.selfieUrl]) {
    assertOwnMediaUrl(context, url, { userId: caller.id, directory: 'private' });
  }
  await runTransition(context, caller.id, (state, now) => {
    if (isIdentityApproved(state.profile)) throw new AppError('identityLocked');
    return applyEdit(state, photos, now);
  });
};

export const saveHome: Handler<'caregivers.saveHome'> = async (context, home, caller) => {
  for (const url of home.photoUrls) {
    assertOwnMediaUrl(context, url, { userId: caller.id, directory: 'photos' });
  }
  await runTransition(context, caller.id, (state, now) =>
    applyEdit(state, { homeFacts: home.facts, homePhotoUrls: home.photoUrls }, now),
  );
};

export const withdrawDraftHome: Handler<'caregivers.withdrawHome'> = (context, _input, caller) =>
  runTransition(context, caller.id, withdrawHome);

export const signPledge: Handler<'caregivers.signPledge'> = (context, _input, caller) =>
  runTransition(context, caller.id, (state, now) =>
    applyEdit(state, { pledgedAt: state.verification.pledgedAt ?? now }, now),
  );

export const submitForReview: Handler<'caregivers.submitVerification'> = (
  context,
  _input,
  caller,
) => runTransition(context, caller.id, submitVerification);
