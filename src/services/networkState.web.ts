/** Uses the window's events, because NetInfo ignores them in Chromium and can miss a change. */
export function watchNetworkState(onChange: (isOnline: boolean) => void): void {
  const reportState = () => onChange(navigator.onLine);
  window.addEventListener('online', reportState);
  window.addEventListener('offline', reportState);
  reportState();
}
