import { calculateDistanceM, type Coordinates } from '../../domain/geo';
import { SECOND_MS, type Instant } from '../../domain/time';
import { POINT_INTERVAL_MS, type LocationPoint } from '../../domain/tracking/trail';

const WALKING_SPEED_MPS = 1.1;

const DOOR: Coordinates = { lat: 19.4109, lng: -99.1714 };

/** From a door on Avenida Ámsterdam, through Parque México, around Parque España and back. */
const WAYPOINTS: Coordinates[] = [
  { lat: 19.4106, lng: -99.1706 },
  { lat: 19.4105, lng: -99.17 },
  { lat: 19.4108, lng: -99.1694 },
  { lat: 19.4114, lng: -99.1688 },
  { lat: 19.4122, lng: -99.1684 },
  { lat: 19.4131, lng: -99.1682 },
  { lat: 19.4141, lng: -99.169 },
  { lat: 19.415, lng: -99.1694 },
  { lat: 19.4159, lng: -99.1703 },
  { lat: 19.416, lng: -99.171 },
  { lat: 19.4155, lng: -99.1717 },
  { lat: 19.4145, lng: -99.1719 },
  { lat: 19.4139, lng: -99.1716 },
  { lat: 19.4131, lng: -99.1697 },
  { lat: 19.4122, lng: -99.1696 },
  { lat: 19.4116, lng: -99.1703 },
  { lat: 19.4119, lng: -99.1711 },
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

/** Returns where a walker who left at `startedAt` is at `recordedAt`. A lap takes about 30 minutes. */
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
