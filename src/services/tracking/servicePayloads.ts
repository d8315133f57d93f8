import type { Instant } from '../../../domain/time';
import type { NoteKind, ServicePhoto } from '../../../domain/tracking/feed';
import { callAction } from '../actions';

/** What a caregiver does during a service that can wait in the outbox for a connection. */
export type ServicePayload =
  | { kind: 'servicePhoto'; bookingId: string; takenAt: Instant }
  | { kind: 'serviceNote'; bookingId: string; noteKind: NoteKind; notedAt: Instant }
  | { kind: 'serviceEnd'; bookingId: string; endedAt: Instant };

/** Repeating a delivery with the same `itemId` is safe. */
export async function deliverServicePayload(
  itemId: string,
  payload: ServicePayload,
  uploadedPhoto: Pick<ServicePhoto, 'url' | 'width' | 'height'> | null,
): Promise<void> {
  const { bookingId } = payload;
  switch (payload.kind) {
    case 'servicePhoto':
      if (!uploadedPhoto) throw new Error(`uploadedPhoto is null for itemId=${itemId}`);
      return callAction('tracking.addPhoto', {
        ...uploadedPhoto,
        bookingId,
        photoId: itemId,
        takenAt: payload.takenAt,
      });
    case 'serviceNote':
      return callAction('tracking.addNote', {
        bookingId,
        noteId: itemId,
        kind: payload.noteKind,
        notedAt: payload.notedAt,
      });
    case 'serviceEnd':
      return callAction('bookings.end', { bookingId, endedAt: payload.endedAt });
  }
}
