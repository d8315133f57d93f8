import * as z from 'zod';

import { idSchema, instantSchema, reasonSchema } from '../fields';
import type { ActionDefinitions } from './action';

/** `submittedAt` names the submission that the operator saw. A newer one refuses the decision. */
const decisionSchema = z.object({ caregiverId: idSchema, submittedAt: instantSchema });
const suspensionSchema = z.object({ caregiverId: idSchema, reason: reasonSchema });

export const adminCaregiverActions = {
  'admin.approveVerification': { access: 'operator', input: decisionSchema, output: z.void() },
  'admin.rejectVerification': {
    access: 'operator',
    input: decisionSchema.extend({ reason: reasonSchema }),
    output: z.void(),
  },
  'admin.suspendCaregiver': { access: 'operator', input: suspensionSchema, output: z.void() },
  'admin.reinstateCaregiver': { access: 'operator', input: suspensionSchema, output: z.void() },
} as const satisfies ActionDefinitions;
