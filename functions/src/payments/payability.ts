import type { Booking, CareArea } from '../../../domain/booking';
import { AppError } from '../../../domain/errors';
import { isStay } from '../../../domain/schedule';
import { findRefusal } from '../bookings/applyTransition';
import { buildWalkAreaError, getWalkArea } from '../bookings/quote';
import { loadCaregiver, loadRequiredDocument, type UnitOfWork } from '../bookings/unitOfWork';

/** A walk starts at the home that the owner has on paying, which may not be the one requested. */
export async function loadCurrentArea(unit: UnitOfWork, booking: Booking): Promise<CareArea> {
  if (isStay(booking.service)) return booking.area;
  return getWalkArea(await loadRequiredDocument(unit, 'users', booking.ownerId));
}

/** Returns why `booking` cannot be paid now. It is asked before the charge, and again after it. */
export async function findPaymentError(
  unit: UnitOfWork,
  booking: Booking,
): Promise<AppError | null> {
  const [caregiver, { borough }] = await Promise.all([
    loadCaregiver(unit, booking.caregiverId),
    loadCurrentArea(unit, booking),
  ]);
  const refusal = await findRefusal(unit, booking, { name: 'pay', actor: 'owner' });
  if (refusal) return new AppError(refusal);

  // A transaction that began after `unit.now` may have dropped the hold and reused its capacity.
  if (!caregiver?.availability.holds[booking.id]) return new AppError('deadlinePassed');

  const isAreaServed =
    borough === booking.area.borough || caregiver.profile.walkAreas.includes(borough);
  return isAreaServed ? null : buildWalkAreaError(borough);
}
