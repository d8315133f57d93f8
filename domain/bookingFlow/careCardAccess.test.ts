import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS } from '../time';
import { hasCareCardAccess } from './careCardAccess';

const END_AT = 9 * DAY_MS;
const BOOKING = { createdAt: 0, startAt: 7 * DAY_MS, endAt: END_AT, completedAt: null, events: [] };

test.each([
  ['an unanswered request', { status: 'requested' }, DAY_MS],
  ['a completed service', { status: 'completed', completedAt: END_AT }, END_AT + 48 * HOUR_MS],
  ['a service that completes automatically', { status: 'active' }, END_AT + 50 * HOUR_MS],
])('access to the card of %s ends at its deadline', (_name, state, deadline) => {
  expect(hasCareCardAccess({ ...BOOKING, ...state }, deadline - 1)).toBe(true);
  expect(hasCareCardAccess({ ...BOOKING, ...state }, deadline)).toBe(false);
});

test('a cancellation ends access at once', () => {
  expect(hasCareCardAccess({ ...BOOKING, status: 'cancelled' }, 0)).toBe(false);
});
