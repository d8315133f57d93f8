import { estimateGapM } from '../geometry';
import type { StreetFeature } from '../types';
import { gatherEvidence, type HouseNumberIndex } from './houseNumbers';
import {
  interpretQuery,
  type Candidate,
  type Interpretation,
  type MatchedQuery,
} from './interpretation';
import type { NameMatch } from './matches';
import { hasOverlap } from './query';
import { findCorner, findStreetPoint, MAX_CORNER_GAP_M } from './streetPosition';

const SHORTLIST_SIZE = 14;
// Longer, since a street ranks without its cross street until its corner is found.
const CORNER_SHORTLIST_SIZE = 40;
const MAX_NUMBER_BONUS = 0.2;
const HALF_BONUS_EVIDENCE = 3;

function canBeCrossStreet(base: Interpretation, crossMatch: NameMatch): boolean {
  const isUsed = base.spans.some((span) => hasOverlap(span, crossMatch));
  return (
    !isUsed &&
    base.supports.every(
      ({ match, score }) => !hasOverlap(match, crossMatch) || score < crossMatch.score,
    )
  );
}

function locateCorners(query: MatchedQuery, base: Interpretation, crossMatch: NameMatch) {
  const corners: Candidate[] = [];
  const street = base.feature;
  if (street.kind !== 'street') return corners;

  for (const cross of crossMatch.features) {
    if (estimateGapM(street.bounds, cross.bounds) > MAX_CORNER_GAP_M) continue;
    if (cross.kind !== 'street' || cross.label === street.label) continue;
    const point = findCorner(street, cross);
    if (!point) continue;

    const [first, second] = base.match.start < crossMatch.start ? [street, cross] : [cross, street];
    corners.push({
      ...interpretQuery(query, base, point, crossMatch),
      point,
      precision: 'corner',
      label: `${first.label} y ${second.label}`,
    });
  }
  return corners;
}

function findCornerCandidates(query: MatchedQuery, interpretations: readonly Interpretation[]) {
  const streetMatches = query.matches.filter(
    ({ kind, startsPhrase }) => kind === 'street' && startsPhrase,
  );
  const corners: Candidate[] = [];
  for (const base of interpretations.filter(({ match }) => streetMatches.includes(match))) {
    for (const crossMatch of streetMatches) {
      if (canBeCrossStreet(base, crossMatch))
        corners.push(...locateCorners(query, base, crossMatch));
    }
  }
  return corners;
}

function locateOnStreet(
  query: MatchedQuery,
  base: Interpretation,
  street: StreetFeature,
  houseNumberIndex: HouseNumberIndex,
): Candidate | null {
  const { houseNumber, supports } = base;
  const evidence =
    houseNumber === null ? null : gatherEvidence(houseNumberIndex, street, houseNumber);
  const area = supports.find((support) => support.area.kind !== 'borough')?.area;
  const point = findStreetPoint(street, area, evidence);
  if (!point) return null;

  const interpretation = interpretQuery(query, base, point);
  const evidenceScore = evidence?.scorePoint(point) ?? 0;
  const bonus = (MAX_NUMBER_BONUS * evidenceScore) / (evidenceScore + HALF_BONUS_EVIDENCE);
  const isNumberConfirmed = evidence?.confirmsPoint(point);
  return {
    ...interpretation,
    score: interpretation.score + bonus,
    point,
    precision: isNumberConfirmed ? 'houseNumber' : 'street',
    label: isNumberConfirmed ? `${street.label} ${houseNumber}` : street.label,
  };
}

function compareByScore(first: Interpretation, second: Interpretation): number {
  return second.score - first.score;
}

/**
 * Returns candidates, best first. Every matched feature is scored by its bounding box, and only
 * the best are scored again at an exact point, which costs more.
 */
export function rankCandidates(
  query: MatchedQuery,
  houseNumberIndex: HouseNumberIndex,
): Candidate[] {
  const interpretations: Interpretation[] = [];
  for (const match of query.matches) {
    for (const feature of match.features) {
      interpretations.push(interpretQuery(query, { match, feature }, null));
    }
  }
  interpretations.sort(compareByScore);

  const located = interpretations.slice(0, SHORTLIST_SIZE).flatMap((base): Candidate | [] => {
    const { feature } = base;
    if (feature.kind === 'street')
      return locateOnStreet(query, base, feature, houseNumberIndex) ?? [];

    const precision = feature.kind === 'district' ? 'neighborhood' : feature.kind;
    return { ...base, point: feature.center, precision, label: feature.label };
  });
  const corners = findCornerCandidates(query, interpretations.slice(0, CORNER_SHORTLIST_SIZE));
  return [...located, ...corners].sort(compareByScore);
}
