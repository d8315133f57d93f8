import { expect, test } from 'vitest';

import { ADDRESSES } from '../../../dev/factories/addresses';
import { DAY_MS } from '../../../domain/time';
import { collectOutcomes, createScenario } from '../../support/bookings';

function submitReview(author, bookingId, stars = 5) {
  return author.call('bookings.submitReview', { bookingId, stars, comment: '' });
}

test('ten simultaneous copies of a review count once, in search too', async () => {
  const { owner, createBooking } = await createScenario();
  const bookingId = await createBooking('completed');

  const outcomes = await collectOutcomes(
    Array.from({ length: 10 }, () => submitReview(owner, bookingId, 4)),
  );

  expect(outcomes.toSorted()).toEqual([...Array(9).fill('alreadyReviewed'), 'ok']);
  expect(await owner.call('search.listNearby', { location: ADDRESSES.narvarte })).toMatchObject([
    { caregiver: { ratingAvg: 4, ratingCount: 1 } },
  ]);
});

test("caregivers' reviews average into the owner's rating on the next request", async () => {
  const { caregiver, createBooking, readBooking } = await createScenario();
  await submitReview(caregiver, await createBooking('completed'), 5);
  await submitReview(caregiver, await createBooking('completed'), 2);

  const { ownerRating } = await readBooking(await createBooking('requested'));

  expect(ownerRating).toMatchObject({ ratingAvg: 3.5, ratingCount: 2 });
});

test('a review is refused before completion', async () => {
  const { owner, createBooking } = await createScenario();
  const bookingId = await createBooking('active');

  await expect(submitReview(owner, bookingId)).rejects.toMatchObject({ code: 'statusConflict' });
});

test('a review is accepted after an automatic completion that the sweep has not recorded', async () => {
  const { owner, clock, createBooking, readCollection } = await createScenario();
  const bookingId = await createBooking('active');
  clock.advanceTime(3 * DAY_MS);

  await submitReview(owner, bookingId);

  expect(await readCollection('reviews')).toMatchObject([{ authorName: 'Ana L.', comment: null }]);
});

test("a public review holds neither its booking's id nor its author's", async () => {
  const { owner, caregiver, createBooking } = await createScenario();
  const bookingId = await createBooking('completed');
  await submitReview(owner, bookingId);

  const page = await owner.call('caregivers.listReviews', {
    caregiverId: caregiver.id,
    cursor: null,
  });

  expect(page.items).toMatchObject([{ authorName: 'Ana L.' }]);
  expect(JSON.stringify(page)).not.toMatch(new RegExp(`${bookingId}|${owner.id}`));
});

test('reviews are open until exactly 14 days after completion', async () => {
  const { owner, caregiver, clock, createBooking } = await createScenario();
  const bookingId = await createBooking('completed');

  clock.advanceTime(14 * DAY_MS);
  await expect(submitReview(owner, bookingId)).resolves.toBeUndefined();
  clock.advanceTime(1);
  await expect(submitReview(caregiver, bookingId)).rejects.toMatchObject({
    code: 'feedbackWindowClosed',
  });
});

test('a review of a deleted account does not recreate its documents', async () => {
  const { owner, caregiver, clock, ...scenario } = await createScenario();
  const bookingId = await scenario.createBooking('active');
  clock.advanceTime(5 * DAY_MS);
  await scenario.runSweeps();
  await caregiver.call('accounts.deleteAccount', {});

  await submitReview(owner, bookingId);

  expect(await scenario.readCollection('caregiverProfiles')).toEqual([]);
});

test('a comment about a deleted user is not stored', async () => {
  const { owner, caregiver, clock, createBooking, readCollection } = await createScenario();
  const bookingId = await createBooking('active');
  clock.advanceTime(2 * DAY_MS);
  await caregiver.call('bookings.end', { bookingId, endedAt: null });
  await owner.call('accounts.deleteAccount', {});

  await caregiver.call('bookings.submitReview', { bookingId, stars: 5, comment: 'Gracias, Ana' });

  expect(await readCollection('reviews')).toMatchObject([{ stars: 5, comment: null }]);
});
