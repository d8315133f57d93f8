import type { caregiverActions } from '../../../domain/contract/caregivers';
import type { Handlers } from '../core/handlers';
import { saveBio, saveDayMarks, saveServices } from './listing';
import { getPublicProfile, listReviews } from './publicProfile';
import {
  saveHome,
  saveIdentity,
  signPledge,
  submitForReview,
  withdrawDraftHome,
} from './submission';

export const caregiverHandlers: Handlers<typeof caregiverActions> = {
  'caregivers.saveBio': saveBio,
  'caregivers.saveIdentity': saveIdentity,
  'caregivers.saveHome': saveHome,
  'caregivers.withdrawHome': withdrawDraftHome,
  'caregivers.signPledge': signPledge,
  'caregivers.submitVerification': submitForReview,
  'caregivers.saveServices': saveServices,
  'caregivers.markDays': saveDayMarks,
  'caregivers.getPublicProfile': getPublicProfile,
  'caregivers.listReviews': listReviews,
};
