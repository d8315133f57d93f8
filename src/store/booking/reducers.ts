import { persistSlice } from '../persistence';
import { bookingDraftSlice } from './draft';
import { pendingRequestSlice } from './pendingRequest';

export function createBookingReducers() {
  return {
    bookingDraft: persistSlice(bookingDraftSlice, { version: 1 }),
    pendingRequest: persistSlice(pendingRequestSlice, { version: 1 }),
  };
}
