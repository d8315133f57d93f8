import { decode } from '@mapbox/polyline';

import type { Coordinates } from '../../../../domain/geo';
import {
  createBounds,
  estimateDistanceM,
  estimateGapM,
  findMinimum,
  findNearest,
  interpolatePoint,
} from '../geometry';
import type { AreaFeature, Bounds, HouseNumber, StreetFeature } from '../types';

const SAMPLE_SPACING_M = 20;
/** Streets that meet need not share a vertex, and a side street stops short of a wide avenue. */
export const MAX_CORNER_GAP_M = 60;
const ANCHOR_COUNT = 5;
const MAX_METERS_PER_NUMBER = 8;
const ANCHOR_TOLERANCE_M = 150;
const MAX_INTERPOLATED_NUMBER_GAP = 600;
const MAX_EXTRAPOLATED_NUMBER_GAP = 60;

/** Returns closely spaced points along `street`. */
function sampleStreet(street: StreetFeature): Coordinates[] {
  const samples: Coordinates[] = [];
  for (const path of street.paths) {
    const vertices = decode(path).map(([lat, lng]) => ({ lat, lng }));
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
  return points.filter((point) => estimateGapM(createBounds(point), bounds) <= maxGapM);
}

function calculateCentroid(points: readonly Coordinates[]): Coordinates {
  return {
    lat: points.reduce((sum, point) => sum + point.lat, 0) / points.length,
    lng: points.reduce((sum, point) => sum + point.lng, 0) / points.length,
  };
}

/** Returns the middle of the part of `street` that is in `area`, or else its point nearest to it. */
export function findStreetMidpoint(street: StreetFeature, area: AreaFeature | undefined) {
  const samples = sampleStreet(street);
  if (!area) return findNearest(samples, calculateCentroid(samples));

  const samplesInArea = filterNear(samples, area.bounds, 0);
  return findNearest(
    samples,
    samplesInArea.length > 0 ? calculateCentroid(samplesInArea) : area.center,
  );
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

function areConsistent(first: HouseNumber, second: HouseNumber): boolean {
  const maxDistanceM =
    Math.abs(first.number - second.number) * MAX_METERS_PER_NUMBER + ANCHOR_TOLERANCE_M;
  return estimateDistanceM(first, second) <= maxDistanceM;
}

/** Returns the known numbers closest to `number`, closest first, without those that disagree. */
function selectAnchors(houseNumbers: readonly HouseNumber[], number: number): HouseNumber[] {
  const sorted = [...houseNumbers].sort(
    (first, second) => Math.abs(first.number - number) - Math.abs(second.number - number),
  );
  const closest = sorted.slice(0, ANCHOR_COUNT);
  const mostConsistent = findMinimum(
    closest,
    (anchor) => closest.filter((other) => !areConsistent(anchor, other)).length,
  );
  return mostConsistent ? sorted.filter((anchor) => areConsistent(anchor, mostConsistent)) : [];
}

/** Estimates where `number` is on `street`. Returns undefined if no known number is close to it. */
export function findHouseNumber(street: StreetFeature, number: number): Coordinates | undefined {
  const anchors = selectAnchors(street.houseNumbers, number);
  const lower = anchors.find((anchor) => anchor.number <= number);
  const upper = anchors.find((anchor) => anchor.number > number);

  if (lower && upper && upper.number - lower.number <= MAX_INTERPOLATED_NUMBER_GAP) {
    const fraction = (number - lower.number) / (upper.number - lower.number);
    return findNearest(sampleStreet(street), interpolatePoint(lower, upper, fraction));
  }
  return anchors.find((anchor) => Math.abs(anchor.number - number) <= MAX_EXTRAPOLATED_NUMBER_GAP);
}
