import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { FLUSH, PAUSE, PERSIST, persistStore, PURGE, REGISTER, REHYDRATE } from 'redux-persist';

import { createAccountReducers } from './account/reducers';
import { createBookingReducers } from './booking/reducers';
import { cacheSlice } from './cache';
import { createChatReducers } from './chat/reducers';
import { persistSlice } from './persistence';
import { createPlaceReducers } from './places/reducers';
import { createSearchReducers } from './search/reducers';
import { sessionSlice } from './session';
import { settingsSlice } from './settings';
import { createTrackingReducers } from './tracking/reducers';

export interface ThunkServices {
  /** Resolves once all pending state has been handed to device storage. */
  flushStorage(): Promise<unknown>;
}

export function createAppStore() {
  const thunkServices: ThunkServices = { flushStorage: () => persistor.flush() };

  const reducer = {
    session: persistSlice(sessionSlice, { version: 1 }),
    settings: persistSlice(settingsSlice, { version: 1 }),
    cache: persistSlice(cacheSlice, { version: 1, throttle: 250 }),
    ...createAccountReducers(),
    ...createBookingReducers(),
    ...createPlaceReducers(),
    ...createSearchReducers(),
    ...createChatReducers(),
    ...createTrackingReducers(),
  };
  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkServices },
        immutableCheck: { ignoredPaths: ['cache'] },
        serializableCheck: {
          ignoredActions: [FLUSH, PAUSE, PERSIST, PURGE, REGISTER, REHYDRATE],
          ignoredPaths: ['cache'],
        },
      }),
  });
  const persistor = persistStore(store);

  return { store, persistor };
}

export type AppStore = ReturnType<typeof createAppStore>['store'];
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
