import type { Cents } from '../money';
import { isStay, type Service } from '../schedule';
import type { SearchResult } from './match';

export interface SearchFilters {
  noDogsAtHome: boolean;
  outdoorSpace: boolean;
  noChildren: boolean;
  givesMedication: boolean;
  maxTotalCents: Cents | null;
  minRating: number | null;
}

export type FilterName = keyof SearchFilters;

export const NO_FILTERS: SearchFilters = {
  noDogsAtHome: false,
  outdoorSpace: false,
  noChildren: false,
  givesMedication: false,
  maxTotalCents: null,
  minRating: null,
};

const FILTER_NAMES = Object.keys(NO_FILTERS) as FilterName[];
const TOGGLE_FILTERS = ['noDogsAtHome', 'outdoorSpace', 'noChildren', 'givesMedication'] as const;
/** These read the reviewed home, which a walker may not have. */
const STAY_ONLY_FILTERS: FilterName[] = ['outdoorSpace', 'noChildren'];

/** Lists the on/off filters that apply to `service`. */
export function listToggleFilters(service: Service) {
  return TOGGLE_FILTERS.filter((name) => isStay(service) || !STAY_ONLY_FILTERS.includes(name));
}

export function getApplicableFilters(filters: SearchFilters, service: Service): SearchFilters {
  return isStay(service) ? filters : clearFilters(filters, STAY_ONLY_FILTERS);
}

export function listActiveFilters(filters: SearchFilters): FilterName[] {
  return FILTER_NAMES.filter((name) => filters[name] !== NO_FILTERS[name]);
}

export function clearFilters(filters: SearchFilters, names: readonly FilterName[]): SearchFilters {
  return { ...filters, ...Object.fromEntries(names.map((name) => [name, NO_FILTERS[name]])) };
}

export function passesFilters(
  { caregiver, totalCents }: SearchResult,
  filters: SearchFilters,
): boolean {
  if (filters.noDogsAtHome && caregiver.dogsAtHome > 0) return false;
  if (filters.outdoorSpace && !caregiver.hasOutdoorSpace) return false;
  if (filters.noChildren && caregiver.hasChildren) return false;
  if (filters.givesMedication && !caregiver.givesMedication) return false;
  if (filters.maxTotalCents !== null && totalCents > filters.maxTotalCents) return false;
  return filters.minRating === null || caregiver.ratingAvg >= filters.minRating;
}
