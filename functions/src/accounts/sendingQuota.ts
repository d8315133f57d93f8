import { randomInt } from 'node:crypto';

import { FieldValue, type CollectionReference, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { AppError } from '../../../domain/errors';
import { HOUR_MS, type Instant } from '../../../domain/time';
import type { SignInChannel } from '../../../domain/user';
import type { ServerContext } from '../core/context';

/** The most codes sent in one clock hour, over all addresses. It bounds the cost of abuse. */
export const HOURLY_SENDING_CAPS: Record<SignInChannel, number> = { email: 20_000, sms: 1000 };
export const QUOTA_SHARD_COUNT = 20;

interface QuotaShard {
  count: number;
  deleteAt: Instant;
}

export function getQuotaShards(db: Firestore) {
  return db.collection('signInQuotas') as CollectionReference<QuotaShard, QuotaShard>;
}

export function getQuotaShardRef(
  { db, clock }: ServerContext,
  channel: SignInChannel,
  shardIndex: number,
) {
  const hourIndex = Math.floor(clock.now() / HOUR_MS);
  return getQuotaShards(db).doc(`${shardIndex}_${channel}_${hourIndex}`);
}

/**
 * Counts one code against a random shard's share of the cap. Incrementing before reading keeps
 * simultaneous requests within the cap without a transaction for them to contend on.
 */
export async function consumeSendingQuota(
  context: ServerContext,
  channel: SignInChannel,
): Promise<void> {
  const shardRef = getQuotaShardRef(context, channel, randomInt(QUOTA_SHARD_COUNT));
  await shardRef.set(
    { count: FieldValue.increment(1), deleteAt: context.clock.now() + HOUR_MS },
    { merge: true },
  );

  const count = (await shardRef.get()).data()?.count ?? 0;
  if (count > HOURLY_SENDING_CAPS[channel] / QUOTA_SHARD_COUNT) {
    logger.error(`Sign-in sending cap reached for channel=${channel}`);
    throw new AppError('codeSendingPaused');
  }
}
