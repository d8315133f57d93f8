import * as z from 'zod';

import type { CaregiverProfile } from '../caregiver';
import { idSchema, instantSchema, nameSchema, reasonSchema } from '../fields';
import type { ActionDefinitions } from './action';

export interface CaregiverMatch {
  fullName: string;
  profile: CaregiverProfile;
}

/** `submittedAt` names the submission that the operator saw. A newer one refuses the decision. */
const decisionSchema = z.object({ caregiverId: idSchema, submittedAt: instantSchema });
const suspensionSchema = z.object({ caregiverId: idSchema, reason: reasonSchema });

/** `query` is the start of a full name, or a whole phone number. */
export const caregiverQuerySchema = z.object({ query: nameSchema });

export const adminCaregiverActions = {
  'admin.approveVerification': { access: 'operator', input: decisionSchema, output: z.void() },
  'admin.rejectVerification': {
    access: 'operator',
    input: decisionSchema.extend({ reason: reasonSchema }),
    output: z.void(),
  },
  'admin.suspendCaregiver': { access: 'operator', input: suspensionSchema, output: z.void() },
  'admin.reinstateCaregiver': { access: 'operator', input: suspensionSchema, output: z.void() },
  'admin.findCaregivers': {
    access: 'operator',
    input: caregiverQuerySchema,
    output: z.custom<{ matches: CaregiverMatch[]; hasMore: boolean }>(),
  },
} as const satisfies ActionDefinitions;
