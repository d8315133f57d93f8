import NetInfo from '@react-native-community/netinfo';

// The reachability probe calls a third-party server, and is often wrong on mobile networks.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the current state, and then every change. */
export function watchNetworkState(onChange: (isOnline: boolean) => void): void {
  // `isConnected` is null while unknown, so only false counts as offline.
  NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
