import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { Coordinates } from '../../domain/geo';

/** False on an Android build with no Google Maps API key, where mounting a map crashes the app. */
export function isNativeMapAvailable(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;
}

/** Shows `point` in whichever Android app handles `geo:` links. */
export async function openInMapsApp({ lat, lng }: Coordinates): Promise<void> {
  await Linking.openURL(`geo:${lat},${lng}?q=${lat},${lng}`);
}
