import { describe, expect, it } from 'vitest';

import { findSendRefusal } from './contact';

const NOW = 1000;
const OPEN_STATE = {
  thread: {},
  sender: 'owner',
  isBlocked: false,
  isCaregiverActive: true,
  now: NOW,
};

function buildThread(ownerCount, caregiverCount, hasBooking = false) {
  return { hasBooking, activity: { sentCounts: { owner: ownerCount, caregiver: caregiverCount } } };
}

describe('findSendRefusal', () => {
  it.each([
    ['a block', { isBlocked: true }, 'blocked'],
    [
      'a block in the last millisecond of care',
      { isBlocked: true, thread: { careEndsAt: NOW + 1 } },
      null,
    ],
    ['a block as care ends', { isBlocked: true, thread: { careEndsAt: NOW } }, 'blocked'],
    ['a suspension', { isCaregiverActive: false }, 'caregiverInactive'],
    [
      'a suspension with a dog booked in',
      { isCaregiverActive: false, thread: { paidBookingIds: ['id'] } },
      null,
    ],
    ['19 unanswered messages', { thread: buildThread(19, 0) }, null],
    ['20 unanswered messages', { thread: buildThread(20, 0) }, 'awaitingReply'],
    ['the reply to 20 messages', { thread: buildThread(20, 0), sender: 'caregiver' }, null],
    ['20 messages with a reply', { thread: buildThread(20, 1) }, null],
    ['20 messages with a booking', { thread: buildThread(20, 0, true) }, null],
  ])('for %s', (_description, state, expected) => {
    expect(findSendRefusal({ ...OPEN_STATE, ...state })).toBe(expected);
  });
});
