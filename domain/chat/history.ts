import { MESSAGE_PAGE_SIZE, toMessage, type Message, type MessageDocument } from './message';

/** Consecutive messages of a thread, oldest first. */
export interface MessageHistory {
  messages: Message[];
  hasOlder: boolean;
}

/** `documents` is one page, newest first. */
export function toMessageHistory(documents: MessageDocument[]): MessageHistory {
  // The SDK echoes this device's unacknowledged writes with a null `sentAt`. The outbox shows those.
  const storedDocuments = documents.filter(({ sentAt }) => sentAt !== null);
  return {
    messages: storedDocuments.map(toMessage).reverse(),
    hasOlder: documents.length === MESSAGE_PAGE_SIZE,
  };
}

/** Keeps what has left the latest page. If the two do not overlap, that would hide a gap. */
export function mergeLatestPage(history: MessageHistory, page: MessageHistory): MessageHistory {
  const overlapIndex = history.messages.findIndex(({ id }) => id === page.messages[0]?.id);
  if (overlapIndex === -1) return page;
  return {
    messages: [...history.messages.slice(0, overlapIndex), ...page.messages],
    hasOlder: history.hasOlder,
  };
}

/** Ignores `page` if the history no longer starts at `cursorId`, the message it was fetched from. */
export function mergeOlderPage(
  history: MessageHistory,
  page: MessageHistory,
  cursorId: string,
): MessageHistory {
  if (history.messages[0]?.id !== cursorId) return history;
  return { messages: [...page.messages, ...history.messages], hasOlder: page.hasOlder };
}
