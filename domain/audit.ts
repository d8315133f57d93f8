import type { Cents } from './money';
import type { Instant } from './time';

export type AuditAction =
  | 'approveVerification'
  | 'rejectVerification'
  | 'suspendCaregiver'
  | 'reinstateCaregiver'
  | 'cancelBooking'
  | 'refundBooking'
  | 'closeIncident'
  | 'grantOperator'
  | 'revokeOperator';

export interface AuditEntry {
  id: string;
  action: AuditAction;
  /** Null for a script run with project credentials. */
  operator: { id: string; displayName: string } | null;
  /** The id of the user, booking or incident that the action changed. */
  subjectId: string;
  reason: string | null;
  amountCents: Cents | null;
  createdAt: Instant;
}
