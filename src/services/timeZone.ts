import { getCalendars } from 'expo-localization';

export function isDeviceInMexicoCityZone(): boolean {
  return getCalendars()[0].timeZone === 'America/Mexico_City';
}
