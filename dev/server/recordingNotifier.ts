import { randomUUID } from 'node:crypto';

import type { Notifier } from '../../functions/src/ports/notifier';
import type { SentNotification } from '../devActions';
import type { RecordStore } from './recordStore';

export function createRecordingNotifier(notifications: RecordStore<SentNotification>): Notifier {
  return { send: (userId, message) => notifications.set(randomUUID(), { userId, ...message }) };
}
