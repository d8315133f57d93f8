import * as Location from 'expo-location';

import { POINT_INTERVAL_MS } from '../../../domain/tracking/trail';
import { trackingText } from '../../i18n/tracking';
import colors from '../../theme/colors.json';
import { isForeground } from '../connectivity';

export const LOCATION_TASK_NAME = 'walk-tracking';

const BACKGROUND_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  // Android only. iOS delivers about once a second, and `recordLocations` thins that.
  timeInterval: POINT_INTERVAL_MS,
  // These two keep updates coming while the walker stands still.
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: trackingText.notification.title,
    notificationBody: trackingText.notification.body,
    notificationColor: colors.light.brand,
  },
};

/** Starts or stops the background task. Returns whether it is running afterwards. */
export async function setBackgroundUpdates(isEnabled: boolean): Promise<boolean> {
  const hasStarted = await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME);
  if (!isEnabled) {
    // Stopping a task that is not registered throws.
    if (hasStarted) await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    return false;
  }

  // Android refuses to start a foreground service unless the app is active.
  if (!isForeground()) return hasStarted;
  // Also if registered: a task restored while location services were off requests no updates.
  await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, BACKGROUND_OPTIONS);
  return true;
}

export function readCurrentLocation(): Promise<Location.LocationObject> {
  return Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    // Otherwise Android can show its settings dialog for every point.
    mayShowUserSettingsDialog: false,
  });
}
