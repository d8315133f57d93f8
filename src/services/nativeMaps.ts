import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** False on an Android build with no Google Maps API key, where mounting a map crashes the app. */
export function isNativeMapAvailable(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true;
}
