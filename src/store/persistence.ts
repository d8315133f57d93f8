import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig } from 'redux-persist';

import { reportUnexpectedError } from '../services/crashReports';

/**
 * Saves a slice under a storage key of its own, so that a failed write of one loses no other.
 * A change to a slice's shape needs a higher `version` and a `migrate` function.
 */
export function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  options: Partial<PersistConfig<State>> & { version: number },
) {
  const config = {
    key: slice.name,
    storage: AsyncStorage,
    // The default timeout rehydrates with empty state on a slow start, and then saves that.
    timeout: 0,
    writeFailHandler: reportUnexpectedError,
    ...options,
  };
  return persistReducer(config, slice.reducer);
}
