import * as logger from 'firebase-functions/logger';

import { SECOND_MS } from '../../../domain/time';
import type { Notification } from '../ports/notifier';
import type { ServerContext } from './context';

// Well below the app's 30 s, after which it reports a committed action as failed.
export const NOTIFICATION_TIMEOUT_MS = 5 * SECOND_MS;

/** Never rejects or hangs: a failed notification must not fail the action that caused it. */
export async function notifyUser(
  { notifier }: ServerContext,
  userId: string,
  notification: Notification,
): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new Error(`No reply within timeoutMs=${NOTIFICATION_TIMEOUT_MS}`);
    timer = setTimeout(() => reject(error), NOTIFICATION_TIMEOUT_MS);
  });

  try {
    await Promise.race([notifier?.send(userId, notification), timeout]);
  } catch (error) {
    logger.warn(`Notifier.send failed for userId=${userId}`, error);
  } finally {
    clearTimeout(timer);
  }
}
