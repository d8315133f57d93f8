import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getAgeInMonths } from './dog';
import {
  buildDogFormSchema,
  EMPTY_DOG_FORM,
  parseBirthDate,
  parseWeightKg,
  pickChangedFields,
} from './dogForm';

const schema = buildDogFormSchema('2027-01-08');
const MINIMAL_INPUT = { ...EMPTY_DOG_FORM, name: 'Canela', size: 'small' };

describe('parseWeightKg', () => {
  it.each(['4,5', '4.5', '4.5 kg', ' 4,5KG ', '4.50 kilos', '4.500', '4.5 kgs.'])(
    'parses %j as 4.5',
    (text) => expect(parseWeightKg(text)).toBe(4.5),
  );

  it.each(['', '0', '-4', '120.5', '10 lb', '4 5', '4.5.6', '1e2', 'cuatro'])(
    'refuses %j',
    (text) => expect(parseWeightKg(text)).toBeNull(),
  );
});

describe('parseBirthDate', () => {
  it.each([
    '05/03/2022',
    '5/3/22',
    '5-3-2022',
    '05.03.2022',
    ' 5 / 3 / 2022 ',
    '05032022',
    '2022-03-05',
    '5 mar 2022',
    '5 de Marzo del 2022',
  ])('parses %j day first', (text) => expect(parseBirthDate(text)).toBe('2022-03-05'));

  it.each(['29/02/2023', '03/15/2022', '03/2022', '2022', '5/3/202', '5 ma 2022', '5/3/1022'])(
    'refuses %j',
    (text) => expect(parseBirthDate(text)).toBeNull(),
  );

  it('parses every date that the editor displays', () => {
    const dates = fc.date({ min: new Date('1990'), max: new Date('2099'), noInvalidDate: true });
    fc.assert(
      fc.property(dates, (date) => {
        const isoDate = date.toISOString().slice(0, 10);
        expect(parseBirthDate(isoDate.split('-').reverse().join('/'))).toBe(isoDate);
      }),
    );
  });
});

describe('buildDogFormSchema', () => {
  it('gives null for a blank weight and birth date', () => {
    const values = schema.parse({ ...MINIMAL_INPUT, weightKg: '  ' });
    expect(values).toMatchObject({ weightKg: null, birthDate: null });
  });

  it.each([
    ['birthDate', '09/01/2027', 'dateInFuture'],
    ['birthDate', 'ayer', 'dateInvalid'],
    ['weightKg', '500', 'weightInvalid'],
  ])('refuses %s=%j as %s', (fieldName, text, code) => {
    const { error } = schema.safeParse({ ...MINIMAL_INPUT, [fieldName]: text });
    expect(error?.issues).toMatchObject([{ path: [fieldName], params: { code } }]);
  });
});

describe('pickChangedFields', () => {
  it('returns only the edited fields', () => {
    const values = schema.parse(MINIMAL_INPUT);
    const dog = { ...values, id: 'dog', ownerId: 'owner', archived: false };
    expect(pickChangedFields(dog, { ...values, diet: 'Sin pollo' })).toEqual({ diet: 'Sin pollo' });
  });
});

describe('getAgeInMonths', () => {
  it.each([
    ['2026-01-08', 12],
    ['2026-01-09', 11],
    ['2026-12-31', 0],
  ])('gives a dog born on %s an age of %i on 2027-01-08', (birthDate, expectedMonths) => {
    expect(getAgeInMonths(birthDate, '2027-01-08')).toBe(expectedMonths);
  });
});
