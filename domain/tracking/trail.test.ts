import { expect, it } from 'vitest';

import { MINUTE_MS } from '../time';
import { getFreshness } from './trail';

const POINT = { lat: 19.41, lng: -99.17, accuracyM: 8, recordedAt: 10 * MINUTE_MS };

it.each([
  ['waiting', 'before the first point', null, 5 * MINUTE_MS - 1],
  ['stale', 'after 5 minutes with no first point', null, 5 * MINUTE_MS],
  ['live', 'until the last point is 5 minutes old', POINT, 15 * MINUTE_MS - 1],
  ['stale', 'once the last point is 5 minutes old', POINT, 15 * MINUTE_MS],
])('getFreshness is %s %s', (expected, _name, lastPoint, now) => {
  expect(getFreshness(lastPoint, 0, now)).toBe(expected);
});
