import { DOG_SIZES } from '../dog';
import { calculateDistanceM, type Coordinates } from '../geo';
import { calculatePrice } from '../price';
import { SERVICES, type Service } from '../schedule';
import type { SearchCard } from './card';
import type { CardIndex } from './cardIndex';
import { DISTANCE_STEP_M, roundDistanceM, type SearchResult } from './match';
import { getComparator, selectFirst } from './order';
import { MAX_RADIUS_KM } from './radius';

const NEARBY_COUNT = 10;
const FIRST_NEARBY_RADIUS_M = 1000;
const MAX_RADIUS_M = MAX_RADIUS_KM * 1000;

/** A caregiver shown with no dates. `totalCents` is the lowest total for one unit of `service`. */
export interface CaregiverPreview extends SearchResult {
  service: Service;
}

/** Returns null for a caregiver with no bookable service. */
function buildPreview(
  { summary, offer }: SearchCard,
  origin: Coordinates,
): CaregiverPreview | null {
  const service = SERVICES.find((name) => offer.rates[name]);
  const rates = service && offer.rates[service];
  if (!rates) return null;

  const cheapestSize = DOG_SIZES.reduce((best, size) => (rates[size] < rates[best] ? size : best));
  return {
    caregiver: summary,
    distanceM: roundDistanceM(calculateDistanceM(origin, summary.pin)),
    service,
    totalCents: calculatePrice(rates, [cheapestSize], 1).totalCents,
  };
}

/** Returns the previews of the `maxCount` nearest caregivers, nearest first. */
export function listPreviews(
  cards: readonly SearchCard[],
  origin: Coordinates,
  maxCount = cards.length,
): CaregiverPreview[] {
  const previews = cards
    .map((card) => buildPreview(card, origin))
    .filter((preview) => preview !== null);
  return selectFirst(previews, maxCount, getComparator('distance'));
}

/** Widens the radius until it holds enough caregivers, so a dense area visits few cards. */
export function listNearbyPreviews(
  index: CardIndex,
  origin: Coordinates,
  radiusM = FIRST_NEARBY_RADIUS_M,
): CaregiverPreview[] {
  // A distance just past the radius can round down to it.
  const cards = index.listCardsNear(origin, radiusM + DISTANCE_STEP_M);
  const previews = listPreviews(cards, origin, NEARBY_COUNT).filter(
    (preview) => preview.distanceM <= radiusM,
  );
  if (previews.length === NEARBY_COUNT || radiusM === MAX_RADIUS_M) return previews;
  return listNearbyPreviews(index, origin, Math.min(radiusM * 2, MAX_RADIUS_M));
}
