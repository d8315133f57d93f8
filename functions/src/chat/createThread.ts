import { buildThreadId, type Thread } from '../../../domain/chat/thread';
import { AppError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import { toDay } from '../../../domain/time';
import { loadDocument, saveDocument, type UnitOfWork } from '../bookings/unitOfWork';

type ThreadParties = Pick<Thread, 'ownerId' | 'caregiverId' | 'owner' | 'caregiver'>;

async function consumeThreadQuota(unit: UnitOfWork, ownerId: string): Promise<void> {
  const day = toDay(unit.now);
  const quota = await loadDocument(unit, 'threadQuotas', ownerId);
  const threadCount = quota?.day === day ? quota.threadCount : 0;
  if (threadCount >= LIMITS.newThreadsPerDay) throw new AppError('tooManyNewThreads');
  saveDocument(unit, 'threadQuotas', ownerId, { day, threadCount: threadCount + 1 });
}

/** Creates the pair's thread, or refuses if the owner has reached `LIMITS.newThreadsPerDay`. */
export async function createThread(unit: UnitOfWork, parties: ThreadParties): Promise<void> {
  const { ownerId, caregiverId, owner, caregiver } = parties;
  await consumeThreadQuota(unit, ownerId);

  const id = buildThreadId(parties);
  saveDocument(unit, 'threads', id, {
    id,
    ownerId,
    caregiverId,
    participantIds: [ownerId, caregiverId],
    owner,
    caregiver,
  });
}

export async function createThreadIfMissing(
  unit: UnitOfWork,
  parties: ThreadParties,
): Promise<void> {
  const thread = await loadDocument(unit, 'threads', buildThreadId(parties));
  if (!thread) await createThread(unit, parties);
}
