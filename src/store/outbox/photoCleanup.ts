import { createSelector } from '@reduxjs/toolkit';

import type { OutboxPhotoStorage, OutboxState, OutboxStore } from './types';

const selectPhotoIds = createSelector(
  [(state: { outbox: OutboxState }) => state.outbox],
  ({ items, delivered }) =>
    new Set([...items, ...delivered].filter(({ photo }) => photo).map(({ id }) => id)),
);

export async function removeUnusedPhotos(
  getState: OutboxStore['getState'],
  photoStorage: OutboxPhotoStorage,
): Promise<void> {
  const storedIds = await photoStorage.listIds();
  const usedIds = selectPhotoIds(getState());
  await Promise.all(storedIds.filter((id) => !usedIds.has(id)).map(photoStorage.remove));
}

/** Removes files left by a crash, then each photo whose item leaves the outbox. Returns `stop`. */
export function startPhotoCleanup(
  store: OutboxStore,
  photoStorage: OutboxPhotoStorage,
  reportError: (error: unknown) => void,
): () => void {
  removeUnusedPhotos(store.getState, photoStorage).catch(reportError);

  let previousIds = selectPhotoIds(store.getState());
  return store.subscribe(() => {
    const currentIds = selectPhotoIds(store.getState());
    for (const id of previousIds) {
      if (!currentIds.has(id)) photoStorage.remove(id).catch(reportError);
    }
    previousIds = currentIds;
  });
}
