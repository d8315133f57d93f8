import { decode } from '@mapbox/polyline';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon, Polygon } from 'geojson';

import type { Bounds, Coordinates } from '../../../domain/geo';

// A flat approximation, within 0.5% across the valley and much cheaper than a great circle.
const METERS_PER_LAT_DEGREE = 111_195;
const METERS_PER_LNG_DEGREE = 104_850;

function toMeters(latDegrees: number, lngDegrees: number): number {
  return Math.sqrt(
    (latDegrees * METERS_PER_LAT_DEGREE) ** 2 + (lngDegrees * METERS_PER_LNG_DEGREE) ** 2,
  );
}

export function estimateDistanceM(from: Coordinates, to: Coordinates): number {
  return toMeters(to.lat - from.lat, to.lng - from.lng);
}

/** Returns the distance between the nearest edges of two boxes, or 0 if they touch. */
export function estimateGapM(first: Bounds, second: Bounds): number {
  const lngGap = Math.max(0, first[0] - second[2], second[0] - first[2]);
  const latGap = Math.max(0, first[1] - second[3], second[1] - first[3]);
  return toMeters(latGap, lngGap);
}

/** Returns the distance from `point` to the nearest edge of `bounds`, or 0 if it is inside. */
export function estimatePointGapM(bounds: Bounds, { lat, lng }: Coordinates): number {
  return toMeters(
    Math.max(0, bounds[1] - lat, lat - bounds[3]),
    Math.max(0, bounds[0] - lng, lng - bounds[2]),
  );
}

export function calculateBounds(points: readonly Coordinates[]): Bounds {
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
}

export function containsPoint(
  geometry: Polygon | MultiPolygon,
  { lat, lng }: Coordinates,
): boolean {
  return booleanPointInPolygon([lng, lat], geometry);
}

export function decodePath(encodedPolyline: string): Coordinates[] {
  return decode(encodedPolyline).map(([lat, lng]) => ({ lat, lng }));
}

export function interpolatePoint(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

/** Returns the item with the lowest `getCost`, or undefined if there is none. */
export function findMinimum<Item>(
  items: readonly Item[],
  getCost: (item: Item) => number,
): Item | undefined {
  let minimum: Item | undefined;
  let minimumCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < minimumCost) {
      minimum = item;
      minimumCost = cost;
    }
  }
  return minimum;
}

export function findNearest<Point extends Coordinates>(
  points: readonly Point[],
  target: Coordinates,
): Point | undefined {
  return findMinimum(points, (point) => estimateDistanceM(point, target));
}
