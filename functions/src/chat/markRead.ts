import { listUnreadMessages } from '../../../domain/chat/thread';
import { getDocumentRef, readDocument, runTransaction } from '../core/firestore';
import type { Handler } from '../core/handlers';
import { requireMembership } from './membership';

/** Stamps one message however many were unread: every stamp costs each listener another read. */
export const markRead: Handler<'chat.markRead'> = async (
  { db, clock },
  { threadId, lastSentAt },
  caller,
) => {
  const { party } = requireMembership(threadId, caller.id);

  await runTransaction(db, async (transaction) => {
    const thread = await readDocument(db, 'threads', threadId, transaction);
    const unreadMessages = listUnreadMessages(thread, party);
    const seenMessages = unreadMessages.filter(({ sentAt }) => sentAt <= lastSentAt);
    const lastSeenMessage = seenMessages.at(-1);
    if (!lastSeenMessage) return;

    transaction.update(getDocumentRef(db, 'messages', lastSeenMessage.id), { readAt: clock.now() });
    transaction.update(getDocumentRef(db, 'threads', threadId), {
      [`activity.unread.${party}`]: unreadMessages.slice(seenMessages.length),
      [`activity.readThrough.${party}`]: lastSeenMessage.sentAt,
    });
  });
};
