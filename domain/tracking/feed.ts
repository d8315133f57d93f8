import type { Instant } from '../time';

export const NOTE_KINDS = ['pee', 'poop', 'water', 'food', 'medication'] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

interface FeedDocument {
  /** Generated on the device, so that a repeated call creates one document. */
  id: string;
  bookingId: string;
  participantIds: string[];
}

export interface ServicePhoto extends FeedDocument {
  url: string;
  width: number;
  height: number;
  takenAt: Instant;
}

export interface ServiceNote extends FeedDocument {
  kind: NoteKind;
  notedAt: Instant;
}
