import type { CaregiverErrorCode } from '../../../domain/contract/caregivers';
import type { ErrorMessages } from './types';

export const caregiverErrors: ErrorMessages<CaregiverErrorCode> = {
  caregiverUnavailable: 'Este perfil no está disponible por ahora.',
  nameLocked: 'Tu nombre ya fue verificado y no se puede cambiar.',
  addressLocked: 'No puedes cambiar tu dirección mientras tengas reservas abiertas en tu casa.',
};
