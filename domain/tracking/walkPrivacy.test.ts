import { describe, expect, it } from 'vitest';

import { toPublicPin } from '../geo';
import { toInstant } from '../time';
import { isPrivateToWalk } from './walkPrivacy';

const DOOR = { lat: 19.4109, lng: -99.1714 };
const HOST_HOME = { lat: 19.3935, lng: -99.1541 };

const parseTime = (time) => toInstant('2030-03-04', time);

const PAID_WALK = {
  status: 'paid',
  startAt: parseTime('10:00'),
  endAt: parseTime('11:00'),
  area: { pin: toPublicPin(DOOR) },
  events: [],
};
const COMPLETED_WALK = {
  ...PAID_WALK,
  status: 'completed',
  events: [
    { status: 'active', occurredAt: parseTime('10:05') },
    { status: 'completed', occurredAt: parseTime('11:10') },
  ],
};

describe('isPrivateToWalk', () => {
  it.each([
    ['anywhere during the walk', HOST_HOME, '10:30', COMPLETED_WALK, true],
    ['at the door before Start is tapped', DOOR, '09:55', PAID_WALK, true],
    ['at the door after End is tapped', DOOR, '11:20', COMPLETED_WALK, true],
    ['at home before the walk', HOST_HOME, '09:30', COMPLETED_WALK, false],
    ['at home after the walk', HOST_HOME, '11:20', COMPLETED_WALK, false],
    ['near the door hours later', DOOR, '15:00', COMPLETED_WALK, false],
    [
      'near the door of a cancelled walk',
      DOOR,
      '10:00',
      { ...PAID_WALK, status: 'cancelled' },
      false,
    ],
  ])('for a point %s', (_name, coordinates, time, walk, expected) => {
    const point = { ...coordinates, accuracyM: 8, recordedAt: parseTime(time) };
    expect(isPrivateToWalk(point, walk, parseTime('16:00'))).toBe(expected);
  });
});
