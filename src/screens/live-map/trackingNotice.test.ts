import { expect, it } from 'vitest';

import { selectTrackingNotice } from './trackingNotice';

const LIVE_WALK = { service: 'walk', mode: 'background', isStale: false, isDisconnected: false };

it.each([
  [{}, null],
  [{ isDisconnected: true }, null],
  [{ isStale: true }, 'staleWalk'],
  [{ isStale: true, isDisconnected: true }, 'staleDisconnected'],
  [{ mode: 'foreground' }, 'limited'],
  [{ mode: 'foreground', isStale: true }, 'staleLimited'],
  [{ mode: 'unavailable', isStale: true }, 'unavailable'],
  [{ service: 'boarding', mode: 'foreground' }, null],
  [{ service: 'boarding', mode: 'foreground', isStale: true }, 'staleStay'],
  [{ service: 'boarding', mode: 'unavailable', isStale: true }, 'unavailable'],
])('selectTrackingNotice with %j returns %s', (overrides, expectedKind) => {
  expect(selectTrackingNotice({ ...LIVE_WALK, ...overrides })).toBe(expectedKind);
});
