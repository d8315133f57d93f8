import { expect, test } from 'vitest';

import { clusterResults } from './pins';

const buildResult = (caregiverId, lat) => ({ caregiver: { caregiverId, pin: { lat, lng: -99 } } });

const first = buildResult('first', 19.4);
const inNextCell = buildResult('inNextCell', 19.4036);
const inSameCell = buildResult('inSameCell', 19.4);
const results = [first, inNextCell, inSameCell];

test('zoomed in, only caregivers of one grid cell share a marker', () => {
  expect(clusterResults(results, 2)).toEqual([[first, inSameCell], [inNextCell]]);
});

test('zoomed out, neighboring cells share a marker too', () => {
  expect(clusterResults(results, 20)).toEqual([results]);
});
