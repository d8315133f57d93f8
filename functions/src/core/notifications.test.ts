import { expect, onTestFinished, test, vi } from 'vitest';

import { NOTIFICATION_TIMEOUT_MS, notifyUser } from './notifications';

test('notifyUser resolves at the timeout if the Notifier never replies', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const notifier = { send: () => new Promise(() => {}) };
  const onResolved = vi.fn();

  void notifyUser({ notifier }, 'user', { title: 'Hola', body: '', path: '/' }).then(onResolved);
  await vi.advanceTimersByTimeAsync(NOTIFICATION_TIMEOUT_MS);

  expect(onResolved).toHaveBeenCalled();
});
