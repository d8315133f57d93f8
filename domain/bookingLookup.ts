import { buildBookingReference } from './booking';
import { foldText } from './text';

export interface BookingLookup {
  reference: string;
  /** Null if the text held only the reference, which two bookings can share. */
  bookingId: string | null;
}

const UNICODE_DASHES = /[\u2010-\u2015\u2212]/g;
const BOOKING_ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;
const PREFIXED_REFERENCE = /(?<![0-9a-z])ap[ -]*([0-9a-f]{8})(?![0-9a-z])/;
const BARE_REFERENCE = /(?<![0-9a-z])([0-9a-f]{8})(?![0-9a-z])/;

/** Finds a booking's id or reference in typed or pasted text, such as a whole chat message. */
export function parseBookingLookup(text: string): BookingLookup | null {
  const plainText = foldText(text).replace(UNICODE_DASHES, '-');
  const bookingId = BOOKING_ID.exec(plainText)?.[0] ?? null;
  const idPrefix =
    bookingId ?? PREFIXED_REFERENCE.exec(plainText)?.[1] ?? BARE_REFERENCE.exec(plainText)?.[1];
  return idPrefix ? { reference: buildBookingReference(idPrefix), bookingId } : null;
}
