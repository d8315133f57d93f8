import { expect, test } from 'vitest';

import { groupByPin, MAX_PINNED_RESULTS } from './pins';

const buildResult = (caregiverId, lat) => ({ caregiver: { caregiverId, pin: { lat, lng: -99 } } });

test('caregivers of one grid cell share a pin, in result order', () => {
  const [first, second, third] = [
    buildResult('a', 19.1),
    buildResult('b', 19.2),
    buildResult('c', 19.1),
  ];

  expect(groupByPin([first, second, third])).toEqual([[first, third], [second]]);
});

test('the number of pins is capped', () => {
  const results = Array.from({ length: 80 }, (_, index) => buildResult(String(index), index));

  expect(groupByPin(results)).toHaveLength(MAX_PINNED_RESULTS);
});
