import * as Location from 'expo-location';

import { AppError } from '../../domain/errors';
import type { Coordinates } from '../../domain/geo';
import { SECOND_MS } from '../../domain/time';
import { raceTimeout } from './timeout';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;
// Without `maximumAge`, a browser answers with a cached position of any age.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, maximumAge: 0 };

function throwPositionUnavailable(): never {
  throw new AppError('positionUnavailable');
}

/** Asks for permission and reads the position. Rejects with `positionDenied` or `positionUnavailable`. */
export async function getCurrentPosition(): Promise<Coordinates> {
  const { status } =
    await Location.requestForegroundPermissionsAsync().catch(throwPositionUnavailable);
  if (status !== 'granted') throw new AppError('positionDenied');

  const { coords } = await raceTimeout(
    Location.getCurrentPositionAsync(POSITION_OPTIONS),
    POSITION_TIMEOUT_MS,
  ).catch(throwPositionUnavailable);
  return { lat: coords.latitude, lng: coords.longitude };
}
