import type { User } from '../../../../domain/user';
import type { VerificationState } from '../../../../domain/verification';
import { combineDocuments } from '../../../hooks/caregiver/combineDocuments';
import { useListener } from '../../../hooks/useListener';
import { createOperatorDocumentSource } from '../../../services/admin';

/** The documents that an operator decides on. */
export function useCaregiverRecord(caregiverId: string) {
  return combineDocuments<VerificationState & { user: User }>({
    user: useListener(createOperatorDocumentSource('users', caregiverId)),
    profile: useListener(createOperatorDocumentSource('caregiverProfiles', caregiverId)),
    verification: useListener(createOperatorDocumentSource('verifications', caregiverId)),
  });
}
