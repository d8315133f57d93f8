import type { Transaction } from 'firebase-admin/firestore';

import type { AuditAction } from '../../../domain/audit';
import type { Cents } from '../../../domain/money';
import { toDisplayName, type User } from '../../../domain/user';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';

export interface AuditedChange {
  action: AuditAction;
  /** Null for a script run with project credentials. */
  operator: User | null;
  subjectId: string;
  reason?: string;
  amountCents?: Cents;
}

/** Records an operator's decision in the transaction that carries it out. */
export function writeAuditEntry(
  { db, clock }: ServerContext,
  transaction: Transaction,
  { action, operator, subjectId, reason, amountCents }: AuditedChange,
): void {
  const ref = getCollection(db, 'auditLog').doc();
  transaction.create(ref, {
    id: ref.id,
    action,
    operator: operator && { id: operator.id, displayName: toDisplayName(operator.name) },
    subjectId,
    reason: reason ?? null,
    amountCents: amountCents ?? null,
    createdAt: clock.now(),
  });
}
