import { buildCaregiverDocuments } from '../../support/caregiverDocuments';
import { backend } from '../backend';

/** Serves a caregiver's documents, which belong to `TEST_CAREGIVER_USER`, and returns them. */
export function serveCaregiver(stage, overrides = {}) {
  const documents = buildCaregiverDocuments(stage, overrides);
  const { userId } = documents.profile;
  Object.assign(backend.documents, {
    [`caregiverProfiles/${userId}`]: documents.profile,
    [`rates/${userId}`]: documents.rates,
    [`availability/${userId}`]: documents.availability,
    [`verifications/${userId}`]: documents.verification,
  });
  return documents;
}
