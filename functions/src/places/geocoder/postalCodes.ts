import { findMinimum } from '../geometry';
import type { Feature, PostalCodeRange } from '../types';
import type { Candidate } from './interpretation';
import type { NameMatch } from './matches';
import type { Token } from './query';

// Lower than the score of a postal code whose own location is known.
const POSTAL_RANGE_SCORE = 0.5;

/** Returns the narrowest range that holds `postalCode`: a newer borough's lies in its parent's. */
function findRange(ranges: readonly PostalCodeRange[], postalCode: string) {
  const code = Number(postalCode);
  return findMinimum(
    ranges.filter(({ first, last }) => first <= code && code <= last),
    ({ first, last }) => last - first,
  );
}

/** A code counts as a typo if the rest of the query names a place and its borough. */
export function hasOutsidePostalCode(
  ranges: readonly PostalCodeRange[],
  tokens: readonly Token[],
  bestCandidate: Candidate | undefined,
): boolean {
  if (bestCandidate?.supports.some(({ area }) => area.kind === 'borough')) return false;

  const postalCodes = tokens.filter((token) => token.type === 'postalCode');
  return postalCodes.length > 0 && postalCodes.every(({ term }) => !findRange(ranges, term));
}

/** Reads each postal code as the name of the borough whose range holds it. */
export function findPostalRangeMatches(
  ranges: readonly PostalCodeRange[],
  boroughs: readonly Feature[],
  tokens: readonly Token[],
): NameMatch[] {
  return tokens.flatMap((token, index) => {
    const range = token.type === 'postalCode' && findRange(ranges, token.term);
    if (!range) return [];
    return {
      start: index,
      end: index + 1,
      kind: 'borough',
      features: boroughs.filter(({ borough }) => borough === range.borough),
      quality: 1,
      startsPhrase: true,
      isKindContradicted: false,
      score: POSTAL_RANGE_SCORE,
    };
  });
}
