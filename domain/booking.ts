import type { Dog } from './dog';
import type { Coordinates } from './geo';
import type { Cents } from './money';
import type { Party, PartyIds, PublicIdentity } from './party';
import type { Address, Area } from './place';
import type { Price } from './price';
import type { Rating } from './review';
import { isStay, type Schedule } from './schedule';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from './time';

export const BOOKING_STATUSES = [
  'requested',
  'accepted',
  'paid',
  'active',
  'completed',
  'cancelled',
  'declined',
  'expired',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const OPEN_STATUSES: readonly BookingStatus[] = ['requested', 'accepted', 'paid', 'active'];
export const UNPAID_STATUSES: readonly BookingStatus[] = ['requested', 'accepted'];
/** The statuses in which a booking takes capacity from its caregiver. */
export const HOLDING_STATUSES: readonly BookingStatus[] = ['accepted', 'paid', 'active'];
export const CLOSED_STATUSES = BOOKING_STATUSES.filter((status) => !OPEN_STATUSES.includes(status));

/** After completion the dog may still be there, so address, care card and chat stay open. */
export const POST_SERVICE_ACCESS_MS = 48 * HOUR_MS;
/** How long after completion a review or a problem report is accepted. */
const FEEDBACK_WINDOW_MS = 14 * DAY_MS;
export const NO_SHOW_DELAY_MS = 30 * MINUTE_MS;

export type Actor = Party | 'operator' | 'system';

/** An entry of the timeline: the booking entered `status`. */
export interface BookingEvent {
  status: BookingStatus;
  actor: Actor;
  occurredAt: Instant;
  reason: string | null;
}

type BookedDog = Pick<Dog, 'id' | 'name' | 'size' | 'photoUrl'>;

/** The approximate location of the care: the caregiver's home, or the owner's for a walk. */
export interface CareArea extends Area {
  pin: Coordinates;
}

export interface Quote extends Schedule, Price {
  caregiverId: string;
  caregiver: PublicIdentity;
  dogs: BookedDog[];
  area: CareArea;
}

/** A quote frozen at the time of the request, with its state. Holds no exact address or phone. */
export interface Booking extends Quote, PartyIds {
  id: string;
  /** The short form of `id` that people read out to support. */
  reference: string;
  participantIds: string[];
  owner: PublicIdentity;
  ownerRating: Rating;
  dogIds: string[];
  status: BookingStatus;
  events: BookingEvent[];
  /** When the sweep must next look at this booking. Null if it never has to. */
  dueAt: Instant | null;
  /** The captured payment. */
  paymentId: string | null;
  /** The payment attempt whose outcome is not known yet. A retry reuses it. */
  pendingPaymentId: string | null;
  /** The sum of refunds granted, whether settled or still owed. */
  refundedCents: Cents;
  cancelledBy: Actor | null;
  reviewedBy: Party[];
  createdAt: Instant;
  /** The time of the `completed` event, repeated here so that it can be queried. */
  completedAt: Instant | null;
}

export interface OpenBookingEntry extends Pick<Booking, 'id' | 'dogIds' | 'startAt' | 'endAt'> {
  /** The deadline to answer or to pay. Null once the booking is paid. */
  expiresAt: Instant | null;
}

/** One owner's open bookings, stored under the owner's id. Deleted when it would be empty. */
export interface OpenBookingIndex {
  entries: OpenBookingEntry[];
}

export type CareCardDog = Omit<Dog, 'ownerId' | 'archived'>;

/** The private side of a booking, stored under the booking's id. Deleted when access ends. */
export interface CareCard {
  bookingId: string;
  participantIds: string[];
  dogIds: string[];
  /** Kept current. `vet` and `emergencyContact` are empty until payment. */
  dogs: CareCardDog[];
  /** Null until payment. */
  address: Address | null;
  /** Null while the booking is open. */
  accessEndsAt: Instant | null;
}

export function buildBookingReference(bookingId: string): string {
  return `AP-${bookingId.slice(0, 8).toUpperCase()}`;
}

/** Returns the user whose home the care takes place at, or a walk starts from. */
export function getResidentId(booking: Booking): string {
  return isStay(booking.service) ? booking.caregiverId : booking.ownerId;
}

/** Returns when the booking entered `status`, or null if it never did. */
export function findEventTime(
  booking: Pick<Booking, 'events'>,
  status: BookingStatus,
): Instant | null {
  return booking.events.find((event) => event.status === status)?.occurredAt ?? null;
}

export function isNoShow(booking: Booking, now: Instant): boolean {
  return booking.status === 'paid' && now >= booking.startAt + NO_SHOW_DELAY_MS;
}

/** Returns true if the service ran for less than half of its booked time. */
export function isEarlyEnd(booking: Pick<Booking, 'events' | 'startAt' | 'endAt'>): boolean {
  const startedAt = findEventTime(booking, 'active');
  const completedAt = findEventTime(booking, 'completed');
  if (startedAt === null || completedAt === null) return false;
  return completedAt - startedAt < (booking.endAt - booking.startAt) / 2;
}

export function isInFeedbackWindow(booking: Booking, now: Instant): boolean {
  const completedAt = findEventTime(booking, 'completed');
  return completedAt !== null && now <= completedAt + FEEDBACK_WINDOW_MS;
}

export function canReviewBooking(booking: Booking, party: Party, now: Instant): boolean {
  return isInFeedbackWindow(booking, now) && !booking.reviewedBy.includes(party);
}

export function canReportProblem(booking: Booking, now: Instant): boolean {
  return ['paid', 'active'].includes(booking.status) || isInFeedbackWindow(booking, now);
}
