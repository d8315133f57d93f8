import * as Location from 'expo-location';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import type { LocationAccess } from '../../../domain/tracking/locationAccess';

export async function readLocationAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';

  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) return foreground.canAskAgain ? 'foregroundPrompt' : 'denied';
  if (foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse') {
    return 'approximate';
  }

  const background = await Location.getBackgroundPermissionsAsync();
  if (background.granted) return 'granted';
  return background.canAskAgain ? 'backgroundPrompt' : 'backgroundDenied';
}

async function requestBackgroundPermission(): Promise<void> {
  const { granted } = await Location.requestBackgroundPermissionsAsync();
  if (granted && Platform.OS === 'android') {
    // Without it, Android 13 and later hide the notification that says tracking is on.
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
}

/** Shows the system prompt or the settings page that can improve on `access`. */
export async function requestLocationAccess(access: LocationAccess): Promise<void> {
  if (access === 'foregroundPrompt') {
    await Location.requestForegroundPermissionsAsync();
  } else if (access === 'backgroundPrompt') {
    await requestBackgroundPermission();
  } else if (access === 'servicesOff' && Platform.OS === 'android') {
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  } else {
    await Linking.openSettings();
  }
}
