import { applyMessage, summarizeMessage } from '../../../domain/chat/activity';
import { countUnansweredMessages } from '../../../domain/chat/contact';
import { toMessage } from '../../../domain/chat/message';
import { formatPreview } from '../../../domain/chat/preview';
import { LIMITS } from '../../../domain/limits';
import { buildThreadPath } from '../../../domain/links';
import { findParty, getOtherParty, getPartyId } from '../../../domain/party';
import type { ServerContext } from '../core/context';
import { getDocumentRef, readDocument, runTransaction } from '../core/firestore';
import { notifyUser } from '../core/notifications';

/** Returns null if the message has been counted before, or its thread has been deleted. */
function updateThreadActivity({ db }: ServerContext, messageId: string) {
  return runTransaction(db, async (transaction) => {
    const document = await readDocument(db, 'messages', messageId, transaction);
    if (!document) return null;
    const message = toMessage(document);

    const thread = await readDocument(db, 'threads', message.threadId, transaction);
    const sender = thread && findParty(thread, message.senderId);
    if (!sender) return null;

    const activity = applyMessage(thread.activity, message, sender);
    if (!activity) return null;
    transaction.update(getDocumentRef(db, 'threads', thread.id), { activity });
    return { thread: { ...thread, activity }, message, sender };
  });
}

/** Counts a new message in its thread and notifies the recipient. Safe to repeat, in any order. */
export async function recordMessage(context: ServerContext, messageId: string): Promise<void> {
  const result = await updateThreadActivity(context, messageId);
  if (!result) return;
  const { thread, message, sender } = result;

  // A burst can pass the rules before the count reaches the limit. The excess notifies nobody.
  if (countUnansweredMessages(thread) > LIMITS.unansweredMessages) return;
  await notifyUser(context, getPartyId(thread, getOtherParty(sender)), {
    title: thread[sender].displayName,
    body: formatPreview(summarizeMessage(message)),
    path: buildThreadPath(thread.id),
  });
}
