import { expect, test } from 'vitest';

import { addressLineSchema, nameSchema, noteSchema } from './fields';

const TEXT_LIMITS = [
  ['name', 80, nameSchema],
  ['address', 200, addressLineSchema],
  ['note', 2000, noteSchema],
];

test.each(TEXT_LIMITS)('a %s takes at most %i characters', (_field, maxLength, schema) => {
  const isAccepted = (length) => schema.safeParse('ñ'.repeat(length)).success;
  expect([maxLength, maxLength + 1].map(isAccepted)).toEqual([true, false]);
});

test.each(TEXT_LIMITS)(
  'a %s keeps whole emoji and drops cut ones',
  (_field, _maxLength, schema) => {
    expect(schema.parse('Luna 🐶\ud83d')).toBe('Luna 🐶');
  },
);

test('a name is stored with composed accents and single spaces', () => {
  expect(nameSchema.parse('  Jose\u0301\u00a0 Peña\n')).toBe('José Peña');
});
