import { foldText } from './text';

/** An integer amount of Mexican centavos. */
export type Cents = number;

const CURRENCY_PREFIX = /^(mxn|mx)? ?\$? ?/;
const CURRENCY_SUFFIX = / ?\$? ?(pesos?( mexicanos)?)? ?(mxn|mx|m\.? ?n\.?)?$/;

// `1.200` matches none of these: it could be one peso or twelve hundred.
const AMOUNT_FORMATS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/, // 1200, 350.50, 350,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,200.50
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d{1,2}))?$/, // 1 200,50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.200,50
];

/** Parses a typed amount of pesos. Returns null if `text` is not exactly one unambiguous amount. */
export function parsePesos(text: string): Cents | null {
  const amount = foldText(text).replace(CURRENCY_PREFIX, '').replace(CURRENCY_SUFFIX, '');
  const match = AMOUNT_FORMATS.map((format) => format.exec(amount)).find(Boolean);
  if (!match) return null;

  const [, integerPart = '', fractionPart = ''] = match;
  const cents = Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? cents : null;
}

/** Returns an integer `percent` of `amountCents`, rounded half up. */
export function calculatePercentage(amountCents: Cents, percent: number): Cents {
  return Math.floor((amountCents * percent + 50) / 100);
}

export function sumCents(amounts: readonly Cents[]): Cents {
  return amounts.reduce((total, amount) => total + amount, 0);
}
