import type { CaregiverErrorCode } from '../../../domain/contract/caregivers';
import type { ErrorMessages } from './types';

export const caregiverErrors: ErrorMessages<CaregiverErrorCode> = {
  caregiverUnavailable: 'Este perfil no está disponible por ahora.',
  nameLocked: 'Tu nombre ya fue verificado y no se puede cambiar.',
  addressLocked: 'No puedes cambiar tu dirección mientras tengas reservas abiertas en tu casa.',
  identityLocked: 'Tu identidad ya fue verificada. Para cambiarla, escribe a soporte.',
  identityPhotosMissing: 'Agrega tu identificación y tu selfie antes de enviar.',
  homeAlreadyApproved: 'Tu hogar ya está aprobado. Elige qué ofreces en Servicios y tarifas.',
  submissionChanged: 'La solicitud cambió mientras la revisabas. Revísala de nuevo.',
  submissionDecided: 'Alguien más ya resolvió esta solicitud.',
  selfDecision: 'Esto te involucra, así que debe decidirlo otra persona del equipo.',
  dayOutOfRange: 'Solo puedes marcar fechas desde hoy y hasta dentro de dos años.',
  dayBooked: 'No puedes cerrar un día en el que ya tienes una reserva.',
};
