import { createHash } from 'node:crypto';

import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { CARD_FORMAT_VERSION } from '../../../domain/search/cardCodec';

const DEFAULT_SHARD_COUNT = 16;
const MAX_DOCUMENT_BYTES = 1024 * 1024;

/** One document of the search index. Only the server reads it. */
export interface Shard {
  /** The card format and shard count. Layouts coexist while the index moves from one to another. */
  layout: string;
  /** Encoded cards by caregiver id. The field is exempt from Firestore's indexing. */
  cards?: Record<string, string>;
}

function getShardCount(): number {
  const setting = process.env.SEARCH_SHARD_COUNT;
  const shardCount = setting ? Number(setting) : DEFAULT_SHARD_COUNT;
  if (!Number.isInteger(shardCount) || shardCount < 1) {
    throw new Error(`SEARCH_SHARD_COUNT must be a positive integer, but is "${setting}"`);
  }
  return shardCount;
}

export function getLayout(): string {
  return `v${CARD_FORMAT_VERSION}x${getShardCount()}`;
}

function buildShardId(shardIndex: number): string {
  return `${getLayout()}-${shardIndex}`;
}

export function listShardIds(): string[] {
  return Array.from({ length: getShardCount() }, (_, index) => buildShardId(index));
}

export function getShardId(caregiverId: string): string {
  const hash = createHash('sha256').update(caregiverId).digest().readUInt32BE();
  return buildShardId(hash % getShardCount());
}

export function getShardCollection(db: Firestore) {
  return db.collection('searchIndex') as CollectionReference<Shard, Shard>;
}

export function queryCurrentShards(db: Firestore) {
  return getShardCollection(db).where('layout', '==', getLayout());
}

/** Returns the share of Firestore's document size limit that the cards of `shard` take. */
export function calculateFillRatio(shard: Shard): number {
  // Firestore counts a field name or string value as its UTF-8 bytes plus one.
  const sizeBytes = Object.entries(shard.cards ?? {})
    .flat()
    .reduce((total, text) => total + Buffer.byteLength(text) + 1, 0);
  return sizeBytes / MAX_DOCUMENT_BYTES;
}
