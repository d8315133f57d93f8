import type { SearchResult } from './match';

/** More markers than this hide one another, and slow a phone's map. */
export const MAX_PINNED_RESULTS = 60;

export type PinGroup = [SearchResult, ...SearchResult[]];

/** Caregivers in one grid cell share a public pin. Groups keep the order of `results`. */
export function groupByPin(results: readonly SearchResult[]): PinGroup[] {
  const groups = new Map<string, PinGroup>();
  for (const result of results.slice(0, MAX_PINNED_RESULTS)) {
    const { lat, lng } = result.caregiver.pin;
    const pinKey = `${lat},${lng}`;
    const group = groups.get(pinKey);
    if (group) group.push(result);
    else groups.set(pinKey, [result]);
  }
  return [...groups.values()];
}
