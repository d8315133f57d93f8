import type { Booking } from '../../../domain/booking';

export function ServiceFeed(_props: { booking: Booking }) {
  return null;
}
