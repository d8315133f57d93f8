/**
 * The stored form of a search card: JSON tuples, because field names would be a third of its size.
 * A change to these tuples needs a higher `CARD_FORMAT_VERSION` and a rebuilt index.
 */
import type { BoroughId } from '../boroughs';
import type { Hold } from '../capacity';
import type { Caregiver } from '../caregiver';
import type { Cents } from '../money';
import { buildOffer, type Offer } from '../offer';
import type { SizeRates } from '../price';
import type { Service } from '../schedule';
import { toDay, type Day, type Instant } from '../time';
import { buildCaregiverSummary, type CaregiverSummary, type SearchCard } from './card';
import { buildDayBitmap, hasDay, type DayBitmap } from './dayBitmap';

export const CARD_FORMAT_VERSION = 1;

type RatesTuple = [small: Cents, medium: Cents, large: Cents];
type HoldTuple = [
  service: Service,
  startAt: Instant,
  durationMs: number,
  dogCount: number,
  expiresAt?: Instant,
];

type SummaryTuple = [
  identity: [displayName: string, photoUrl: string | null, homePhotoUrl: string | null],
  area: [borough: BoroughId, neighborhood: string | null, lat: number, lng: number],
  rating: [ratingAvg: number, ratingCount: number],
  home: [dogsAtHome: number, hasOutdoorSpace: boolean, hasChildren: boolean],
  givesMedication: boolean,
];

type OfferTuple = [
  rates: [boarding: RatesTuple | null, daycare: RatesTuple | null, walk: RatesTuple | null],
  limits: [maxDogs: number, homeCapacity: number, walkAreas: readonly BoroughId[]],
  calendar: [availableDays: DayBitmap, unavailableDays: DayBitmap],
  holds: HoldTuple[],
];

type CardTuple = [SummaryTuple, OfferTuple];

function encodeRates(rates: SizeRates | null): RatesTuple | null {
  return rates && [rates.small, rates.medium, rates.large];
}

function decodeRates(tuple: RatesTuple | null): SizeRates | null {
  return tuple && { small: tuple[0], medium: tuple[1], large: tuple[2] };
}

function encodeHold({ service, startAt, endAt, dogCount, expiresAt }: Hold): HoldTuple {
  const durationMs = endAt - startAt;
  return expiresAt === undefined
    ? [service, startAt, durationMs, dogCount]
    : [service, startAt, durationMs, dogCount, expiresAt];
}

function decodeHold([service, startAt, durationMs, dogCount, expiresAt]: HoldTuple): Hold {
  return { service, startAt, endAt: startAt + durationMs, dogCount, expiresAt };
}

function encodeSummary(summary: CaregiverSummary): SummaryTuple {
  return [
    [summary.displayName, summary.photoUrl, summary.homePhotoUrl],
    [summary.borough, summary.neighborhood, summary.pin.lat, summary.pin.lng],
    [summary.ratingAvg, summary.ratingCount],
    [summary.dogsAtHome, summary.hasOutdoorSpace, summary.hasChildren],
    summary.givesMedication,
  ];
}

function decodeSummary(caregiverId: string, tuple: SummaryTuple): CaregiverSummary {
  const [
    [displayName, photoUrl, homePhotoUrl],
    [borough, neighborhood, lat, lng],
    [ratingAvg, ratingCount],
    [dogsAtHome, hasOutdoorSpace, hasChildren],
    givesMedication,
  ] = tuple;
  return {
    caregiverId,
    displayName,
    photoUrl,
    homePhotoUrl,
    borough,
    neighborhood,
    pin: { lat, lng },
    ratingAvg,
    ratingCount,
    dogsAtHome,
    hasOutdoorSpace,
    hasChildren,
    givesMedication,
  };
}

function encodeOffer(offer: Offer, markedDays: Day[], now: Instant): OfferTuple {
  const today = toDay(now);
  const upcomingDays = markedDays.filter((day) => day >= today);
  const { boarding, daycare, walk } = offer.rates;
  return [
    [encodeRates(boarding), encodeRates(daycare), encodeRates(walk)],
    [offer.maxDogs, offer.homeCapacity, offer.walkAreas],
    [
      buildDayBitmap(upcomingDays.filter((day) => offer.getDayMark(day))),
      buildDayBitmap(upcomingDays.filter((day) => !offer.getDayMark(day))),
    ],
    offer.holds.filter((hold) => hold.endAt > now).map(encodeHold),
  ];
}

function decodeOffer(tuple: OfferTuple): Offer {
  const [
    [boarding, daycare, walk],
    [maxDogs, homeCapacity, walkAreas],
    [availableDays, unavailableDays],
    holds,
  ] = tuple;
  return {
    rates: {
      boarding: decodeRates(boarding),
      daycare: decodeRates(daycare),
      walk: decodeRates(walk),
    },
    maxDogs,
    homeCapacity,
    walkAreas,
    holds: holds.map(decodeHold),
    getDayMark(day) {
      if (hasDay(availableDays, day)) return true;
      return hasDay(unavailableDays, day) ? false : undefined;
    },
  };
}

/** Returns null for a caregiver who is not active. Days and holds before `now` are left out. */
export function encodeCard(caregiver: Caregiver, now: Instant): string | null {
  const offer = buildOffer(caregiver);
  if (!offer) return null;

  const tuple: CardTuple = [
    encodeSummary(buildCaregiverSummary(caregiver.profile)),
    encodeOffer(offer, Object.keys(caregiver.availability.days), now),
  ];
  return JSON.stringify(tuple);
}

export function decodeCard(caregiverId: string, encodedCard: string): SearchCard {
  const [summaryTuple, offerTuple] = JSON.parse(encodedCard) as CardTuple;
  const offer = decodeOffer(offerTuple);
  return {
    summary: decodeSummary(caregiverId, summaryTuple),
    offer,
    firstHoldExpiryAt: Math.min(...offer.holds.map((hold) => hold.expiresAt ?? Infinity)),
  };
}
