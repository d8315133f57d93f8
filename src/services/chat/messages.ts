import { getDocsFromServer, query } from 'firebase/firestore';

import { toMessageHistory, type MessageHistory } from '../../../domain/chat/history';
import type { Message } from '../../../domain/chat/message';
import { getCollection, runFirestoreRequest } from '../firestore';
import { createQuerySource, type ListenerSource } from '../listeners';
import { buildMessagePageConstraints } from './messageQuery';

export function createLatestMessagesSource(threadId: string): ListenerSource<MessageHistory> {
  const source = createQuerySource(
    'messages',
    threadId,
    buildMessagePageConstraints(threadId, null),
  );
  return {
    key: source.key,
    subscribe: (observer) =>
      source.subscribe({
        ...observer,
        onData: (documents) => observer.onData(toMessageHistory(documents)),
      }),
  };
}

export async function fetchOlderMessages(oldestMessage: Message): Promise<MessageHistory> {
  const constraints = buildMessagePageConstraints(oldestMessage.threadId, oldestMessage);
  const { docs } = await runFirestoreRequest(() =>
    getDocsFromServer(query(getCollection('messages'), ...constraints)),
  );
  return toMessageHistory(docs.map((document) => document.data()));
}
