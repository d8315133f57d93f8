import { normalizeLine } from './text';
import { MINUTE_MS, SECOND_MS } from './time';

export const SIGN_IN_CODE_LENGTH = 6;

/** Limits for one e-mail address or phone number. */
export const SIGN_IN_LIMITS = {
  codeLifetimeMs: 10 * MINUTE_MS,
  resendDelayMs: 30 * SECOND_MS,
  attemptsPerCode: 5,
  codesPerHour: 5,
  failedAttemptsPerDay: 20,
} as const;

const DIGIT_SEPARATORS = /(\d)[ .-](?=\d)/g;

/** Finds the code in typed or pasted text, such as `123 456` or the whole message. */
export function parseSignInCode(text: string): string | null {
  const digitRuns = normalizeLine(text).replace(DIGIT_SEPARATORS, '$1').match(/\d+/g);
  return digitRuns?.find((digits) => digits.length === SIGN_IN_CODE_LENGTH) ?? null;
}
