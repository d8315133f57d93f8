import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { serverTimestamp } from 'firebase/firestore';
import { afterAll, expect, test } from 'vitest';

import { buildFavoriteId } from '../../domain/search/favorite';
import { blockUser } from '../support/chat';
import { populateMarketplace } from '../support/marketplace';
import { openRulesEnvironment } from '../support/rules';

const { server, connectClient, close } = await openRulesEnvironment();
afterAll(close);

const { owner, caregiver, operator, stranger, booking, threadId } =
  await populateMarketplace(server);
await caregiver.call('bookings.end', { bookingId: booking.id, endedAt: null });
await owner.call('bookings.submitReview', { bookingId: booking.id, stars: 5, comment: '' });
await server.db.doc(`openBookingIndexes/${owner.id}`).set({ entries: [] });
await server.db.collection('pendingDeletions').add({ userId: randomUUID() });
const favorite = { ownerId: owner.id, caregiverId: caregiver.id };
await server.db.doc(`favorites/${buildFavoriteId(favorite)}`).set(favorite);
await blockUser(server, owner.id, stranger.id);

const CLIENTS = {
  signedOut: connectClient(null),
  tokenWithoutAccount: connectClient(randomUUID()),
  stranger: connectClient(stranger.id),
  owner: connectClient(owner.id),
  caregiver: connectClient(caregiver.id),
  operator: connectClient(operator.id),
};

const OWNER = ['owner'];
const OPERATOR = ['operator'];
const PARTIES = ['owner', 'caregiver'];
const OWNER_AND_OPERATOR = ['owner', 'operator'];
const CAREGIVER_AND_OPERATOR = ['caregiver', 'operator'];
const PARTIES_AND_OPERATOR = ['owner', 'caregiver', 'operator'];

const BY_OWNER = [['ownerId', '==', owner.id]];
const buildParticipantFilters = (userId) => [['participantIds', 'array-contains', userId]];
const buildPartyFilters = (userId) => [
  [userId === owner.id ? 'ownerId' : 'caregiverId', '==', userId],
];

/** By collection: the filters that select a sample document, and who is allowed each operation. */
const ACCESS_TABLE = {
  accounts: { filters: [['id', '==', owner.id]], get: OWNER },
  users: { filters: [['id', '==', owner.id]], get: OWNER_AND_OPERATOR },
  dogs: { filters: BY_OWNER, get: OWNER, list: OWNER, create: OWNER, update: OWNER },
  favorites: { filters: BY_OWNER, list: OWNER, create: OWNER, update: OWNER, delete: OWNER },
  blocks: { filters: [], get: OWNER, create: OWNER, update: OWNER },
  incomingBlocks: { filters: [] },
  caregiverProfiles: {
    filters: [['userId', '==', caregiver.id]],
    get: CAREGIVER_AND_OPERATOR,
    list: OPERATOR,
  },
  verifications: {
    filters: [['userId', '==', caregiver.id]],
    get: CAREGIVER_AND_OPERATOR,
    list: OPERATOR,
  },
  rates: { filters: [['caregiverId', '==', caregiver.id]], get: CAREGIVER_AND_OPERATOR },
  availability: { filters: [['caregiverId', '==', caregiver.id]], get: CAREGIVER_AND_OPERATOR },
  bookings: { filters: buildPartyFilters, get: PARTIES_AND_OPERATOR, list: PARTIES_AND_OPERATOR },
  careCards: { filters: buildParticipantFilters, get: PARTIES_AND_OPERATOR },
  payments: { filters: BY_OWNER, get: OWNER_AND_OPERATOR, list: OWNER_AND_OPERATOR },
  reviews: { filters: [['authorId', '==', owner.id]], get: PARTIES_AND_OPERATOR },
  threads: { filters: buildParticipantFilters, get: PARTIES, list: PARTIES },
  messages: {
    filters: [
      ['threadId', '==', threadId],
      ['senderId', '==', owner.id],
    ],
    descendingField: 'sentAt',
    list: PARTIES,
    create: OWNER,
  },
  trails: { filters: buildParticipantFilters, get: PARTIES_AND_OPERATOR },
  locationPoints: { filters: [['bookingId', '==', booking.id]], list: PARTIES_AND_OPERATOR },
  photos: { filters: buildParticipantFilters, list: PARTIES_AND_OPERATOR },
  serviceNotes: { filters: buildParticipantFilters, list: PARTIES_AND_OPERATOR },
  incidents: { filters: [['reporterId', '==', owner.id]], get: OPERATOR, list: OWNER_AND_OPERATOR },
  chatExcerpts: { filters: [], get: OPERATOR },
  auditLog: { filters: [], list: OPERATOR },
  openBookingIndexes: { filters: [] },
  searchIndex: { filters: [] },
  signInCodes: { filters: [] },
  signInQuotas: { filters: [] },
  pendingDeletions: { filters: [] },
  threadQuotas: { filters: [] },
};

function buildQuery(db, collectionName, participantId) {
  const { filters, descendingField } = ACCESS_TABLE[collectionName];
  const conditions = typeof filters === 'function' ? filters(participantId) : filters;
  const collection = db.collection(collectionName);
  const baseQuery = descendingField ? collection.orderBy(descendingField, 'desc') : collection;
  return conditions.reduce((query, condition) => query.where(...condition), baseQuery).limit(1);
}

/** Returns data that a client could send: a stored message's `sentAt` is an Admin SDK timestamp. */
function toClientData(sample) {
  const data = sample.data();
  return 'sentAt' in data ? { ...data, sentAt: serverTimestamp() } : data;
}

const OPERATIONS = {
  get: (client, sample) => client.doc(sample.ref.path).get({ source: 'server' }),
  list(client, sample) {
    const participantId = client === CLIENTS.caregiver ? caregiver.id : owner.id;
    return buildQuery(client, sample.ref.parent.id, participantId).get({ source: 'server' });
  },
  async create(client, sample) {
    await sample.ref.delete();
    await client.doc(sample.ref.path).set(toClientData(sample));
  },
  update: (client, sample) => client.doc(sample.ref.path).set(toClientData(sample)),
  delete: (client, sample) => client.doc(sample.ref.path).delete(),
};

async function listAllowedCallers(runOperation, sample) {
  const allowedCallers = [];
  for (const [caller, client] of Object.entries(CLIENTS)) {
    try {
      await runOperation(client, sample);
      allowedCallers.push(caller);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
    await sample.ref.set(sample.data());
  }
  return allowedCallers;
}

test('the table has every collection that is stored or has a rule', async () => {
  const storedNames = (await server.db.listCollections()).map((collection) => collection.id);
  const ruleMatches = readFileSync('firestore.rules', 'utf8').matchAll(/match \/(\w+)\/\{\w+\} /g);
  const ruleNames = [...ruleMatches].map(([, name]) => name);

  expect(new Set(Object.keys(ACCESS_TABLE))).toEqual(new Set([...storedNames, ...ruleNames]));
});

const CASES = Object.keys(ACCESS_TABLE).flatMap((collectionName) =>
  Object.keys(OPERATIONS).map((operation) => [collectionName, operation]),
);

test.each(CASES)('%s allows %s to the listed callers alone', async (collectionName, operation) => {
  const [sample] = (await buildQuery(server.db, collectionName, owner.id).get()).docs;
  const expectedCallers = ACCESS_TABLE[collectionName][operation] ?? [];

  expect(await listAllowedCallers(OPERATIONS[operation], sample)).toEqual(expectedCallers);
});
