import type {
  Caregiver,
  CaregiverProfile,
  HomeFacts,
  ReviewedHome,
  VerificationStatus,
} from './caregiver';
import { AppError } from './errors';
import type { Instant } from './time';

/** What a caregiver hands in for review. Readable by that caregiver and operators alone. */
export interface Verification {
  userId: string;
  /** The name that the operator compares with the ID. */
  fullName: string;
  /** `fullName` in lowercase without accents, for the operator's prefix search. */
  searchName: string;
  /** The state of the latest submission. `pending` puts it in the operator's queue. */
  status: VerificationStatus;
  /** Also the submission's version: every edit of a pending submission raises it. */
  submittedAt: Instant | null;
  rejectReason: string | null;
  idPhotoUrl: string | null;
  selfieUrl: string | null;
  homeFacts: HomeFacts | null;
  homePhotoUrls: string[];
  pledgedAt: Instant | null;
  /** The approved home that the caregiver moved out of. Null once the new one is approved. */
  previousHome: { address: string; photoUrls: string[] } | null;
}

/** The state of the review state machine. Each transition below maps one state to the next. */
export interface VerificationState {
  profile: CaregiverProfile;
  verification: Verification;
}

/** Everything that is stored about one caregiver. */
export type CaregiverDocuments = Caregiver & VerificationState;

export type VerificationEdit = Partial<
  Omit<Verification, 'userId' | 'status' | 'submittedAt' | 'rejectReason'>
>;

export type DraftHome = Omit<ReviewedHome, 'reviewedAt'>;

export function isIdentityApproved(profile: CaregiverProfile): boolean {
  return profile.verification === 'approved';
}

export function hasIdentityPhotos({ idPhotoUrl, selfieUrl }: Verification): boolean {
  return idPhotoUrl !== null && selfieUrl !== null;
}

/** Returns the home as the caregiver last saved it, or null until it has facts and a pledge. */
export function getDraftHome(verification: Verification): DraftHome | null {
  const { homeFacts: facts, homePhotoUrls: photoUrls, pledgedAt } = verification;
  return facts && pledgedAt !== null ? { facts, photoUrls, pledgedAt } : null;
}

export function listChangedFacts(approved: HomeFacts, draft: HomeFacts): (keyof HomeFacts)[] {
  const factNames = Object.keys(draft) as (keyof HomeFacts)[];
  return factNames.filter((name) => draft[name] !== approved[name]);
}

/** Returns true if the draft home is complete and differs from the one that owners see. */
function hasUnreviewedHome({ profile, verification }: VerificationState): boolean {
  const draftHome = getDraftHome(verification);
  if (!draftHome) return false;
  if (!profile.home) return true;
  return (
    listChangedFacts(profile.home.facts, draftHome.facts).length > 0 ||
    draftHome.photoUrls.join() !== profile.home.photoUrls.join()
  );
}

function hasUnreviewedContent(state: VerificationState): boolean {
  return !isIdentityApproved(state.profile) || hasUnreviewedHome(state);
}

/** The identity follows the submission's status until it is approved, and then never changes. */
function setStatus(
  { profile, verification }: VerificationState,
  status: VerificationStatus,
  changes: Partial<Verification>,
): VerificationState {
  return {
    profile: isIdentityApproved(profile) ? profile : { ...profile, verification: status },
    verification: { ...verification, status, rejectReason: null, ...changes },
  };
}

/** Queues a new version, or leaves the queue if an edit restored the approved home. */
function startSubmission(state: VerificationState, now: Instant): VerificationState {
  // Strictly increasing, so that two edits in one millisecond are still two versions.
  const submittedAt = Math.max(now, (state.verification.submittedAt ?? 0) + 1);
  return setStatus(state, hasUnreviewedContent(state) ? 'pending' : 'approved', { submittedAt });
}

/**
 * Applies a change to anything that the operator reviews. Before the first approval it is a draft,
 * unless a submission is pending. After it, the change goes to the queue by itself.
 */
export function editVerification(
  { profile, verification }: VerificationState,
  edit: VerificationEdit,
  now: Instant,
): VerificationState {
  const edited = { profile, verification: { ...verification, ...edit } };
  const isDraft = verification.status !== 'pending' && !isIdentityApproved(profile);
  return isDraft ? edited : startSubmission(edited, now);
}

/** Pauses hosting until an operator has reviewed the home at its new address. */
export function moveHome(
  { profile, verification }: VerificationState,
  previousAddress: string,
  now: Instant,
): VerificationState {
  const previousHome = profile.home
    ? { address: previousAddress, photoUrls: profile.home.photoUrls }
    : verification.previousHome;
  const paused = { profile: { ...profile, home: null }, verification };
  return editVerification(paused, { previousHome }, now);
}

/** Removes an unapproved home and switches stays off, so that the identity is reviewed alone. */
export function withdrawHome(
  { profile, verification }: VerificationState,
  now: Instant,
): VerificationState {
  if (profile.home) throw new AppError('homeAlreadyApproved');
  return editVerification(
    { profile: { ...profile, offersBoarding: false, offersDaycare: false }, verification },
    { homeFacts: null, homePhotoUrls: [], pledgedAt: null },
    now,
  );
}

export function canSubmitVerification(state: VerificationState): boolean {
  const { verification } = state;
  return (
    hasIdentityPhotos(verification) &&
    verification.status !== 'pending' &&
    hasUnreviewedContent(state)
  );
}

/** Returns `state` itself if it is already pending or there is nothing to review. */
export function submitVerification(state: VerificationState, now: Instant): VerificationState {
  if (!hasIdentityPhotos(state.verification)) throw new AppError('identityPhotosMissing');
  return canSubmitVerification(state) ? startSubmission(state, now) : state;
}

function assertPendingVersion(verification: Verification, submittedAt: Instant): void {
  if (verification.submittedAt !== submittedAt) throw new AppError('submissionChanged');
  if (verification.status !== 'pending') throw new AppError('submissionDecided');
}

/** Approves the identity and, if the submission has a complete home, publishes that home. */
export function approveVerification(
  state: VerificationState,
  submittedAt: Instant,
  now: Instant,
): VerificationState {
  assertPendingVersion(state.verification, submittedAt);
  const { profile, verification } = setStatus(state, 'approved', { previousHome: null });
  const draftHome = getDraftHome(verification);
  const home = draftHome && { ...draftHome, reviewedAt: now };
  return { profile: { ...profile, verifiedAt: profile.verifiedAt ?? now, home }, verification };
}

/** Whatever was approved before stays approved. */
export function rejectVerification(
  state: VerificationState,
  submittedAt: Instant,
  rejectReason: string,
): VerificationState {
  assertPendingVersion(state.verification, submittedAt);
  return setStatus(state, 'rejected', { rejectReason });
}
