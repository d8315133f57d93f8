import { AppError } from '../../../domain/errors';
import { calculateDistanceM, type Coordinates } from '../../../domain/geo';
import type { Address, Area, Place, PointLocation } from '../../../domain/place';
import places from '../../../generated/places.json';

const MAX_PLACE_DISTANCE_M = 8000;
const BORDER_TOLERANCE_M = 1500;

export const PLACES = places as Place[];

/** Returns the borough and neighborhood at `point`, or null outside the service area. */
export function locatePoint(point: Coordinates): PointLocation | null {
  const nearby = PLACES.map((place) => ({ place, distanceM: calculateDistanceM(point, place) }))
    .filter(({ distanceM }) => distanceM <= MAX_PLACE_DISTANCE_M)
    .sort((first, second) => first.distanceM - second.distanceM);
  const nearest = nearby[0];
  if (!nearest) return null;
  const adjacent = nearby
    .filter(({ distanceM }) => distanceM <= nearest.distanceM + BORDER_TOLERANCE_M)
    .map(({ place }) => place);
  return {
    borough: nearest.place.borough,
    neighborhood: adjacent.find((place) => place.precision === 'neighborhood')?.label ?? null,
    allowedBoroughs: [...new Set(adjacent.map((place) => place.borough))],
  };
}

/** Returns the public area of `address`. Throws if its borough is not at or beside its pin. */
export function resolveAddressArea(address: Address): Area {
  const location = locatePoint(address);
  if (!location) throw new AppError('outsideServiceArea');
  if (!location.allowedBoroughs.includes(address.borough)) throw new AppError('boroughMismatch');
  return { borough: address.borough, neighborhood: location.neighborhood };
}
