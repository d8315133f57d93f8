import { getOtherParty, type Party } from '../party';
import { compareMessages, type Message } from './message';
import type { LastMessage, ThreadActivity } from './thread';

/** Badges stop counting below this. Older unread messages leave the list. */
export const MAX_UNREAD_MESSAGES = 100;
const PREVIEW_LENGTH = 120;

/** A stored message, or one in the outbox whose photo has no URL yet. */
type SummarySource = Omit<Message, 'photo' | 'readAt'> & { photo: object | null };

function getMessageKind({ photo, dogCard }: SummarySource): LastMessage['kind'] {
  if (dogCard) return 'dogCard';
  return photo ? 'photo' : 'text';
}

export function summarizeMessage(message: SummarySource): LastMessage {
  const { id, sentAt, senderId, body, dogCard } = message;
  const line = (dogCard?.name ?? body).replace(/\s+/g, ' ').trim();
  // By code point, so that the cut never splits a surrogate pair.
  const preview = Array.from(line).slice(0, PREVIEW_LENGTH).join('');
  return { id, sentAt, senderId, kind: getMessageKind(message), preview };
}

/**
 * Returns `activity` with `message` counted, or null if it has been counted before. Messages may
 * be applied in any order and any number of times.
 */
export function applyMessage(
  activity: ThreadActivity | undefined,
  message: Message,
  sender: Party,
): ThreadActivity | null {
  const { id, sentAt } = message;
  const recipient = getOtherParty(sender);
  const summary = summarizeMessage(message);
  const { lastMessage, unread, readThrough, sentCounts }: ThreadActivity = activity ?? {
    lastMessage: summary,
    unread: { owner: [], caregiver: [] },
    readThrough: { owner: 0, caregiver: 0 },
    sentCounts: { owner: 0, caregiver: 0 },
  };
  if (sentAt <= readThrough[recipient]) return null;
  if (unread[recipient].some((entry) => entry.id === id)) return null;

  const recipientUnread = [...unread[recipient], { id, sentAt }]
    .sort(compareMessages)
    .slice(-MAX_UNREAD_MESSAGES);
  if (!recipientUnread.some((entry) => entry.id === id)) return null;

  return {
    lastMessage: compareMessages(message, lastMessage) > 0 ? summary : lastMessage,
    unread: { ...unread, [recipient]: recipientUnread },
    readThrough,
    sentCounts: { ...sentCounts, [sender]: sentCounts[sender] + 1 },
  };
}
