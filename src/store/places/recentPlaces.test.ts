import { expect, test } from 'vitest';

import { sessionEnded } from '../session';
import { placeSearched, recentPlacesSlice } from './recentPlaces';

const searchPlace = (label) => placeSearched({ label, lat: 19.4, lng: -99.16, borough: '09015' });

function listLabelsAfter(actions) {
  return actions.reduce(recentPlacesSlice.reducer, undefined).locations.map(({ label }) => label);
}

test('keeps the five newest places', () => {
  expect(listLabelsAfter([...'ABCDEF'].map(searchPlace))).toEqual([...'FEDCB']);
});

test('a repeated place moves to the top', () => {
  expect(listLabelsAfter([...'ABA'].map(searchPlace))).toEqual(['A', 'B']);
});

test('signing out clears the list', () => {
  expect(listLabelsAfter([searchPlace('A'), sessionEnded()])).toEqual([]);
});
