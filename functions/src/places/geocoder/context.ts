import { estimateGapM } from '../geometry';
import type { AreaFeature, Bounds, Feature } from '../types';
import type { NameMatch } from './matches';
import { hasOverlap, type Span } from './query';

/** The gap at which a neighborhood counts half. People often name the one next to theirs. */
const HALF_SUPPORT_GAP_M = 700;
const MIN_PROXIMITY = 0.1;
/** Makes one long name beat two short ones made of the same words. */
export const EXTRA_NAME_COST = 0.08;

/** An area that the query names, and that contains a candidate or is close to it. */
export interface Support {
  match: NameMatch;
  area: AreaFeature;
  score: number;
}

/** A match with one of its features. */
export interface AreaReading {
  match: NameMatch;
  area: AreaFeature;
}

function calculateProximity(bounds: Bounds, area: AreaFeature): number {
  return 1 / (1 + (estimateGapM(bounds, area.bounds) / HALF_SUPPORT_GAP_M) ** 2);
}

/** Returns the best areas that the words outside `usedSpans` name around `feature` at `bounds`. */
export function findSupports(
  readings: readonly AreaReading[],
  feature: Feature,
  bounds: Bounds,
  usedSpans: readonly Span[],
): Support[] {
  if (feature.kind === 'borough') return [];

  const options: Support[] = [];
  // A street on a border is filed under one side, so a neighborhood beside it vouches for the other.
  const boroughs = [feature.borough];
  for (const { match, area } of readings) {
    if (area.kind === 'borough') continue;
    const proximity = calculateProximity(bounds, area);
    if (proximity < MIN_PROXIMITY || usedSpans.some((span) => hasOverlap(span, match))) continue;
    options.push({ match, area, score: match.score * proximity - EXTRA_NAME_COST });
    if (proximity > 0.9) boroughs.push(area.borough);
  }
  for (const { match, area } of readings) {
    if (area.kind === 'borough' && boroughs.includes(area.borough)) {
      options.push({ match, area, score: match.score });
    }
  }

  const supports: Support[] = [];
  const spans = [...usedSpans];
  for (const option of options.sort((first, second) => second.score - first.score)) {
    if (option.score <= 0 || spans.some((span) => hasOverlap(span, option.match))) continue;
    supports.push(option);
    spans.push(option.match);
  }
  return supports;
}
