export function useTrackingSession(): void {}
