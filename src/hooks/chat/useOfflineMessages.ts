import type { Thread } from '../../../domain/chat/thread';
import { createLatestMessagesSource } from '../../services/chat/messages';
import { useListener } from '../useListener';

function useLatestMessages(threadId: string | undefined): void {
  useListener(threadId ? createLatestMessagesSource(threadId) : null);
}

/** Saves the three most recent threads, so that their new messages can be read with no signal. */
export function useOfflineMessages(threads: Thread[] = []): void {
  // Sorted by id, so that a change of order among the three restarts no listener.
  const [firstId, secondId, thirdId] = threads
    .slice(0, 3)
    .map(({ id }) => id)
    .sort();
  useLatestMessages(firstId);
  useLatestMessages(secondId);
  useLatestMessages(thirdId);
}
