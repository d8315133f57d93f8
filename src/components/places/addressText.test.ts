import { expect, test } from 'vitest';

import { completeAddressText } from './addressText';

test.each([
  ['narv', 'Narvarte Poniente'],
  ['uxmal 350', 'Uxmal 350, Narvarte Poniente'],
  ['', 'Roma Norte'],
])('"%s" is completed to %s', (typedText, label) => {
  expect(completeAddressText(typedText, label)).toBe(label);
});

test.each([
  ['Dakota 95, Nápoles', 'Nápoles'],
  ['Uxmal 350 int. 3', 'Uxmal 350, Narvarte Poniente'],
  ['Uxmal 350-P', 'Uxmal 350, Narvarte Poniente'],
  ['Calle 5 5', 'Calle 5, Espartaco'],
])('"%s" is kept, since %s lacks a part of it', (typedText, label) => {
  expect(completeAddressText(typedText, label)).toBe(typedText);
});
