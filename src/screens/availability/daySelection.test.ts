import { expect, test } from 'vitest';

import { addRangeEndpoint, INITIAL_SELECTIONS, listSelectedDays } from './daySelection';

const TODAY = '2030-01-31';

function selectRange(...tappedDays) {
  return listSelectedDays(tappedDays.reduce(addRangeEndpoint, INITIAL_SELECTIONS.range), TODAY);
}

test('selects a range that is tapped from its last day to its first', () => {
  expect(selectRange('2030-02-02', '2030-01-31')).toEqual([
    '2030-01-31',
    '2030-02-01',
    '2030-02-02',
  ]);
});

test('starts a new range on the third tap', () => {
  expect(selectRange('2030-02-01', '2030-02-03', '2030-02-10')).toEqual(['2030-02-10']);
});

test('omits the days of a range that have passed since they were tapped', () => {
  expect(selectRange('2030-01-30', '2030-01-31')).toEqual([TODAY]);
});

test('selects weekdays up to the end of a shorter month', () => {
  const thursdays = { mode: 'weekdays', weekdayIndexes: [3], monthCount: 1 };
  expect(listSelectedDays(thursdays, TODAY)).toEqual([
    TODAY,
    '2030-02-07',
    '2030-02-14',
    '2030-02-21',
    '2030-02-28',
  ]);
});
