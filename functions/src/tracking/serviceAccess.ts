import type { Booking } from '../../../domain/booking';
import { AppError } from '../../../domain/errors';
import {
  findServiceTime,
  isUploadWindowOpen,
  type ServiceTime,
} from '../../../domain/tracking/serviceTime';
import type { ServerContext } from '../core/context';
import { readDocument } from '../core/firestore';

/** Reads a booking that `caregiverId` may add points, photos and notes to, or refuses. */
export async function requireWritableService(
  { db, clock }: ServerContext,
  bookingId: string,
  caregiverId: string,
): Promise<{ booking: Booking; serviceTime: ServiceTime }> {
  const booking = await readDocument(db, 'bookings', bookingId);
  if (!booking) throw new AppError('notFound');
  if (booking.caregiverId !== caregiverId) throw new AppError('forbidden');

  const now = clock.now();
  const serviceTime = findServiceTime(booking, now);
  if (!serviceTime) throw new AppError('outsideServiceTime');
  if (!isUploadWindowOpen(serviceTime, now)) throw new AppError('uploadWindowClosed');
  return { booking, serviceTime };
}
