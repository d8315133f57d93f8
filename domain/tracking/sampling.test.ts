import { describe, expect, it } from 'vitest';

import { HOUR_MS } from '../time';
import { getNextPointTime, selectTrackingTargets, thinPoints } from './sampling';

function thinTimes(times, firstAllowedTime = 0) {
  const points = times.map((recordedAt) => ({ lat: 0, lng: 0, accuracyM: 5, recordedAt }));
  return thinPoints(points, firstAllowedTime).map((point) => point.recordedAt);
}

function buildBooking(id, service, status = 'active') {
  return { id, service, status, startAt: 0, endAt: HOUR_MS, createdAt: 0, events: [] };
}

function selectTargetIds(bookings, now = 0) {
  return selectTrackingTargets(bookings, now).map((target) => target.bookingId);
}

describe('thinPoints', () => {
  it('reduces a fix every second to a point about every 30 s', () => {
    const times = Array.from({ length: 90 }, (_, index) => index * 1000);
    expect(thinTimes(times)).toEqual([0, 28_000, 56_000, 84_000]);
  });

  it('keeps 30 s updates that arrive slightly early', () => {
    expect(thinTimes([0, 29_400, 58_900])).toEqual([0, 29_400, 58_900]);
  });

  it('drops a cached fix from before the last point', () => {
    expect(thinTimes([50_000], getNextPointTime(60_000, 100_000))).toEqual([]);
  });

  it('continues after the clock is set back', () => {
    expect(thinTimes([1000], getNextPointTime(HOUR_MS, 1000))).toEqual([1000]);
  });
});

describe('selectTrackingTargets', () => {
  const stays = [buildBooking('boarding', 'boarding'), buildBooking('daycare', 'daycare')];

  it('selects every active stay', () => {
    expect(selectTargetIds([...stays, buildBooking('walk', 'walk', 'paid')])).toEqual([
      'boarding',
      'daycare',
    ]);
  });

  it('selects only the walk while one is active', () => {
    expect(selectTargetIds([...stays, buildBooking('walk', 'walk')])).toEqual(['walk']);
  });

  it('selects nothing from the automatic completion on', () => {
    expect(selectTargetIds(stays, 3 * HOUR_MS)).toEqual([]);
  });
});
