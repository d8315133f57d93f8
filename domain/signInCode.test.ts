import { expect, it } from 'vitest';

import { parseSignInCode } from './signInCode';

it.each([
  '012345',
  '012 345',
  '012-345',
  ' 0 1 2 3 4 5\n',
  '\u202a012345\u202c',
  'Tu código de Apapacho es 012345. Vence en 10 min. No lo compartas.',
])('finds the code in %j', (text) => expect(parseSignInCode(text)).toBe('012345'));

it.each(['', '12345', '1234567', '123a456'])('finds no code in %j', (text) =>
  expect(parseSignInCode(text)).toBeNull(),
);
