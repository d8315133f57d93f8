import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';

import type { ServerContext } from '../core/context';
import { syncIncomingBlocks } from './blocks';
import { recordMessage } from './recordMessage';

export function createChatTriggers(getContext: () => ServerContext) {
  return {
    onMessageCreated: onDocumentCreated(
      { document: 'messages/{messageId}', retry: true },
      (event) => recordMessage(getContext(), event.params.messageId),
    ),
    onBlocksWritten: onDocumentWritten({ document: 'blocks/{userId}', retry: true }, (event) =>
      syncIncomingBlocks(getContext().db, event.params.userId, {
        previousIds: event.data?.before.get('blockedIds') ?? [],
        nextIds: event.data?.after.get('blockedIds') ?? [],
      }),
    ),
  };
}
