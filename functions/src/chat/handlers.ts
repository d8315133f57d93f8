import type { chatActions } from '../../../domain/contract/chat';
import type { Handlers } from '../core/handlers';
import { markRead } from './markRead';
import { prepareMessage } from './prepareMessage';
import { reportThread } from './reportThread';

export const chatHandlers: Handlers<typeof chatActions> = {
  'chat.prepareMessage': prepareMessage,
  'chat.markRead': markRead,
  'chat.reportThread': reportThread,
};
