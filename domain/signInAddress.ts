import * as z from 'zod';

import { AppError } from './errors';
import { isMexicanPhone, parsePhone } from './phone';
import { normalizeLine } from './text';
import type { Account } from './user';

export type SignInAddress = Pick<Account, 'channel' | 'address'>;

const emailSchema = z.email().max(254);

/** Normalizes a typed e-mail address or phone number. Throws an `AppError` that names the cause. */
export function parseSignInAddress(text: string): SignInAddress {
  const line = normalizeLine(text).toLowerCase();

  if (/[@a-z]/.test(line)) {
    if (!emailSchema.safeParse(line).success) throw new AppError('signInEmailInvalid');
    return { channel: 'email', address: line };
  }

  const phone = parsePhone(line);
  if (!phone) throw new AppError('signInPhoneInvalid');
  if (!isMexicanPhone(phone)) throw new AppError('smsCountryUnsupported');
  return { channel: 'sms', address: phone };
}
