import type { PartyIds } from './party';
import type { Instant } from './time';

/** What an owner can report from a booking. */
export const PROBLEM_KINDS = ['cage', 'careElsewhere', 'noShow', 'other'] as const;
export type ProblemKind = (typeof PROBLEM_KINDS)[number];

export const MAX_REPORTS_PER_BOOKING = 10;

export type IncidentKind = ProblemKind | 'notStarted' | 'earlyEnd' | 'refundOwed' | 'chatReport';

/**
 * An entry in the operator's list of what needs attention. Its reporter can read it, so the
 * operator's resolution is stored only in the audit log.
 */
export interface Incident extends PartyIds {
  id: string;
  kind: IncidentKind;
  status: 'open' | 'closed';
  participantIds: string[];
  /** Null for a chat report. */
  bookingId: string | null;
  /** Null if the server opened the incident. */
  reporterId: string | null;
  description: string;
  createdAt: Instant;
  closedAt: Instant | null;
}
