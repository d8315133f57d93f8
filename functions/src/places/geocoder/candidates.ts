import type { StreetFeature } from '../types';
import { findCornerCandidates } from './corners';
import { gatherEvidence, MIN_DISTINCTIVE_NUMBER, type HouseNumberIndex } from './houseNumbers';
import {
  interpretQuery,
  type Candidate,
  type Interpretation,
  type MatchedQuery,
} from './interpretation';
import { findStreetPoint } from './streetPosition';

const SHORTLIST_SIZE = 14;
// Longer, since a street ranks without its cross street until its corner is found.
const CORNER_SHORTLIST_SIZE = 40;
const MAX_NUMBER_BONUS = 0.2;
const MAX_DISTINCTIVE_NUMBER_BONUS = 0.8;
const HALF_BONUS_EVIDENCE = 3;

/** Favors, among streets of one name, the one whose known numbers fit `houseNumber`. */
function calculateNumberBonus(houseNumber: number, evidenceScore: number): number {
  const maxBonus =
    houseNumber < MIN_DISTINCTIVE_NUMBER ? MAX_NUMBER_BONUS : MAX_DISTINCTIVE_NUMBER_BONUS;
  return (maxBonus * evidenceScore) / (evidenceScore + HALF_BONUS_EVIDENCE);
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
  const bonus = calculateNumberBonus(houseNumber ?? 0, evidence?.scorePoint(point) ?? 0);
  const numberPrefix = /\d( .)?$/.test(street.label) ? ' No. ' : ' ';
  const isNumberConfirmed = evidence?.confirmsPoint(point);
  return {
    ...interpretation,
    score: interpretation.score + bonus,
    point,
    precision: isNumberConfirmed ? 'houseNumber' : 'street',
    label: isNumberConfirmed ? `${street.label}${numberPrefix}${houseNumber}` : street.label,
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
