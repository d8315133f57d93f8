import { isActiveCaregiver, type CaregiverProfile } from '../../../domain/caregiver';
import { findSendRefusal } from '../../../domain/chat/contact';
import { buildThreadId } from '../../../domain/chat/thread';
import { AppError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import { toDay } from '../../../domain/time';
import { toPublicIdentity } from '../../../domain/user';
import { acquireOwnerLock } from '../bookings/ownerLock';
import { loadDocument, runUnitOfWork, saveDocument, type UnitOfWork } from '../bookings/unitOfWork';
import { getCollection, readDocument } from '../core/firestore';
import type { Handler } from '../core/handlers';
import { isPairBlocked } from './blocks';
import { requireMembership } from './membership';

async function createThread(
  unit: UnitOfWork,
  ownerId: string,
  { userId: caregiverId, displayName, photoUrl }: CaregiverProfile,
): Promise<void> {
  // Read inside the transaction, so that the thread cannot outlive the account's deletion.
  const owner = await loadDocument(unit, 'users', ownerId);
  if (!owner?.roles.includes('owner')) throw new AppError('forbidden');

  await acquireOwnerLock(unit, ownerId);
  const today = toDay(unit.now);
  const openedToday = await getCollection(unit.context.db, 'threads')
    .where('ownerId', '==', ownerId)
    .where('openedOn', '==', today)
    .limit(LIMITS.newThreadsPerDay)
    .count()
    .get();
  if (openedToday.data().count >= LIMITS.newThreadsPerDay) throw new AppError('tooManyNewThreads');

  const partyIds = { ownerId, caregiverId };
  const id = buildThreadId(partyIds);
  saveDocument(unit, 'threads', id, {
    id,
    ...partyIds,
    participantIds: [ownerId, caregiverId],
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
  const { db } = context;
  const { party, ...partyIds } = requireMembership(threadId, caller.id);

  const message = await readDocument(db, 'messages', messageId);
  if (message && message.senderId !== caller.id) throw new AppError('forbidden');
  if (message) return { isDelivered: true };

  await runUnitOfWork(context, async (unit) => {
    const [thread, profile, isBlocked] = await Promise.all([
      loadDocument(unit, 'threads', threadId),
      loadDocument(unit, 'caregiverProfiles', partyIds.caregiverId),
      isPairBlocked(db, partyIds, unit.transaction),
    ]);
    if (!thread && party === 'caregiver') throw new AppError('ownerMustWriteFirst');

    const refusal = findSendRefusal({
      thread,
      sender: party,
      isBlocked,
      isCaregiverActive: profile !== null && isActiveCaregiver(profile),
      now: unit.now,
    });
    if (refusal) throw new AppError(refusal);
    if (!thread && profile) await createThread(unit, caller.id, profile);
  });
  return { isDelivered: false };
};
