import type { MessageContent } from '../../../domain/chat/message';
import type { PreparedPhoto } from '../../services/photoPicker';
import { useAppDispatch } from '../../store/hooks';
import { enqueueOutboxItem } from '../../store/outbox/thunks';
import { useUserId } from '../useCurrentUser';

interface NewMessage extends Partial<Omit<MessageContent, 'photo'>> {
  photo?: PreparedPhoto;
}

/** Returns a function that queues a message. It rejects if the device cannot store it. */
export function useSendMessage(threadId: string) {
  const senderId = useUserId();
  const dispatch = useAppDispatch();

  return function sendMessage({ body = '', dogCard = null, photo }: NewMessage): Promise<void> {
    const message = { threadId, senderId, body, dogCard };
    return dispatch(
      enqueueOutboxItem({ queueKey: threadId, payload: { kind: 'message', message }, photo }),
    );
  };
}
