import type { GeocodeResult } from '../../../../domain/place';
import type { Locator } from '../locator';
import type { Gazetteer } from '../types';
import { rankCandidates } from './candidates';
import { listAreaReadings } from './context';
import { createHouseNumberIndex } from './houseNumbers';
import { findNameMatches, weighTokens } from './matches';
import { createNameIndex } from './nameIndex';
import { endsInOutsidePlace } from './outside';
import { findPostalRangeMatches, hasOutsidePostalCode } from './postalCodes';
import { parseQuery } from './query';
import { isPlausible, selectPlaces } from './selection';
import { toNameTerms } from './terms';

export type Geocoder = (text: string) => GeocodeResult;

/** Indexes `gazetteer`, and returns a function that finds the places that a text may mean. */
export function createGeocoder(gazetteer: Gazetteer, locatePoint: Locator): Geocoder {
  const { features, postalCodeRanges } = gazetteer;
  const nameIndex = createNameIndex(features);
  const houseNumberIndex = createHouseNumberIndex(features);
  const boroughs = features.filter((feature) => feature.kind === 'borough');
  const outsideNames = gazetteer.outsideNames.map(toNameTerms);

  return (text) => {
    const parsedQuery = parseQuery(text);
    const tokens = weighTokens(nameIndex, parsedQuery.tokens);
    const matches = [
      ...findNameMatches(nameIndex, tokens),
      ...findPostalRangeMatches(postalCodeRanges, boroughs, tokens),
    ];
    const query = { tokens, matches, areaReadings: listAreaReadings(matches) };
    const candidates = rankCandidates(query, houseNumberIndex).filter((candidate) =>
      isPlausible(candidate, tokens),
    );

    const isOutside =
      hasOutsidePostalCode(postalCodeRanges, tokens, candidates[0]) ||
      endsInOutsidePlace(outsideNames, query, candidates[0]);
    if (isOutside && !parsedQuery.mentionsMexicoCity) return { status: 'outsideServiceArea' };

    const places = selectPlaces(candidates, tokens, locatePoint);
    return places.length > 0 ? { status: 'found', places } : { status: 'notFound' };
  };
}
