import type { Dispatch } from '@reduxjs/toolkit';
import { getStoredState, type Storage } from 'redux-persist';

import { AppError } from '../../../domain/errors';
import type { PreparedPhoto } from '../../services/photoPicker';
import { outboxItemAdded, outboxSlice, outboxWriteSettled } from './slice';
import type { OutboxItem, OutboxPhotoStorage, OutboxState } from './types';

export interface NewOutboxItem extends Omit<OutboxItem, 'photo' | 'failure'> {
  photo?: PreparedPhoto | null;
}

interface OutboxStorage {
  dispatch: Dispatch;
  /** The storage that redux-persist writes the outbox to. */
  stateStorage: Storage;
  photoStorage: OutboxPhotoStorage;
  flushStorage(): Promise<unknown>;
  getUserId(): string | null;
}

// redux-persist resolves a flush even if the write failed, so the item is read back.
async function confirmWrite({ flushStorage, stateStorage }: OutboxStorage, itemId: string) {
  await flushStorage();
  const state = await getStoredState({ key: outboxSlice.name, storage: stateStorage });
  return (state as OutboxState | undefined)?.items.some(({ id }) => id === itemId) ?? false;
}

/** Resolves once the item would survive a restart. Otherwise rejects, and the item never shows. */
export async function storeOutboxItem(
  storage: OutboxStorage,
  { photo, ...item }: NewOutboxItem,
): Promise<void> {
  const { dispatch, photoStorage, getUserId } = storage;

  if (photo) {
    const userId = getUserId();
    await photoStorage.save(item.id, photo.uri).catch(() => {
      throw new AppError('storageFailed');
    });
    if (getUserId() !== userId) {
      await photoStorage.remove(item.id);
      throw new AppError('unauthenticated');
    }
  }

  const storedPhoto = photo
    ? { width: photo.width, height: photo.height, sizeBytes: photo.sizeBytes, url: null }
    : null;
  dispatch(outboxItemAdded({ ...item, photo: storedPhoto, failure: null }));

  const isStored = await confirmWrite(storage, item.id).catch(() => false);
  dispatch(outboxWriteSettled({ id: item.id, isStored }));
  if (!isStored) throw new AppError('storageFailed');
}
