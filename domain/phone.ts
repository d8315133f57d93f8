import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { normalizeLine } from './text';

const SEPARATORS = /[\s().\u2010-\u2015\u2212-]/g;
// Mexico retired the prefixes +52 1, 044, 045 and 01 in 2019, but contact lists still hold them.
const RETIRED_PREFIX = /^(?:(?:\+|00)?521|04[45]|01)(?=\d{10}$)/;

/** Parses a typed phone number, Mexican unless it has a country code. Returns E.164 or null. */
export function parsePhone(text: string): string | null {
  const dialString = normalizeLine(text).replace(SEPARATORS, '').replace(RETIRED_PREFIX, '+52');
  if (!/^\+?\d+$/.test(dialString)) return null;

  const phone = parsePhoneNumberFromString(dialString, 'MX');
  return phone?.isValid() ? phone.number : null;
}

export function isMexicanPhone(e164Phone: string): boolean {
  return e164Phone.startsWith('+52');
}

/** `55 1234 5678` for a Mexican number, and the international format for any other. */
export function formatPhone(e164Phone: string): string {
  const format = isMexicanPhone(e164Phone) ? 'NATIONAL' : 'INTERNATIONAL';
  return parsePhoneNumberFromString(e164Phone)?.format(format) ?? e164Phone;
}
