import { calculateDistanceM, type Coordinates } from '../../../domain/geo';
import type { MapCamera } from './types';

const DEFAULT_MIN_RADIUS_M = 250;
const FIT_MARGIN_FACTOR = 1.15;

/** The central alcaldías. */
export const CITY_CAMERA: MapCamera = { center: { lat: 19.4, lng: -99.16 }, radiusM: 6000 };

function calculateMidrange(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

/** Returns a camera that shows all of `points`, or the city center if there are none. */
export function fitCamera(
  points: readonly Coordinates[],
  minRadiusM = DEFAULT_MIN_RADIUS_M,
): MapCamera {
  if (points.length === 0) return CITY_CAMERA;

  const center = {
    lat: calculateMidrange(points.map((point) => point.lat)),
    lng: calculateMidrange(points.map((point) => point.lng)),
  };
  const maxDistanceM = Math.max(...points.map((point) => calculateDistanceM(center, point)));
  return { center, radiusM: Math.max(minRadiusM, maxDistanceM * FIT_MARGIN_FACTOR) };
}
