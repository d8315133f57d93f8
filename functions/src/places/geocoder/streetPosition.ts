import type { Coordinates } from '../../../../domain/geo';
import {
  decodePath,
  estimateDistanceM,
  estimatePointGapM,
  findMinimum,
  findNearest,
  interpolatePoint,
} from '../geometry';
import type { AreaFeature, Bounds, StreetFeature } from '../types';
import { estimateAreaGapM } from './context';
import type { HouseNumberEvidence } from './houseNumbers';

const SAMPLE_SPACING_M = 20;
/** Streets that meet need not share a vertex, and a side street stops short of a wide avenue. */
export const MAX_CORNER_GAP_M = 90;
// In the units of a house number's evidence.
const COST_PER_METER_OUTSIDE_AREA = 0.01;
const COST_PER_METER_FROM_MIDDLE = 0.0005;

/** Returns closely spaced points along `street`. */
function sampleStreet(street: StreetFeature): Coordinates[] {
  const samples: Coordinates[] = [];
  for (const path of street.paths) {
    const vertices = decodePath(path);
    vertices.forEach((vertex, index) => {
      const next = vertices[index + 1] ?? vertex;
      const stepCount = Math.max(1, Math.ceil(estimateDistanceM(vertex, next) / SAMPLE_SPACING_M));
      for (let step = 0; step < stepCount; step += 1) {
        samples.push(interpolatePoint(vertex, next, step / stepCount));
      }
    });
  }
  return samples;
}

function filterNear<Point extends Coordinates>(points: Point[], bounds: Bounds, maxGapM: number) {
  return points.filter((point) => estimatePointGapM(bounds, point) <= maxGapM);
}

function calculateCentroid(points: readonly Coordinates[]): Coordinates {
  return {
    lat: points.reduce((sum, point) => sum + point.lat, 0) / points.length,
    lng: points.reduce((sum, point) => sum + point.lng, 0) / points.length,
  };
}

/**
 * Returns the likeliest point of `street`, given the area and the house number that were typed.
 * With no evidence, that is the middle of the part in the area.
 */
export function findStreetPoint(
  street: StreetFeature,
  area: AreaFeature | undefined,
  evidence: HouseNumberEvidence | null,
): Coordinates | undefined {
  const samples = sampleStreet(street).map((point) => ({
    point,
    gapM: area ? estimateAreaGapM(area, point) : 0,
  }));
  const minGapM = findMinimum(samples, ({ gapM }) => gapM)?.gapM;
  const middle = calculateCentroid(
    samples.filter(({ gapM }) => gapM === minGapM).map(({ point }) => point),
  );

  return findMinimum(
    samples,
    ({ point, gapM }) =>
      gapM * COST_PER_METER_OUTSIDE_AREA +
      estimateDistanceM(point, middle) * COST_PER_METER_FROM_MIDDLE -
      (evidence?.scorePoint(point) ?? 0),
  )?.point;
}

/** Returns where two streets meet, or undefined if they do not. */
export function findCorner(first: StreetFeature, second: StreetFeature): Coordinates | undefined {
  const firstSamples = filterNear(sampleStreet(first), second.bounds, MAX_CORNER_GAP_M);
  const secondSamples = filterNear(sampleStreet(second), first.bounds, MAX_CORNER_GAP_M);
  const measureGapM = (point: Coordinates) => {
    const nearest = findNearest(secondSamples, point);
    return nearest ? estimateDistanceM(point, nearest) : Infinity;
  };

  const corner = findMinimum(firstSamples, measureGapM);
  return corner && measureGapM(corner) <= MAX_CORNER_GAP_M ? corner : undefined;
}
