import { limit, orderBy, where } from 'firebase/firestore';

import { createQuerySource } from '../listeners';

/** The user's threads that have a message, most recent first. */
export function createInboxSource(userId: string, threadLimit: number) {
  const source = createQuerySource('threads', `${userId}/${threadLimit}`, [
    where('participantIds', 'array-contains', userId),
    orderBy('activity.lastMessage.sentAt', 'desc'),
    limit(threadLimit),
  ]);
  // One entry for every limit, so that the list stays on screen while a longer one loads.
  return { ...source, cacheKey: `threads?${userId}` };
}
