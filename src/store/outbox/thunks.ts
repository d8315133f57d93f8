import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { reportUnexpectedError } from '../../services/crashReports';
import { outboxPhotos } from '../../services/outboxPhotos';
import { getServerTime } from '../../services/serverClock';
import type { AppThunk } from '../createStore';
import { removeUnusedPhotos } from './photoCleanup';
import { outboxCleared } from './slice';
import { storeOutboxItem, type NewOutboxItem } from './storeItem';

/** Resolves once the item is stored on the device. Rejects with `storageFailed` if it is not. */
export function enqueueOutboxItem(
  item: Omit<NewOutboxItem, 'id' | 'queuedAt'>,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { flushStorage }) =>
    storeOutboxItem(
      {
        dispatch,
        flushStorage,
        stateStorage: AsyncStorage,
        photoStorage: outboxPhotos,
        getUserId: () => getState().session.userId,
      },
      { ...item, id: randomUUID(), queuedAt: getServerTime() },
    );
}

/** Drops everything unsent, with its photo files. */
export function discardOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { flushStorage }) => {
    dispatch(outboxCleared());
    await flushStorage();
    await removeUnusedPhotos(getState, outboxPhotos).catch(reportUnexpectedError);
  };
}
