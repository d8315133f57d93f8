/** App paths that the server puts in notifications. The navigator's routes match them. */

export function buildBookingPath(bookingId: string): string {
  return `/reserva/${bookingId}`;
}

export function buildThreadPath(threadId: string): string {
  return `/chat/${threadId}`;
}

export const CAREGIVER_SETUP_PATH = '/alta';
