import { dropExpiredHolds } from '../../../domain/availability';
import type { CaregiverDocuments } from '../../../domain/verification';
import { createDocumentSource } from '../../services/listeners';
import { useCurrentUser } from '../useCurrentUser';
import { useListener } from '../useListener';
import { useServerTime } from '../useServerTime';
import { combineDocuments } from './combineDocuments';

type CaregiverCollection = 'caregiverProfiles' | 'rates' | 'availability' | 'verifications';

function useOwnDocument<Name extends CaregiverCollection>(name: Name) {
  const { id, roles } = useCurrentUser();
  const isCaregiver = roles.includes('caregiver');
  const resource = useListener(isCaregiver ? createDocumentSource(name, id) : null);
  return isCaregiver ? resource : { ...resource, data: null };
}

/** The data is null for a user who is not a caregiver. */
export function useOwnCaregiverProfile() {
  return useOwnDocument('caregiverProfiles');
}

/** All of the signed-in caregiver's documents. */
export function useOwnCaregiver() {
  const now = useServerTime();
  const { data, ...resource } = combineDocuments<CaregiverDocuments>({
    profile: useOwnCaregiverProfile(),
    rates: useOwnDocument('rates'),
    availability: useOwnDocument('availability'),
    verification: useOwnDocument('verifications'),
  });
  return { ...resource, data: data && dropExpiredHolds(data, now) };
}
