import {
  doc,
  serverTimestamp,
  setDoc,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore';

import type { OutgoingMessage } from '../../../domain/chat/message';
import type { CallAction } from '../../../domain/contract';
import { AppError } from '../../../domain/errors';
import { SECOND_MS } from '../../../domain/time';
import { raceTimeout } from '../timeout';

const WRITE_TIMEOUT_MS = 20 * SECOND_MS;
// The second write follows the server's opening of a new thread.
const MAX_WRITE_ATTEMPTS = 2;

export interface MessageClient {
  db: Firestore;
  callAction: CallAction;
}

/** Returns false if rules deny the write. The SDK itself retries through network failures. */
async function writeMessage(db: Firestore, message: OutgoingMessage): Promise<boolean> {
  const document = { ...message, sentAt: serverTimestamp(), readAt: null };
  try {
    await raceTimeout(setDoc(doc(db, 'messages', message.id), document), WRITE_TIMEOUT_MS);
    return true;
  } catch (error) {
    if ((error as FirestoreError).code === 'permission-denied') return false;
    throw error;
  }
}

/** Safe to repeat. Rules give no reason for a denial, so the server is asked for it. */
export async function deliverMessage(
  { db, callAction }: MessageClient,
  message: OutgoingMessage,
): Promise<void> {
  for (let attempt = 0; attempt < MAX_WRITE_ATTEMPTS; attempt += 1) {
    if (await writeMessage(db, message)) return;

    const input = { threadId: message.threadId, messageId: message.id };
    const { isDelivered } = await callAction('chat.prepareMessage', input);
    if (isDelivered) return;
  }
  throw new AppError('forbidden');
}
