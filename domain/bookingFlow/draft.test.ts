import { describe, expect, test } from 'vitest';

import { isCaregiverDayOpen, listSelectedDogs, selectOfferedService } from './draft';
import { DEFAULT_SELECTIONS } from './selection';

const CANELA = { id: 'canela' };
const MAX = { id: 'max' };

const WALKER = {
  rates: { boarding: null, daycare: null, walk: { small: 100_00, medium: 110_00, large: 120_00 } },
  openStayDays: ['2027-01-15'],
  closedDays: ['2027-01-16'],
};

describe('listSelectedDogs', () => {
  test('selects an only dog', () => {
    expect(listSelectedDogs([CANELA], [])).toEqual([CANELA]);
  });

  test('selects none of several dogs by default', () => {
    expect(listSelectedDogs([CANELA, MAX], [])).toEqual([]);
  });

  test('ignores the id of an archived dog', () => {
    expect(listSelectedDogs([CANELA, MAX], ['archived', 'max'])).toEqual([MAX]);
  });
});

test('selectOfferedService replaces a service that the caregiver does not offer', () => {
  expect(selectOfferedService(DEFAULT_SELECTIONS.boarding, WALKER).service).toBe('walk');
});

test.each([
  ['boarding', '2027-01-15', true],
  ['boarding', '2027-01-17', false],
  ['walk', '2027-01-16', false],
  ['walk', '2027-01-17', true],
])('isCaregiverDayOpen for %s on %s is %s', (service, day, expected) => {
  expect(isCaregiverDayOpen(WALKER, service, day)).toBe(expected);
});
