import * as logger from 'firebase-functions/logger';

import type { Notification } from '../ports/notifier';
import type { ServerContext } from './context';

/** Never rejects: a failed notification must not fail the action that caused it. */
export async function notifyUser(
  { notifier }: ServerContext,
  userId: string,
  notification: Notification,
): Promise<void> {
  try {
    await notifier?.send(userId, notification);
  } catch (error) {
    logger.warn(`Notifier.send failed for userId=${userId}`, error);
  }
}
