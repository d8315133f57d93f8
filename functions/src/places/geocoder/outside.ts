import type { Candidate, MatchedQuery } from './interpretation';
import { EXACT_QUALITY, type NameMatch } from './matches';
import { containsSpan, type Span, type Token } from './query';
import { toTerm } from './terms';
import { CITY_QUALIFIERS } from './vocabulary';

const QUALIFIER_TERMS = new Set(CITY_QUALIFIERS.map(toTerm));

/** Returns the spans of the outside cities and states that end the query, last first. */
function findTrailingNames(outsideNames: readonly string[][], tokens: readonly Token[]): Span[] {
  const end = tokens.findLastIndex((token) => !QUALIFIER_TERMS.has(token.term)) + 1;
  const starts = outsideNames
    .filter((terms) =>
      terms.every((term, index) => tokens[end - terms.length + index]?.term === term),
    )
    .map((terms) => end - terms.length);
  if (starts.length === 0) return [];

  const start = Math.min(...starts);
  if (tokens.slice(start).some(({ hint }) => hint && hint !== 'borough')) return [];
  return [{ start, end }, ...findTrailingNames(outsideNames, tokens.slice(0, start))];
}

function isExactReading(match: NameMatch, span: Span): boolean {
  return containsSpan(match, span) && match.quality >= EXACT_QUALITY;
}

/**
 * Returns true if the query ends in a city or state outside the service area. Many streets bear
 * those names, so `Puebla` and `Juárez 10, Puebla` do, while `Puebla 10` and `Calle Puebla` do not.
 */
export function endsInOutsidePlace(
  outsideNames: readonly string[][],
  { tokens, matches }: MatchedQuery,
  bestCandidate: Candidate | undefined,
): boolean {
  const [span, ...earlierSpans] = findTrailingNames(outsideNames, tokens);
  if (!span) return false;

  const endsLocalName = matches.some(
    (match) => match.start < span.start && isExactReading(match, span),
  );
  if (endsLocalName) return false;
  if (earlierSpans.length > 0) return true;

  // In `Río Lerma`, the last word is part of a street's name, even if the street is unknown.
  const isSeparateName =
    tokens[span.start]?.startsClause ||
    tokens
      .slice(0, span.start)
      .some(({ type, term }) => type !== 'word' || QUALIFIER_TERMS.has(term));
  const namesLocalArea = bestCandidate?.supports.some(({ match }) => isExactReading(match, span));
  return Boolean(isSeparateName && !namesLocalArea);
}
