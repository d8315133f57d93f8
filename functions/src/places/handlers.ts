import type { placeActions } from '../../../domain/contract/places';
import type { Handlers } from '../core/handlers';

export const placeHandlers = {} as Handlers<typeof placeActions>;
