import { afterEach, expect, jest, test } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { requireMediaStore, UPLOAD_TIMEOUT_MS, uploadMedia } from './media';

const FILE = { uri: 'file:///cache/photo.jpg', sizeBytes: 1000 };
const LOCATION = { userId: 'user', directory: 'photos', fileId: 'file' } as const;

afterEach(() => {
  jest.useRealTimers();
});

test('rejects an upload that stalls, so that its form can be saved or retried', async () => {
  jest.useFakeTimers();
  jest.mocked(requireMediaStore().upload).mockReturnValue(new Promise(() => {}));

  const upload = uploadMedia(FILE, LOCATION);
  jest.advanceTimersByTime(UPLOAD_TIMEOUT_MS);
  await expect(upload).rejects.toMatchObject({ code: 'unreachable' });
});

test('rejects at once when the device is offline in the foreground', async () => {
  onlineManager.setOnline(false);
  await expect(uploadMedia(FILE, LOCATION)).rejects.toMatchObject({ code: 'offline' });
});

test('ignores the offline flag in the background, where it can be stale', async () => {
  onlineManager.setOnline(false);
  AppState.currentState = 'background';
  await expect(uploadMedia(FILE, LOCATION)).resolves.toContain('user/photos/file.jpg');
});
