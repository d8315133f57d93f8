import type { Instant } from '../time';
import { getThreadParty, listUnreadMessages, type Thread } from './thread';

function getLastSentAt(thread: Thread | undefined): Instant {
  return thread?.activity?.lastMessage.sentAt ?? 0;
}

export function countUnreadMessages(thread: Thread, userId: string): number {
  return listUnreadMessages(thread, getThreadParty(thread, userId)).length;
}

/** Compares two states of the inbox, each newest first, for unread messages that have arrived. */
export function listThreadsWithNewMessage(
  previous: Thread[],
  current: Thread[],
  userId: string,
): Thread[] {
  return current.filter((thread) => {
    // A thread that enters the list below its previous end is old, and only moved into the limit.
    const baseline = previous.find(({ id }) => id === thread.id) ?? previous.at(-1);
    return (
      getLastSentAt(thread) > getLastSentAt(baseline) &&
      thread.activity?.lastMessage.senderId !== userId &&
      countUnreadMessages(thread, userId) > 0
    );
  });
}
