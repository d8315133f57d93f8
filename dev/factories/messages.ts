import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import type { Message, MessageContent } from '../../domain/chat/message';
import { buildThreadId } from '../../domain/chat/thread';
import { getOtherParty, type Party } from '../../domain/party';
import type { Instant } from '../../domain/time';
import { recordMessage } from '../../functions/src/chat/recordMessage';
import { getDocumentRef, readDocument } from '../../functions/src/core/firestore';
import type { LocalServer } from '../server/localServer';
import type { UserClient } from './users';

export type ChatPair = Record<Party, UserClient>;

interface MessageOptions extends ChatPair, Partial<MessageContent> {
  sender?: Party;
  /** By default the server's time, and always after the thread's last message. */
  sentAt?: Instant;
  /** Has the recipient read the thread up to this message. */
  isRead?: boolean;
}

export function getPairThreadId({ owner, caregiver }: ChatPair): string {
  return buildThreadId({ ownerId: owner.id, caregiverId: caregiver.id });
}

/** Sends a message, by default from the owner, and runs its trigger's work in this process. */
export async function sendMessage(server: LocalServer, options: MessageOptions): Promise<Message> {
  const { db, clock } = server.context;
  const { sender = 'owner', body = '', photo = null, dogCard = null } = options;
  const threadId = getPairThreadId(options);
  const id = randomUUID();

  await options[sender].call('chat.prepareMessage', { threadId, messageId: id });
  const thread = await readDocument(db, 'threads', threadId);
  const lastSentAt = thread?.activity?.lastMessage.sentAt ?? 0;
  const sentAt = Math.max(options.sentAt ?? clock.now(), lastSentAt + 1);

  const senderId = options[sender].id;
  const message = { id, threadId, senderId, body, photo, dogCard, sentAt, readAt: null };
  await getDocumentRef(db, 'messages', id).create({
    ...message,
    sentAt: Timestamp.fromMillis(sentAt),
  });
  await recordMessage(server.context, id);

  if (options.isRead) {
    await options[getOtherParty(sender)].call('chat.markRead', { threadId, lastSentAt: sentAt });
  }
  return message;
}
