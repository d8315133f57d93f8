import { AppError, type ErrorCode, type GeneralErrorCode } from '../../../domain/errors';
import { accountErrors } from './accounts';
import { bookingErrors } from './bookings';
import { caregiverErrors } from './caregivers';
import { chatErrors } from './chat';
import { placeErrors } from './places';
import { trackingErrors } from './tracking';
import type { ErrorMessages } from './types';

const generalErrors = {
  invalidInput: 'Hay un dato que no es válido. Revísalo e inténtalo de nuevo.',
  unauthenticated: 'No pudimos confirmar tu sesión. Revisa tu conexión e inténtalo de nuevo.',
  accountMissing: 'Esta cuenta ya no existe. Cierra sesión y vuelve a entrar.',
  profileRequired: 'Completa tu perfil para continuar.',
  forbidden: 'Tu cuenta no tiene acceso a esto.',
  notFound: 'No encontramos lo que buscas.',
  mediaUnavailable: 'Subir fotos no está disponible por ahora.',
  mediaUrlInvalid: 'No pudimos usar esa foto. Súbela de nuevo.',
  uploadTooLarge: 'La foto pesa más de 10 MB. Elige otra.',
  pickedFileTooLarge: 'El archivo pesa más de 40 MB. Elige una foto más ligera.',
  fileNotImage: 'Ese archivo no es una imagen que podamos abrir. Elige una foto JPG o PNG.',
  heicUnsupported: 'Aquí no podemos abrir fotos HEIC. Guárdala como JPG e inténtalo de nuevo.',
  cameraDenied: 'Permite el acceso a la cámara en los ajustes de tu teléfono, o elige una foto.',
  storageFailed: 'No pudimos guardarlo en tu teléfono. Libera espacio e inténtalo de nuevo.',
  supportUnavailable: 'El soporte por WhatsApp no está disponible por ahora.',
  offline: 'Necesitas conexión a internet para esto.',
  unreachable: 'No pudimos comunicarnos con Apapacho. Revisa tu conexión e inténtalo de nuevo.',
  internal: 'Algo salió mal. Inténtalo de nuevo.',
} satisfies ErrorMessages<GeneralErrorCode>;

const ERROR_MESSAGES: ErrorMessages<ErrorCode> = {
  ...generalErrors,
  ...accountErrors,
  ...placeErrors,
  ...caregiverErrors,
  ...bookingErrors,
  ...chatErrors,
  ...trackingErrors,
};

export function describeError(error: unknown): string {
  // A newer server can send a code that this version of the app does not know.
  if (!(error instanceof AppError && error.code in ERROR_MESSAGES)) return generalErrors.internal;

  const message = ERROR_MESSAGES[error.code];
  return typeof message === 'string' ? message : message(error.details);
}
