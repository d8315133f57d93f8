import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';

import { parseSignInAddress } from '../domain/signInAddress';
import { findAccountByAddress } from '../functions/src/accounts/accountLookup';
import { setOperatorRole } from '../functions/src/accounts/operatorRole';
import { DEFAULT_ADAPTERS } from '../functions/src/adapters/defaultAdapters';
import { createServerContext } from '../functions/src/core/context';
import { readDocument } from '../functions/src/core/firestore';

const USAGE = 'Usage: npm run operator -- <grant|revoke> <e-mail or phone> --project <project id>';

function parseArguments() {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  // An unquoted phone number arrives as several arguments.
  const [command, ...addressParts] = positionals;
  const isKnownCommand = command === 'grant' || command === 'revoke';
  if (!isKnownCommand || addressParts.length === 0 || !values.project) throw new Error(USAGE);

  const { address } = parseSignInAddress(addressParts.join(' '));
  return { isGrant: command === 'grant', address, projectId: values.project };
}

async function main(): Promise<void> {
  const { isGrant, address, projectId } = parseArguments();
  const context = createServerContext(initializeApp({ projectId }), DEFAULT_ADAPTERS);

  const account = await findAccountByAddress(context.db, address);
  const user = account && (await readDocument(context.db, 'users', account.id));
  if (!user) {
    throw new Error(
      `No profile for address=${address} in project=${projectId}. Sign in and create one first.`,
    );
  }

  await setOperatorRole(context, user.id, isGrant);
  console.log(`Operator role ${isGrant ? 'granted to' : 'revoked from'} ${user.name} (${address})`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
