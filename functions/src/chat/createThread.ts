import { buildThreadId, type Thread } from '../../../domain/chat/thread';
import { AppError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import { toDay } from '../../../domain/time';
import { acquireOwnerLock } from '../bookings/ownerLock';
import { loadDocument, saveDocument, type UnitOfWork } from '../bookings/unitOfWork';
import { getCollection } from '../core/firestore';

type ThreadParties = Pick<Thread, 'ownerId' | 'caregiverId' | 'owner' | 'caregiver'>;

/** Creates the pair's thread, or refuses if the owner has reached `LIMITS.newThreadsPerDay`. */
export async function createThread(unit: UnitOfWork, parties: ThreadParties): Promise<void> {
  const { ownerId, caregiverId, owner, caregiver } = parties;
  await acquireOwnerLock(unit, ownerId);

  const today = toDay(unit.now);
  const openedToday = await getCollection(unit.context.db, 'threads')
    .where('ownerId', '==', ownerId)
    .where('openedOn', '==', today)
    .limit(LIMITS.newThreadsPerDay)
    .count()
    .get();
  if (openedToday.data().count >= LIMITS.newThreadsPerDay) throw new AppError('tooManyNewThreads');

  const id = buildThreadId(parties);
  saveDocument(unit, 'threads', id, {
    id,
    ownerId,
    caregiverId,
    participantIds: [ownerId, caregiverId],
    owner,
    caregiver,
    openedOn: today,
  });
}

export async function createThreadIfMissing(
  unit: UnitOfWork,
  parties: ThreadParties,
): Promise<void> {
  const thread = await loadDocument(unit, 'threads', buildThreadId(parties));
  if (!thread) await createThread(unit, parties);
}
