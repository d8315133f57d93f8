import type { AuditEntry } from './audit';
import type { Booking, CareCard, OpenBookingIndex } from './booking';
import type { Availability, CaregiverProfile, Rates } from './caregiver';
import type { ChatCollections } from './chat/collections';
import type { Dog } from './dog';
import type { Incident } from './incident';
import type { Payment } from './payment';
import type { Review } from './review';
import type { Favorite } from './search/favorite';
import type { TrackingCollections } from './tracking/collections';
import type { Account, User } from './user';
import type { Verification } from './verification';

/** The document type of each Firestore collection that both the app and the server read. */
export interface Collections extends ChatCollections, TrackingCollections {
  accounts: Account;
  users: User;
  dogs: Dog;
  favorites: Favorite;
  caregiverProfiles: CaregiverProfile;
  verifications: Verification;
  rates: Rates;
  availability: Availability;
  bookings: Booking;
  openBookingIndexes: OpenBookingIndex;
  careCards: CareCard;
  payments: Payment;
  reviews: Review;
  incidents: Incident;
  auditLog: AuditEntry;
}

export type CollectionName = keyof Collections;
