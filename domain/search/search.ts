import type { BoroughId } from '../boroughs';
import type { DogSize } from '../dog';
import type { Coordinates } from '../geo';
import { buildCareRequest } from '../offer';
import type { Schedule } from '../schedule';
import type { Instant } from '../time';
import type { CardIndex } from './cardIndex';
import {
  clearFilters,
  getApplicableFilters,
  listActiveFilters,
  passesFilters,
  type FilterName,
  type SearchFilters,
} from './filters';
import { matchCards, type SearchResult } from './match';
import { getComparator, selectFirst, toSortKey, type SearchSort, type SortKey } from './order';
import { RADIUS_OPTIONS_KM } from './radius';

/** What care is needed, for which dogs, and where. */
export interface CareQuery {
  schedule: Schedule;
  dogSizes: DogSize[];
  location: Coordinates & { borough: BoroughId };
}

export interface SearchQuery extends CareQuery {
  radiusKm: number;
  filters: SearchFilters;
  sort: SearchSort;
}

export interface PageRequest {
  /** Null asks for the first page. */
  cursor: SortKey | null;
  pageSize: number;
}

/** A wider search that has results. */
export interface SearchSuggestion {
  radiusKm: number;
  clearedFilters: FilterName[];
  resultCount: number;
}

export interface SearchPage {
  results: SearchResult[];
  /** Over all pages. */
  totalCount: number;
  /** Null on the last page. */
  nextCursor: SortKey | null;
  /** Empty unless `totalCount` is 0. */
  suggestions: SearchSuggestion[];
}

type Matcher = (radiusKm: number) => SearchResult[];

/** Matches each radius only once, because the suggestions try many filters on the same matches. */
function createMatcher(index: CardIndex, query: CareQuery, now: Instant): Matcher {
  const { schedule, dogSizes, location } = query;
  const request = buildCareRequest(schedule, dogSizes, location.borough);
  const matchesByRadius: Record<number, SearchResult[]> = {};
  return (radiusKm) =>
    (matchesByRadius[radiusKm] ??= matchCards(index, request, location, radiusKm, now));
}

/** Suggests each single change that finds someone, or else the nearest search with no filters. */
function listSuggestions(
  matchWithin: Matcher,
  currentRadiusKm: number,
  filters: SearchFilters,
): SearchSuggestion[] {
  function buildSuggestion(radiusKm: number, clearedFilters: FilterName[]): SearchSuggestion {
    const remainingFilters = clearFilters(filters, clearedFilters);
    const results = matchWithin(radiusKm).filter((match) => passesFilters(match, remainingFilters));
    return { radiusKm, clearedFilters, resultCount: results.length };
  }
  const hasResults = (suggestion: SearchSuggestion) => suggestion.resultCount > 0;

  const activeFilters = listActiveFilters(filters);
  const widerRadiiKm = RADIUS_OPTIONS_KM.filter((radiusKm) => radiusKm > currentRadiusKm);
  const singleChanges = [
    ...activeFilters.map((name) => buildSuggestion(currentRadiusKm, [name])).filter(hasResults),
    ...widerRadiiKm
      .map((radiusKm) => buildSuggestion(radiusKm, []))
      .filter(hasResults)
      .slice(0, 1),
  ];
  if (singleChanges.length > 0 || activeFilters.length === 0) return singleChanges;

  return [currentRadiusKm, ...widerRadiiKm]
    .map((radiusKm) => buildSuggestion(radiusKm, activeFilters))
    .filter(hasResults)
    .slice(0, 1);
}

export function searchCards(
  index: CardIndex,
  query: SearchQuery & PageRequest,
  now: Instant,
): SearchPage {
  const { schedule, cursor, pageSize } = query;
  const matchWithin = createMatcher(index, query, now);
  const filters = getApplicableFilters(query.filters, schedule.service);
  const matches = matchWithin(query.radiusKm).filter((match) => passesFilters(match, filters));

  const compare = getComparator(query.sort);
  const remaining = matches.filter((match) => !cursor || compare(match, cursor) > 0);
  const results = selectFirst(remaining, pageSize, compare);
  const lastResult = results.at(-1);

  return {
    results,
    totalCount: matches.length,
    nextCursor: lastResult && remaining.length > pageSize ? toSortKey(lastResult) : null,
    suggestions: matches.length > 0 ? [] : listSuggestions(matchWithin, query.radiusKm, filters),
  };
}
