import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { AppError } from '../../../domain/errors';
import {
  buildMessageItem,
  createDeviceStorage,
  launchOutbox,
  TEST_PHOTO,
} from '../../../test/support/outboxDevice';
import { sessionEnded, sessionStarted } from '../session';
import { outboxItemDiscarded, outboxItemRetried } from './slice';

function buildText(body, threadId = 'thread') {
  return buildMessageItem(threadId, 'sender', body);
}

function buildPhoto(caption) {
  return { ...buildText(caption), photo: TEST_PHOTO };
}

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

function runPendingTasks() {
  return vi.advanceTimersByTimeAsync(10);
}

async function setUpOutbox(storage = createDeviceStorage()) {
  const transport = {
    uploadPhoto: vi.fn(async (itemId) => `media/${itemId}`),
    deliverPayload: vi.fn(async () => {}),
  };
  const outbox = await launchOutbox(transport, storage);
  const listAttempts = () =>
    transport.deliverPayload.mock.calls.map(([, { message }]) => message.body);
  return { outbox, transport, storage, listAttempts };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('storing', () => {
  it('neither shows nor sends an item until its write has finished', async () => {
    const { outbox, storage, listAttempts } = await setUpOutbox();
    const { setItem } = storage.stateStorage;
    const write = createDeferred();
    storage.stateStorage.setItem = (key, value) => write.promise.then(() => setItem(key, value));

    const enqueuing = outbox.enqueueItem(buildText('hola'));
    await runPendingTasks();
    expect([outbox.listItems(), listAttempts()]).toEqual([[], []]);

    write.resolve();
    await enqueuing;
    await runPendingTasks();
    expect(listAttempts()).toEqual(['hola']);
  });

  it('rejects an item that the device fails to write, and keeps nothing of it', async () => {
    const { outbox, storage, listAttempts } = await setUpOutbox();
    vi.spyOn(storage.stateStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(outbox.enqueueItem(buildPhoto('hola'))).rejects.toMatchObject({
      code: 'storageFailed',
    });

    await runPendingTasks();
    expect([outbox.listItems(), listAttempts(), await storage.photoStorage.listIds()]).toEqual([
      [],
      [],
      [],
    ]);
  });

  it('sends an item under the same id after a restart', async () => {
    const { outbox, transport, storage } = await setUpOutbox();
    transport.uploadPhoto.mockRejectedValue(new AppError('offline'));
    const item = buildPhoto('hola');
    await outbox.enqueueItem(item);
    outbox.terminate();

    const restarted = await setUpOutbox(storage);
    await runPendingTasks();

    const photo = { url: `media/${item.id}`, width: 800, height: 600 };
    expect(restarted.transport.deliverPayload).toHaveBeenCalledExactlyOnceWith(
      item.id,
      item.payload,
      photo,
    );
  });

  it('removes at launch a photo file that no item uses', async () => {
    const storage = createDeviceStorage();
    await storage.photoStorage.save('orphan', TEST_PHOTO.uri);

    await setUpOutbox(storage);
    await runPendingTasks();

    expect(await storage.photoStorage.listIds()).toEqual([]);
  });
});

describe('a transient failure', () => {
  it('doubles the delay between attempts, up to 30 seconds', async () => {
    const { outbox, transport } = await setUpOutbox();
    const attemptTimes = [];
    transport.deliverPayload.mockImplementation(async () => {
      attemptTimes.push(Date.now());
      throw new AppError('unreachable');
    });

    await outbox.enqueueItem(buildText('hola'));
    await vi.advanceTimersByTimeAsync(100_000);

    const delays = attemptTimes.slice(1).map((time, index) => (time - attemptTimes[index]) / 1000);
    expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });

  it('holds up its own thread only', async () => {
    const { outbox, transport, listAttempts } = await setUpOutbox();
    transport.deliverPayload.mockRejectedValueOnce(new AppError('unreachable'));

    await outbox.enqueueItem(buildText('first'));
    await outbox.enqueueItem(buildText('second'));
    await outbox.enqueueItem(buildText('other', 'otherThread'));
    await runPendingTasks();

    expect(listAttempts()).toEqual(['first', 'other']);
  });

  it('is retried at once on request, without a second upload', async () => {
    const { outbox, transport } = await setUpOutbox();
    transport.deliverPayload.mockRejectedValueOnce(new AppError('offline'));
    await outbox.enqueueItem(buildPhoto('hola'));
    await runPendingTasks();

    outbox.retryNow();
    await runPendingTasks();

    expect(outbox.listItems()).toEqual([]);
    expect(transport.uploadPhoto).toHaveBeenCalledOnce();
  });
});

describe('a permanent failure', () => {
  it.each([
    [new AppError('blocked'), 'blocked'],
    [new TypeError('unexpected'), 'internal'],
  ])('is marked with its cause and lets the rest through: %s', async (error, code) => {
    const { outbox, transport, listAttempts } = await setUpOutbox();
    transport.deliverPayload.mockRejectedValueOnce(error);

    await outbox.enqueueItem(buildText('first'));
    await outbox.enqueueItem(buildText('second'));
    await vi.advanceTimersByTimeAsync(60_000);

    expect(listAttempts()).toEqual(['first', 'second']);
    expect(outbox.listItems()).toMatchObject([{ failure: { code } }]);
    expect(outbox.reportedErrors).toEqual([error]);
  });

  it('is sent again when the user retries', async () => {
    const { outbox, transport } = await setUpOutbox();
    transport.deliverPayload.mockRejectedValueOnce(new AppError('blocked'));
    const item = buildText('hola');
    await outbox.enqueueItem(item);
    await runPendingTasks();

    outbox.store.dispatch(outboxItemRetried(item.id));
    await runPendingTasks();

    expect(outbox.store.getState().outbox.delivered).toMatchObject([{ id: item.id }]);
  });

  it('loses its photo file when the user discards it', async () => {
    const { outbox, transport, storage } = await setUpOutbox();
    transport.uploadPhoto.mockRejectedValue(new AppError('uploadTooLarge'));
    const item = buildPhoto('hola');
    await outbox.enqueueItem(item);
    await runPendingTasks();

    outbox.store.dispatch(outboxItemDiscarded(item.id));

    expect(await storage.photoStorage.listIds()).toEqual([]);
  });

  it('includes a photo whose file is gone', async () => {
    const { outbox, storage } = await setUpOutbox();
    vi.spyOn(storage.photoStorage, 'findUri').mockResolvedValue(null);

    await outbox.enqueueItem(buildPhoto('hola'));
    await runPendingTasks();

    expect(outbox.listItems()).toMatchObject([{ failure: { code: 'queuedPhotoMissing' } }]);
  });
});

describe('a change of user', () => {
  it('abandons an item whose upload was in flight', async () => {
    const { outbox, transport, storage, listAttempts } = await setUpOutbox();
    const upload = createDeferred();
    transport.uploadPhoto.mockReturnValue(upload.promise);
    await outbox.enqueueItem(buildPhoto('private'));
    await runPendingTasks();

    outbox.store.dispatch(sessionEnded());
    upload.resolve('media/url');
    await vi.advanceTimersByTimeAsync(60_000);

    expect([listAttempts(), await storage.photoStorage.listIds()]).toEqual([[], []]);
  });

  it('refuses an item whose photo was still being saved', async () => {
    const { outbox } = await setUpOutbox();

    const enqueuing = outbox.enqueueItem(buildPhoto('private'));
    outbox.store.dispatch(sessionStarted('nextUser'));

    await expect(enqueuing).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(outbox.listItems()).toEqual([]);
  });
});
