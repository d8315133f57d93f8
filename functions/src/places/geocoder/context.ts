import type { Coordinates } from '../../../../domain/geo';
import { containsPoint, estimatePointGapM } from '../geometry';
import type { AreaFeature, Feature } from '../types';
import type { NameMatch } from './matches';
import { hasOverlap, type Span } from './query';

/** The gap at which a neighborhood counts half. People often name the one next to theirs. */
const HALF_SUPPORT_GAP_M = 450;
const MAX_SUPPORT_GAP_M = 2500;
/** Assumed for a point that is inside an area's bounding box but outside its outline. */
const OUTSIDE_OUTLINE_GAP_M = 200;
/** Makes one long name beat two short ones made of the same words. */
export const EXTRA_NAME_COST = 0.08;

/** A match with one of the areas that bear its name. */
export interface AreaReading {
  match: NameMatch;
  area: AreaFeature;
}

/** An area that the query names, and that contains a candidate or is close to it. */
export interface Support extends AreaReading {
  score: number;
}

export function listAreaReadings(matches: readonly NameMatch[]): AreaReading[] {
  const readings: AreaReading[] = [];
  for (const match of matches) {
    for (const area of match.features) {
      if (area.kind !== 'street') readings.push({ match, area });
    }
  }
  return readings;
}

export function estimateAreaGapM(area: AreaFeature, point: Coordinates): number {
  const gapM = estimatePointGapM(area.bounds, point);
  if (!area.geometry) return gapM;
  return gapM === 0 && containsPoint(area.geometry, point) ? 0 : gapM + OUTSIDE_OUTLINE_GAP_M;
}

/** Takes the best options whose words are still unused, and at most one borough. */
function selectDisjoint(options: readonly Support[], usedSpans: readonly Span[]): Support[] {
  const selected: Support[] = [];
  for (const option of [...options].sort((first, second) => second.score - first.score)) {
    const hasConflict =
      usedSpans.some((span) => hasOverlap(span, option.match)) ||
      selected.some(
        ({ match, area }) =>
          hasOverlap(match, option.match) ||
          (area.kind === 'borough' && option.area.kind === 'borough'),
      );
    if (option.score > 0 && !hasConflict) selected.push(option);
  }
  return selected;
}

/** Returns the best areas around `feature` that the words outside `usedSpans` name. */
export function findSupports(
  readings: readonly AreaReading[],
  feature: Feature,
  usedSpans: readonly Span[],
  measureGapM: (area: AreaFeature) => number,
): Support[] {
  if (feature.kind === 'borough') return [];

  const options: Support[] = [];
  const otherBoroughs: Support[] = [];
  for (const { match, area } of readings) {
    if (area.kind === 'borough') {
      const list = area.borough === feature.borough ? options : otherBoroughs;
      list.push({ match, area, score: match.score });
      continue;
    }
    const gapM = measureGapM(area);
    if (gapM > MAX_SUPPORT_GAP_M) continue;
    const proximity = 1 / (1 + (gapM / HALF_SUPPORT_GAP_M) ** 2);
    options.push({ match, area, score: match.score * proximity - EXTRA_NAME_COST });
  }

  if (options.length === 0) return [];

  // A street on a border is filed under one side, so its neighborhood vouches for the other.
  const supports = selectDisjoint(options, usedSpans);
  const adjacentBorough = otherBoroughs.find((borough) =>
    supports.some(
      ({ match, area }) =>
        area.borough === borough.area.borough &&
        !hasOverlap(match, borough.match) &&
        measureGapM(area) <= OUTSIDE_OUTLINE_GAP_M,
    ),
  );
  return adjacentBorough ? selectDisjoint([...supports, adjacentBorough], usedSpans) : supports;
}
