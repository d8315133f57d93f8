import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Instant } from '../../../domain/time';
import { sessionEnded } from '../session';
import type { OutboxItem, OutboxState } from './types';

const MAX_DELIVERED_ITEMS = 20;

export const OUTBOX_PERSIST_OPTIONS = { version: 1, blacklist: ['unconfirmedIds'] };

const initialState: OutboxState = { items: [], unconfirmedIds: [], delivered: [] };

function findItem(state: OutboxState, itemId: string): OutboxItem | undefined {
  return state.items.find(({ id }) => id === itemId);
}

function removeItem(state: OutboxState, itemId: string): OutboxItem | undefined {
  const index = state.items.findIndex(({ id }) => id === itemId);
  return index === -1 ? undefined : state.items.splice(index, 1)[0];
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxItemAdded(state, { payload: item }: PayloadAction<OutboxItem>) {
      state.items.push(item);
      state.unconfirmedIds.push(item.id);
    },
    outboxWriteSettled(state, { payload }: PayloadAction<{ id: string; isStored: boolean }>) {
      state.unconfirmedIds = state.unconfirmedIds.filter((id) => id !== payload.id);
      if (!payload.isStored) removeItem(state, payload.id);
    },
    outboxPhotoUploaded(state, { payload }: PayloadAction<{ id: string; url: string }>) {
      const photo = findItem(state, payload.id)?.photo;
      if (photo) photo.url = payload.url;
    },
    outboxItemDelivered(state, { payload }: PayloadAction<{ id: string; deliveredAt: Instant }>) {
      const item = removeItem(state, payload.id);
      if (!item) return;
      state.delivered = [...state.delivered, { ...item, ...payload }].slice(-MAX_DELIVERED_ITEMS);
    },
    outboxItemFailed(state, { payload }: PayloadAction<Pick<OutboxItem, 'id' | 'failure'>>) {
      const item = findItem(state, payload.id);
      if (item) item.failure = payload.failure;
    },
    /** Queues a failed item again, behind whatever was queued after it. */
    outboxItemRetried(state, { payload: itemId }: PayloadAction<string>) {
      const item = removeItem(state, itemId);
      if (item) state.items.push({ ...item, failure: null });
    },
    outboxItemDiscarded(state, { payload: itemId }: PayloadAction<string>) {
      removeItem(state, itemId);
    },
    outboxCleared: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    /** Everything stored and not yet delivered, queued or failed, oldest first. */
    selectOutboxItems: createSelector(
      [(state: OutboxState) => state.items, (state: OutboxState) => state.unconfirmedIds],
      (items, unconfirmedIds) => items.filter(({ id }) => !unconfirmedIds.includes(id)),
    ),
    selectDeliveredItems: (state) => state.delivered,
  },
});

export const {
  outboxItemAdded,
  outboxWriteSettled,
  outboxPhotoUploaded,
  outboxItemDelivered,
  outboxItemFailed,
  outboxItemRetried,
  outboxItemDiscarded,
  outboxCleared,
} = outboxSlice.actions;

export const { selectOutboxItems, selectDeliveredItems } = outboxSlice.selectors;
