import { expect, test } from 'vitest';

import { ADDRESSES } from '../../../dev/factories/addresses';
import { createAccount, createUser } from '../../../dev/factories/users';
import { createTestServer } from '../../support/server';

test('an account with no profile yet can geocode', async () => {
  const account = await createAccount(createTestServer());
  const { places } = await account.call('places.geocodeAddress', { text: ' COL. ROMA NTE. ' });
  expect(places[0]).toMatchObject({ label: 'Roma Norte', borough: '09015' });
});

test('a point outside the service area has no location', async () => {
  const account = await createAccount(createTestServer());
  expect(await account.call('places.locatePoint', { lat: 20.67, lng: -103.35 })).toBeNull();
});

test.each([
  ['boroughMismatch', { borough: '09003' }],
  ['outsideServiceArea', { lat: 19.29, lng: -99.65 }],
])('a home address is refused with %s', async (code, override) => {
  const home = { ...ADDRESSES.narvarte, ...override };
  await expect(createUser(createTestServer(), { home })).rejects.toMatchObject({ code });
});
