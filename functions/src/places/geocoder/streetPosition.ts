import type { Coordinates } from '../../../../domain/geo';
import { decodePath, estimateDistanceM, findMinimum, interpolatePoint } from '../geometry';
import type { AreaFeature, StreetFeature } from '../types';
import { estimateAreaGapM } from './context';
import type { HouseNumberEvidence } from './houseNumbers';

const SAMPLE_SPACING_M = 20;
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
