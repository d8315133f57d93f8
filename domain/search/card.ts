import { isHoldExpired } from '../capacity';
import type { CaregiverProfile } from '../caregiver';
import type { Coordinates } from '../geo';
import type { Offer } from '../offer';
import type { PublicIdentity } from '../party';
import type { Area } from '../place';
import type { Instant } from '../time';

/** What lists show of a caregiver, and all that filters and sorts read. */
export interface CaregiverSummary extends PublicIdentity, Area {
  caregiverId: string;
  homePhotoUrl: string | null;
  pin: Coordinates;
  /** Rounded to one decimal, so that filters and order agree with the rating on screen. */
  ratingAvg: number;
  ratingCount: number;
  dogsAtHome: number;
  hasOutdoorSpace: boolean;
  hasChildren: boolean;
  givesMedication: boolean;
}

/** An active caregiver's entry in the search index. */
export interface SearchCard {
  summary: CaregiverSummary;
  offer: Offer;
  /** The earliest `expiresAt` of the holds, or Infinity, so that a search need not visit each. */
  firstHoldExpiryAt: Instant;
}

/** Runs on thousands of cards per search, so it copies only a card that has an expired hold. */
export function dropExpiredCardHolds(card: SearchCard, now: Instant): SearchCard {
  const { offer, firstHoldExpiryAt } = card;
  if (now < firstHoldExpiryAt) return card;

  const holds = offer.holds.filter((hold) => !isHoldExpired(hold, now));
  return { ...card, offer: { ...offer, holds } };
}

export function roundRating(ratingAvg: number): number {
  return Number(ratingAvg.toFixed(1));
}

export function buildCaregiverSummary(profile: CaregiverProfile): CaregiverSummary {
  const { home } = profile;
  return {
    caregiverId: profile.userId,
    displayName: profile.displayName,
    photoUrl: profile.photoUrl,
    homePhotoUrl: home?.photoUrls[0] ?? null,
    borough: profile.borough,
    neighborhood: profile.neighborhood,
    pin: profile.pin,
    ratingAvg: roundRating(profile.ratingAvg),
    ratingCount: profile.ratingCount,
    dogsAtHome: profile.dogsAtHome,
    hasOutdoorSpace: home !== null && home.facts.outdoorSpace !== 'none',
    hasChildren: home?.facts.hasChildren ?? false,
    givesMedication: profile.givesMedication,
  };
}
