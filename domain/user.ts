import type { BoroughId } from './boroughs';
import type { Party, PublicIdentity } from './party';
import type { Address } from './place';
import type { Rating } from './review';
import type { Instant } from './time';

export type Role = Party | 'operator';
export type RoleChoice = Party | 'both';
export type SignInChannel = 'email' | 'sms';

/** Why an account cannot be deleted yet. */
export type DeletionBlocker = 'openBooking' | 'recentService' | 'openIncident' | 'unsettledPayment';

/** Replaces a deleted user in the records that other users keep. */
export const DELETED_IDENTITY: PublicIdentity = { displayName: 'Cuenta eliminada', photoUrl: null };

/** Created at first sign-in. A token without one is refused everywhere. */
export interface Account {
  id: string;
  channel: SignInChannel;
  /** A lowercase e-mail address or an E.164 phone number. */
  address: string;
  createdAt: Instant;
}

/** Created at profile setup. Readable by the user and operators alone. */
export interface User {
  id: string;
  authSubject: string;
  name: string;
  photoUrl: string | null;
  phone: string;
  roles: Role[];
  homeAddress: string;
  homeLat: number;
  homeLng: number;
  borough: BoroughId;
  neighborhood: string | null;
  locale: string;
  ownerRating: Rating;
  createdAt: Instant;
}

const NAME_PARTICLES = new Set(['de', 'del', 'la', 'las', 'los', 'y']);

/** Shortens a full name to first name and initial: `Ana de la Torre` gives `Ana T.` */
export function toDisplayName(fullName: string): string {
  const [firstName = '', ...otherWords] = fullName.split(' ');
  const [initial] = otherWords.find((word) => !NAME_PARTICLES.has(word.toLowerCase())) ?? '';
  return initial ? `${firstName} ${initial.toUpperCase()}.` : firstName;
}

export function toPublicIdentity(user: User): PublicIdentity {
  return { displayName: toDisplayName(user.name), photoUrl: user.photoUrl };
}

export function getHomeAddress(user: User): Address {
  return { text: user.homeAddress, lat: user.homeLat, lng: user.homeLng, borough: user.borough };
}
