import type { UploadedPhoto } from '../../../domain/chat/message';
import { AppError, isTransientError } from '../../../domain/errors';
import { SECOND_MS, type Instant } from '../../../domain/time';
import { startPhotoCleanup } from './photoCleanup';
import {
  outboxItemDelivered,
  outboxItemFailed,
  outboxPhotoUploaded,
  selectOutboxItems,
} from './slice';
import type { OutboxItem, OutboxPhotoStorage, OutboxStore, OutboxTransport } from './types';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

interface OutboxSenderOptions {
  store: OutboxStore;
  transport: OutboxTransport;
  photoStorage: OutboxPhotoStorage;
  getTime(): Instant;
  reportError(error: unknown): void;
}

export interface OutboxSender {
  /** Ends every backoff, such as when the connection returns. */
  retryNow(): void;
  stop(): void;
}

/** Delivers stored items until stopped: one at a time in each queue, and the queues in parallel. */
export function startOutboxSender(options: OutboxSenderOptions): OutboxSender {
  const { store, transport, photoStorage, getTime, reportError } = options;
  const sendingQueues = new Set<string>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const failureCounts = new Map<string, number>();
  let isStopped = false;

  function listItems(): OutboxItem[] {
    return isStopped ? [] : selectOutboxItems(store.getState());
  }

  /** A sign-out during an await must end the attempt, or it would continue as the next user. */
  function assertStillQueued(itemId: string): void {
    if (!listItems().some(({ id }) => id === itemId)) throw new AppError('unauthenticated');
  }

  async function uploadPhoto({ id, photo }: OutboxItem): Promise<UploadedPhoto | null> {
    if (!photo) return null;
    const { width, height, sizeBytes } = photo;
    if (photo.url) return { url: photo.url, width, height };

    const uri = await photoStorage.findUri(id);
    if (!uri) throw new AppError('queuedPhotoMissing');
    assertStillQueued(id);
    const url = await transport.uploadPhoto(id, { uri, sizeBytes });
    assertStillQueued(id);
    store.dispatch(outboxPhotoUploaded({ id, url }));
    return { url, width, height };
  }

  function scheduleRetry(queueKey: string): void {
    const failureCount = failureCounts.get(queueKey) ?? 0;
    failureCounts.set(queueKey, failureCount + 1);

    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => {
      retryTimers.delete(queueKey);
      sendNextItems();
    }, delayMs);
    retryTimers.set(queueKey, timer);
  }

  function handleFailure({ id, queueKey }: OutboxItem, error: unknown): void {
    if (error instanceof AppError && isTransientError(error)) return scheduleRetry(queueKey);

    // An unexpected error is also permanent: retried forever, it would hold up its queue.
    reportError(error);
    const { code, details } = error instanceof AppError ? error : new AppError('internal');
    store.dispatch(outboxItemFailed({ id, failure: { code, details } }));
  }

  async function sendItem(item: OutboxItem): Promise<void> {
    sendingQueues.add(item.queueKey);
    try {
      await transport.deliverPayload(item.id, item.payload, await uploadPhoto(item));
      assertStillQueued(item.id);
      failureCounts.delete(item.queueKey);
      store.dispatch(outboxItemDelivered({ id: item.id, deliveredAt: getTime() }));
    } catch (error) {
      if (!isStopped) handleFailure(item, error);
    }
    sendingQueues.delete(item.queueKey);
    sendNextItems();
  }

  function sendNextItems(): void {
    for (const item of listItems()) {
      const isQueueBusy = sendingQueues.has(item.queueKey) || retryTimers.has(item.queueKey);
      if (!item.failure && !isQueueBusy) void sendItem(item);
    }
  }

  function clearBackoff(): void {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
    failureCounts.clear();
  }

  const stopPhotoCleanup = startPhotoCleanup(store, photoStorage, reportError);
  const unsubscribe = store.subscribe(sendNextItems);
  sendNextItems();

  return {
    retryNow() {
      clearBackoff();
      sendNextItems();
    },
    stop() {
      isStopped = true;
      unsubscribe();
      stopPhotoCleanup();
      clearBackoff();
    },
  };
}
