import type { BoroughId } from './boroughs';
import { canAddHold, type Hold } from './capacity';
import { getBookableRates, isActiveCaregiver, type Caregiver, type RateTable } from './caregiver';
import type { DogSize } from './dog';
import { calculatePrice, type Price } from './price';
import { countUnits, isStay, listTouchedDays, type Schedule } from './schedule';
import type { Day } from './time';

/** What an active caregiver can take. Built from the source documents or from a search card. */
export interface Offer {
  rates: RateTable;
  maxDogs: number;
  homeCapacity: number;
  walkAreas: readonly BoroughId[];
  holds: readonly Hold[];
  /** Returns true if `day` is marked available, false if unavailable, undefined if unmarked. */
  getDayMark: (day: Day) => boolean | undefined;
}

/** What an owner needs, with derived values computed once for matching against many offers. */
export interface CareRequest extends Hold {
  dogSizes: readonly DogSize[];
  /** Where a walk would start. */
  borough: BoroughId;
  days: Day[];
  units: number;
}

export type OfferErrorCode =
  'serviceNotOffered' | 'tooManyDogs' | 'outsideWalkAreas' | 'datesUnavailable' | 'noCapacity';

export type OfferMatch = { error: OfferErrorCode; price: null } | { error: null; price: Price };

/** Returns null for a caregiver who is not approved or is suspended. */
export function buildOffer({ profile, rates, availability }: Caregiver): Offer | null {
  if (!isActiveCaregiver(profile)) return null;
  return {
    rates: getBookableRates(profile, rates),
    maxDogs: profile.maxDogs,
    homeCapacity: profile.homeCapacity,
    walkAreas: profile.walkAreas,
    holds: Object.values(availability.holds),
    getDayMark: (day) => availability.days[day],
  };
}

export function buildCareRequest(
  schedule: Schedule,
  dogSizes: readonly DogSize[],
  borough: BoroughId,
): CareRequest {
  return {
    service: schedule.service,
    startAt: schedule.startAt,
    endAt: schedule.endAt,
    dogCount: dogSizes.length,
    dogSizes,
    borough,
    days: listTouchedDays(schedule),
    units: countUnits(schedule),
  };
}

function findOfferError(offer: Offer, request: CareRequest): OfferErrorCode | null {
  if (request.dogCount > offer.maxDogs) return 'tooManyDogs';

  const isWalk = !isStay(request.service);
  if (isWalk && !offer.walkAreas.includes(request.borough)) return 'outsideWalkAreas';

  // An unmarked day is open for walks and closed for stays.
  const areDaysOpen = request.days.every((day) => offer.getDayMark(day) ?? isWalk);
  if (!areDaysOpen) return 'datesUnavailable';

  return canAddHold(offer.holds, request, offer.homeCapacity) ? null : 'noCapacity';
}

/** The one eligibility check: search, quotes and requests all call it. */
export function matchOffer(offer: Offer, request: CareRequest): OfferMatch {
  const rates = offer.rates[request.service];
  if (!rates) return { error: 'serviceNotOffered', price: null };

  const error = findOfferError(offer, request);
  if (error) return { error, price: null };
  return { error: null, price: calculatePrice(rates, request.dogSizes, request.units) };
}
