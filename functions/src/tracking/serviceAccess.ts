import type { Booking } from '../../../domain/booking';
import { AppError } from '../../../domain/errors';
import {
  findServiceTime,
  isUploadWindowOpen,
  type ServiceTime,
} from '../../../domain/tracking/serviceTime';
import { readOwnBooking } from '../bookings/store';
import type { ServerContext } from '../core/context';

/** Reads a booking that `caregiverId` may add points, photos and notes to, or refuses. */
export async function requireWritableService(
  context: ServerContext,
  bookingId: string,
  caregiverId: string,
): Promise<{ booking: Booking; serviceTime: ServiceTime }> {
  const { booking, party } = await readOwnBooking(context, bookingId, caregiverId);
  if (party !== 'caregiver') throw new AppError('forbidden');

  const now = context.clock.now();
  const serviceTime = findServiceTime(booking, now);
  if (!serviceTime) throw new AppError('outsideServiceTime');
  if (!isUploadWindowOpen(serviceTime, now)) throw new AppError('uploadWindowClosed');
  return { booking, serviceTime };
}
