export interface Coordinates {
  lat: number;
  lng: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

const EARTH_RADIUS_M = 6_371_000;
// About 400 m each at the latitude of Mexico City.
const GRID_LAT_DEGREES = 0.0036;
const GRID_LNG_DEGREES = 0.0038;

/** Radius of a circle around a public pin that covers its whole grid cell. */
export const PUBLIC_PIN_RADIUS_M = 300;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance in meters. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

/** Returns a box that holds the circle of `radiusM` around a point. */
export function createBounds({ lat, lng }: Coordinates, radiusM: number): Bounds {
  const latDegrees = radiusM / (EARTH_RADIUS_M * toRadians(1));
  const lngDegrees = latDegrees / Math.cos(toRadians(Math.abs(lat) + latDegrees));
  return [lng - lngDegrees, lat - latDegrees, lng + lngDegrees, lat + latDegrees];
}

function snapToCellCenter(degrees: number, cellDegrees: number): number {
  return Number(((Math.floor(degrees / cellDegrees) + 0.5) * cellDegrees).toFixed(5));
}

/** Returns the center of the fixed grid cell that holds `point`: all that other users may see. */
export function toPublicPin(point: Coordinates): Coordinates {
  return {
    lat: snapToCellCenter(point.lat, GRID_LAT_DEGREES),
    lng: snapToCellCenter(point.lng, GRID_LNG_DEGREES),
  };
}
