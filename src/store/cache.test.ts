import { expect, test } from 'vitest';

import { cacheEntrySaved, cacheSlice, MAX_CACHE_CHARACTERS } from './cache';
import { sessionEnded } from './session';

function buildSaveAction(key, updatedAt, fractionOfCap) {
  return cacheEntrySaved({
    key,
    updatedAt,
    data: 'x'.repeat(MAX_CACHE_CHARACTERS * fractionOfCap),
  });
}

function getKeysAfter(actions) {
  return Object.keys(actions.reduce(cacheSlice.reducer, undefined).entries);
}

test('evicts the oldest entry when the cap is exceeded', () => {
  const actions = ['first', 'second', 'third'].map((key, index) =>
    buildSaveAction(key, index, 0.4),
  );
  expect(getKeysAfter(actions)).toEqual(['second', 'third']);
});

test('keeps the profile even when it is the oldest entry', () => {
  const actions = ['users/ana', 'second', 'third'].map((key, index) =>
    buildSaveAction(key, index, 0.4),
  );
  expect(getKeysAfter(actions)).toEqual(['users/ana', 'third']);
});

test('an entry larger than the cap evicts no other', () => {
  expect(
    getKeysAfter([buildSaveAction('small', 1, 0.1), buildSaveAction('oversized', 2, 2)]),
  ).toEqual(['small']);
});

test('is emptied when the session ends', () => {
  expect(getKeysAfter([buildSaveAction('dogs', 1, 0.1), sessionEnded()])).toEqual([]);
});
