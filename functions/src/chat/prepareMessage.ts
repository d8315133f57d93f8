import type { Transaction } from 'firebase-admin/firestore';

import { isActiveCaregiver, type CaregiverProfile } from '../../../domain/caregiver';
import { findSendRefusal } from '../../../domain/chat/contact';
import { buildThreadId } from '../../../domain/chat/thread';
import { AppError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import { toDay } from '../../../domain/time';
import { toPublicIdentity, type User } from '../../../domain/user';
import type { ServerContext } from '../core/context';
import { getCollection, getDocumentRef, readDocument, runTransaction } from '../core/firestore';
import type { Handler } from '../core/handlers';
import { isPairBlocked } from './blocks';
import { requireMembership } from './membership';

async function createThread(
  { db, clock }: ServerContext,
  transaction: Transaction,
  owner: User,
  { userId: caregiverId, displayName, photoUrl }: CaregiverProfile,
): Promise<void> {
  if (!owner.roles.includes('owner')) throw new AppError('forbidden');

  const today = toDay(clock.now());
  const openedToday = await transaction.get(
    getCollection(db, 'threads')
      .where('ownerId', '==', owner.id)
      .where('openedOn', '==', today)
      .limit(LIMITS.newThreadsPerDay)
      .count(),
  );
  if (openedToday.data().count >= LIMITS.newThreadsPerDay) throw new AppError('tooManyNewThreads');

  const partyIds = { ownerId: owner.id, caregiverId };
  const id = buildThreadId(partyIds);
  transaction.create(getDocumentRef(db, 'threads', id), {
    id,
    ...partyIds,
    participantIds: [owner.id, caregiverId],
    owner: toPublicIdentity(owner),
    caregiver: { displayName, photoUrl },
    openedOn: today,
  });
}

export const prepareMessage: Handler<'chat.prepareMessage'> = async (
  context,
  { threadId, messageId },
  caller,
) => {
  const { db, clock } = context;
  const { party, ...partyIds } = requireMembership(threadId, caller.id);

  const message = await readDocument(db, 'messages', messageId);
  if (message && message.senderId !== caller.id) throw new AppError('forbidden');
  if (message) return { isDelivered: true };

  await runTransaction(db, async (transaction) => {
    const [thread, profile, isBlocked] = await Promise.all([
      readDocument(db, 'threads', threadId, transaction),
      readDocument(db, 'caregiverProfiles', partyIds.caregiverId, transaction),
      isPairBlocked(db, partyIds, transaction),
    ]);
    if (!thread && party === 'caregiver') throw new AppError('ownerMustWriteFirst');

    const refusal = findSendRefusal({
      thread,
      sender: party,
      isBlocked,
      isCaregiverActive: profile !== null && isActiveCaregiver(profile),
      now: clock.now(),
    });
    if (refusal) throw new AppError(refusal);
    if (!thread && profile) await createThread(context, transaction, caller, profile);
  });
  return { isDelivered: false };
};
