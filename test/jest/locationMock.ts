import { jest } from '@jest/globals';
import { Platform } from 'react-native';

// Stands in for expo-location. Responses have the shape that each platform's native module returns.

const INITIAL_DEVICE = {
  areServicesEnabled: true,
  isPrecise: true,
  isTaskRegistered: false,
  foregroundStatus: 'granted',
  backgroundStatus: 'granted',
  /** What the user chooses in each system prompt. */
  foregroundAnswer: 'granted',
  backgroundAnswer: 'granted',
};

export const device = { ...INITIAL_DEVICE };

export function resetDevice(overrides = {}) {
  Object.assign(device, INITIAL_DEVICE, overrides);
}

function buildPermission(status) {
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export const Accuracy = { High: 4 };

export const hasServicesEnabledAsync = async () => device.areServicesEnabled;
export const hasStartedLocationUpdatesAsync = async () => device.isTaskRegistered;
export const getBackgroundPermissionsAsync = async () => buildPermission(device.backgroundStatus);

export async function getForegroundPermissionsAsync() {
  const details = Platform.select({
    ios: { ios: { accuracy: device.isPrecise ? 'full' : 'reduced' } },
    android: { android: { accuracy: device.isPrecise ? 'fine' : 'coarse' } },
  });
  return { ...buildPermission(device.foregroundStatus), ...details };
}

export const requestForegroundPermissionsAsync = jest.fn(() => {
  device.foregroundStatus = device.foregroundAnswer;
  return getForegroundPermissionsAsync();
});

export const requestBackgroundPermissionsAsync = jest.fn(() => {
  device.backgroundStatus = device.backgroundAnswer;
  return getBackgroundPermissionsAsync();
});

export const startLocationUpdatesAsync = jest.fn(async () => {
  device.isTaskRegistered = true;
});

export async function stopLocationUpdatesAsync() {
  if (!device.isTaskRegistered) throw new Error('stopLocationUpdatesAsync: no registered task');
  device.isTaskRegistered = false;
}

export function buildLocation(timestamp = Date.now(), accuracy = 8) {
  return { coords: { latitude: 19.4109, longitude: -99.1714, accuracy }, timestamp };
}

export const getCurrentPositionAsync = async () => buildLocation();
