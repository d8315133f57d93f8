import { isAlcaldia } from '../../../../domain/boroughs';
import type { Candidate } from './candidates';
import type { Span, Token } from './query';
import { toTerm } from './terms';

const DOWNTOWN_TERM = toTerm('centro');

/** Returns the spans of the outside cities and states that end the query, last first. */
function findTrailingNames(outsideNames: readonly string[][], tokens: readonly Token[]): Span[] {
  const end = tokens.at(-1)?.term === DOWNTOWN_TERM ? tokens.length - 1 : tokens.length;
  const starts = outsideNames
    .filter((terms) =>
      terms.every((term, index) => tokens[end - terms.length + index]?.term === term),
    )
    .map((terms) => end - terms.length);
  if (starts.length === 0) return [];

  const start = Math.min(...starts);
  const hint = tokens[start]?.hint;
  if (hint && hint !== 'borough') return [];
  return [{ start, end }, ...findTrailingNames(outsideNames, tokens.slice(0, start))];
}

/** Returns true if `candidate` reads `span` as a local area, or as part of a longer name. */
function hasLocalReading(candidate: Candidate, span: Span): boolean {
  const readings = [{ match: candidate.match, area: candidate.feature }, ...candidate.supports];
  return readings.some(({ match, area }) => {
    if (match.start > span.start || match.end < span.end) return false;
    if (match.start < span.start) return true;
    if (area.kind === 'street') return false;
    return match.quality > 0.99 && (isAlcaldia(area.borough) || readings.length > 1);
  });
}

/**
 * Returns true if the query ends in a city or state outside the service area. Many streets bear
 * those names, so `Puebla` and `Juárez 10, Puebla` do, while `Puebla 10` and `Calle Puebla` do not.
 */
export function namesOutsidePlace(
  outsideNames: readonly string[][],
  tokens: readonly Token[],
  bestCandidate: Candidate | undefined,
): boolean {
  const [span, ...earlierSpans] = findTrailingNames(outsideNames, tokens);
  if (!span) return false;
  if (earlierSpans.length > 0) return true;

  // In `Río Lerma`, the last word only ends a street's name.
  const precedingTokens = tokens.slice(0, span.start);
  const isSeparateName =
    tokens[span.start]?.startsClause ||
    precedingTokens.some(({ type, term }) => type !== 'word' || term === DOWNTOWN_TERM);
  return Boolean(isSeparateName) && !(bestCandidate && hasLocalReading(bestCandidate, span));
}
