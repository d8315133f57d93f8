import type { Sweep } from '../core/handlers';
import { reconcileDuePayments } from '../payments/reconciliation';
import { deleteExpiredCareCards } from './careCards';
import { commitDueDeadlines } from './deadlines';

export const bookingSweeps: Record<string, Sweep> = {
  commitDueDeadlines,
  deleteExpiredCareCards,
  reconcileDuePayments,
};
