import * as Location from 'expo-location';

import { POINT_INTERVAL_MS } from '../../../domain/tracking/trail';

// expo-location passes these to the browser. Its default accepts a cached position of any age.
const POSITION_OPTIONS: Location.LocationOptions & PositionOptions = {
  accuracy: Location.Accuracy.High,
  maximumAge: 0,
  timeout: POINT_INTERVAL_MS,
};

/** A browser gives no position to a hidden page, so background updates never run. */
export async function setBackgroundUpdates(_isEnabled: boolean): Promise<boolean> {
  return false;
}

export async function readCurrentLocation(): Promise<Location.LocationObject> {
  // `maximumAge: 0` guarantees a position that held at this time or later. The browser's own
  // timestamp can be older: it does not advance while the position is unchanged.
  const timestamp = Date.now();
  const { coords } = await Location.getCurrentPositionAsync(POSITION_OPTIONS);
  return { coords, timestamp };
}
