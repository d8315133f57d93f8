import type { Place } from '../../../../domain/place';
import { estimateDistanceM } from '../geometry';
import type { Locator } from '../locator';
import type { Candidate } from './interpretation';
import type { WeightedToken } from './matches';
import { extendToPhrase } from './query';

const MAX_PLACE_COUNT = 6;
const MIN_SCORE_RATIO = 0.55;
const MAX_SCORE_DEFICIT = 0.5;
const MIN_EXPLAINED_RATIO = 0.7;
// Maps often shorten a street's name, as `Mariano Matamoros` to `Matamoros`.
const MIN_STREET_EXPLAINED_RATIO = 0.45;
const MIN_STANDALONE_QUALITY = 0.65;
const SAME_CORNER_DISTANCE_M = 200;
const COORDINATE_DECIMALS = 5;

function findExplainedTokens({ spans, supports }: Candidate, tokens: readonly WeightedToken[]) {
  const explainedSpans = [...spans, ...supports.map((support) => support.match)];
  return tokens.filter((_, index) =>
    explainedSpans.some(({ start, end }) => start <= index && index < end),
  );
}

function sumWeights(tokens: readonly WeightedToken[]): number {
  return tokens.reduce((sum, token) => sum + token.weight, 0);
}

/** Rejects a candidate that shares only a word with what was typed: `Lago Sur` for `Lago Garda`. */
export function isPlausible(candidate: Candidate, tokens: readonly WeightedToken[]): boolean {
  const { match } = candidate;
  // The words beside a whole area name may be a street that is not in the gazetteer.
  const isWholeAreaName = match.kind !== 'street' && match.quality >= MIN_STANDALONE_QUALITY;
  if (isWholeAreaName && !match.isKindContradicted) return true;

  const { start, end } = extendToPhrase(tokens, match);
  const phraseTokens = tokens.slice(start, end);
  const explainedTokens = findExplainedTokens(candidate, tokens).filter((token) =>
    phraseTokens.includes(token),
  );
  const minRatio = match.kind === 'street' ? MIN_STREET_EXPLAINED_RATIO : MIN_EXPLAINED_RATIO;
  return sumWeights(explainedTokens) >= sumWeights(phraseTokens) * minRatio;
}

function toPlace({ feature, point, precision, label }: Candidate, locatePoint: Locator): Place {
  const location = feature.kind === 'street' ? locatePoint(point) : null;
  return {
    label: location?.neighborhood ? `${label}, ${location.neighborhood}` : label,
    lat: Number(point.lat.toFixed(COORDINATE_DECIMALS)),
    lng: Number(point.lng.toFixed(COORDINATE_DECIMALS)),
    borough: location?.borough ?? feature.borough,
    precision,
  };
}

/** Returns true if `candidate` explains only some of the words that `best` does, and no others. */
function explainsLess(candidate: Candidate, best: Candidate, tokens: readonly WeightedToken[]) {
  const bestTokens = findExplainedTokens(best, tokens);
  const candidateTokens = findExplainedTokens(candidate, tokens);
  return (
    candidateTokens.length < bestTokens.length &&
    candidateTokens.every((token) => bestTokens.includes(token))
  );
}

function isDuplicate(first: Place, second: Place): boolean {
  if (first.precision !== second.precision) return false;
  if (first.label === second.label && first.borough === second.borough) return true;
  return first.precision === 'corner' && estimateDistanceM(first, second) < SAME_CORNER_DISTANCE_M;
}

/** Returns the best candidate, and the rivals that fit the query about as well. */
export function selectPlaces(
  candidates: readonly Candidate[],
  tokens: readonly WeightedToken[],
  locatePoint: Locator,
): Place[] {
  const [best] = candidates;
  if (!best) return [];

  const minScore = Math.max(best.score * MIN_SCORE_RATIO, best.score - MAX_SCORE_DEFICIT);

  const places: Place[] = [];
  for (const candidate of candidates) {
    if (candidate.score < minScore || places.length === MAX_PLACE_COUNT) break;
    if (explainsLess(candidate, best, tokens)) continue;

    const place = toPlace(candidate, locatePoint);
    if (!places.some((other) => isDuplicate(place, other))) places.push(place);
  }
  return places;
}
