import { calculateDistanceM, type Coordinates } from '../geo';
import type { Cents } from '../money';
import { matchOffer, type CareRequest } from '../offer';
import type { Instant } from '../time';
import { dropExpiredCardHolds, type CaregiverSummary } from './card';
import type { CardIndex } from './cardIndex';

export const DISTANCE_STEP_M = 100;

/** A caregiver who can take the searched booking. */
export interface SearchResult {
  caregiver: CaregiverSummary;
  /** From the searched point to the public pin, as shown. */
  distanceM: number;
  /** The fee is included. */
  totalCents: Cents;
}

/** Rounds to the distance on screen. The pin is approximate, so it is never below one step. */
export function roundDistanceM(distanceM: number): number {
  return Math.max(1, Math.round(distanceM / DISTANCE_STEP_M)) * DISTANCE_STEP_M;
}

/** Returns, unordered, the caregivers within `radiusKm` of `origin` who can take `request`. */
export function matchCards(
  index: CardIndex,
  request: CareRequest,
  origin: Coordinates,
  radiusKm: number,
  now: Instant,
): SearchResult[] {
  const radiusM = radiusKm * 1000;
  const results: SearchResult[] = [];
  for (const card of index.listCardsNear(origin, radiusM)) {
    const distanceM = calculateDistanceM(origin, card.summary.pin);
    if (distanceM > radiusM) continue;

    const { price } = matchOffer(dropExpiredCardHolds(card, now).offer, request);
    if (!price) continue;
    results.push({
      caregiver: card.summary,
      distanceM: roundDistanceM(distanceM),
      totalCents: price.totalCents,
    });
  }
  return results;
}
