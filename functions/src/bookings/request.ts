import { isDeepStrictEqual } from 'node:util';

import {
  buildBookingReference,
  type Booking,
  type OpenBookingEntry,
  type Quote,
} from '../../../domain/booking';
import type { ParsedInput } from '../../../domain/contract';
import { AppError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import type { Instant } from '../../../domain/time';
import { toPublicIdentity, type User } from '../../../domain/user';
import { isPairBlocked } from '../chat/blocks';
import { createThreadIfMissing } from '../chat/createThread';
import type { Handler } from '../core/handlers';
import { recordEvent } from './applyTransition';
import { listOverlappingBookings, loadOpenBookings } from './openBookingIndex';
import { buildQuote } from './quote';
import { loadCaregiver, loadDocument, runUnitOfWork } from './unitOfWork';

const REQUEST_FIELDS = ['caregiverId', 'dogIds', 'service', 'startAt', 'endAt'] as const;

function isSameRequest(booking: Booking, input: ParsedInput<'bookings.request'>): boolean {
  return REQUEST_FIELDS.every((field) => isDeepStrictEqual(booking[field], input[field]));
}

function buildBooking(id: string, quote: Quote, owner: User, createdAt: Instant): Booking {
  return {
    ...quote,
    id,
    reference: buildBookingReference(id),
    ownerId: owner.id,
    participantIds: [owner.id, quote.caregiverId],
    owner: toPublicIdentity(owner),
    ownerRating: owner.ownerRating,
    dogIds: quote.dogs.map((dog) => dog.id),
    status: 'requested',
    events: [],
    dueAt: null,
    paymentId: null,
    pendingPaymentId: null,
    refundedCents: 0,
    cancelledBy: null,
    reviewedBy: [],
    createdAt,
    completedAt: null,
  };
}

function assertOpenRequestLimit(openBookings: OpenBookingEntry[]): void {
  const unpaidCount = openBookings.filter(({ expiresAt }) => expiresAt !== null).length;
  if (unpaidCount >= LIMITS.openRequestsPerOwner) throw new AppError('tooManyOpenRequests');
}

function assertDogsAvailable(openBookings: OpenBookingEntry[], booking: Booking): void {
  const overlappingBookings = listOverlappingBookings(openBookings, booking);
  for (const dog of booking.dogs) {
    const dogBookings = overlappingBookings.filter((other) => other.dogIds.includes(dog.id));
    const hasPaidBooking = dogBookings.some(({ expiresAt }) => expiresAt === null);
    if (hasPaidBooking) throw new AppError('dogAlreadyBooked', { dogName: dog.name });
    if (dogBookings.length >= LIMITS.overlappingRequestsPerDog) {
      throw new AppError('tooManyOverlappingRequests', { dogName: dog.name });
    }
  }
}

export const requestBooking: Handler<'bookings.request'> = (context, input, caller) =>
  runUnitOfWork(context, async (unit) => {
    const existing = await loadDocument(unit, 'bookings', input.bookingId);
    if (existing?.ownerId === caller.id && isSameRequest(existing, input)) return;
    if (existing) throw new AppError('invalidInput', { field: 'bookingId' });

    const { caregiverId, dogIds } = input;
    const [owner, caregiver, isBlocked, dogs, openBookings] = await Promise.all([
      // Read inside the transaction, so that the request cannot race with the account's deletion.
      loadDocument(unit, 'users', caller.id),
      loadCaregiver(unit, caregiverId),
      isPairBlocked(context.db, { ownerId: caller.id, caregiverId }, unit.transaction),
      Promise.all(dogIds.map((dogId) => loadDocument(unit, 'dogs', dogId))),
      loadOpenBookings(unit, caller.id),
    ]);
    if (!owner) throw new AppError('profileRequired');

    const quote = buildQuote(input, { owner, caregiver, isBlocked, dogs }, unit.now);
    if (quote.totalCents !== input.expectedTotalCents) {
      throw new AppError('priceChanged', { totalCents: quote.totalCents });
    }

    const booking = buildBooking(input.bookingId, quote, owner, unit.now);
    assertOpenRequestLimit(openBookings);
    assertDogsAvailable(openBookings, booking);
    await createThreadIfMissing(unit, booking);
    await recordEvent(unit, booking, {
      status: 'requested',
      actor: 'owner',
      occurredAt: unit.now,
      reason: null,
    });
  });
