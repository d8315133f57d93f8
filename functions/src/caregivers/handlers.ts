import type { caregiverActions } from '../../../domain/contract/caregivers';
import type { Handlers } from '../core/handlers';

export const caregiverHandlers = {} as Handlers<typeof caregiverActions>;
