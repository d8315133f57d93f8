import type { BoroughId } from './boroughs';
import type { Hold } from './capacity';
import type { Coordinates } from './geo';
import type { PublicIdentity } from './party';
import type { Area } from './place';
import type { SizeRates } from './price';
import type { Rating } from './review';
import { isStay, type Service } from './schedule';
import type { Day, Instant } from './time';

export type VerificationStatus = 'none' | 'pending' | 'approved' | 'rejected';

export const HOME_TYPES = ['house', 'apartment'] as const;
export const OUTDOOR_SPACES = ['none', 'balcony', 'patio', 'garden'] as const;
export const SLEEPING_AREAS = ['bedroom', 'livingRoom', 'ownRoom', 'anywhere'] as const;

export interface HomeFacts {
  type: (typeof HOME_TYPES)[number];
  outdoorSpace: (typeof OUTDOOR_SPACES)[number];
  hasChildren: boolean;
  /** Pets other than dogs, in the caregiver's words. Empty if there are none. */
  otherPets: string;
  sleepingArea: (typeof SLEEPING_AREAS)[number];
  maxHoursAlone: number;
}

/** The home as an operator approved it. */
export interface ReviewedHome {
  facts: HomeFacts;
  photoUrls: string[];
  pledgedAt: Instant;
  reviewedAt: Instant;
}

/** Holds nothing private: the server hands it whole to owners. */
export interface CaregiverProfile extends PublicIdentity, Area, Rating {
  userId: string;
  bio: string;
  /** The identity check. It stays `approved` while a changed home waits for review. */
  verification: VerificationStatus;
  verifiedAt: Instant | null;
  suspended: boolean;
  /** Null until a home is approved, and again after a change of address. */
  home: ReviewedHome | null;
  pin: Coordinates;
  dogsAtHome: number;
  maxDogs: number;
  homeCapacity: number;
  givesMedication: boolean;
  offersBoarding: boolean;
  offersDaycare: boolean;
  offersWalks: boolean;
  walkAreas: BoroughId[];
  completedBookingCount: number;
}

export type RateTable = Record<Service, SizeRates | null>;

/** A service that is switched off keeps its rates here. */
export interface Rates extends RateTable {
  caregiverId: string;
}

export interface Availability {
  caregiverId: string;
  /** True is marked available, false is marked unavailable, and a missing day is unmarked. */
  days: Record<Day, boolean>;
  /** By booking id. */
  holds: Record<string, Hold>;
}

/** The three documents that decide whether a caregiver can be found and booked. */
export interface Caregiver {
  profile: CaregiverProfile;
  rates: Rates;
  availability: Availability;
}

export function isActiveCaregiver(profile: CaregiverProfile): boolean {
  return profile.verification === 'approved' && !profile.suspended;
}

/** Returns the rates of the services that are switched on. Stays also need a reviewed home. */
export function getBookableRates(profile: CaregiverProfile, rates: RateTable): RateTable {
  function pickRates(service: Service): SizeRates | null {
    const isBookable = isServiceOffered(profile, service) && (profile.home || !isStay(service));
    return isBookable ? rates[service] : null;
  }
  return {
    boarding: pickRates('boarding'),
    daycare: pickRates('daycare'),
    walk: pickRates('walk'),
  };
}

export function hasStayRates(rates: RateTable): boolean {
  return rates.boarding !== null || rates.daycare !== null;
}

export function isServiceOffered(profile: CaregiverProfile, service: Service): boolean {
  const { offersBoarding: boarding, offersDaycare: daycare, offersWalks: walk } = profile;
  return { boarding, daycare, walk }[service];
}

export function isOfferingStays(profile: CaregiverProfile): boolean {
  return profile.offersBoarding || profile.offersDaycare;
}

export function isWalkerOnly(profile: CaregiverProfile): boolean {
  return profile.offersWalks && !isOfferingStays(profile);
}
