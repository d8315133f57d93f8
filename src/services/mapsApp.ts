import { Platform } from 'react-native';

import type { Coordinates } from '../../domain/geo';
import { openExternalUrl } from './externalLinks';

/** Hands a destination to the device's own maps app. */
export function openMapsApp({ lat, lng }: Coordinates): Promise<void> {
  const point = `${lat},${lng}`;
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${point}`,
    android: `geo:${point}?q=${point}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${point}`,
  });
  return openExternalUrl(url);
}
