import { useSyncExternalStore } from 'react';

import { isForeground, subscribeToForeground } from '../services/connectivity';

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToForeground, isForeground);
}
