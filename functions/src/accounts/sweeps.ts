import { deleteQueryResults } from '../core/firestore';
import type { Sweep } from '../core/handlers';
import { finishPendingDeletions } from './deletion';
import { getQuotaShards } from './sendingQuota';
import { getSignInRecords } from './signInRecord';

const deleteExpiredSignInRecords: Sweep = ({ db, clock }) =>
  deleteQueryResults(getSignInRecords(db).where('deleteAt', '<=', clock.now()));

const deleteExpiredQuotaShards: Sweep = ({ db, clock }) =>
  deleteQueryResults(getQuotaShards(db).where('deleteAt', '<=', clock.now()));

export const accountSweeps: Record<string, Sweep> = {
  deleteExpiredSignInRecords,
  deleteExpiredQuotaShards,
  finishPendingDeletions,
};
