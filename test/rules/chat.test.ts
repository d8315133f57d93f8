import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import { describe, expect, it } from 'vitest';

import { buildSchedule, createBooking, STARTABLE_LEAD_TIME_MS } from '../../dev/factories/bookings';
import { getDefaultOperator } from '../../dev/factories/caregivers';
import { sendMessage } from '../../dev/factories/messages';
import { createOwner } from '../../dev/factories/users';
import { buildDogCard } from '../../domain/chat/message';
import { LIMITS } from '../../domain/limits';
import { HOUR_MS } from '../../domain/time';
import { deliverMessage } from '../../src/services/chat/messageDelivery';
import { buildMessagePageConstraints } from '../../src/services/chat/messageQuery';
import { blockUser, buildPhotoUrl, createChatPair, readMessages } from '../support/chat';
import { createRulesEnvironment } from '../support/rules';

async function setUpThread() {
  const { server, connectClient } = await createRulesEnvironment();
  const pair = await createChatPair(server);
  const firstMessage = await sendMessage(server, { ...pair, body: 'Hola' });

  function connectUser(user) {
    const db = connectClient(user.id);
    const buildMessage = (overrides) => ({
      id: randomUUID(),
      threadId: pair.threadId,
      senderId: user.id,
      body: 'Hola',
      photo: null,
      dogCard: null,
      ...overrides,
    });
    return {
      db,
      /** Writes straight to Firestore. */
      writeMessage(overrides = {}) {
        const message = { sentAt: serverTimestamp(), readAt: null, ...buildMessage(overrides) };
        return setDoc(doc(db, 'messages', message.id), message);
      },
      /** Writes as the app does, which asks the server for the cause of a denial. */
      deliverMessage: (overrides = {}) =>
        deliverMessage({ db, callAction: user.call }, buildMessage(overrides)),
      listMessages: () =>
        getDocs(
          query(collection(db, 'messages'), ...buildMessagePageConstraints(pair.threadId, null)),
        ),
      getThread: () => getDoc(doc(db, 'threads', pair.threadId)),
    };
  }

  return {
    server,
    pair,
    ...pair,
    firstMessage,
    connectUser,
    asOwner: connectUser(pair.owner),
    asCaregiver: connectUser(pair.caregiver),
  };
}

describe('access', () => {
  it('lets both parties read the thread and its messages, and no others', async () => {
    const { asOwner, asCaregiver } = await setUpThread();

    for (const party of [asOwner, asCaregiver]) {
      expect((await party.listMessages()).size).toBe(1);
      expect((await party.getThread()).exists()).toBe(true);
      await assertFails(getDocs(query(collection(party.db, 'messages'), limit(10))));
    }
  });

  it('denies a third party and an operator', async () => {
    const { server, connectUser } = await setUpThread();

    for (const user of [await createOwner(server), await getDefaultOperator(server)]) {
      const asThirdParty = connectUser(user);
      await assertFails(asThirdParty.listMessages());
      await assertFails(asThirdParty.getThread());
      await assertFails(asThirdParty.writeMessage());
    }
  });

  it('denies every change to a message or a thread', async () => {
    const { asOwner, asCaregiver, firstMessage, threadId } = await setUpThread();

    await assertFails(updateDoc(doc(asOwner.db, 'messages', firstMessage.id), { body: 'Adiós' }));
    await assertFails(asOwner.writeMessage({ id: firstMessage.id, body: 'Adiós' }));
    await assertFails(deleteDoc(doc(asOwner.db, 'messages', firstMessage.id)));
    await assertFails(updateDoc(doc(asCaregiver.db, 'messages', firstMessage.id), { readAt: 1 }));
    await assertFails(updateDoc(doc(asOwner.db, 'threads', threadId), { hasBooking: true }));
  });
});

