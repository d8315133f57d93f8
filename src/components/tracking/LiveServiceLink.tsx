import type { Booking } from '../../../domain/booking';

export function LiveServiceLink(_props: { booking: Booking }) {
  return null;
}
