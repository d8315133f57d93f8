import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '../../../domain/errors';
import { parseSignInAddress, type SignInAddress } from '../../../domain/signInAddress';
import { parseSignInCode } from '../../../domain/signInCode';
import type { Account } from '../../../domain/user';
import type { ServerContext } from '../core/context';
import { getDocumentRef, runTransaction } from '../core/firestore';
import type { Handler } from '../core/handlers';
import { findAccountByAddress } from './accountLookup';
import {
  assertNotLocked,
  getSignInRecordRef,
  isMatchingCode,
  pruneSignInRecord,
} from './signInRecord';

type AttemptResult = { account: Account } | { account: null; remainingAttempts: number };

async function findOrCreateAccount(
  { db, clock }: ServerContext,
  transaction: Transaction,
  signInAddress: SignInAddress,
): Promise<Account> {
  // The query needs no lock: consuming the code already serializes the sign-ins of one address.
  const existingAccount = await findAccountByAddress(db, signInAddress.address);
  if (existingAccount) return existingAccount;

  const account = { id: randomUUID(), ...signInAddress, createdAt: clock.now() };
  transaction.create(getDocumentRef(db, 'accounts', account.id), account);
  return account;
}

/** Returns a wrong guess instead of throwing, which would roll back the count of attempts. */
function attemptCode(
  context: ServerContext,
  signInAddress: SignInAddress,
  code: string,
): Promise<AttemptResult> {
  const recordRef = getSignInRecordRef(context.db, signInAddress.address);

  return runTransaction<AttemptResult>(context.db, async (transaction) => {
    const now = context.clock.now();
    const record = pruneSignInRecord((await transaction.get(recordRef)).data(), now);
    assertNotLocked(record, now);
    if (!record.code) throw new AppError('codeExpired');
    if (record.code.remainingAttempts === 0) throw new AppError('codeAttemptsExhausted');

    if (isMatchingCode(code, record.code)) {
      const account = await findOrCreateAccount(context, transaction, signInAddress);
      transaction.set(recordRef, { ...record, code: null });
      return { account };
    }

    const remainingAttempts = record.code.remainingAttempts - 1;
    transaction.set(recordRef, {
      ...record,
      code: { ...record.code, remainingAttempts },
      failureTimes: [...record.failureTimes, now],
    });
    return { account: null, remainingAttempts };
  });
}

export const verifyCode: Handler<'accounts.verifyCode'> = async (context, input) => {
  const signInAddress = parseSignInAddress(input.address);
  const code = parseSignInCode(input.code);
  if (!code) throw new AppError('codeMalformed');

  const result = await attemptCode(context, signInAddress, code);
  if (!result.account) {
    const { remainingAttempts } = result;
    if (remainingAttempts === 0) throw new AppError('codeAttemptsExhausted');
    throw new AppError('codeIncorrect', { remainingAttempts });
  }

  const userId = result.account.id;
  return { userId, customToken: await context.auth.createCustomToken(userId) };
};
