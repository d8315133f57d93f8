import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import type { Instant } from '../../domain/time';
import type { NoteKind } from '../../domain/tracking/feed';
import { findServiceTime, getElapsedMs } from '../../domain/tracking/serviceTime';
import { readBooking } from '../factories/bookings';
import { uploadIllustration } from '../factories/photos';
import type { UserClient } from '../factories/users';
import { renderIllustration, type IllustrationKind } from '../illustrations/render';
import type { LocalServer } from '../server/localServer';
import { buildWalkPoints } from './parkRoute';
import { sendPoints } from './playWalk';

// Each `fraction` is a share of the walk's elapsed time.
const NOTES: { kind: NoteKind; fraction: number }[] = [
  { kind: 'pee', fraction: 0.15 },
  { kind: 'poop', fraction: 0.45 },
  { kind: 'water', fraction: 0.8 },
];
const PHOTO_FRACTIONS = [0.3, 0.6, 0.9];
const SAME_COAT_VARIANTS = [0, 6, 12];

interface ServicePhotoOptions {
  bookingId: string;
  takenAt: Instant;
  kind?: IllustrationKind;
  variant?: number;
}

export async function addServicePhoto(
  server: LocalServer,
  caregiver: UserClient,
  { kind = 'park', variant = 0, ...photo }: ServicePhotoOptions,
): Promise<void> {
  const url = await uploadIllustration(server, caregiver.id, { kind, variant });
  const { width, height } = await sharp(await renderIllustration(kind, variant)).metadata();
  await caregiver.call('tracking.addPhoto', {
    ...photo,
    photoId: randomUUID(),
    url,
    width,
    height,
  });
}

/** Gives a started walk its trail, notes and photos, from its start until its end or until now. */
export async function recordWalk(
  server: LocalServer,
  caregiver: UserClient,
  bookingId: string,
  photoVariants = SAME_COAT_VARIANTS,
): Promise<void> {
  const now = server.context.clock.now();
  const serviceTime = findServiceTime(await readBooking(server, bookingId), now);
  if (!serviceTime) throw new Error(`The walk with bookingId=${bookingId} has not started`);

  const { startedAt } = serviceTime;
  const getTimeAt = (fraction: number) =>
    startedAt + Math.round(getElapsedMs(serviceTime, now) * fraction);

  await sendPoints(caregiver.call, bookingId, buildWalkPoints(startedAt, getTimeAt(1)));
  for (const { kind, fraction } of NOTES) {
    const notedAt = getTimeAt(fraction);
    await caregiver.call('tracking.addNote', { bookingId, noteId: randomUUID(), kind, notedAt });
  }
  for (const [index, fraction] of PHOTO_FRACTIONS.entries()) {
    const variant = photoVariants[index];
    await addServicePhoto(server, caregiver, { bookingId, takenAt: getTimeAt(fraction), variant });
  }
}
