import type { BoroughId } from '../../../domain/boroughs';
import { createBounds, type Coordinates } from '../../../domain/geo';
import type { PointLocation } from '../../../domain/place';
import { containsPoint, estimateDistanceM, estimatePointGapM, findNearest } from './geometry';
import type { AreaData, Outline, ReferencePoint } from './types';

const MAX_REFERENCE_DISTANCE_M = 8000;
const MAX_NEIGHBORHOOD_DISTANCE_M = 1000;
const OUTLINE_TOLERANCE_M = 100;
// Without outlines, a border can be anywhere between two reference points.
const REFERENCE_TOLERANCE_M = 900;
const REFERENCE_TOLERANCE_FACTOR = 2;

export type Locator = (point: Coordinates) => PointLocation | null;

function findOutline(outlines: readonly Outline[], point: Coordinates): Outline | undefined {
  return outlines.find(
    ({ bounds, geometry }) =>
      estimatePointGapM(bounds, point) === 0 && containsPoint(geometry, point),
  );
}

/** Returns the borough that contains `point` and then those beside it, or none if it is outside. */
function findBoroughsByOutline(outlines: readonly Outline[], point: Coordinates): BoroughId[] {
  const outline = findOutline(outlines, point);
  if (!outline) return [];

  const [west, south, east, north] = createBounds(point, OUTLINE_TOLERANCE_M);
  const corners = [south, north].flatMap((lat) => [west, east].map((lng) => ({ lat, lng })));
  const adjacent = corners.flatMap((corner) => findOutline(outlines, corner)?.borough ?? []);
  return [outline.borough, ...adjacent];
}

/** Returns the boroughs that `point` may be in, nearest first, or none if it is outside. */
function findBoroughsByDistance(
  referencePoints: readonly ReferencePoint[],
  point: Coordinates,
): BoroughId[] {
  const nearest = findNearest(referencePoints, point);
  if (!nearest?.borough) return [];
  const nearestDistanceM = estimateDistanceM(nearest, point);
  if (nearestDistanceM > MAX_REFERENCE_DISTANCE_M) return [];

  const maxDistanceM = nearestDistanceM * REFERENCE_TOLERANCE_FACTOR + REFERENCE_TOLERANCE_M;
  return referencePoints
    .filter((reference) => estimateDistanceM(reference, point) <= maxDistanceM)
    .sort((first, second) => estimateDistanceM(first, point) - estimateDistanceM(second, point))
    .flatMap((reference) => reference.borough ?? []);
}

function findNeighborhood(areas: AreaData, point: Coordinates, borough: BoroughId): string | null {
  const outline = findOutline(areas.neighborhoodOutlines, point);
  if (outline) return outline.name;

  const candidates = areas.referencePoints.filter(
    (reference) =>
      reference.borough === borough &&
      reference.neighborhood !== null &&
      estimateDistanceM(reference, point) <= MAX_NEIGHBORHOOD_DISTANCE_M,
  );
  return findNearest(candidates, point)?.neighborhood ?? null;
}

export function createLocator(areas: AreaData): Locator {
  return (point) => {
    const boroughs =
      areas.boroughOutlines.length > 0
        ? findBoroughsByOutline(areas.boroughOutlines, point)
        : findBoroughsByDistance(areas.referencePoints, point);
    const [borough] = boroughs;
    if (!borough) return null;

    return {
      borough,
      neighborhood: findNeighborhood(areas, point, borough),
      allowedBoroughs: [...new Set(boroughs)],
    };
  };
}
