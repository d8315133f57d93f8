import { isActiveCaregiver } from '../../../domain/caregiver';
import { findSendRefusal } from '../../../domain/chat/contact';
import { AppError } from '../../../domain/errors';
import { toPublicIdentity } from '../../../domain/user';
import { loadDocument, runUnitOfWork } from '../bookings/unitOfWork';
import { readDocument } from '../core/firestore';
import type { Handler } from '../core/handlers';
import { isPairBlocked } from './blocks';
import { createThread } from './createThread';
import { requireMembership } from './membership';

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
    if (thread || !profile) return;

    // Read inside the transaction, so that the thread cannot outlive the account's deletion.
    const owner = await loadDocument(unit, 'users', caller.id);
    if (!owner?.roles.includes('owner')) throw new AppError('forbidden');
    await createThread(unit, {
      ...partyIds,
      owner: toPublicIdentity(owner),
      caregiver: { displayName: profile.displayName, photoUrl: profile.photoUrl },
    });
  });
  return { isDelivered: false };
};
