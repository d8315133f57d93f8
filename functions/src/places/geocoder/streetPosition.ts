import type { Coordinates } from '../../../../domain/geo';
import { decodePath, estimateDistanceM, findMinimum, interpolatePoint } from '../geometry';
import type { AreaFeature, StreetFeature } from '../types';
import { estimateAreaGapM } from './context';
import type { HouseNumberEvidence } from './houseNumbers';

const SAMPLE_SPACING_M = 20;
const AVERAGING_RADIUS_M = 1000;
// In the units of a house number's evidence.
const COST_PER_METER_OUTSIDE_AREA = 0.01;
const COST_PER_METER_FROM_MIDDLE = 0.0005;

/** Returns closely spaced points along `street`. */
export function sampleStreet(street: StreetFeature): Coordinates[] {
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

function calculateCentroid(
  samples: readonly { point: Coordinates; weight?: number }[],
): Coordinates {
  const sum = { lat: 0, lng: 0, weight: 0 };
  for (const { point, weight = 1 } of samples) {
    sum.lat += point.lat * weight;
    sum.lng += point.lng * weight;
    sum.weight += weight;
  }
  return { lat: sum.lat / sum.weight, lng: sum.lng / sum.weight };
}

/**
 * Estimates the address's point on `street`, given the area and the house number that were typed:
 * the likelihood-weighted mean around the likeliest point. With no evidence, that is the middle of
 * the part in the area.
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
  const middle = calculateCentroid(samples.filter(({ gapM }) => gapM === minGapM));

  const scoredSamples = samples.map(({ point, gapM }) => ({
    point,
    cost:
      gapM * COST_PER_METER_OUTSIDE_AREA +
      estimateDistanceM(point, middle) * COST_PER_METER_FROM_MIDDLE -
      (evidence?.scorePoint(point) ?? 0),
  }));
  const likeliest = findMinimum(scoredSamples, ({ cost }) => cost);
  if (!likeliest) return undefined;

  const mean = calculateCentroid(
    scoredSamples
      .filter(({ point }) => estimateDistanceM(point, likeliest.point) <= AVERAGING_RADIUS_M)
      .map(({ point, cost }) => ({ point, weight: Math.exp(likeliest.cost - cost) })),
  );
  return findMinimum(samples, ({ point }) => estimateDistanceM(point, mean))?.point;
}
