import { describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '../time';
import { canCancelBooking, findNextAction } from './nextAction';

const CREATED_AT = toInstant('2027-01-08', '12:00');
const START_AT = toInstant('2027-01-15', '10:00');
const END_AT = START_AT + 2 * DAY_MS;

function appendEvent(booking, status, occurredAt = CREATED_AT) {
  return { ...booking, status, events: [...booking.events, { status, occurredAt }] };
}

const requested = appendEvent(
  {
    service: 'boarding',
    startAt: START_AT,
    endAt: END_AT,
    createdAt: CREATED_AT,
    events: [],
    reviewedBy: [],
    cancelledBy: null,
  },
  'requested',
);
const declined = appendEvent(requested, 'declined');
const accepted = appendEvent(requested, 'accepted');
const paid = appendEvent(accepted, 'paid');
const cancelled = appendEvent(paid, 'cancelled');
const active = appendEvent(paid, 'active', START_AT);
const completed = appendEvent(active, 'completed', END_AT);

test.each([
  ['a new request', requested, CREATED_AT, null, 'respond'],
  ['an unanswered request', requested, CREATED_AT + DAY_MS, 'searchAgain', null],
  ['a declined request', declined, CREATED_AT, 'searchAgain', null],
  ['a declined request in the past', declined, END_AT, 'bookAgain', null],
  ['an accepted request', accepted, CREATED_AT, 'pay', null],
  ['an unpaid request', accepted, CREATED_AT + 12 * HOUR_MS, 'bookAgain', null],
  ['a paid booking', paid, CREATED_AT, null, 'openService'],
  ['a late start', paid, START_AT + 30 * MINUTE_MS, 'reportNoShow', 'openService'],
  ['a booking never started', paid, END_AT, 'reportNoShow', null],
  ['an owner cancellation', { ...cancelled, cancelledBy: 'owner' }, CREATED_AT, 'bookAgain', null],
  [
    'a caregiver cancellation',
    { ...cancelled, cancelledBy: 'caregiver' },
    CREATED_AT,
    'searchAgain',
    null,
  ],
  ['an active service', active, START_AT, 'followService', 'openService'],
  ['a completed service', completed, END_AT, 'review', 'review'],
  ['an owner review', { ...completed, reviewedBy: ['owner'] }, END_AT, 'bookAgain', 'review'],
  ['a closed review window', completed, END_AT + 15 * DAY_MS, 'bookAgain', null],
])('findNextAction after %s', (_name, booking, now, ownerAction, caregiverAction) => {
  expect(findNextAction(booking, 'owner', now)).toBe(ownerAction);
  expect(findNextAction(booking, 'caregiver', now)).toBe(caregiverAction);
});

describe('canCancelBooking', () => {
  test('allows a paid booking', () => {
    expect(canCancelBooking(paid, 'caregiver', START_AT)).toBe(true);
  });

  test('refuses an active service', () => {
    expect(canCancelBooking(active, 'owner', START_AT)).toBe(false);
  });

  test('refuses a request whose expiry is not recorded yet', () => {
    expect(canCancelBooking(requested, 'owner', CREATED_AT + DAY_MS)).toBe(false);
  });
});
