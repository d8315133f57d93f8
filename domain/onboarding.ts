import { listMarkedDays } from './availability';
import { isOfferingStays, isWalkerOnly } from './caregiver';
import type { Day } from './time';
import { hasIdentityPhotos, isIdentityApproved, type CaregiverDocuments } from './verification';

const SETUP_STEPS = ['about', 'identity', 'home', 'pledge', 'services', 'calendar'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

const STAY_STEPS: readonly SetupStep[] = ['home', 'pledge', 'calendar'];

export interface ChecklistItem {
  step: SetupStep;
  status: 'complete' | 'incomplete' | 'optional';
}

export type SearchBlocker =
  | 'suspended'
  | 'identityMissing'
  | 'notSubmitted'
  | 'identityPending'
  | 'identityRejected'
  | 'servicesMissing'
  | 'homeMissing'
  | 'pledgeMissing'
  | 'homePending'
  | 'homeRejected'
  | 'datesMissing';

export interface SearchVisibility {
  level: 'hidden' | 'walksOnly' | 'visible';
  /** What keeps the profile, or its boarding and daycare, out of search. */
  blockers: SearchBlocker[];
}

function getStepCompletion(documents: CaregiverDocuments, today: Day): Record<SetupStep, boolean> {
  const { profile, verification, availability } = documents;
  return {
    about: profile.bio !== '',
    identity: hasIdentityPhotos(verification),
    home: verification.homeFacts !== null,
    pledge: verification.pledgedAt !== null,
    services: profile.offersWalks || isOfferingStays(profile),
    calendar: listMarkedDays(availability, true, today).length > 0,
  };
}

/** The steps that only stays need are optional for a caregiver who offers only walks. */
export function buildChecklist(documents: CaregiverDocuments, today: Day): ChecklistItem[] {
  const completion = getStepCompletion(documents, today);
  return SETUP_STEPS.map((step) => {
    if (completion[step]) return { step, status: 'complete' };
    const isOptional = isWalkerOnly(documents.profile) && STAY_STEPS.includes(step);
    return { step, status: isOptional ? 'optional' : 'incomplete' };
  });
}

function selectBlockers(conditions: Partial<Record<SearchBlocker, boolean>>): SearchBlocker[] {
  return (Object.keys(conditions) as SearchBlocker[]).filter((blocker) => conditions[blocker]);
}

export function getSearchVisibility(documents: CaregiverDocuments, today: Day): SearchVisibility {
  const { profile, verification } = documents;
  const completion = getStepCompletion(documents, today);
  const isOnlyHomeUnapproved = isIdentityApproved(profile) && !profile.home;

  const profileBlockers = selectBlockers({
    suspended: profile.suspended,
    identityMissing: !completion.identity,
    servicesMissing: !completion.services,
    notSubmitted: profile.verification === 'none',
    identityPending: profile.verification === 'pending',
    identityRejected: profile.verification === 'rejected',
  });
  const stayBlockers = selectBlockers({
    homeMissing: !completion.home,
    pledgeMissing: !completion.pledge,
    homePending: isOnlyHomeUnapproved && verification.status === 'pending',
    homeRejected: isOnlyHomeUnapproved && verification.status === 'rejected',
    datesMissing: !completion.calendar,
  });

  const blockers = [...profileBlockers, ...(isOfferingStays(profile) ? stayBlockers : [])];
  if (blockers.length === 0) return { level: 'visible', blockers };
  const areWalksVisible = profile.offersWalks && profileBlockers.length === 0;
  return { level: areWalksVisible ? 'walksOnly' : 'hidden', blockers };
}
