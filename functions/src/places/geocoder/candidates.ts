import type { Coordinates } from '../../../../domain/geo';
import type { PlacePrecision } from '../../../../domain/place';
import { createBounds, estimateGapM } from '../geometry';
import type { Bounds, Feature, StreetFeature } from '../types';
import { EXTRA_NAME_COST, findSupports, type AreaReading, type Support } from './context';
import type { NameMatch, WeightedToken } from './matches';
import { hasOverlap, isHouseNumber, type Span } from './query';
import {
  findCorner,
  findHouseNumber,
  findStreetMidpoint,
  MAX_CORNER_GAP_M,
} from './streetPosition';

const SHORTLIST_SIZE = 40;
const LOCATED_NUMBER_BONUS = 0.3;

// Small enough to only break ties between equal matches.
const KIND_PRIORS: Record<Feature['kind'], number> = {
  borough: 0.12,
  district: 0.07,
  neighborhood: 0.06,
  landmark: 0.06,
  station: 0.03,
  postalCode: 0.02,
  street: 0,
};
const MAIN_ROAD_PRIOR = 0.02;
const CITY_CENTER_PRIOR = 0.08;
const CITY_CENTER_BOUNDS = createBounds({ lat: 19.41, lng: -99.165 });
const HALF_PRIOR_DISTANCE_M = 8000;

/** The query with everything that its words may name. */
export interface MatchedQuery {
  tokens: readonly WeightedToken[];
  matches: readonly NameMatch[];
  areaReadings: readonly AreaReading[];
}

/** One reading of the query: a feature, and the areas that the remaining words name around it. */
interface Interpretation {
  match: NameMatch;
  feature: Feature;
  /** The spans read as the feature, its house number and its cross street. */
  spans: Span[];
  supports: Support[];
  score: number;
}

export interface Candidate extends Interpretation {
  point: Coordinates;
  precision: PlacePrecision;
  label: string;
}

function calculatePrior(feature: Feature): number {
  const distanceM = estimateGapM(feature.bounds, CITY_CENTER_BOUNDS);
  const roadPrior = feature.kind === 'street' && feature.isMainRoad ? MAIN_ROAD_PRIOR : 0;
  const centerPrior = CITY_CENTER_PRIOR / (1 + distanceM / HALF_PRIOR_DISTANCE_M);
  return KIND_PRIORS[feature.kind] + roadPrior + centerPrior;
}

function getHouseNumberToken({ tokens }: MatchedQuery, match: NameMatch) {
  const token = tokens[match.end];
  return match.kind === 'street' && isHouseNumber(token) ? token : undefined;
}

function interpretAt(
  query: MatchedQuery,
  { match, feature }: Pick<Interpretation, 'match' | 'feature'>,
  bounds: Bounds,
  crossMatch?: NameMatch,
): Interpretation {
  const numberToken = getHouseNumberToken(query, match);
  const spans: Span[] = [{ start: match.start, end: numberToken ? match.end + 1 : match.end }];
  let score = match.score + (numberToken?.weight ?? 0) * match.quality + calculatePrior(feature);
  if (crossMatch) {
    spans.push(crossMatch);
    score += crossMatch.score - EXTRA_NAME_COST;
  }

  const supports = findSupports(query.areaReadings, feature, bounds, spans);
  for (const support of supports) score += support.score;
  return { match, feature, spans, supports, score };
}

function locateCorners(query: MatchedQuery, base: Interpretation, street: StreetFeature) {
  const corners: Candidate[] = [];
  for (const crossMatch of query.matches) {
    if (crossMatch.kind !== 'street') continue;
    if (base.spans.some((span) => hasOverlap(span, crossMatch))) continue;
    const isBetterReadAsArea = base.supports.some(
      ({ match, score }) => hasOverlap(match, crossMatch) && score >= crossMatch.score,
    );
    if (isBetterReadAsArea) continue;

    for (const cross of crossMatch.features) {
      if (estimateGapM(street.bounds, cross.bounds) > MAX_CORNER_GAP_M) continue;
      if (cross.kind !== 'street' || cross.label === street.label) continue;
      const point = findCorner(street, cross);
      if (!point) continue;

      const [first, second] =
        base.match.start < crossMatch.start ? [street, cross] : [cross, street];
      corners.push({
        ...interpretAt(query, base, createBounds(point), crossMatch),
        point,
        precision: 'corner',
        label: `${first.label} y ${second.label}`,
      });
    }
  }
  return corners;
}

function locateOnStreet(query: MatchedQuery, base: Interpretation, street: StreetFeature) {
  const candidates = locateCorners(query, base, street);
  const number = getHouseNumberToken(query, base.match)?.term;

  const numberPoint = number && findHouseNumber(street, Number(number));
  if (numberPoint) {
    const interpretation = interpretAt(query, base, createBounds(numberPoint));
    candidates.push({
      ...interpretation,
      score: interpretation.score + LOCATED_NUMBER_BONUS,
      point: numberPoint,
      precision: 'houseNumber',
      label: `${street.label} ${number}`,
    });
  }

  const area = base.supports.find((support) => support.area.kind !== 'borough')?.area;
  const midpoint = findStreetMidpoint(street, area);
  if (midpoint) {
    const interpretation = interpretAt(query, base, createBounds(midpoint));
    candidates.push({
      ...interpretation,
      point: midpoint,
      precision: 'street',
      label: street.label,
    });
  }
  return candidates;
}

function locateInterpretation(query: MatchedQuery, interpretation: Interpretation): Candidate[] {
  const { feature } = interpretation;
  if (feature.kind === 'street') return locateOnStreet(query, interpretation, feature);

  const precision = feature.kind === 'district' ? 'neighborhood' : feature.kind;
  return [{ ...interpretation, point: feature.center, precision, label: feature.label }];
}

function compareByScore(first: Interpretation, second: Interpretation): number {
  return second.score - first.score;
}

/**
 * Returns candidates, best first. Every matched feature is scored by its bounding box, and only
 * the best are scored again at an exact point, which costs more.
 */
export function rankCandidates(query: MatchedQuery): Candidate[] {
  return query.matches
    .flatMap((match) =>
      match.features.map((feature) => interpretAt(query, { match, feature }, feature.bounds)),
    )
    .sort(compareByScore)
    .slice(0, SHORTLIST_SIZE)
    .flatMap((interpretation) => locateInterpretation(query, interpretation))
    .sort(compareByScore);
}
