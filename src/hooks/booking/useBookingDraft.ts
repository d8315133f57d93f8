import { useMemo } from 'react';

import { listSelectedDogs, type BookingDraft } from '../../../domain/bookingFlow/draft';
import { clearPastDays, isSelectionValid, toSchedule } from '../../../domain/bookingFlow/selection';
import { draftUpdated } from '../../store/booking/draft';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useDogs } from '../useDogs';
import { useServerTime } from '../useServerTime';

/** The service, dates and dogs that the owner has entered, as far as they are still valid. */
export function useBookingDraft() {
  const dispatch = useAppDispatch();
  const { selection, dogIds } = useAppSelector((state) => state.bookingDraft);
  const ownerDogs = useDogs();
  const now = useServerTime();

  const schedule = useMemo(() => toSchedule(selection), [selection]);
  const dogs = useMemo(
    () => listSelectedDogs(ownerDogs.data ?? [], dogIds),
    [ownerDogs.data, dogIds],
  );

  return {
    service: selection.service,
    selection: clearPastDays(selection, now),
    /** Null until the dates are picked, and again once they start too soon to be requested. */
    schedule: isSelectionValid(selection, now) ? schedule : null,
    /** The selected dogs. */
    dogs,
    ownerDogs,
    updateDraft(changes: Partial<BookingDraft>): void {
      dispatch(draftUpdated(changes));
    },
  };
}
