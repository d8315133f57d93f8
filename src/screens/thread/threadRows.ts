import type { MessageHistory } from '../../../domain/chat/history';
import type { MessageReference } from '../../../domain/chat/thread';
import { MINUTE_MS, toDay, type Day } from '../../../domain/time';
import type { DisplayMessage } from '../../store/chat/selectors';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

export type ThreadRow = { key: string } & (
  | { type: 'intro' }
  | { type: 'day'; day: Day }
  | { type: 'unread'; count: number }
  | { type: 'message'; message: DisplayMessage; endsGroup: boolean }
);

/** Joins the server's messages with those of `outboxMessages` that the server has not reported. */
export function mergeMessages(
  { messages, hasOlder }: MessageHistory,
  outboxMessages: DisplayMessage[],
  userId: string,
): DisplayMessage[] {
  const outboxPhotosById = new Map(outboxMessages.map(({ id, photo }) => [id, photo]));
  const readMessages = messages.filter(
    ({ senderId, readAt }) => senderId === userId && readAt !== null,
  );
  const readThrough = readMessages.at(-1)?.sentAt ?? 0;

  const storedMessages = messages.map((message): DisplayMessage => {
    const ownStatus = message.sentAt <= readThrough ? 'read' : 'sent';
    return {
      ...message,
      photo: outboxPhotosById.get(message.id) ?? message.photo,
      status: message.senderId === userId ? ownStatus : null,
      failure: null,
    };
  });

  const storedIds = new Set(messages.map(({ id }) => id));
  const loadedSince = hasOlder ? (messages[0]?.sentAt ?? 0) : 0;
  const lastStoredIndex = outboxMessages.map(({ id }) => storedIds.has(id)).lastIndexOf(true);
  const pendingMessages = outboxMessages.filter(({ id, status, sentAt }, index) => {
    if (storedIds.has(id)) return false;
    const isOnOlderPage = index < lastStoredIndex || sentAt < loadedSince;
    return status !== 'sent' || !isOnOlderPage;
  });
  return [...storedMessages, ...pendingMessages];
}

function isSameGroup(message: DisplayMessage, next: DisplayMessage | undefined): boolean {
  return next?.senderId === message.senderId && next.sentAt - message.sentAt < MAX_GROUP_GAP_MS;
}

/** `unreadMessages` are those that were unread when the thread was opened. */
export function buildThreadRows(
  messages: DisplayMessage[],
  hasOlder: boolean,
  unreadMessages: MessageReference[],
): ThreadRow[] {
  const rows: ThreadRow[] = hasOlder ? [] : [{ key: 'intro', type: 'intro' }];
  // A separator above the oldest loaded message would move when a page loads, and jump the list.
  let currentDay = hasOlder && messages[0] ? toDay(messages[0].sentAt) : '';

  messages.forEach((message, index) => {
    const day = toDay(message.sentAt);
    if (day > currentDay) {
      rows.push({ key: day, type: 'day', day });
      currentDay = day;
    }
    if (message.id === unreadMessages[0]?.id) {
      rows.push({ key: 'unread', type: 'unread', count: unreadMessages.length });
    }
    const endsGroup = !isSameGroup(message, messages[index + 1]);
    rows.push({ key: message.id, type: 'message', message, endsGroup });
  });
  return rows;
}

/** The row to open at: the unread marker, or the oldest loaded message if the marker is further back. */
export function findFirstUnreadIndex(
  rows: ThreadRow[],
  unreadMessages: MessageReference[],
): number | undefined {
  const unreadIds = new Set(unreadMessages.map(({ id }) => id));
  const index = rows.findIndex(({ type, key }) => type === 'unread' || unreadIds.has(key));
  return index === -1 ? undefined : index;
}
