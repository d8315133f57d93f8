import type { adminCaregiverActions } from '../../../domain/contract/adminCaregivers';
import {
  approveSubmission,
  reinstateCaregiver,
  rejectSubmission,
  suspendCaregiver,
} from '../caregivers/decisions';
import { findCaregivers } from '../caregivers/directory';
import type { Handlers } from '../core/handlers';

export const adminCaregiverHandlers: Handlers<typeof adminCaregiverActions> = {
  'admin.approveVerification': approveSubmission,
  'admin.rejectVerification': rejectSubmission,
  'admin.suspendCaregiver': suspendCaregiver,
  'admin.reinstateCaregiver': reinstateCaregiver,
  'admin.findCaregivers': findCaregivers,
};
