import { randomUUID } from 'node:crypto';

import { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { createCity } from '../../../bench/support/city';
import { countReads } from '../../../bench/support/readCounter';
import { readCardIndex } from '../../../functions/src/search/indexReader';
import { deleteOtherLayouts, rebuildSearchIndex } from '../../../functions/src/search/rebuildIndex';
import { getShardCollection, getShardId } from '../../../functions/src/search/shards';
import { createWarmSearch, findCaregiverIds, searchCaregivers } from './support';

vi.mock('firebase-functions/logger', () => ({ error: vi.fn(), warn: vi.fn() }));

afterEach(() => {
  vi.unstubAllEnvs();
  vi.clearAllMocks();
});

describe('reads', () => {
  async function createWarmCity() {
    const { server, owner, caregiver } = await createWarmSearch();
    await createCity(server.context, 100);
    await searchCaregivers(owner);
    return { owner, caregiver };
  }

  test('a warm search reads the caller, their two block lists and the list of 16 shards', async () => {
    const { owner } = await createWarmCity();

    expect(await countReads(() => searchCaregivers(owner))).toBe(19);
  });

  test('after a change, only the changed shard is read again', async () => {
    const { owner, caregiver } = await createWarmCity();

    await caregiver.call('caregivers.markDays', { days: ['2030-03-20'], available: false });

    expect(await countReads(() => searchCaregivers(owner))).toBe(20);
  });

  test('a failed read of a shard is not cached', async () => {
    const { server, caregiver } = await createWarmSearch();
    const coldContext = { ...server.context };
    vi.spyOn(DocumentReference.prototype, 'get').mockRejectedValueOnce(new Error('Unavailable'));

    await expect(readCardIndex(coldContext)).rejects.toThrow('Unavailable');
    expect((await readCardIndex(coldContext)).listCardsById([caregiver.id])).toHaveLength(1);
  });
});

test('a shard that is 70% full raises an alarm', async () => {
  const { server, owner, caregiver } = await createWarmSearch();
  const shardRef = getShardCollection(server.db).doc(getShardId(caregiver.id));
  const card = (await shardRef.get()).data().cards[caregiver.id];
  expect(logger.error).not.toHaveBeenCalled();

  await shardRef.update({ cards: { [randomUUID()]: card.padEnd(0.7 * 1024 * 1024) } });
  await searchCaregivers(owner);

  expect(logger.error).toHaveBeenCalledExactlyOnceWith(expect.stringContaining(shardRef.id));
});

describe('rebuild', () => {
  test('restores an index that was deleted under a warm instance', async () => {
    const { server, owner, caregiver } = await createWarmSearch();
    await getShardCollection(server.db).doc(getShardId(caregiver.id)).delete();
    expect(await findCaregiverIds(owner)).toEqual([]);

    await rebuildSearchIndex(server.context);

    expect(await findCaregiverIds(owner)).toEqual([caregiver.id]);
  });

  test('removes a card whose caregiver is gone', async () => {
    const { server, owner, caregiver } = await createWarmSearch();
    await server.db.doc(`caregiverProfiles/${caregiver.id}`).delete();

    await rebuildSearchIndex(server.context);

    expect(await findCaregiverIds(owner)).toEqual([]);
  });

  test('to a new shard count leaves instances with the old count working', async () => {
    const { server, owner, caregiver } = await createWarmSearch();

    vi.stubEnv('SEARCH_SHARD_COUNT', '32');
    await rebuildSearchIndex(server.context);
    expect(await findCaregiverIds(owner)).toEqual([caregiver.id]);

    vi.unstubAllEnvs();
    expect(await findCaregiverIds(owner)).toEqual([caregiver.id]);
  });

  test('can delete the shards of the old count', async () => {
    const { server, caregiver } = await createWarmSearch();
    vi.stubEnv('SEARCH_SHARD_COUNT', '32');
    await rebuildSearchIndex(server.context);

    await deleteOtherLayouts(server.context);

    const { docs } = await getShardCollection(server.db).get();
    expect(docs.map((shard) => shard.id)).toEqual([getShardId(caregiver.id)]);
  });
});
