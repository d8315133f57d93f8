import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { ACTIONS } from '.';

const buildText = (length) => 'ñ'.repeat(length);
const buildIds = (length) => Array.from({ length }, () => randomUUID());
const buildHome = (length) => ({
  text: buildText(length),
  lat: 19.4,
  lng: -99.15,
  borough: '09014',
});
const buildDogSizes = (length) => Array(length).fill('small');
const buildRates = (rateCents) => ({
  boarding: { small: rateCents, medium: rateCents, large: rateCents },
  daycare: null,
  walk: null,
});

test.each([
  ['accounts.createProfile', 'name', 80, 81, buildText],
  ['accounts.updateProfile', 'name', 80, 81, buildText],
  ['accounts.createProfile', 'home', 200, 201, buildHome],
  ['places.geocodeAddress', 'text', 200, 201, buildText],
  ['caregivers.saveBio', 'bio', 2000, 2001, buildText],
  ['caregivers.saveHome', 'photoUrls', 3, 2, buildIds],
  ['caregivers.saveHome', 'photoUrls', 12, 13, buildIds],
  ['caregivers.saveServices', 'rates', 10_00, 9_99, buildRates],
  ['caregivers.saveServices', 'rates', 20_000_00, 20_000_01, buildRates],
  ['caregivers.saveServices', 'maxDogs', 10, 11, Number],
  ['search.findCaregivers', 'dogSizes', 10, 11, buildDogSizes],
  ['search.findCaregivers', 'radiusKm', 15, 16, Number],
  ['search.compareCaregivers', 'caregiverIds', 3, 4, buildIds],
  ['bookings.request', 'dogIds', 10, 11, buildIds],
  ['bookings.decline', 'reason', 2000, 2001, buildText],
  ['bookings.cancel', 'reason', 2000, 2001, buildText],
  ['bookings.reportProblem', 'description', 2000, 2001, buildText],
  ['bookings.submitReview', 'comment', 2000, 2001, buildText],
  ['bookings.submitReview', 'stars', 1, 0, Number],
  ['bookings.submitReview', 'stars', 5, 6, Number],
  ['chat.reportThread', 'comment', 2000, 2001, buildText],
])('%s accepts %s at %i and refuses it at %i', (action, field, limit, pastLimit, buildValue) => {
  const schema = ACTIONS[action].input.shape[field];
  const isAccepted = (size) => schema.safeParse(buildValue(size)).success;

  expect([limit, pastLimit].map(isAccepted)).toEqual([true, false]);
});
