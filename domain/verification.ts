import type { HomeFacts, VerificationStatus } from './caregiver';
import type { Instant } from './time';

/** What a caregiver hands in for review. Readable by that caregiver and operators alone. */
export interface Verification {
  userId: string;
  /** The state of the latest submission. `pending` puts it in the operator's queue. */
  status: VerificationStatus;
  submittedAt: Instant | null;
  rejectReason: string | null;
  idPhotoUrl: string | null;
  selfieUrl: string | null;
  homeFacts: HomeFacts | null;
  homePhotoUrls: string[];
  pledgedAt: Instant | null;
}
