import { createInboxSource } from '../../services/chat/threads';
import { useUserId } from '../useCurrentUser';
import { useListener } from '../useListener';

export const INBOX_PAGE_SIZE = 30;

/** The user's most recent threads, in both roles. Callers with one limit share one server query. */
export function useInbox(threadLimit = INBOX_PAGE_SIZE) {
  return useListener(createInboxSource(useUserId(), threadLimit));
}
