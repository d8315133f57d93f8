import { useInbox } from './useInbox';
import { useMessageToasts } from './useMessageToasts';
import { useOfflineMessages } from './useOfflineMessages';
import { useOutboxSender } from './useOutboxSender';
import { usePhotoRecovery } from './usePhotoRecovery';

/** The chat work that goes on whichever screen is open. */
export function useChatSession(): void {
  const { data: threads } = useInbox();
  useOutboxSender();
  useMessageToasts(threads);
  useOfflineMessages(threads);
  usePhotoRecovery();
}
