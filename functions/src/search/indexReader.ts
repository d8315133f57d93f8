import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { SearchCard } from '../../../domain/search/card';
import { buildCardIndex, mergeCardIndexes, type CardIndex } from '../../../domain/search/cardIndex';
import { decodeCard } from '../../../domain/search/cardCodec';
import type { ServerContext } from '../core/context';
import { calculateFillRatio, getShardCollection, listShardIds } from './shards';

const ALARM_FILL_RATIO = 0.7;

interface CachedShard {
  updateTime: Timestamp;
  /** A promise, so that simultaneous searches share one read of a changed shard. */
  index: Promise<CardIndex>;
}

type ShardCache = Map<string, CachedShard>;

const shardCaches = new WeakMap<ServerContext, ShardCache>();

function getShardCache(context: ServerContext): ShardCache {
  const cache: ShardCache = shardCaches.get(context) ?? new Map();
  shardCaches.set(context, cache);
  return cache;
}

/** Reads by id, which needs no query. The field mask leaves out the cards. */
function listShards(db: Firestore) {
  const shardRefs = listShardIds().map((shardId) => getShardCollection(db).doc(shardId));
  return db.getAll(...shardRefs, { fieldMask: ['layout'] });
}

async function readShardCards(db: Firestore, shardId: string): Promise<SearchCard[]> {
  const shard = (await getShardCollection(db).doc(shardId).get()).data();
  if (!shard) return [];

  const fillRatio = calculateFillRatio(shard);
  if (fillRatio >= ALARM_FILL_RATIO) {
    logger.error(
      `Search index is filling up: shardId=${shardId}, fillRatio=${fillRatio.toFixed(2)}. ` +
        'Raise SEARCH_SHARD_COUNT and rebuild the index.',
    );
  }
  return Object.entries(shard.cards ?? {}).map(([caregiverId, encodedCard]) =>
    decodeCard(caregiverId, encodedCard),
  );
}

/**
 * Returns every card, including all changes committed before the call. It lists the shards without
 * their cards, and reads again only those whose `updateTime` differs from the cached one.
 */
export async function readCardIndex(context: ServerContext): Promise<CardIndex> {
  const cache = getShardCache(context);
  const listing = await listShards(context.db);

  const shardIndexes = await Promise.all(
    listing.map(({ id: shardId, updateTime }) => {
      // A shard does not exist until its first card is written.
      if (!updateTime) return buildCardIndex([]);

      const cachedShard = cache.get(shardId);
      if (cachedShard?.updateTime.isEqual(updateTime)) return cachedShard.index;

      const index = readShardCards(context.db, shardId)
        .then(buildCardIndex)
        .catch((error: unknown) => {
          cache.delete(shardId);
          throw error;
        });
      cache.set(shardId, { updateTime, index });
      return index;
    }),
  );
  return mergeCardIndexes(shardIndexes);
}
