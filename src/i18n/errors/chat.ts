import type { ChatErrorCode } from '../../../domain/contract/chat';
import type { ErrorMessages } from './types';

export const chatErrors: ErrorMessages<ChatErrorCode> = {
  blocked: 'No es posible contactar a esta persona.',
};
