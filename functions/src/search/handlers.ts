import type { searchActions } from '../../../domain/contract/search';
import type { Handlers } from '../core/handlers';

export const searchHandlers = {} as Handlers<typeof searchActions>;
