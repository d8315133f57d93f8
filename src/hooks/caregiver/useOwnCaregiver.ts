import type { CaregiverDocuments } from '../../../domain/verification';
import { createDocumentSource } from '../../services/listeners';
import { useCurrentUser } from '../useCurrentUser';
import { useListener } from '../useListener';
import { combineDocuments } from './combineDocuments';

type CaregiverCollection = 'caregiverProfiles' | 'rates' | 'availability' | 'verifications';

function useOwnDocument<Name extends CaregiverCollection>(name: Name) {
  const { id, roles } = useCurrentUser();
  return useListener(roles.includes('caregiver') ? createDocumentSource(name, id) : null);
}

/** Has no data for a user who is not a caregiver. */
export function useOwnCaregiverProfile() {
  return useOwnDocument('caregiverProfiles');
}

/** All of the signed-in caregiver's documents. */
export function useOwnCaregiver() {
  return combineDocuments<CaregiverDocuments>({
    profile: useOwnCaregiverProfile(),
    rates: useOwnDocument('rates'),
    availability: useOwnDocument('availability'),
    verification: useOwnDocument('verifications'),
  });
}
