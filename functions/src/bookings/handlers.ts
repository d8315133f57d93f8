import type { bookingActions } from '../../../domain/contract/bookings';
import type { Handlers } from '../core/handlers';

export const bookingHandlers = {} as Handlers<typeof bookingActions>;
