import type { accountActions } from '../../../domain/contract/accounts';
import type { Handlers } from '../core/handlers';

export const accountHandlers = {} as Handlers<typeof accountActions>;
