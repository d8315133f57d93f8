import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { uploadIllustration } from '../../../dev/factories/photos';
import { createService } from '../../../dev/walk/createService';
import { recordWalk } from '../../../dev/walk/recordWalk';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { getCollection, readQuery } from '../../../functions/src/core/firestore';
import { deleteTrackingData } from '../../../functions/src/tracking/userData';
import { createTestServer } from '../../support/server';

async function setUpWalk(server = createTestServer()) {
  const walk = await createService(server, 'walk');
  const { bookingId, caregiver } = walk;
  const now = server.clock.now();
  const url = await uploadIllustration(server, caregiver.id, { kind: 'park' });
  return {
    ...walk,
    server,
    photo: { bookingId, photoId: randomUUID(), url, width: 800, height: 600, takenAt: now },
    note: { bookingId, noteId: randomUUID(), kind: 'water', notedAt: now },
  };
}

const readCollection = (server, name) => readQuery(getCollection(server.db, name));

describe('tracking.addPhoto', () => {
  it('stores one photo and notifies the owner once when the call is repeated', async () => {
    const { server, owner, caregiver, bookingId, photo } = await setUpWalk();

    await caregiver.call('tracking.addPhoto', photo);
    await caregiver.call('tracking.addPhoto', photo);

    const notifications = await server.notifications.list();
    expect(await readCollection(server, 'photos')).toMatchObject([
      { id: photo.photoId, url: photo.url },
    ]);
    expect(notifications.filter(({ title }) => title.includes('foto'))).toMatchObject([
      { userId: owner.id, path: `/reserva/${bookingId}` },
    ]);
  });

  it("refuses a URL that is not the caregiver's own upload", async () => {
    const { server, owner, caregiver, photo } = await setUpWalk();
    const url = await uploadIllustration(server, owner.id, { kind: 'dog' });
    await expect(caregiver.call('tracking.addPhoto', { ...photo, url })).rejects.toMatchObject({
      code: 'mediaUrlInvalid',
    });
  });

  it('accepts a late photo only if it was taken during the service', async () => {
    const { server, caregiver, bookingId, photo } = await setUpWalk();
    server.clock.advanceTime(HOUR_MS);
    await caregiver.call('bookings.end', { bookingId, endedAt: null });
    server.clock.advanceTime(DAY_MS);

    for (const takenAt of [photo.takenAt - MINUTE_MS, photo.takenAt + 2 * HOUR_MS]) {
      await expect(
        caregiver.call('tracking.addPhoto', { ...photo, takenAt }),
      ).rejects.toMatchObject({ code: 'outsideServiceTime' });
    }
    await caregiver.call('tracking.addPhoto', photo);
    expect(await readCollection(server, 'photos')).toHaveLength(1);
  });

  it('refuses the caregiver of another booking', async () => {
    const { server, bookingId } = await setUpWalk();
    const other = await setUpWalk(server);
    await expect(
      other.caregiver.call('tracking.addPhoto', { ...other.photo, bookingId }),
    ).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('notes', () => {
  it('stores one note when the call is repeated', async () => {
    const { server, caregiver, note } = await setUpWalk();
    await caregiver.call('tracking.addNote', note);
    await caregiver.call('tracking.addNote', note);
    expect(await readCollection(server, 'serviceNotes')).toMatchObject([
      { id: note.noteId, kind: 'water' },
    ]);
  });

  it('removes a note, also when the call is repeated', async () => {
    const { server, caregiver, note } = await setUpWalk();
    await caregiver.call('tracking.addNote', note);
    await caregiver.call('tracking.removeNote', note);
    await caregiver.call('tracking.removeNote', note);
    expect(await readCollection(server, 'serviceNotes')).toEqual([]);
  });

  it("refuses to replace or remove another booking's note", async () => {
    const { server, caregiver, note } = await setUpWalk();
    const other = await setUpWalk(server);
    await caregiver.call('tracking.addNote', note);

    for (const action of ['tracking.addNote', 'tracking.removeNote']) {
      await expect(
        other.caregiver.call(action, { ...other.note, noteId: note.noteId }),
      ).rejects.toMatchObject({ code: 'forbidden' });
    }
  });
});

describe('deleteTrackingData', () => {
  it("deletes the documents of the user's bookings and no others", async () => {
    const deleted = await setUpWalk();
    const { server } = deleted;
    const kept = await setUpWalk(server);
    server.clock.advanceTime(10 * MINUTE_MS);
    await recordWalk(server, deleted.caregiver, deleted.bookingId);
    await recordWalk(server, kept.caregiver, kept.bookingId);

    await deleteTrackingData(server.context, deleted.owner.id);

    for (const name of ['trails', 'locationPoints', 'photos', 'serviceNotes']) {
      const bookingIds = (await readCollection(server, name)).map(({ bookingId }) => bookingId);
      expect(new Set(bookingIds), name).toEqual(new Set([kept.bookingId]));
    }
  });
});
