import type { adminCaregiverActions } from '../../../domain/contract/adminCaregivers';
import type { Handlers } from '../core/handlers';

export const adminCaregiverHandlers = {} as Handlers<typeof adminCaregiverActions>;
