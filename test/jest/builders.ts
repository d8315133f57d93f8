import { buildDog } from '../../dev/factories/dogs';
import {
  buildBookingReference,
  findEventTime,
  type Booking,
  type CareCard,
} from '../../domain/booking';
import { calculatePrice } from '../../domain/price';
import { EMPTY_RATING } from '../../domain/review';
import { countUnits } from '../../domain/schedule';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time';
import { TEST_USER } from './render';

const BOOKING_ID = '44444444-4444-4444-8444-444444444444';
const CAREGIVER_ID = '22222222-2222-4222-8222-222222222222';
const RATES = { small: 400_00, medium: 450_00, large: 550_00 };
const DURATIONS_MS = { boarding: 2 * DAY_MS, daycare: 4 * HOUR_MS, walk: HOUR_MS };

/** For each status: the status before it, and who causes the change. */
const STATUS_ORIGINS = {
  requested: { previous: null, actor: 'owner' },
  accepted: { previous: 'requested', actor: 'caregiver' },
  paid: { previous: 'accepted', actor: 'owner' },
  active: { previous: 'paid', actor: 'caregiver' },
  completed: { previous: 'active', actor: 'caregiver' },
  cancelled: { previous: 'paid', actor: 'owner' },
  declined: { previous: 'requested', actor: 'caregiver' },
  expired: { previous: 'requested', actor: 'system' },
};

/** The caregiver of `buildBooking`. Pass it as the `user` of `renderInApp`. */
export const TEST_CAREGIVER_USER = {
  ...TEST_USER,
  id: CAREGIVER_ID,
  authSubject: CAREGIVER_ID,
  name: 'Mariana Ortega',
  roles: ['caregiver'],
};

export const TEST_DOG = buildDog(TEST_USER.id, {
  id: '33333333-3333-4333-8333-333333333333',
  routine: 'Sale a pasear a las 7 y a las 19.',
});

function buildEvents(status, occurredAt) {
  const { previous, actor } = STATUS_ORIGINS[status];
  const earlierEvents = previous ? buildEvents(previous, occurredAt - MINUTE_MS) : [];
  return [...earlierEvents, { status, actor, occurredAt, reason: null }];
}

function getDefaultStartTime(status, durationMs) {
  if (status === 'active') return Date.now() - 10 * MINUTE_MS;
  return status === 'completed' ? Date.now() - durationMs : Date.now() + 7 * DAY_MS;
}

/** A booking of `TEST_USER`. Its times, price and events follow from `status` and `service`. */
export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  const { id = BOOKING_ID, status = 'requested', service = 'boarding' } = overrides;
  const { ownerId = TEST_USER.id, caregiverId = CAREGIVER_ID } = overrides;
  const startAt = overrides.startAt ?? getDefaultStartTime(status, DURATIONS_MS[service]);
  const schedule = { service, startAt, endAt: overrides.endAt ?? startAt + DURATIONS_MS[service] };
  const events = buildEvents(status, status === 'active' ? startAt : Date.now());

  return {
    id,
    reference: buildBookingReference(id),
    ownerId,
    caregiverId,
    participantIds: [ownerId, caregiverId],
    owner: { displayName: 'Ana L.', photoUrl: null },
    caregiver: { displayName: 'Mariana O.', photoUrl: null },
    ownerRating: EMPTY_RATING,
    dogIds: [TEST_DOG.id],
    dogs: [{ id: TEST_DOG.id, name: TEST_DOG.name, size: TEST_DOG.size, photoUrl: null }],
    area: { borough: '09014', neighborhood: 'Del Valle Centro', pin: { lat: 19.38, lng: -99.167 } },
    ...schedule,
    ...calculatePrice(RATES, [TEST_DOG.size], countUnits(schedule)),
    status,
    events,
    dueAt: null,
    paymentId: events.some((event) => event.status === 'paid') ? `${id}_1` : null,
    pendingPaymentId: null,
    refundedCents: 0,
    cancelledBy: status === 'cancelled' ? 'owner' : null,
    reviewedBy: [],
    createdAt: events[0].occurredAt,
    completedAt: findEventTime({ events }, 'completed'),
    ...overrides,
  };
}

/** The care card of `buildBooking`, as it is after payment. */
export function buildCareCard(overrides: Partial<CareCard> = {}): CareCard {
  const { ownerId, archived, ...dog } = TEST_DOG;
  return {
    bookingId: BOOKING_ID,
    participantIds: [ownerId, CAREGIVER_ID],
    dogIds: [dog.id],
    dogs: [dog],
    address: {
      text: 'Amores 1120, Del Valle Centro',
      lat: 19.3803,
      lng: -99.1672,
      borough: '09014',
    },
    accessEndsAt: null,
    ...overrides,
  };
}