describe('fields', () => {
  it('accepts text up to the limit, a photo and a dog card', async () => {
    const { asOwner, owner } = await setUpThread();
    const photo = { url: buildPhotoUrl(owner.id), width: 1600, height: 1200 };

    await assertSucceeds(asOwner.writeMessage({ body: 'ñ'.repeat(LIMITS.messageLength) }));
    await assertSucceeds(asOwner.writeMessage({ body: '🐶'.repeat(LIMITS.messageLength / 2) }));
    await assertSucceeds(asOwner.writeMessage({ body: '', photo }));
    await assertSucceeds(asOwner.writeMessage({ body: '', dogCard: buildDogCard(owner.dogs[0]) }));
  });

  it('denies a forged or malformed field', async () => {
    const { asOwner, owner, caregiver } = await setUpThread();
    const photo = { url: buildPhotoUrl(owner.id), width: 1600, height: 1200 };
    const dogCard = buildDogCard(owner.dogs[0]);
    const invalidFields = {
      'forged sender': { senderId: caregiver.id },
      'forged time': { sentAt: Timestamp.fromMillis(Date.now() - HOUR_MS) },
      'forged read state': { readAt: Date.now() },
      'id that is no UUID': { id: 'first' },
      'thread that does not exist': { threadId: `${owner.id}_${randomUUID()}` },
      'unknown field': { isPinned: true },
      'oversized text': { body: 'a'.repeat(LIMITS.messageLength + 1) },
      'blank text': { body: ' \n' },
      'text of another type': { body: 5 },
      "another user's photo": { photo: { ...photo, url: buildPhotoUrl(caregiver.id) } },
      'photo with no height': { photo: { ...photo, height: 0 } },
      'oversized dog card': { body: '', dogCard: { ...dogCard, diet: 'a'.repeat(2001) } },
      'dog card with a photo': { body: '', dogCard, photo },
    };

    for (const [description, overrides] of Object.entries(invalidFields)) {
      await expect(asOwner.writeMessage(overrides), description).rejects.toMatchObject({
        code: 'permission-denied',
      });
    }
  });
});

describe('delivery', () => {
  it('stores one message when a delivery is repeated', async () => {
    const { server, asOwner, threadId } = await setUpThread();
    const message = { id: randomUUID(), body: 'Una vez' };

    await asOwner.deliverMessage(message);
    await asOwner.deliverMessage(message);

    expect(await readMessages(server, threadId)).toMatchObject([{ body: 'Hola' }, message]);
  });

  it('stops an owner at the limit of unanswered messages, until the caregiver replies', async () => {
    const { server, pair, asOwner } = await setUpThread();
    for (let count = 1; count < LIMITS.unansweredMessages; count += 1) {
      await sendMessage(server, { ...pair, body: '¿Hola?' });
    }

    await expect(asOwner.deliverMessage()).rejects.toMatchObject({ code: 'awaitingReply' });

    await sendMessage(server, { ...pair, sender: 'caregiver', body: 'Aquí estoy' });
    await assertSucceeds(asOwner.writeMessage());
  });

  it('stops both parties while the caregiver is suspended', async () => {
    const { server, caregiver, asOwner, asCaregiver } = await setUpThread();
    await server.db.doc(`caregiverProfiles/${caregiver.id}`).update({ suspended: true });

    await expect(asOwner.deliverMessage()).rejects.toMatchObject({ code: 'caregiverInactive' });
    await expect(asCaregiver.deliverMessage()).rejects.toMatchObject({ code: 'caregiverInactive' });
  });
});

describe('blocks', () => {
  it('stop both parties, even with an unpaid booking', async () => {
    const { server, pair, owner, caregiver, asOwner, asCaregiver } = await setUpThread();
    await createBooking(server, { ...pair, status: 'accepted' });
    await blockUser(server, caregiver.id, owner.id);

    await expect(asOwner.deliverMessage()).rejects.toMatchObject({ code: 'blocked' });
    await expect(asCaregiver.deliverMessage()).rejects.toMatchObject({ code: 'blocked' });
  });

  it('do not apply from payment until cancellation', async () => {
    const { server, pair, owner, caregiver, asOwner } = await setUpThread();
    const booking = await createBooking(server, { ...pair, status: 'paid' });
    await blockUser(server, caregiver.id, owner.id);
    await assertSucceeds(asOwner.writeMessage());

    await owner.call('bookings.cancel', {
      bookingId: booking.id,
      reason: '',
      expectedRefundCents: booking.totalCents,
    });
    await assertFails(asOwner.writeMessage());
  });

  it.each([
    { hoursAgo: 47, outcome: 'allow', assertOutcome: assertSucceeds },
    { hoursAgo: 49, outcome: 'deny', assertOutcome: assertFails },
  ])('$outcome a message $hoursAgo h after completion', async ({ hoursAgo, assertOutcome }) => {
    const { server, pair, owner, caregiver, asCaregiver } = await setUpThread();
    server.clock.setTime(Date.now() - hoursAgo * HOUR_MS);
    const schedule = buildSchedule('walk', server.clock.now() + STARTABLE_LEAD_TIME_MS, 1);
    await createBooking(server, { ...pair, schedule, status: 'completed' });
    await blockUser(server, owner.id, caregiver.id);

    await assertOutcome(asCaregiver.writeMessage());
  });
});
