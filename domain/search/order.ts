import type { CaregiverSummary } from './card';
import type { SearchResult } from './match';

export const SEARCH_SORTS = ['distance', 'price', 'rating'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

/** The fields of a result that decide its position. The last result's key is the page cursor. */
export interface SortKey extends Omit<SearchResult, 'caregiver'> {
  caregiver: Pick<CaregiverSummary, 'caregiverId' | 'ratingAvg' | 'ratingCount'>;
}

type Comparator = (first: SortKey, second: SortKey) => number;

const compareDistances: Comparator = (first, second) => first.distanceM - second.distanceM;

const compareTotals: Comparator = (first, second) => first.totalCents - second.totalCents;

const compareRatings: Comparator = ({ caregiver: first }, { caregiver: second }) =>
  second.ratingAvg - first.ratingAvg || second.ratingCount - first.ratingCount;

const compareIds: Comparator = ({ caregiver: first }, { caregiver: second }) => {
  if (first.caregiverId === second.caregiverId) return 0;
  return first.caregiverId < second.caregiverId ? -1 : 1;
};

const PRIMARY_COMPARATORS: Record<SearchSort, Comparator> = {
  distance: compareDistances,
  price: compareTotals,
  rating: compareRatings,
};

/** Ties end on the id. The order is therefore total, so that paging neither repeats nor skips. */
export function getComparator(sort: SearchSort): Comparator {
  const comparePrimary = PRIMARY_COMPARATORS[sort];
  return (first, second) =>
    comparePrimary(first, second) ||
    compareDistances(first, second) ||
    compareRatings(first, second) ||
    compareIds(first, second);
}

/** Returns the first `count` items in `compare` order, without sorting the thousands after them. */
export function selectFirst<Item extends SortKey>(
  items: readonly Item[],
  count: number,
  compare: Comparator,
): Item[] {
  const selected = items.slice(0, count).sort(compare);
  for (const item of items.slice(count)) {
    const last = selected.at(-1);
    if (!last || compare(item, last) > 0) continue;

    const insertionIndex = selected.findIndex((other) => compare(item, other) < 0);
    selected.splice(insertionIndex, 0, item);
    selected.pop();
  }
  return selected;
}

export function toSortKey({ caregiver, distanceM, totalCents }: SearchResult): SortKey {
  const { caregiverId, ratingAvg, ratingCount } = caregiver;
  return { caregiver: { caregiverId, ratingAvg, ratingCount }, distanceM, totalCents };
}
