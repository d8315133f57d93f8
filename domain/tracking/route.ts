import { calculateDistanceM } from '../geo';
import { isStay, type Service } from '../schedule';
import { MINUTE_MS, SECOND_MS } from '../time';
import { sortPoints, type LocationPoint } from './trail';

const MAX_ROUTE_ACCURACY_M = 100;
const MAX_WALK_SPEED_MPS = 7;
// During a stay, the caregiver may be in a car.
const MAX_STAY_SPEED_MPS = 35;
/** This many consecutive points that agree with each other are a real move, not a GPS error. */
const MIN_TRUSTED_RUN_LENGTH = 3;
const MAX_CONNECTED_INTERVAL_MS = 2 * MINUTE_MS;

type Run = [LocationPoint, ...LocationPoint[]];
type Gap = [from: LocationPoint, to: LocationPoint];
type PairPredicate = (from: LocationPoint, to: LocationPoint) => boolean;

export interface Route {
  /** The parts that were recorded without interruption, oldest first. */
  segments: Run[];
  /** The unrecorded moves between segments. */
  gaps: Gap[];
  /** The length of the segments. Gaps do not count. */
  distanceM: number;
  /** The newest plausible position. It may be too inexact to be part of a segment. */
  lastPoint: LocationPoint | null;
}

function getLastPoint(run: Run): LocationPoint {
  return run.at(-1) ?? run[0];
}

function listAdjacentPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

function splitIntoRuns(points: readonly LocationPoint[], isContinuous: PairPredicate): Run[] {
  const runs: Run[] = [];
  for (const point of points) {
    const run = runs.at(-1);
    if (run && isContinuous(getLastPoint(run), point)) run.push(point);
    else runs.push([point]);
  }
  return runs;
}

function createReachabilityCheck(service: Service): PairPredicate {
  const maxSpeedMps = isStay(service) ? MAX_STAY_SPEED_MPS : MAX_WALK_SPEED_MPS;
  return (from, to) => {
    const minDistanceM = calculateDistanceM(from, to) - from.accuracyM - to.accuracyM;
    return minDistanceM <= (maxSpeedMps * Math.abs(to.recordedAt - from.recordedAt)) / SECOND_MS;
  };
}

function removeJumps(points: readonly LocationPoint[], isReachable: PairPredicate) {
  const runs = splitIntoRuns(points, isReachable);
  // The first point can itself be the error, so the reference is the first run to be trusted.
  const trustedLength = runs.reduce(
    (length, run) => Math.min(Math.max(length, run.length), MIN_TRUSTED_RUN_LENGTH),
    0,
  );
  const referenceRun = runs.find((run) => run.length >= trustedLength);
  if (!referenceRun) return [];

  const keptRuns: Run[] = [];
  let [referencePoint] = referenceRun;
  for (const run of runs) {
    const isTrusted = run === referenceRun || run.length >= MIN_TRUSTED_RUN_LENGTH;
    if (isTrusted || run.every((point) => isReachable(referencePoint, point))) {
      keptRuns.push(run);
      referencePoint = getLastPoint(run);
    }
  }
  return keptRuns.flat();
}

function hasMoved(from: LocationPoint, to: LocationPoint): boolean {
  return calculateDistanceM(from, to) > Math.max(from.accuracyM, to.accuracyM);
}

/** Drops moves smaller than the accuracy, so that standing still adds no distance. */
function removeJitter([firstPoint, ...otherPoints]: Run): Run {
  const keptPoints: Run = [firstPoint];
  for (const point of otherPoints) {
    if (hasMoved(getLastPoint(keptPoints), point)) keptPoints.push(point);
  }
  return keptPoints;
}

/** Turns raw points, in any order, into what the map draws and the report measures. */
export function buildRoute(points: readonly LocationPoint[], service: Service): Route {
  const isReachable = createReachabilityCheck(service);
  const sortedPoints = sortPoints(points);
  const routePoints = removeJumps(
    sortedPoints.filter((point) => point.accuracyM <= MAX_ROUTE_ACCURACY_M),
    isReachable,
  );
  const segments = splitIntoRuns(
    routePoints,
    (from, to) =>
      to.recordedAt - from.recordedAt <= MAX_CONNECTED_INTERVAL_MS && isReachable(from, to),
  ).map(removeJitter);

  const routeEnd = routePoints.at(-1);
  return {
    segments,
    gaps: listAdjacentPairs(segments)
      .map(([before, after]): Gap => [getLastPoint(before), after[0]])
      .filter(([from, to]) => hasMoved(from, to)),
    distanceM: segments
      .flatMap(listAdjacentPairs)
      .reduce((sumM, [from, to]) => sumM + calculateDistanceM(from, to), 0),
    lastPoint: sortedPoints.findLast((point) => !routeEnd || isReachable(routeEnd, point)) ?? null,
  };
}
