import fc from 'fast-check';
import { expect, test } from 'vitest';

import { canAddHold } from './capacity';
import { SERVICES } from './schedule';
import { HOUR_MS } from './time';

function buildHold(service, startHour, hourCount, dogCount = 1) {
  return {
    service,
    startAt: startHour * HOUR_MS,
    endAt: (startHour + hourCount) * HOUR_MS,
    dogCount,
  };
}

function createHoldArbitrary(services) {
  return fc
    .tuple(
      fc.constantFrom(...services),
      fc.nat(96),
      fc.integer({ min: 1, max: 48 }),
      fc.integer({ min: 1, max: 3 }),
    )
    .map((values) => buildHold(...values));
}

function canAddHoldByHourlyCount(holds, newHold, capacity) {
  for (let instant = newHold.startAt; instant < newHold.endAt; instant += HOUR_MS) {
    let dogCount = newHold.dogCount;
    for (const hold of holds) {
      if (hold.service !== 'walk' && hold.startAt <= instant && instant < hold.endAt)
        dogCount += hold.dogCount;
    }
    if (dogCount > capacity) return false;
  }
  return true;
}

test('capacity over overlapping stays and daycare equals a brute-force count', () => {
  fc.assert(
    fc.property(
      fc.array(createHoldArbitrary(SERVICES), { maxLength: 12 }),
      createHoldArbitrary(['boarding', 'daycare']),
      fc.integer({ min: 1, max: 8 }),
      (holds, newHold, capacity) => {
        expect(canAddHold(holds, newHold, capacity)).toBe(
          canAddHoldByHourlyCount(holds, newHold, capacity),
        );
      },
    ),
    { numRuns: 1000 },
  );
});

test('a dog can arrive at the moment another leaves', () => {
  expect(canAddHold([buildHold('boarding', 0, 34)], buildHold('boarding', 34, 24), 1)).toBe(true);
});

test('a walker cannot hold two overlapping walks', () => {
  expect(canAddHold([buildHold('walk', 9, 2)], buildHold('walk', 10, 1), 5)).toBe(false);
});

test('a full home does not prevent a walk', () => {
  expect(canAddHold([buildHold('boarding', 0, 48)], buildHold('walk', 10, 1), 1)).toBe(true);
});
