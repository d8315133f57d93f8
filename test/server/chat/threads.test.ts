import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createBooking } from '../../../dev/factories/bookings';
import { createCaregiver } from '../../../dev/factories/caregivers';
import { sendMessage } from '../../../dev/factories/messages';
import { createOwner } from '../../../dev/factories/users';
import { countUnansweredMessages } from '../../../domain/chat/contact';
import { LIMITS } from '../../../domain/limits';
import { DAY_MS, toDay } from '../../../domain/time';
import { recordMessage } from '../../../functions/src/chat/recordMessage';
import { eraseChatData, syncThreadIdentities } from '../../../functions/src/chat/userSync';
import { readDocument, readQuery } from '../../../functions/src/core/firestore';
import { blockUser, createChatPair, readMessages } from '../../support/chat';
import { createTestServer } from '../../support/server';

async function setUpPair() {
  const server = createTestServer();
  const pair = await createChatPair(server);
  return {
    server,
    pair,
    ...pair,
    sendAs: (sender, body = 'Hola') => sendMessage(server, { ...pair, sender, body }),
    readThread: () => readDocument(server.db, 'threads', pair.threadId),
    readCollection: (name) => readQuery(server.db.collection(name)),
  };
}

describe('opening a thread', () => {
  it('shows each party only the public identity of the other', async () => {
    const { sendAs, readThread } = await setUpPair();
    await sendAs('owner');

    const { owner, caregiver } = await readThread();
    expect(owner).toEqual({ displayName: 'Ana L.', photoUrl: expect.any(String) });
    expect(caregiver).toEqual({ displayName: 'Mariana O.', photoUrl: expect.any(String) });
  });

  it('lets a caregiver write first only after a request', async () => {
    const { server, pair, sendAs } = await setUpPair();
    await expect(sendAs('caregiver')).rejects.toMatchObject({ code: 'ownerMustWriteFirst' });

    await createBooking(server, pair);
    await expect(sendAs('caregiver')).resolves.toMatchObject({ body: 'Hola' });
  });

  it('refuses a caregiver who is not approved or does not exist', async () => {
    const server = createTestServer();
    const owner = await createOwner(server);
    const pendingCaregiver = await createCaregiver(server, { verification: 'pending' });

    for (const caregiver of [pendingCaregiver, { id: randomUUID() }]) {
      await expect(sendMessage(server, { owner, caregiver, body: 'Hola' })).rejects.toMatchObject({
        code: 'caregiverInactive',
      });
    }
  });

  it('refuses a thread with oneself', async () => {
    const server = createTestServer();
    const user = await createCaregiver(server, { roles: ['owner', 'caregiver'] });

    await expect(
      sendMessage(server, { owner: user, caregiver: user, body: 'Hola' }),
    ).rejects.toMatchObject({ code: 'selfMessage' });
  });

  it('refuses a third party', async () => {
    const { server, threadId } = await setUpPair();
    const stranger = await createOwner(server);

    await expect(
      stranger.call('chat.prepareMessage', { threadId, messageId: randomUUID() }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe.each([
  ['message', (server, pair) => sendMessage(server, { ...pair, body: 'Hola' })],
  ['booking request', createBooking],
])('after a %s opens the 30th thread of the day', (_name, contactCaregiver) => {
  async function reachThreadLimit() {
    const { server, pair, owner } = await setUpPair();
    await server.db
      .doc(`threadQuotas/${owner.id}`)
      .set({ day: toDay(server.clock.now()), threadCount: LIMITS.newThreadsPerDay - 1 });
    await contactCaregiver(server, pair);
    return { server, pair, newPair: { owner, caregiver: await createCaregiver(server) } };
  }

  it('refuses one to a new caregiver', async () => {
    const { server, newPair } = await reachThreadLimit();

    await expect(contactCaregiver(server, newPair)).rejects.toMatchObject({
      code: 'tooManyNewThreads',
    });
  });

  it('accepts one to a caregiver who already has a thread', async () => {
    const { server, pair } = await reachThreadLimit();

    await expect(contactCaregiver(server, pair)).resolves.toHaveProperty('id');
  });

  it('accepts one to a new caregiver the next day', async () => {
    const { server, newPair } = await reachThreadLimit();
    server.clock.advanceTime(DAY_MS);

    await expect(contactCaregiver(server, newPair)).resolves.toHaveProperty('id');
  });
});

describe('the message trigger', () => {
  it('counts and notifies once when it is repeated', async () => {
    const { server, caregiver, threadId, sendAs, readThread } = await setUpPair();
    const message = await sendAs('owner', '¿Tienes lugar\nel viernes?');

    await recordMessage(server.context, message.id);

    expect((await readThread()).activity.unread.caregiver).toHaveLength(1);
    const notifications = await server.notifications.list();
    expect(notifications.filter(({ path }) => path.startsWith('/chat'))).toEqual([
      {
        userId: caregiver.id,
        title: 'Ana L.',
        body: '¿Tienes lugar el viernes?',
        path: `/chat/${threadId}`,
      },
    ]);
  });

  it('does not make a read message unread when it is repeated', async () => {
    const { server, pair, sendAs, readThread } = await setUpPair();
    const first = await sendAs('owner');
    await sendMessage(server, { ...pair, body: 'Otro', isRead: true });

    await recordMessage(server.context, first.id);

    expect((await readThread()).activity.unread.caregiver).toEqual([]);
  });
});

describe('chat.markRead', () => {
  it('leaves unread what came after the last message seen', async () => {
    const { server, caregiver, threadId, sendAs, readThread } = await setUpPair();
    const seen = await sendAs('owner');
    const unseen = await sendAs('owner');

    await caregiver.call('chat.markRead', { threadId, lastSentAt: seen.sentAt });

    expect(await readMessages(server, threadId)).toMatchObject([
      { readAt: server.clock.now() },
      { readAt: null },
    ]);
    expect((await readThread()).activity.unread.caregiver).toMatchObject([{ id: unseen.id }]);
  });

  it("does not mark the caller's own messages", async () => {
    const { server, owner, threadId, sendAs } = await setUpPair();
    const { sentAt } = await sendAs('owner');

    await owner.call('chat.markRead', { threadId, lastSentAt: sentAt });

    expect(await readMessages(server, threadId)).toMatchObject([{ readAt: null }]);
  });
});

describe('chat.reportThread', () => {
  const report = { reason: 'outsidePayment', comment: 'Me pidió efectivo.' };

  it('opens one incident with the reason and the messages, however often it is sent', async () => {
    const { owner, threadId, sendAs, readCollection } = await setUpPair();
    const messages = [await sendAs('owner'), await sendAs('caregiver', 'Mejor en efectivo')];

    await owner.call('chat.reportThread', { ...report, threadId });
    await owner.call('chat.reportThread', { ...report, threadId });

    expect(await readCollection('incidents')).toMatchObject([
      {
        kind: 'chatReport',
        reporterId: owner.id,
        description: 'Pide pagar fuera de la app: Me pidió efectivo.',
      },
    ]);
    expect(await readCollection('chatExcerpts')).toMatchObject([{ messages }]);
  });

  it('refuses if the other party has not written', async () => {
    const { owner, threadId, sendAs } = await setUpPair();
    await sendAs('owner');

    await expect(owner.call('chat.reportThread', { ...report, threadId })).rejects.toMatchObject({
      code: 'nothingToReport',
    });
  });

  it('does not reopen a report that an operator has closed', async () => {
    const { server, caregiver, threadId, sendAs, readCollection } = await setUpPair();
    await sendAs('owner');
    await caregiver.call('chat.reportThread', { ...report, threadId });
    const [incident] = await readCollection('incidents');
    await server.db.doc(`incidents/${incident.id}`).update({ status: 'closed' });

    await expect(
      caregiver.call('chat.reportThread', { ...report, threadId }),
    ).rejects.toMatchObject({ code: 'reportAlreadyClosed' });
  });
});

describe('a change to an account', () => {
  it('copies a new name to its threads', async () => {
    const { server, owner, sendAs, readThread } = await setUpPair();
    await sendAs('owner');
    const user = await readDocument(server.db, 'users', owner.id);

    await syncThreadIdentities(server.context, { ...user, name: 'Anita Ruiz' });

    expect((await readThread()).owner.displayName).toBe('Anita R.');
  });

  it("erases its threads, messages and blocks, and nobody else's", async () => {
    const { server, owner, caregiver, sendAs, readCollection } = await setUpPair();
    await sendAs('owner');
    await sendAs('caregiver');
    await blockUser(server, owner.id, caregiver.id);
    const kept = await sendMessage(server, {
      owner: await createOwner(server),
      caregiver,
      body: 'Hola',
    });

    await eraseChatData(server.context, owner.id);

    expect(await readCollection('messages')).toMatchObject([{ id: kept.id }]);
    expect(await readCollection('threads')).toMatchObject([{ id: kept.threadId }]);
    expect(await readCollection('blocks')).toEqual([]);
  });
});

it.each([
  ['requested', 1],
  ['accepted', 0],
])('with a booking that is %s, %i messages count as unanswered', async (status, expectedCount) => {
  const { server, pair, sendAs, readThread } = await setUpPair();
  await createBooking(server, { ...pair, status });
  await sendAs('owner');

  expect(countUnansweredMessages(await readThread())).toBe(expectedCount);
});
