import type { Coordinates } from '../../../../domain/geo';
import { estimateDistanceM, estimatePointGapM } from '../geometry';
import type { Feature, HouseNumber, StreetFeature } from '../types';

const ANCHOR_COUNT = 6;
const TYPICAL_METERS_PER_NUMBER = 3;
const SPREAD_METERS_PER_NUMBER = 2.5;
const MIN_SPREAD_M = 30;
/** The length over which a wrong anchor may lie. The longer it is, the more a good fit counts. */
const OUTLIER_SPREAD_M = 3000;
const MAX_LOCATED_NUMBER_GAP = 100;

/** Lower numbers occur on nearly every street, so they identify neither a street nor a block. */
export const MIN_DISTINCTIVE_NUMBER = 200;

const GRID_NUMBER_GAP = 25;
const GRID_RADIUS_M = 300;
const GRID_VOTE_WEIGHT = 3;

/** The known house numbers of the whole city, by number. */
export type HouseNumberIndex = ReadonlyMap<number, readonly HouseNumber[]>;

export interface HouseNumberEvidence {
  /** Returns a log likelihood ratio: 0 if nothing speaks for `point`, and more the more does. */
  scorePoint(point: Coordinates): number;
  /** Returns true if a close number of the same street confirms `point`. */
  confirmsPoint(point: Coordinates): boolean;
}

export function createHouseNumberIndex(features: readonly Feature[]): HouseNumberIndex {
  const index = new Map<number, HouseNumber[]>();
  for (const feature of features) {
    if (feature.kind !== 'street') continue;
    for (const houseNumber of feature.houseNumbers) {
      const entries = index.get(houseNumber.number) ?? [];
      entries.push(houseNumber);
      index.set(houseNumber.number, entries);
    }
  }
  return index;
}

/** Returns similar numbers on streets around `street`: parallel streets of a grid count alike. */
function findGridNumbers(index: HouseNumberIndex, street: StreetFeature, number: number) {
  if (number < MIN_DISTINCTIVE_NUMBER) return [];

  const gridNumbers: HouseNumber[] = [];
  for (let similar = number - GRID_NUMBER_GAP; similar <= number + GRID_NUMBER_GAP; similar += 1) {
    for (const houseNumber of index.get(similar) ?? []) {
      const gapM = estimatePointGapM(street.bounds, houseNumber);
      if (gapM <= GRID_RADIUS_M) gridNumbers.push(houseNumber);
    }
  }
  return gridNumbers;
}

/**
 * Gathers what is known about where `number` is on `street`. Each known number suggests a
 * distance from itself, so together they interpolate, extrapolate and outvote a wrong one.
 */
export function gatherEvidence(
  index: HouseNumberIndex,
  street: StreetFeature,
  number: number,
): HouseNumberEvidence {
  const getNumberGap = (anchor: HouseNumber) => Math.abs(anchor.number - number);
  const anchors = [...street.houseNumbers]
    .sort((first, second) => getNumberGap(first) - getNumberGap(second))
    .slice(0, ANCHOR_COUNT);
  const gridNumbers = findGridNumbers(index, street, number);

  const getSpreadM = (anchor: HouseNumber) =>
    MIN_SPREAD_M + getNumberGap(anchor) * SPREAD_METERS_PER_NUMBER;
  const calculateDeviation = (anchor: HouseNumber, point: Coordinates) =>
    (estimateDistanceM(anchor, point) - getNumberGap(anchor) * TYPICAL_METERS_PER_NUMBER) /
    getSpreadM(anchor);

  function scorePoint(point: Coordinates): number {
    let score = 0;
    for (const anchor of anchors) {
      const fit = Math.exp(-(calculateDeviation(anchor, point) ** 2) / 2);
      score += Math.log1p((fit * OUTLIER_SPREAD_M) / getSpreadM(anchor));
    }

    let gridVotes = 0;
    for (const gridNumber of gridNumbers) {
      gridVotes += Math.max(0, 1 - estimateDistanceM(gridNumber, point) / GRID_RADIUS_M);
    }
    return score + Math.log1p(gridVotes * GRID_VOTE_WEIGHT);
  }

  const confirmsPoint = (point: Coordinates) =>
    anchors.some(
      (anchor) =>
        getNumberGap(anchor) <= MAX_LOCATED_NUMBER_GAP && calculateDeviation(anchor, point) <= 2,
    );

  return { scorePoint, confirmsPoint };
}
