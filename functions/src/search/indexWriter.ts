import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import type { Caregiver } from '../../../domain/caregiver';
import { encodeCard } from '../../../domain/search/cardCodec';
import type { ServerContext } from '../core/context';
import { getLayout, getShardCollection, getShardId } from './shards';

/**
 * Writes encoded cards by caregiver id, and removes those that are null. It merges without reading,
 * so that transactions of different caregivers in one shard do not conflict.
 */
export function writeEncodedCards(
  db: Firestore,
  transaction: Transaction,
  encodedCards: Record<string, string | null>,
): void {
  const cardsByShardId: Record<string, Record<string, string | FieldValue>> = {};
  for (const [caregiverId, encodedCard] of Object.entries(encodedCards)) {
    const cards = (cardsByShardId[getShardId(caregiverId)] ??= {});
    cards[caregiverId] = encodedCard ?? FieldValue.delete();
  }

  for (const [shardId, cards] of Object.entries(cardsByShardId)) {
    const shardRef = getShardCollection(db).doc(shardId);
    transaction.set(shardRef, { layout: getLayout(), cards }, { merge: true });
  }
}

/** Writes the caregiver's card, or removes it if they are not active. Reads nothing. */
export function writeSearchCard(
  { db, clock }: ServerContext,
  transaction: Transaction,
  caregiver: Caregiver,
): void {
  writeEncodedCards(db, transaction, {
    [caregiver.profile.userId]: encodeCard(caregiver, clock.now()),
  });
}

export function removeSearchCard(
  { db }: ServerContext,
  transaction: Transaction,
  caregiverId: string,
): void {
  writeEncodedCards(db, transaction, { [caregiverId]: null });
}
