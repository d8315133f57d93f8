import Flatbush from 'flatbush';

import { createBounds, type Coordinates } from '../../../../domain/geo';
import { estimateDistanceM, estimateGapM, estimatePointGapM, findMinimum } from '../geometry';
import type { StreetFeature } from '../types';
import {
  interpretQuery,
  type Candidate,
  type Interpretation,
  type MatchedQuery,
} from './interpretation';
import type { NameMatch } from './matches';
import { hasOverlap } from './query';
import { sampleStreet } from './streetPosition';

/** Streets that meet need not share a vertex, and a side street stops short of a wide avenue. */
const MAX_CORNER_GAP_M = 90;
/** Bounds the work for a query that names many long streets. */
const MAX_PAIR_COUNT = 24;

interface StreetPair {
  base: Interpretation;
  street: StreetFeature;
  crossMatch: NameMatch;
  crossStreet: StreetFeature;
}

function sampleNear(street: StreetFeature, other: StreetFeature): Coordinates[] {
  return sampleStreet(street).filter(
    (point) => estimatePointGapM(other.bounds, point) <= MAX_CORNER_GAP_M,
  );
}

/** Returns where two streets meet, or undefined if they do not. */
function findCorner(street: StreetFeature, crossStreet: StreetFeature): Coordinates | undefined {
  const crossSamples = sampleNear(crossStreet, street);
  if (crossSamples.length === 0) return undefined;

  const tree = new Flatbush(crossSamples.length);
  for (const { lat, lng } of crossSamples) tree.add(lng, lat);
  tree.finish();

  // A point with no cross sample around it costs infinity, so it is never the minimum.
  return findMinimum(sampleNear(street, crossStreet), (point) => {
    const nearbySamples = tree
      .search(...createBounds(point, MAX_CORNER_GAP_M))
      .flatMap((index) => crossSamples[index] ?? []);
    return Math.min(...nearbySamples.map((sample) => estimateDistanceM(point, sample)));
  });
}

/** Returns true if `base` neither uses the words of `crossMatch` nor reads them better as an area. */
function canBeCrossStreet(base: Interpretation, crossMatch: NameMatch): boolean {
  return (
    base.spans.every((span) => !hasOverlap(span, crossMatch)) &&
    base.supports.every(
      ({ match, score }) => !hasOverlap(match, crossMatch) || score < crossMatch.score,
    )
  );
}

function listPairs(base: Interpretation, streetMatches: readonly NameMatch[]): StreetPair[] {
  const street = base.feature;
  if (street.kind !== 'street' || !base.match.startsPhrase) return [];

  const pairs: StreetPair[] = [];
  for (const crossMatch of streetMatches) {
    if (!canBeCrossStreet(base, crossMatch)) continue;
    for (const crossStreet of crossMatch.features) {
      if (estimateGapM(street.bounds, crossStreet.bounds) > MAX_CORNER_GAP_M) continue;
      if (crossStreet.kind === 'street' && crossStreet.label !== street.label) {
        pairs.push({ base, street, crossMatch, crossStreet });
      }
    }
  }
  return pairs;
}

/** Returns the corners that the streets of `interpretations` form with other streets of the query. */
export function findCornerCandidates(
  query: MatchedQuery,
  interpretations: readonly Interpretation[],
): Candidate[] {
  const streetMatches = query.matches.filter(
    ({ kind, startsPhrase }) => kind === 'street' && startsPhrase,
  );
  const getPairScore = ({ base, crossMatch }: StreetPair) => base.score + crossMatch.score;

  return interpretations
    .flatMap((base) => listPairs(base, streetMatches))
    .sort((first, second) => getPairScore(second) - getPairScore(first))
    .slice(0, MAX_PAIR_COUNT)
    .flatMap(({ base, street, crossMatch, crossStreet }): Candidate[] => {
      const point = findCorner(street, crossStreet);
      if (!point) return [];

      const labels = [street.label, crossStreet.label];
      const label = (base.match.start < crossMatch.start ? labels : labels.reverse()).join(' y ');
      return [
        { ...interpretQuery(query, base, point, crossMatch), point, precision: 'corner', label },
      ];
    });
}
