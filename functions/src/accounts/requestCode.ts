import { FieldValue } from 'firebase-admin/firestore';

import { parseSignInAddress } from '../../../domain/signInAddress';
import { SIGN_IN_LIMITS } from '../../../domain/signInCode';
import { runTransaction } from '../core/firestore';
import type { Handler } from '../core/handlers';
import { createCodeSender } from './codeSender';
import { consumeSendingQuota } from './sendingQuota';
import {
  assertCanSendCode,
  buildStoredCode,
  generateCode,
  getSignInRecordRef,
  pruneSignInRecord,
} from './signInRecord';

/** Never reads accounts, so neither the reply nor its timing shows whether the address has one. */
export const requestCode: Handler<'accounts.requestCode'> = async (context, input) => {
  const signInAddress = parseSignInAddress(input.address);
  const sendCode = createCodeSender(context, signInAddress);
  const recordRef = getSignInRecordRef(context.db, signInAddress.address);
  const now = context.clock.now();

  await runTransaction(context.db, async (transaction) => {
    const record = pruneSignInRecord((await transaction.get(recordRef)).data(), now);
    assertCanSendCode(record, now);
    transaction.set(recordRef, { ...record, sendTimes: [...record.sendTimes, now] });
  });

  const code = generateCode();
  try {
    await consumeSendingQuota(context, signInAddress.channel);
    await sendCode(code);
  } catch (error) {
    // An unsent code does not count against the address, and the previous code stays valid.
    await recordRef.update({ sendTimes: FieldValue.arrayRemove(now) });
    throw error;
  }

  await recordRef.update({ code: buildStoredCode(code, now) });
  return { ...signInAddress, resendAt: now + SIGN_IN_LIMITS.resendDelayMs };
};
