import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { ACTIONS } from '../../../domain/contract';
import { getErrorCode } from '../../../domain/errors';
import { setOperatorRole } from '../../../functions/src/accounts/operatorRole';
import { createOperator } from '../../../dev/factories/users';
import { populateMarketplace } from '../../support/marketplace';
import { openTestServer } from '../../support/server';
import { buildActionTable } from './actionTable';

// Another user's booking, thread or dog is reported as not found.
const ACCESS_ERROR_CODES = [
  'unauthenticated',
  'accountMissing',
  'profileRequired',
  'forbidden',
  'notFound',
  'dogNotFound',
];

const server = openTestServer();
afterAll(server.close);

const marketplace = await populateMarketplace(server);
const CALLER_IDS = {
  owner: marketplace.owner.id,
  caregiver: marketplace.caregiver.id,
  operator: marketplace.operator.id,
  stranger: marketplace.stranger.id,
  tokenWithoutAccount: randomUUID(),
  signedOut: null,
};
const ACTION_NAMES = Object.keys(buildActionTable(marketplace, null));

/** An admitted caller may still be refused for the state of things, such as a booking's status. */
async function isAdmitted(action, callerId) {
  const [, input] = buildActionTable(marketplace, callerId)[action];
  try {
    await server.callAction(callerId, action, input);
    return true;
  } catch (error) {
    if (['internal', 'invalidInput'].includes(getErrorCode(error))) throw error;
    return !ACCESS_ERROR_CODES.includes(error.code);
  }
}

test('the table has every action', () => {
  expect(new Set(ACTION_NAMES)).toEqual(new Set(Object.keys(ACTIONS)));
});

test.each(ACTION_NAMES.filter((action) => action.startsWith('admin.')))(
  '%s refuses an operator who has just been revoked',
  async (action) => {
    const operator = await createOperator(server);
    await setOperatorRole(server.context, operator.id, false);
    const [, input] = buildActionTable(marketplace, operator.id)[action];

    await expect(operator.call(action, input)).rejects.toMatchObject({ code: 'forbidden' });
  },
);

test.each(ACTION_NAMES)('%s admits the listed callers alone', async (action) => {
  const admittedCallers = [];
  for (const [caller, callerId] of Object.entries(CALLER_IDS)) {
    if (await isAdmitted(action, callerId)) admittedCallers.push(caller);
  }

  const [expectedCallers] = buildActionTable(marketplace, null)[action];
  expect(admittedCallers).toEqual(expectedCallers);
});
