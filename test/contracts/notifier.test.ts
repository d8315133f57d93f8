import { describe } from 'vitest';

import { createRecordingNotifier } from '../../dev/server/recordingNotifier';
import { createMemoryRecordStore } from '../../dev/server/recordStore';
import { testNotifierContract } from './notifierContract';

describe('the recording Notifier', () => {
  testNotifierContract(() => {
    const notifications = createMemoryRecordStore();
    return {
      notifier: createRecordingNotifier(notifications),
      registeredUserIds: ['first-user', 'second-user'],
      listReceived: async (userId) =>
        (await notifications.list()).filter((notification) => notification.userId === userId),
    };
  });
});
