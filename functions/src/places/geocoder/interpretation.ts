import type { Coordinates } from '../../../../domain/geo';
import type { PlacePrecision } from '../../../../domain/place';
import { estimateGapM, estimatePointGapM } from '../geometry';
import type { Feature } from '../types';
import {
  estimateAreaGapM,
  EXTRA_NAME_COST,
  findSupports,
  type AreaReading,
  type Support,
} from './context';
import { EXACT_QUALITY, type NameMatch, type WeightedToken } from './matches';
import { extendToPhrase, hasOverlap, isHouseNumber, type Span } from './query';

// Priors decide between names that match about equally well.
const KIND_PRIORS: Record<Feature['kind'], number> = {
  borough: 0.25,
  district: 0.12,
  neighborhood: 0.06,
  landmark: 0.06,
  postalCode: 0.06,
  station: 0,
  street: 0,
};
const PROMINENCE_PRIOR = 0.08;
const MAIN_ROAD_PRIOR = 0.18;
const CITY_CENTER_PRIOR = 0.25;
const CITY_CENTER = { lat: 19.41, lng: -99.165 };
const HALF_PRIOR_DISTANCE_M = 8000;

const IGNORED_AREA_COST = 1.2;

/** The query with everything that its words may name. */
export interface MatchedQuery {
  tokens: readonly WeightedToken[];
  matches: readonly NameMatch[];
  areaReadings: readonly AreaReading[];
}

/** One reading of the query: a feature, and the areas that the remaining words name around it. */
export interface Interpretation {
  match: NameMatch;
  feature: Feature;
  houseNumber: number | null;
  /** The spans read as the feature, its house number and its cross street. */
  spans: Span[];
  supports: Support[];
  score: number;
}

/** An interpretation at an exact point. */
export interface Candidate extends Interpretation {
  point: Coordinates;
  precision: PlacePrecision;
  label: string;
}

function calculatePrior({ kind, bounds, isProminent }: Feature): number {
  const distanceM = estimatePointGapM(bounds, CITY_CENTER);
  const centerPrior = CITY_CENTER_PRIOR / (1 + distanceM / HALF_PRIOR_DISTANCE_M);
  const prominencePrior = kind === 'street' ? MAIN_ROAD_PRIOR : PROMINENCE_PRIOR;
  return KIND_PRIORS[kind] + (isProminent ? prominencePrior : 0) + centerPrior;
}

/** Ranks `Londres` in Coyoacán below Ecatepec itself for `Londres 20, Ecatepec`. */
function calculateIgnoredAreaCost(query: MatchedQuery, usedSpans: readonly Span[]): number {
  const hasIgnoredArea = query.areaReadings.some(
    ({ match }) =>
      match.quality >= EXACT_QUALITY &&
      match.startsPhrase &&
      !match.isKindContradicted &&
      usedSpans.every((span) => !hasOverlap(span, match)),
  );
  return hasIgnoredArea ? IGNORED_AREA_COST : 0;
}

/** Scores a feature at `point`, or anywhere in its bounding box if `point` is null. */
export function interpretQuery(
  query: MatchedQuery,
  { match, feature }: Pick<Interpretation, 'match' | 'feature'>,
  point: Coordinates | null,
  crossMatch?: NameMatch,
): Interpretation {
  const spans: Span[] = [match];
  let score = match.score + calculatePrior(feature);
  let houseNumber: number | null = null;

  // The typed name can be longer than the map's, as `Cervantes Saavedra 303` for `Cervantes`.
  const numberIndex = extendToPhrase(query.tokens, match).end;
  const nextToken = query.tokens[numberIndex];
  if (feature.kind === 'street' && nextToken && isHouseNumber(nextToken)) {
    houseNumber = Number(nextToken.term);
    spans.push({ start: numberIndex, end: numberIndex + 1 });
    score += nextToken.weight * match.quality;
  }
  if (crossMatch) {
    spans.push(crossMatch);
    score += crossMatch.score - EXTRA_NAME_COST;
  }

  const supports = findSupports(query.areaReadings, feature, spans, (area) =>
    point ? estimateAreaGapM(area, point) : estimateGapM(area.bounds, feature.bounds),
  );
  for (const support of supports) score += support.score;
  if (feature.kind === 'street' && supports.length === 0)
    score -= calculateIgnoredAreaCost(query, spans);
  return { match, feature, houseNumber, spans, supports, score };
}
