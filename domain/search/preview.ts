import type { RateTable } from '../caregiver';
import { DOG_SIZES } from '../dog';
import { calculateDistanceM, type Coordinates } from '../geo';
import { calculatePrice } from '../price';
import { SERVICES, type Service } from '../schedule';
import type { SearchCard } from './card';
import { roundDistanceM, type SearchResult } from './match';
import { getComparator } from './order';
import { MAX_RADIUS_KM } from './radius';

const NEARBY_COUNT = 10;

/** A caregiver shown with no dates. `totalCents` is the lowest total for one unit of `service`. */
export interface CaregiverPreview extends SearchResult {
  service: Service;
}

function findStartingPrice(rateTable: RateTable) {
  for (const service of SERVICES) {
    const rates = rateTable[service];
    if (!rates) continue;
    const totals = DOG_SIZES.map((size) => calculatePrice(rates, [size], 1).totalCents);
    return { service, totalCents: Math.min(...totals) };
  }
  return null;
}

/** Returns the previews nearest first. A caregiver with no bookable service has none. */
export function listPreviews(
  cards: readonly SearchCard[],
  origin: Coordinates,
): CaregiverPreview[] {
  const previews: CaregiverPreview[] = [];
  for (const { summary, offer } of cards) {
    const price = findStartingPrice(offer.rates);
    if (!price) continue;
    const distanceM = roundDistanceM(calculateDistanceM(origin, summary.pin));
    previews.push({ caregiver: summary, distanceM, ...price });
  }
  return previews.sort(getComparator('distance'));
}

export function listNearbyPreviews(
  cards: readonly SearchCard[],
  origin: Coordinates,
): CaregiverPreview[] {
  return listPreviews(cards, origin)
    .slice(0, NEARBY_COUNT)
    .filter((preview) => preview.distanceM <= MAX_RADIUS_KM * 1000);
}
