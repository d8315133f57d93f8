import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { AppError } from '../../domain/errors';

// The reachability probe calls a third-party server, and is often wrong on mobile networks.
NetInfo.configure({ reachabilityShouldRun: () => false });

onlineManager.setEventListener((setOnline) =>
  // `isConnected` is null while unknown, so only false counts as offline.
  NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
);
// The manager drops its NetInfo listener whenever it has no subscriber.
onlineManager.subscribe(() => {});

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function assertOnline(): void {
  if (!isOnline()) throw new AppError('offline');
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
