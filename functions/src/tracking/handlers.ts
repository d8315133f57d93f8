import type { trackingActions } from '../../../domain/contract/tracking';
import type { Handlers } from '../core/handlers';

export const trackingHandlers = {} as Handlers<typeof trackingActions>;
