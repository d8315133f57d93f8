import { countUnreadMessages } from '../../../domain/chat/inbox';
import { useUserId } from '../useCurrentUser';
import { useInbox } from './useInbox';

export function useUnreadCount(): number {
  const userId = useUserId();
  const threads = useInbox().data ?? [];
  return threads.reduce((count, thread) => count + countUnreadMessages(thread, userId), 0);
}
