import type { adminBookingActions } from '../../../domain/contract/adminBookings';
import type { Handlers } from '../core/handlers';

export const adminBookingHandlers = {} as Handlers<typeof adminBookingActions>;
