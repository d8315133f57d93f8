import { DEV_MEDIA_URL_PREFIX } from '../../dev/environment';
import type { HomeFacts } from '../../domain/caregiver';
import { buildNewCaregiver, buildNewVerification } from '../../domain/newCaregiver';
import type { User } from '../../domain/user';
import {
  approveVerification,
  rejectVerification,
  submitVerification,
  type CaregiverDocuments,
} from '../../domain/verification';

export const SUBMITTED_AT = Date.UTC(2026, 0, 15, 18);

export const HOME_FACTS: HomeFacts = {
  type: 'house',
  outdoorSpace: 'garden',
  hasChildren: false,
  otherPets: '',
  sleepingArea: 'bedroom',
  maxHoursAlone: 2,
};

const USER = {
  id: '22222222-2222-4222-8222-222222222222',
  name: 'Mariana Ortega',
  photoUrl: null,
  homeLat: 19.3935,
  homeLng: -99.1541,
  borough: '09014',
  neighborhood: 'Narvarte Poniente',
} as User;
const RATES = { small: 400_00, medium: 450_00, large: 550_00 };

type Stage = 'new' | 'draft' | 'pending' | 'approved' | 'rejected';

function buildMediaUrl(path: string) {
  return `${DEV_MEDIA_URL_PREFIX}${USER.id}/${path}.jpg`;
}

function buildStage(stage: Stage): CaregiverDocuments {
  if (stage === 'new')
    return { ...buildNewCaregiver(USER), verification: buildNewVerification(USER) };

  const draft = buildCaregiverDocuments('new', {
    profile: { bio: 'Trabajo desde casa.', offersBoarding: true, offersWalks: true },
    rates: { boarding: RATES, walk: { small: 100_00, medium: 110_00, large: 120_00 } },
    verification: {
      idPhotoUrl: buildMediaUrl('private/id'),
      selfieUrl: buildMediaUrl('private/selfie'),
      homeFacts: HOME_FACTS,
      homePhotoUrls: ['photos/1', 'photos/2', 'photos/3'].map(buildMediaUrl),
      pledgedAt: SUBMITTED_AT,
    },
  });
  const pending = submitVerification(draft, SUBMITTED_AT);
  const approved = approveVerification(pending, SUBMITTED_AT, SUBMITTED_AT);
  const rejected = rejectVerification(pending, SUBMITTED_AT, 'La foto está borrosa.');
  return { ...draft, ...{ draft, pending, approved, rejected }[stage] };
}

/** A caregiver in memory. From `draft` on, they offer boarding and walks, with no marked days. */
export function buildCaregiverDocuments(stage: Stage, overrides = {}): CaregiverDocuments {
  const { profile, rates, availability, verification } = buildStage(stage);
  return {
    profile: { ...profile, ...overrides.profile },
    rates: { ...rates, ...overrides.rates },
    availability: { ...availability, ...overrides.availability },
    verification: { ...verification, ...overrides.verification },
  };
}
