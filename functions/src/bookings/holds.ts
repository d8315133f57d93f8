import { isDeepStrictEqual } from 'node:util';

import { HOLDING_STATUSES, type Booking } from '../../../domain/booking';
import type { Hold } from '../../../domain/capacity';
import type { Caregiver } from '../../../domain/caregiver';
import { getPaymentDeadline } from '../../../domain/transitions';
import { loadCaregiver, saveCaregiver, type UnitOfWork } from './unitOfWork';

function buildHold(booking: Booking): Hold | null {
  const { status, service, startAt, endAt, dogIds } = booking;
  if (!HOLDING_STATUSES.includes(status)) return null;

  const hold = { service, startAt, endAt, dogCount: dogIds.length };
  return status === 'accepted' ? { ...hold, expiresAt: getPaymentDeadline(booking) } : hold;
}

/** Takes or frees the caregiver's capacity, and counts a completed booking. */
export async function syncHold(
  unit: UnitOfWork,
  previous: Booking,
  booking: Booking,
): Promise<void> {
  const hold = buildHold(booking);
  if (isDeepStrictEqual(hold, buildHold(previous))) return;

  const caregiver = await loadCaregiver(unit, booking.caregiverId);
  if (!caregiver) return;

  const { profile, availability } = caregiver;
  const holds = { ...availability.holds };
  if (hold) holds[booking.id] = hold;
  else delete holds[booking.id];

  const changes: Partial<Caregiver> = { availability: { ...availability, holds } };
  if (booking.status === 'completed') {
    changes.profile = { ...profile, completedBookingCount: profile.completedBookingCount + 1 };
  }
  saveCaregiver(unit, caregiver, changes);
}
