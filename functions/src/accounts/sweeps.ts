import { sweepQuery } from '../core/firestore';
import type { Sweep } from '../core/handlers';
import { getQuotaShards } from './sendingQuota';
import { getSignInRecords } from './signInRecord';

const deleteExpiredSignInRecords: Sweep = ({ db, clock }) =>
  sweepQuery(getSignInRecords(db).where('deleteAt', '<=', clock.now()), (_, ref) => ref.delete());

const deleteExpiredQuotaShards: Sweep = ({ db, clock }) =>
  sweepQuery(getQuotaShards(db).where('deleteAt', '<=', clock.now()), (_, ref) => ref.delete());

export const accountSweeps: Record<string, Sweep> = {
  deleteExpiredSignInRecords,
  deleteExpiredQuotaShards,
};
