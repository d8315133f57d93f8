import type { TrackingErrorCode } from '../../../domain/contract/tracking';
import type { ErrorMessages } from './types';

export const trackingErrors: ErrorMessages<TrackingErrorCode> = {
  outsideServiceTime: 'Esto quedó fuera del horario del servicio.',
  uploadWindowClosed: 'El servicio terminó hace más de 24 horas y ya no recibe fotos ni notas.',
};
