import * as Location from 'expo-location';

import type { LocationAccess } from '../../../domain/tracking/locationAccess';

// Safari keeps reporting `prompt` after the user has allowed location for this visit.
let wasGrantedOnRequest = false;

export async function readLocationAccess(): Promise<LocationAccess> {
  const { granted, status } = await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.DENIED) return 'browserDenied';
  return granted || wasGrantedOnRequest ? 'backgroundUnsupported' : 'foregroundPrompt';
}

export async function requestLocationAccess(_access: LocationAccess): Promise<void> {
  // `granted` is false if the user allowed it but the first fix failed.
  const { status } = await Location.requestForegroundPermissionsAsync();
  wasGrantedOnRequest = status === Location.PermissionStatus.GRANTED;
}
