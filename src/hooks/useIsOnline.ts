import { useSyncExternalStore } from 'react';

import { isOnline, subscribeToConnectivity } from '../services/connectivity';

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, isOnline);
}
