import type { chatActions } from '../../../domain/contract/chat';
import type { Handlers } from '../core/handlers';

export const chatHandlers = {} as Handlers<typeof chatActions>;
