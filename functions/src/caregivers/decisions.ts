import { AppError } from '../../../domain/errors';
import type { User } from '../../../domain/user';
import {
  approveVerification,
  rejectVerification,
  type VerificationState,
} from '../../../domain/verification';
import type { AuditAction } from '../../../domain/audit';
import { writeAuditEntry } from '../admin/auditLog';
import type { ServerContext } from '../core/context';
import { runTransaction } from '../core/firestore';
import type { Handler } from '../core/handlers';
import { notifyUser } from '../core/notifications';
import type { Notification } from '../ports/notifier';
import {
  buildApprovalNotification,
  buildRejectionNotification,
  REINSTATEMENT_NOTIFICATION,
  SUSPENSION_NOTIFICATION,
} from './notifications';
import { readVerificationState, writeVerificationState } from './verificationStore';

interface Decision {
  action: AuditAction;
  caregiverId: string;
  reason?: string;
  /** True for a repeated call, which succeeds without a second audit entry or notification. */
  isApplied: (state: VerificationState) => boolean;
  getNextState: (state: VerificationState) => VerificationState;
  buildNotification: (nextState: VerificationState) => Notification;
}

async function recordDecision(context: ServerContext, operator: User, decision: Decision) {
  const { action, caregiverId, reason } = decision;
  if (operator.id === caregiverId) throw new AppError('selfDecision');

  const notification = await runTransaction(context.db, async (transaction) => {
    const stored = await readVerificationState(context, transaction, caregiverId);
    if (decision.isApplied(stored)) return null;

    const nextState = decision.getNextState(stored);
    writeVerificationState(context, transaction, stored, nextState);
    writeAuditEntry(context, transaction, { action, operator, subjectId: caregiverId, reason });
    return decision.buildNotification(nextState);
  });
  if (notification) await notifyUser(context, caregiverId, notification);
}

export const approveSubmission: Handler<'admin.approveVerification'> = (
  context,
  { caregiverId, submittedAt },
  operator,
) =>
  recordDecision(context, operator, {
    action: 'approveVerification',
    caregiverId,
    isApplied: ({ verification }) =>
      verification.status === 'approved' && verification.submittedAt === submittedAt,
    getNextState: (state) => approveVerification(state, submittedAt, context.clock.now()),
    buildNotification: ({ profile }) => buildApprovalNotification(profile.home !== null),
  });

export const rejectSubmission: Handler<'admin.rejectVerification'> = (
  context,
  { caregiverId, submittedAt, reason },
  operator,
) =>
  recordDecision(context, operator, {
    action: 'rejectVerification',
    caregiverId,
    reason,
    isApplied: ({ verification }) =>
      verification.rejectReason === reason && verification.submittedAt === submittedAt,
    getNextState: (state) => rejectVerification(state, submittedAt, reason),
    buildNotification: () => buildRejectionNotification(reason),
  });

export const suspendCaregiver: Handler<'admin.suspendCaregiver'> = (context, input, operator) =>
  recordDecision(context, operator, {
    ...input,
    action: 'suspendCaregiver',
    isApplied: ({ profile }) => profile.suspended,
    getNextState: (state) => ({ ...state, profile: { ...state.profile, suspended: true } }),
    buildNotification: () => SUSPENSION_NOTIFICATION,
  });

export const reinstateCaregiver: Handler<'admin.reinstateCaregiver'> = (context, input, operator) =>
  recordDecision(context, operator, {
    ...input,
    action: 'reinstateCaregiver',
    isApplied: ({ profile }) => !profile.suspended,
    getNextState: (state) => ({ ...state, profile: { ...state.profile, suspended: false } }),
    buildNotification: () => REINSTATEMENT_NOTIFICATION,
  });
