import type { NoteKind } from '../../../domain/tracking/feed';
import type { PreparedPhoto } from '../../services/photoPicker';
import { getServerTime } from '../../services/serverClock';
import { stopTrackingBooking } from '../../services/tracking/tracker';
import type { AppThunk } from '../createStore';
import { enqueueOutboxItem } from '../outbox/thunks';
import { serviceEnded } from './trackingSlice';

// Each kind has its own queue, so that a slow photo upload delays neither a note nor End.

export function enqueueServicePhoto(bookingId: string, photo: PreparedPhoto) {
  return enqueueOutboxItem({
    queueKey: `${bookingId}/photos`,
    payload: { kind: 'servicePhoto', bookingId, takenAt: getServerTime() },
    photo,
  });
}

export function enqueueServiceNote(bookingId: string, noteKind: NoteKind) {
  return enqueueOutboxItem({
    queueKey: `${bookingId}/notes`,
    payload: { kind: 'serviceNote', bookingId, noteKind, notedAt: getServerTime() },
  });
}

/** Stops tracking at once. The server learns the time of the tap whenever there is a connection. */
export function endService(bookingId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(
      enqueueOutboxItem({
        queueKey: `${bookingId}/end`,
        payload: { kind: 'serviceEnd', bookingId, endedAt: getServerTime() },
      }),
    );
    dispatch(serviceEnded(bookingId));
    await stopTrackingBooking(bookingId);
  };
}
