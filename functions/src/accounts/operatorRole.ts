import { FieldValue } from 'firebase-admin/firestore';

import { writeAuditEntry } from '../admin/auditLog';
import type { ServerContext } from '../core/context';
import { getDocumentRef, runTransaction } from '../core/firestore';

/** No action reaches this: only a script with project credentials grants or revokes the role. */
export function setOperatorRole(
  context: ServerContext,
  userId: string,
  isOperator: boolean,
): Promise<void> {
  return runTransaction(context.db, async (transaction) => {
    transaction.update(getDocumentRef(context.db, 'users', userId), {
      roles: isOperator ? FieldValue.arrayUnion('operator') : FieldValue.arrayRemove('operator'),
    });
    writeAuditEntry(context, transaction, {
      action: isOperator ? 'grantOperator' : 'revokeOperator',
      operator: null,
      subjectId: userId,
    });
  });
}
