import type { Booking } from '../../../domain/booking';
import type { Collections } from '../../../domain/collections';
import { AppError } from '../../../domain/errors';
import { buildBookingPath } from '../../../domain/links';
import type { Instant } from '../../../domain/time';
import { isWithinService } from '../../../domain/tracking/serviceTime';
import type { ServerContext } from '../core/context';
import { getDocumentRef, readDocument, runTransaction } from '../core/firestore';
import type { Handler } from '../core/handlers';
import { assertOwnMediaUrl } from '../core/media';
import { notifyUser } from '../core/notifications';
import { requireWritableService } from './serviceAccess';

async function requireServiceAt(
  context: ServerContext,
  bookingId: string,
  caregiverId: string,
  instant: Instant,
): Promise<Booking> {
  const { booking, serviceTime } = await requireWritableService(context, bookingId, caregiverId);
  if (!isWithinService(instant, serviceTime, context.clock.now())) {
    throw new AppError('outsideServiceTime');
  }
  return booking;
}

/** Returns false if an earlier call already created the document. */
function createDocumentOnce<Name extends 'photos' | 'serviceNotes'>(
  { db }: ServerContext,
  name: Name,
  document: Collections[Name],
): Promise<boolean> {
  return runTransaction(db, async (transaction) => {
    const existing = await readDocument(db, name, document.id, transaction);
    if (existing && existing.bookingId !== document.bookingId) throw new AppError('forbidden');
    if (!existing) transaction.create(getDocumentRef(db, name, document.id), document);
    return !existing;
  });
}

export const addPhoto: Handler<'tracking.addPhoto'> = async (context, input, caller) => {
  const { photoId, ...photo } = input;
  const booking = await requireServiceAt(context, photo.bookingId, caller.id, photo.takenAt);
  assertOwnMediaUrl(context, photo.url, { userId: caller.id, directory: 'photos' });

  const isNew = await createDocumentOnce(context, 'photos', {
    ...photo,
    id: photoId,
    participantIds: booking.participantIds,
  });
  if (!isNew) return;

  await notifyUser(context, booking.ownerId, {
    title: 'Tienes una foto nueva',
    body: `${booking.caregiver.displayName} compartió una foto en tu reserva.`,
    path: buildBookingPath(booking.id),
  });
};

export const addNote: Handler<'tracking.addNote'> = async (context, input, caller) => {
  const { noteId, ...note } = input;
  const booking = await requireServiceAt(context, note.bookingId, caller.id, note.notedAt);
  await createDocumentOnce(context, 'serviceNotes', {
    ...note,
    id: noteId,
    participantIds: booking.participantIds,
  });
};

export const removeNote: Handler<'tracking.removeNote'> = async (context, input, caller) => {
  await requireWritableService(context, input.bookingId, caller.id);
  const note = await readDocument(context.db, 'serviceNotes', input.noteId);
  if (!note) return;
  if (note.bookingId !== input.bookingId) throw new AppError('forbidden');
  await getDocumentRef(context.db, 'serviceNotes', note.id).delete();
};
