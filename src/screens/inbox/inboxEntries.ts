import { summarizeMessage } from '../../../domain/chat/activity';
import { countUnreadMessages } from '../../../domain/chat/inbox';
import {
  getCounterpart,
  getThreadParty,
  type LastMessage,
  type Thread,
} from '../../../domain/chat/thread';
import { getOtherParty, type PublicIdentity } from '../../../domain/party';
import { MINUTE_MS, type Instant } from '../../../domain/time';
import type { DeliveryStatus, DisplayMessage } from '../../store/chat/selectors';

// How long the server may take to show a delivered message in its thread.
const MAX_TRIGGER_DELAY_MS = MINUTE_MS;

export interface InboxEntry {
  threadId: string;
  counterpart: PublicIdentity | undefined;
  lastMessage: LastMessage;
  /** Null if the last message was received. */
  status: DeliveryStatus | null;
  unreadCount: number;
}

interface InboxSources {
  userId: string;
  threads: Thread[];
  outboxMessages: DisplayMessage[];
  counterparts: Record<string, PublicIdentity>;
  now: Instant;
}

function toEntries(thread: Thread, userId: string): InboxEntry[] {
  if (!thread.activity) return [];
  const { lastMessage, readThrough } = thread.activity;
  const isRead = lastMessage.sentAt <= readThrough[getOtherParty(getThreadParty(thread, userId))];
  const ownStatus = isRead ? 'read' : 'sent';
  return [
    {
      threadId: thread.id,
      counterpart: getCounterpart(thread, userId),
      lastMessage,
      status: lastMessage.senderId === userId ? ownStatus : null,
      unreadCount: countUnreadMessages(thread, userId),
    },
  ];
}

function isNewerThanEntry(
  message: DisplayMessage,
  entry: InboxEntry | undefined,
  now: Instant,
): boolean {
  if (message.status === 'queued') return true;
  if (message.status === 'sent' && now - message.sentAt > MAX_TRIGGER_DELAY_MS) return false;
  return (
    !entry || (message.id !== entry.lastMessage.id && message.sentAt > entry.lastMessage.sentAt)
  );
}

/** Lists threads newest first, including messages and whole threads that are only in the outbox. */
export function buildInboxEntries(sources: InboxSources): InboxEntry[] {
  const { userId, threads, outboxMessages, counterparts, now } = sources;
  const entries = new Map(
    threads.flatMap((thread) => toEntries(thread, userId)).map((entry) => [entry.threadId, entry]),
  );

  const lastOutboxMessages = new Map(outboxMessages.map((message) => [message.threadId, message]));
  for (const [threadId, message] of lastOutboxMessages) {
    const entry = entries.get(threadId);
    if (!isNewerThanEntry(message, entry, now)) continue;
    entries.set(threadId, {
      threadId,
      counterpart: entry?.counterpart ?? counterparts[threadId],
      lastMessage: summarizeMessage(message),
      status: message.status,
      unreadCount: entry?.unreadCount ?? 0,
    });
  }
  return [...entries.values()].sort(
    (first, second) => second.lastMessage.sentAt - first.lastMessage.sentAt,
  );
}
