import { expect, test } from 'vitest';

import { markBestScores } from './comparison';

test.each([
  { name: 'the highest score', scores: [1, 3, 2], expected: [false, true, false] },
  { name: 'both of a tie for the highest', scores: [-5, -5, -9], expected: [true, true, false] },
  { name: 'nothing when all are equal', scores: [2, 2], expected: [false, false] },
  { name: 'nothing when only one is known', scores: [4, null], expected: [false, false] },
  { name: 'nothing when none is known', scores: [null, null], expected: [false, false] },
])('marks $name', ({ scores, expected }) => {
  expect(markBestScores(scores)).toEqual(expected);
});
