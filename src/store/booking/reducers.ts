import { persistSlice } from '../persistence';
import { bookingDraftSlice } from './draft';

export function createBookingReducers() {
  return { bookingDraft: persistSlice(bookingDraftSlice, { version: 1 }) };
}
