import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createOwner } from '../../../dev/factories/users';
import { DOG_SIZES } from '../../../domain/dog';
import { writeCaregiver } from '../../../functions/src/caregivers/store';
import { runTransaction } from '../../../functions/src/core/firestore';
import { readAllPages, searchByBruteForce } from '../../support/bruteForceSearch';
import { cityArbitrary, NOW, searchArbitrary } from '../../support/searchArbitraries';
import { createTestServer } from '../../support/server';

const OWNER_BOROUGH = '09014';

async function createRandomCity() {
  const server = createTestServer();
  server.clock.setTime(NOW);
  const [city] = fc.sample(cityArbitrary, 1);
  await runTransaction(server.db, async (transaction) => {
    for (const { user, ...caregiver } of city) {
      transaction.set(server.db.doc(`users/${user.id}`), user);
      writeCaregiver(server.context, transaction, caregiver, caregiver);
    }
  });
  const owner = await createOwner(server, { dogs: DOG_SIZES.map((size) => ({ size })) });
  return { city, owner };
}

function findAllResults(owner, search) {
  return readAllPages((cursor) => owner.call('search.findCaregivers', { ...search, cursor }));
}

function buildQuoteInput(owner, search, result) {
  const dogIds = owner.dogs.filter((dog) => search.dogSizes.includes(dog.size)).map(({ id }) => id);
  return { ...search.schedule, caregiverId: result.caregiver.caregiverId, dogIds };
}

test('search equals a brute-force filter and sort of the source documents', async () => {
  const { city, owner } = await createRandomCity();

  await fc.assert(
    fc.asyncProperty(searchArbitrary, async (search) => {
      expect(await findAllResults(owner, search)).toMatchObject(searchByBruteForce(city, search));
    }),
    { numRuns: 30 },
  );
});

test('the price of every result equals its quote', async () => {
  const { owner } = await createRandomCity();
  expect.hasAssertions();

  await fc.assert(
    fc.asyncProperty(searchArbitrary, async (search) => {
      // A walk is quoted only for the owner's own borough.
      const location = { ...search.location, borough: OWNER_BOROUGH };
      for (const result of await findAllResults(owner, { ...search, location })) {
        const quote = await owner.call('bookings.getQuote', buildQuoteInput(owner, search, result));
        expect(result.totalCents).toBe(quote.totalCents);
      }
    }),
    { numRuns: 15 },
  );
});

test('every boarding or daycare result can be requested at its price', async () => {
  const { owner } = await createRandomCity();
  const staySearchArbitrary = searchArbitrary.filter(({ schedule }) => schedule.service !== 'walk');
  expect.hasAssertions();

  await fc.assert(
    fc.asyncProperty(staySearchArbitrary, async (search) => {
      for (const result of await findAllResults(owner, search)) {
        const bookingId = randomUUID();
        const input = {
          ...buildQuoteInput(owner, search, result),
          bookingId,
          expectedTotalCents: result.totalCents,
        };
        await expect(owner.call('bookings.request', input)).resolves.toBeUndefined();
        // A dog may have only three overlapping requests.
        await owner.call('bookings.cancel', { bookingId, expectedRefundCents: 0, reason: '' });
      }
    }),
    { numRuns: 8 },
  );
});
