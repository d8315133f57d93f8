import { useAppSelector } from '../../store/hooks';
import { selectOutboxItems } from '../../store/outbox/slice';
import type { OutboxItem } from '../../store/outbox/types';

/** The photos, notes and End of a booking that are still in this device's outbox, newest first. */
export function useUnsentItems(bookingId: string): OutboxItem[] {
  return useAppSelector(selectOutboxItems)
    .filter(({ payload }) => payload.kind !== 'message' && payload.bookingId === bookingId)
    .reverse();
}
