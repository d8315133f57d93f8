import type { Message } from './message';

export const REPORT_REASONS = ['outsidePayment', 'harassment', 'spam', 'other'] as const;
type ReportReason = (typeof REPORT_REASONS)[number];

/** The reporter chooses from these labels, and the server quotes the choice to the operator. */
export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  outsidePayment: 'Pide pagar fuera de la app',
  harassment: 'Acoso u ofensas',
  spam: 'Spam o fraude',
  other: 'Otro motivo',
};

/** The messages that a report shows to the operator, stored under the incident's id. */
export interface ChatExcerpt {
  participantIds: string[];
  /** Oldest first. */
  messages: Message[];
}
