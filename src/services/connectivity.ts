import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { AppError } from '../../domain/errors';
import { watchNetworkState } from './networkState';

watchNetworkState((isConnected) => onlineManager.setOnline(isConnected));

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

/** Passes in the background, where iOS reports no network change and `isOnline` can be stale. */
export function assertOnline(): void {
  if (isForeground() && !isOnline()) throw new AppError('offline');
}

export function subscribeToConnectivity(onChange: (isOnline: boolean) => void): () => void {
  return onlineManager.subscribe(onChange);
}

export function isForeground(): boolean {
  return AppState.currentState === 'active';
}

export function subscribeToForeground(onChange: (isForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
  return () => subscription.remove();
}
