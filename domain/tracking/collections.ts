import type { Instant } from '../time';

/** The fields that `firestore.rules` reads on every tracking document. */
export interface ServiceRecord {
  bookingId: string;
  participantIds: string[];
}

export interface Trail extends ServiceRecord {
  accessEndsAt: Instant | null;
}

export interface TrackingCollections {
  trails: Trail;
}
