import fc from 'fast-check';
import { expect, test } from 'vitest';

import { calculatePercentage, parsePesos } from './money';

test.each([
  ['$1,200', 120000],
  ['1200 MXN', 120000],
  ['350.50', 35050],
  ['350,50', 35050],
  ['350.5', 35050],
  ['350.', 35000],
  [' $ 1,200.50 M.N. ', 120050],
  ['MX$1 200', 120000],
  ['MXN 1\u00a0200,50', 120050],
  ['1.200,50', 120050],
  ['400 pesos', 40000],
  ['400$', 40000],
  ['＄３５０', 35000],
  ['19.99', 1999],
  ['0', 0],
])('parsePesos reads %j as %i centavos', (text, expectedCents) => {
  expect(parsePesos(text)).toBe(expectedCents);
});

test.each([
  '',
  '$',
  'gratis',
  '-350',
  '1.200',
  '350.505',
  '1,20,0',
  '300-400',
  '1e3',
  '20 USD',
  '9'.repeat(20),
])('parsePesos rejects %j', (text) => {
  expect(parsePesos(text)).toBeNull();
});

test('parsePesos reads back any amount formatted for Mexico', () => {
  const currency = new Intl.NumberFormat('es-MX', { style: 'currency', currency: 'MXN' });
  fc.assert(
    fc.property(fc.nat(), (cents) => {
      expect(parsePesos(currency.format(cents / 100))).toBe(cents);
    }),
  );
});

test.each([
  [1005, 10, 101],
  [1004, 10, 100],
  [313501, 50, 156751],
])('calculatePercentage of %i at %i%% rounds half up to %i', (cents, percent, expectedCents) => {
  expect(calculatePercentage(cents, percent)).toBe(expectedCents);
});
