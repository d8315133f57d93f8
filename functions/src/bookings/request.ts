import { isDeepStrictEqual } from 'node:util';

import {
  buildBookingReference,
  UNPAID_STATUSES,
  type Booking,
  type Quote,
} from '../../../domain/booking';
import type { ParsedInput } from '../../../domain/contract';
import { AppError } from '../../../domain/errors';
import { LIMITS } from '../../../domain/limits';
import type { Instant } from '../../../domain/time';
import { isBookingOpen } from '../../../domain/transitions';
import { toPublicIdentity, type User } from '../../../domain/user';
import { createThreadIfMissing } from '../chat/createThread';
import { getCollection, readQuery } from '../core/firestore';
import type { Handler } from '../core/handlers';
import { recordEvent } from './applyTransition';
import { acquireOwnerLock } from './ownerLock';
import { buildQuote } from './quote';
import { readOverlappingBookings } from './store';
import { loadDocument, runUnitOfWork, type UnitOfWork } from './unitOfWork';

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

async function assertOpenRequestLimit(unit: UnitOfWork, ownerId: string): Promise<void> {
  // The filter on `dueAt` leaves out requests whose expiry the sweep has not recorded yet.
  const query = getCollection(unit.context.db, 'bookings')
    .where('ownerId', '==', ownerId)
    .where('status', 'in', UNPAID_STATUSES)
    .where('dueAt', '>', unit.now)
    .limit(LIMITS.openRequestsPerOwner);
  const openRequests = await readQuery(query);
  if (openRequests.length >= LIMITS.openRequestsPerOwner) throw new AppError('tooManyOpenRequests');
}

async function assertDogsAvailable(unit: UnitOfWork, booking: Booking): Promise<void> {
  const overlappingBookings = (await readOverlappingBookings(unit.context, booking)).filter(
    (other) => isBookingOpen(other, unit.now),
  );
  for (const dog of booking.dogs) {
    const dogBookings = overlappingBookings.filter((other) => other.dogIds.includes(dog.id));
    if (dogBookings.some((other) => !UNPAID_STATUSES.includes(other.status))) {
      throw new AppError('dogAlreadyBooked', { dogName: dog.name });
    }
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

    // Read inside the transaction, so that the request cannot race with the account's deletion.
    const owner = await loadDocument(unit, 'users', caller.id);
    if (!owner) throw new AppError('profileRequired');

    const quote = await buildQuote(context, input, owner, unit.transaction);
    if (quote.totalCents !== input.expectedTotalCents) {
      throw new AppError('priceChanged', { totalCents: quote.totalCents });
    }

    const booking = buildBooking(input.bookingId, quote, owner, unit.now);
    await acquireOwnerLock(unit, owner.id);
    await assertOpenRequestLimit(unit, owner.id);
    await assertDogsAvailable(unit, booking);
    await createThreadIfMissing(unit, booking);
    await recordEvent(unit, booking, {
      status: 'requested',
      actor: 'owner',
      occurredAt: unit.now,
      reason: null,
    });
  });
