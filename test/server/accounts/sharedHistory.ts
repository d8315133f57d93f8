import { randomUUID } from 'node:crypto';

import { ADDRESSES } from '../../../dev/factories/addresses';
import { buildSchedule, createBooking } from '../../../dev/factories/bookings';
import { createCaregiver, getDefaultOperator } from '../../../dev/factories/caregivers';
import { getPairThreadId, sendMessage } from '../../../dev/factories/messages';
import { uploadIllustration } from '../../../dev/factories/photos';
import { createDog, createUser } from '../../../dev/factories/users';
import type { Service } from '../../../domain/schedule';
import { buildFavoriteId } from '../../../domain/search/favorite';
import { HOUR_MS } from '../../../domain/time';
import { getDocumentRef } from '../../../functions/src/core/firestore';

/** Typed into every free-text field, as people name each other and the dog. */
const FREE_TEXT = 'Ximena dejó a Firulais con Bartolomé';

export async function closeOpenIncidents(server) {
  const operator = await getDefaultOperator(server);
  const incidents = await server.db.collection('incidents').where('status', '==', 'open').get();
  for (const { id } of incidents.docs) {
    await operator.call('admin.closeIncident', { incidentId: id, resolution: FREE_TEXT });
  }
}

async function completeTrackedService(server, pair, service: Service) {
  const { caregiver } = pair;
  const schedule = buildSchedule(service, server.clock.now() + HOUR_MS, 2);
  const { id: bookingId } = await createBooking(server, { ...pair, schedule, status: 'active' });

  const now = schedule.endAt;
  server.clock.setTime(now);
  const points = [{ lat: 19.4193, lng: -99.1628, accuracyM: 5, recordedAt: now }];
  const url = await uploadIllustration(server, caregiver.id, { kind: 'dog' });
  const photo = { photoId: randomUUID(), url, width: 4, height: 3, takenAt: now };
  await caregiver.call('tracking.addPoints', { bookingId, mode: 'background', points });
  await caregiver.call('tracking.addPhoto', { bookingId, ...photo });
  await caregiver.call('tracking.addNote', {
    bookingId,
    noteId: randomUUID(),
    kind: 'water',
    notedAt: now,
  });
  await caregiver.call('bookings.end', { bookingId, endedAt: null });
  return bookingId;
}

/** Creates an owner and a caregiver who have used every feature together, with nothing open. */
export async function createSharedHistory(server) {
  const operator = await getDefaultOperator(server);
  const caregiver = await createCaregiver(server, {
    name: 'Bartolomé Quiroga',
    home: ADDRESSES.roma,
  });
  const user = await createUser(server, {
    name: 'Ximena Zubieta',
    phone: '55 2468 1357',
    home: ADDRESSES.delValle,
  });
  const photoUrl = await uploadIllustration(server, user.id, { kind: 'dog' });
  const dog = await createDog(server, user.id, { name: 'Firulais', photoUrl });
  const owner = { ...user, dogs: [dog] };
  const pair = { owner, caregiver };

  const favorite = { ownerId: owner.id, caregiverId: caregiver.id };
  await getDocumentRef(server.db, 'favorites', buildFavoriteId(favorite)).set(favorite);
  await sendMessage(server, { ...pair, body: FREE_TEXT });
  await sendMessage(server, { ...pair, body: FREE_TEXT, sender: 'caregiver' });

  const request = await createBooking(server, pair);
  await caregiver.call('bookings.decline', { bookingId: request.id, reason: FREE_TEXT });

  await completeTrackedService(server, pair, 'daycare');
  const bookingId = await completeTrackedService(server, pair, 'walk');
  await owner.call('bookings.submitReview', { bookingId, stars: 4, comment: FREE_TEXT });
  await caregiver.call('bookings.submitReview', { bookingId, stars: 5, comment: FREE_TEXT });
  await owner.call('bookings.reportProblem', { bookingId, kind: 'other', description: FREE_TEXT });
  await owner.call('chat.reportThread', {
    threadId: getPairThreadId(pair),
    reason: 'other',
    comment: FREE_TEXT,
  });
  const refund = { refundId: randomUUID(), amountCents: 50_00, reason: FREE_TEXT };
  await operator.call('admin.refundBooking', { bookingId, ...refund });
  await closeOpenIncidents(server);
  const suspension = { caregiverId: caregiver.id, reason: 'Bartolomé Quiroga usa jaulas' };
  await operator.call('admin.suspendCaregiver', suspension);
  await operator.call('admin.reinstateCaregiver', suspension);

  return pair;
}
