import { createRequire } from 'node:module';
import path from 'node:path';

import { build } from 'esbuild';
import { afterAll, expect, test, vi } from 'vitest';

import { createBooking } from '../../dev/factories/bookings';
import { createCaregiver } from '../../dev/factories/caregivers';
import { createOwner } from '../../dev/factories/users';
import { getTestStack } from '../../dev/tools/stack';
import { WALLET_TOKENS } from '../../dev/walletTokens';
import { ACTIONS } from '../../domain/contract';
import { getCallableName } from '../../domain/contract/endpoint';
import { prepareFunctionsBundle } from '../../scripts/bundleFunctions';
import { ADDRESSES } from '../../dev/factories/addresses';
import { openTestServer } from '../support/server';

const server = openTestServer();
afterAll(server.close);
vi.stubEnv('GCLOUD_PROJECT', server.projectId);
vi.stubEnv('SMTP_URL', '');

const bundleDirectory = path.join(getTestStack().stateDirectory, 'production-functions');
await build(await prepareFunctionsBundle('functions/src/index.ts', bundleDirectory));
const productionFunctions = createRequire(import.meta.url)(bundleDirectory);

const owner = await createOwner(server);

async function callProduction(action, input) {
  const request = { data: { action, input }, auth: { uid: owner.id } };
  return (await productionFunctions[getCallableName(action)].run(request)).output;
}

test('exports a callable for every action', () => {
  const callableNames = Object.keys(ACTIONS).map(getCallableName);
  expect(Object.keys(productionFunctions)).toEqual(expect.arrayContaining(callableNames));
});

test.each(['places', 'search'])('gives %s the memory that its index needs', (callableName) => {
  expect(productionFunctions[callableName].__endpoint.availableMemoryMb).toBe(1024);
});

test('reports every vendor feature as unavailable', async () => {
  expect(await callProduction('accounts.getCapabilities', {})).toEqual({
    email: false,
    sms: false,
    payments: false,
    media: false,
    notifications: false,
  });
});

test.each([
  ['ana@example.com', 'emailUnavailable'],
  ['55 1234 5678', 'smsUnavailable'],
])('refuses to send a code to %s', async (address, expectedCode) => {
  await expect(callProduction('accounts.requestCode', { address })).rejects.toThrow(expectedCode);
});

test('refuses a payment', async () => {
  const caregiver = await createCaregiver(server);
  const booking = await createBooking(server, { owner, caregiver, status: 'accepted' });
  const input = { bookingId: booking.id, walletToken: WALLET_TOKENS.approve };

  await expect(callProduction('bookings.pay', input)).rejects.toThrow('paymentsUnavailable');
});

test('refuses a photo', async () => {
  const input = {
    name: 'Ana López',
    phone: '5512345678',
    home: ADDRESSES.narvarte,
    photoUrl: 'https://media.example/photo.jpg',
  };

  await expect(callProduction('accounts.updateProfile', input)).rejects.toThrow('mediaUnavailable');
});
