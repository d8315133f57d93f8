import { onDocumentCreated } from 'firebase-functions/firestore';

import type { ServerContext } from '../core/context';
import { recordMessage } from './recordMessage';

export function createChatTriggers(getContext: () => ServerContext) {
  return {
    onMessageCreated: onDocumentCreated(
      { document: 'messages/{messageId}', retry: true },
      (event) => recordMessage(getContext(), event.params.messageId),
    ),
  };
}
