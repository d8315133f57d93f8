import { AppError } from '../../domain/errors';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { ListenerSource } from './listeners';

export const SYNC_TIMEOUT_MS = 12 * SECOND_MS;
const MAX_RESUBSCRIBE_DELAY_MS = MINUTE_MS;

interface SubscriptionCallbacks<Data> {
  onData(data: Data): void;
  /** The last data was current until this moment. */
  onSyncLost(): void;
  onError(error: AppError): void;
}

/** Resubscribes after an error, with backoff, and reports a long time out of sync as an error. */
export function subscribeWithRetry<Data>(
  source: ListenerSource<Data>,
  { onData, onSyncLost, onError }: SubscriptionCallbacks<Data>,
): () => void {
  let isInSync = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: () => void;

  function replaceTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function startSyncTimeout() {
    replaceTimer(() => onError(new AppError('unreachable')), SYNC_TIMEOUT_MS);
  }

  function handleOutOfSync() {
    if (!isInSync) return;
    isInSync = false;
    onSyncLost();
    startSyncTimeout();
  }

  function subscribe() {
    startSyncTimeout();
    unsubscribe = source.subscribe({
      onData(data) {
        clearTimeout(timer);
        isInSync = true;
        failureCount = 0;
        onData(data);
      },
      onOutOfSync: handleOutOfSync,
      onError(error) {
        handleOutOfSync();
        onError(error);
        replaceTimer(subscribe, Math.min(SECOND_MS * 2 ** failureCount, MAX_RESUBSCRIBE_DELAY_MS));
        failureCount += 1;
      },
    });
  }

  subscribe();
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
