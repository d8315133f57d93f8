import { randomUUID } from 'node:crypto';

import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';

import { startOutboxSender } from '../../src/store/outbox/sender';
import {
  OUTBOX_PERSIST_OPTIONS,
  outboxSlice,
  selectOutboxItems,
} from '../../src/store/outbox/slice';
import { storeOutboxItem, type NewOutboxItem } from '../../src/store/outbox/storeItem';
import type { OutboxPhotoStorage, OutboxTransport } from '../../src/store/outbox/types';
import { sessionSlice } from '../../src/store/session';

/** What a phone keeps across restarts: redux-persist's rows and the photo files. */
export function createDeviceStorage() {
  const rows = new Map<string, string>();
  const files = new Map<string, string>();

  const stateStorage = {
    getItem: async (key: string) => rows.get(key) ?? null,
    setItem: async (key: string, value: string) => void rows.set(key, value),
    removeItem: async (key: string) => void rows.delete(key),
  };
  const photoStorage: OutboxPhotoStorage = {
    save: async (itemId, sourceUri) => void files.set(itemId, sourceUri),
    findUri: async (itemId) => files.get(itemId) ?? null,
    remove: async (itemId) => void files.delete(itemId),
    listIds: async () => [...files.keys()],
  };
  return { stateStorage, photoStorage };
}

/** Starts the app's outbox under Node: its slice, its persistence and its sender. */
export async function launchOutbox(transport: OutboxTransport, storage = createDeviceStorage()) {
  const persistConfig = {
    ...OUTBOX_PERSIST_OPTIONS,
    key: outboxSlice.name,
    storage: storage.stateStorage,
    timeout: 0,
  };
  const outbox = persistReducer(persistConfig, outboxSlice.reducer);
  const store = configureStore({
    reducer: { session: sessionSlice.reducer, outbox },
    // A production build has neither check.
    middleware: (getDefault) => getDefault({ immutableCheck: false, serializableCheck: false }),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const rehydrating: Persistor = persistStore(store, null, () => resolve(rehydrating));
  });

  const reportedErrors: unknown[] = [];
  const sender = startOutboxSender({
    store,
    transport,
    photoStorage: storage.photoStorage,
    getTime: Date.now,
    reportError: (error) => reportedErrors.push(error),
  });
  const outboxStorage = {
    ...storage,
    dispatch: store.dispatch,
    flushStorage: persistor.flush,
    getUserId: () => store.getState().session.userId,
  };

  return {
    store,
    reportedErrors,
    retryNow: sender.retryNow,
    listItems: () => selectOutboxItems(store.getState()),
    enqueueItem: (item: NewOutboxItem) => storeOutboxItem(outboxStorage, item),
    /** Ends the app with no final flush. Requests in flight may still reach the server. */
    terminate() {
      persistor.pause();
      sender.stop();
    },
  };
}

export const TEST_PHOTO = {
  uri: 'file:///cache/photo.jpg',
  width: 800,
  height: 600,
  sizeBytes: 1000,
};

export function buildMessageItem(threadId: string, senderId: string, body: string): NewOutboxItem {
  return {
    id: randomUUID(),
    queueKey: threadId,
    payload: { kind: 'message', message: { threadId, senderId, body, dogCard: null } },
    queuedAt: Date.now(),
  };
}
