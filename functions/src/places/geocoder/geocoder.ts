import type { GeocodeResult, Place } from '../../../../domain/place';
import type { Locator } from '../locator';
import type { Gazetteer } from '../types';
import { rankCandidates, type Candidate } from './candidates';
import { findNameMatches, weighTokens, type WeightedToken } from './matches';
import { createNameIndex } from './nameIndex';
import { namesOutsidePlace } from './outside';
import { findPostalRangeMatches, hasOutsidePostalCode } from './postalCodes';
import { extendToPhrase, parseQuery } from './query';
import { toNameTerms } from './terms';

const MAX_PLACE_COUNT = 6;
const MIN_SCORE_RATIO = 0.75;
const MIN_EXPLAINED_RATIO = 0.6;
const MIN_STANDALONE_QUALITY = 0.65;
const COORDINATE_DECIMALS = 5;

export type Geocoder = (text: string) => GeocodeResult;

/** Rejects a candidate that shares only a word with what was typed: `Lago Sur` for `Lago Garda`. */
function isPlausible(candidate: Candidate, tokens: readonly WeightedToken[]): boolean {
  const { match, spans, supports } = candidate;
  if (match.kind !== 'street' && match.quality >= MIN_STANDALONE_QUALITY) return true;

  const explainedSpans = [...spans, ...supports.map((support) => support.match)];
  const phrase = extendToPhrase(tokens, match);
  let phraseWeight = 0;
  let explainedWeight = 0;
  for (let index = phrase.start; index < phrase.end; index += 1) {
    const weight = tokens[index]?.weight ?? 0;
    phraseWeight += weight;
    if (explainedSpans.some(({ start, end }) => start <= index && index < end)) {
      explainedWeight += weight;
    }
  }
  return explainedWeight >= phraseWeight * MIN_EXPLAINED_RATIO;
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

/** Returns the best candidate and its close rivals, without those that would read the same. */
function selectPlaces(candidates: readonly Candidate[], locatePoint: Locator): Place[] {
  const minScore = (candidates[0]?.score ?? 0) * MIN_SCORE_RATIO;
  const places = new Map<string, Place>();
  for (const candidate of candidates) {
    if (candidate.score < minScore || places.size === MAX_PLACE_COUNT) break;
    const place = toPlace(candidate, locatePoint);
    const key = `${place.label}:${place.precision}:${place.borough}`;
    if (!places.has(key)) places.set(key, place);
  }
  return [...places.values()];
}

/** Indexes `gazetteer`, and returns a function that finds the places that a text may mean. */
export function createGeocoder(gazetteer: Gazetteer, locatePoint: Locator): Geocoder {
  const { features, postalCodeRanges } = gazetteer;
  const index = createNameIndex(features);
  const boroughs = features.filter((feature) => feature.kind === 'borough');
  const outsideNames = gazetteer.outsideNames.map(toNameTerms);

  return (text) => {
    const query = parseQuery(text);
    const tokens = weighTokens(index, query.tokens);
    const matches = [
      ...findNameMatches(index, tokens),
      ...findPostalRangeMatches(postalCodeRanges, boroughs, tokens),
    ];
    const areaReadings = matches
      .filter((match) => match.kind !== 'street')
      .flatMap((match) =>
        match.features.flatMap((area) => (area.kind === 'street' ? [] : { match, area })),
      );
    const candidates = rankCandidates({ tokens, matches, areaReadings }).filter((candidate) =>
      isPlausible(candidate, tokens),
    );

    const isOutside =
      hasOutsidePostalCode(postalCodeRanges, tokens) ||
      namesOutsidePlace(outsideNames, tokens, candidates[0]);
    if (isOutside && !query.mentionsMexicoCity) return { status: 'outsideServiceArea' };

    const places = selectPlaces(candidates, locatePoint);
    return places.length > 0 ? { status: 'found', places } : { status: 'notFound' };
  };
}
