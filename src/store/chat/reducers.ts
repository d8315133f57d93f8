import { OUTBOX_PERSIST_OPTIONS, outboxSlice } from '../outbox/slice';
import { persistSlice } from '../persistence';
import { chatSlice } from './slice';

export function createChatReducers() {
  return {
    chat: persistSlice(chatSlice, { version: 1, blacklist: ['attachments'] }),
    outbox: persistSlice(outboxSlice, OUTBOX_PERSIST_OPTIONS),
  };
}
