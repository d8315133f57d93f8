import { describe, expect, it } from 'vitest';

import { getDefaultOperator } from '../../dev/factories/caregivers';
import { createService } from '../../dev/walk/createService';
import { recordWalk } from '../../dev/walk/recordWalk';
import { HOUR_MS } from '../../domain/time';
import { createRulesEnvironment } from '../support/rules';

const POINT_COLLECTIONS = ['trails', 'locationPoints'];
const FEED_TIME_FIELDS = { photos: 'takenAt', serviceNotes: 'notedAt' };
const FEED_COLLECTIONS = Object.keys(FEED_TIME_FIELDS);
const ALL_COLLECTIONS = [...POINT_COLLECTIONS, ...FEED_COLLECTIONS];

/** Creates a service of one hour with points, photos and notes. It is active unless `hoursSinceEnd` is given. */
async function setUpService(service, hoursSinceEnd = 0) {
  const { server, connectClient } = await createRulesEnvironment();
  server.clock.advanceTime(-(hoursSinceEnd + 1) * HOUR_MS);
  const { owner, caregiver, bookingId } = await createService(server, service);
  server.clock.advanceTime(HOUR_MS);
  await recordWalk(server, caregiver, bookingId);
  if (hoursSinceEnd > 0) await caregiver.call('bookings.end', { bookingId, endedAt: null });

  /** Returns the collections from which `userId` can read this booking's documents. */
  async function listReadableCollections(userId) {
    const db = connectClient(userId);
    const queryBooking = (name) => db.collection(name).where('bookingId', '==', bookingId).limit(5);
    const participantId = userId === caregiver.id ? caregiver.id : owner.id;
    const results = await Promise.allSettled([
      db.doc(`trails/${bookingId}`).get(),
      queryBooking('locationPoints').get(),
      ...FEED_COLLECTIONS.map((name) =>
        queryBooking(name)
          .where('participantIds', 'array-contains', participantId)
          .orderBy(FEED_TIME_FIELDS[name], 'desc')
          .get(),
      ),
    ]);
    return ALL_COLLECTIONS.filter((_, index) => results[index].status === 'fulfilled');
  }

  return { server, owner, caregiver, listReadableCollections };
}

describe('rules for tracking documents', () => {
  it('let the two parties and operators read an active service', async () => {
    const { server, owner, caregiver, listReadableCollections } = await setUpService('walk');
    for (const user of [owner, caregiver, await getDefaultOperator(server)]) {
      expect(await listReadableCollections(user.id)).toEqual(ALL_COLLECTIONS);
    }
  });

  it("deny a signed-out user and the caregiver's other client", async () => {
    const { server, caregiver, listReadableCollections } = await setUpService('walk');
    const stay = await createService(server, 'boarding', { caregiver });
    expect(await listReadableCollections(null)).toEqual([]);
    expect(await listReadableCollections(stay.owner.id)).toEqual([]);
  });

  it("keep a stay's points readable 47 h after completion", async () => {
    const { owner, listReadableCollections } = await setUpService('daycare', 47);
    expect(await listReadableCollections(owner.id)).toEqual(ALL_COLLECTIONS);
  });

  it("leave a stay's points to operators alone after 48 h", async () => {
    const { server, owner, listReadableCollections } = await setUpService('daycare', 48);
    const operator = await getDefaultOperator(server);
    expect(await listReadableCollections(owner.id)).toEqual(FEED_COLLECTIONS);
    expect(await listReadableCollections(operator.id)).toEqual(ALL_COLLECTIONS);
  });

  it("keep a walk's route readable for its report", async () => {
    const { owner, listReadableCollections } = await setUpService('walk', 240);
    expect(await listReadableCollections(owner.id)).toEqual(ALL_COLLECTIONS);
  });
});
