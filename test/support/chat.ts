import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { DEV_MEDIA_URL_PREFIX } from '../../dev/environment';
import { createCaregiver } from '../../dev/factories/caregivers';
import { getPairThreadId, sendMessage, type ChatPair } from '../../dev/factories/messages';
import { createOwner } from '../../dev/factories/users';
import type { LocalServer } from '../../dev/server/localServer';
import { toMessage, type Message } from '../../domain/chat/message';
import { buildMediaPath } from '../../domain/media';
import { SECOND_MS } from '../../domain/time';
import { syncIncomingBlocks } from '../../functions/src/chat/blocks';
import { getCollection, getDocumentRef, readQuery } from '../../functions/src/core/firestore';
import { deliverMessage, type MessageClient } from '../../src/services/chat/messageDelivery';
import type { OutboxTransport } from '../../src/store/outbox/types';

const INSERT_BATCH_SIZE = 500;

/** Creates an owner and an approved caregiver who have no thread yet. */
export async function createChatPair(server: LocalServer) {
  const owner = await createOwner(server);
  const caregiver = await createCaregiver(server);
  return { owner, caregiver, threadId: getPairThreadId({ owner, caregiver }) };
}

/** Oldest first. */
export async function readMessages(server: LocalServer, threadId: string): Promise<Message[]> {
  const messages = getCollection(server.context.db, 'messages');
  return (await readQuery(messages.where('threadId', '==', threadId).orderBy('sentAt', 'desc')))
    .map(toMessage)
    .reverse();
}

/** Fills a thread with a read conversation, from `Mensaje 1.` on, one message a second. */
export async function insertMessages(server: LocalServer, pair: ChatPair, messageCount: number) {
  const { db, clock } = server.context;
  const startTime = clock.now() - (messageCount + 1) * SECOND_MS;
  const first = await sendMessage(server, {
    ...pair,
    body: 'Mensaje 1.',
    sentAt: startTime,
    isRead: true,
  });
  // The trigger then leaves the messages read, whenever it runs.
  const lastSentAt = startTime + (messageCount - 1) * SECOND_MS;
  await getDocumentRef(db, 'threads', first.threadId).update('activity.readThrough', {
    owner: lastSentAt,
    caregiver: lastSentAt,
  });

  let batch = db.batch();
  for (let index = 1; index < messageCount; index += 1) {
    const id = randomUUID();
    batch.create(getDocumentRef(db, 'messages', id), {
      ...first,
      id,
      senderId: index % 2 === 0 ? pair.owner.id : pair.caregiver.id,
      body: `Mensaje ${index + 1}.`,
      sentAt: Timestamp.fromMillis(startTime + index * SECOND_MS),
    });
    if (index % INSERT_BATCH_SIZE === 0) {
      await batch.commit();
      batch = db.batch();
    }
  }
  await batch.commit();
}

/** Writes the blocker's list as the app does, and runs the trigger's handler. */
export async function blockUser({ context }: LocalServer, blockerId: string, blockedId: string) {
  async function replaceBlockedIds(previousIds: string[], nextIds: string[]) {
    await getDocumentRef(context.db, 'blocks', blockerId).set({ blockedIds: nextIds });
    await syncIncomingBlocks(context.db, blockerId, { previousIds, nextIds });
  }

  await replaceBlockedIds([], [blockedId]);
  return { unblockUser: () => replaceBlockedIds([blockedId], []) };
}

export function buildPhotoUrl(userId: string, fileId: string = randomUUID()): string {
  return DEV_MEDIA_URL_PREFIX + buildMediaPath({ userId, directory: 'photos', fileId });
}

/** Writes messages as the app does. An upload only returns the URL that the file would have. */
export function createMessageTransport(client: MessageClient, userId: string): OutboxTransport {
  return {
    uploadPhoto: async (itemId) => buildPhotoUrl(userId, itemId),
    deliverPayload(id, payload, photo) {
      if (payload.kind !== 'message') throw new Error(`Unsupported payload kind=${payload.kind}`);
      return deliverMessage(client, { ...payload.message, id, photo });
    },
  };
}
