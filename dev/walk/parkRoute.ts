import { calculateDistanceM, type Coordinates } from '../../domain/geo';
import { SECOND_MS, type Instant } from '../../domain/time';
import { POINT_INTERVAL_MS, type LocationPoint } from '../../domain/tracking/trail';

const WALKING_SPEED_MPS = 1.1;

const DOOR: Coordinates = { lat: 19.4109, lng: -99.1714 };

/** From a door on Avenida Ámsterdam, around Parque México, and back through it. */
const WAYPOINTS: Coordinates[] = [
  { lat: 19.4105, lng: -99.1705 },
  { lat: 19.4104, lng: -99.17 },
  { lat: 19.4106, lng: -99.1694 },
  { lat: 19.4109, lng: -99.169 },
  { lat: 19.4121, lng: -99.1683 },
  { lat: 19.4135, lng: -99.1679 },
  { lat: 19.4142, lng: -99.1667 },
  { lat: 19.4154, lng: -99.1671 },
  { lat: 19.4157, lng: -99.1684 },
  { lat: 19.4143, lng: -99.1701 },
  { lat: 19.4138, lng: -99.1695 },
  { lat: 19.4132, lng: -99.1688 },
  { lat: 19.4123, lng: -99.169 },
  { lat: 19.4116, lng: -99.1697 },
  { lat: 19.4117, lng: -99.1704 },
  { lat: 19.4121, lng: -99.1711 },
  DOOR,
];

/** Returns the position after `distanceM` along the route, which repeats without end. */
function findRoutePosition(distanceM: number): Coordinates {
  let from = DOOR;
  let remainingM = distanceM;
  while (true) {
    for (const to of WAYPOINTS) {
      const legM = calculateDistanceM(from, to);
      if (remainingM <= legM) {
        const fraction = remainingM / legM;
        return {
          lat: from.lat + (to.lat - from.lat) * fraction,
          lng: from.lng + (to.lng - from.lng) * fraction,
        };
      }
      remainingM -= legM;
      from = to;
    }
  }
}

/** Returns where a walker who left at `startedAt` is at `recordedAt`. A lap takes about 25 minutes. */
export function buildWalkPoint(startedAt: Instant, recordedAt: Instant): LocationPoint {
  const elapsedSeconds = Math.max(0, recordedAt - startedAt) / SECOND_MS;
  return {
    ...findRoutePosition(elapsedSeconds * WALKING_SPEED_MPS),
    accuracyM: Math.round(9 + 3 * Math.sin(elapsedSeconds / 50)),
    recordedAt,
  };
}

/** Returns a point every 30 s, from `startedAt` up to and including `lastTime`. */
export function buildWalkPoints(startedAt: Instant, lastTime: Instant): LocationPoint[] {
  const length = Math.floor((lastTime - startedAt) / POINT_INTERVAL_MS) + 1;
  return Array.from({ length }, (_, index) =>
    buildWalkPoint(startedAt, startedAt + index * POINT_INTERVAL_MS),
  );
}
