import type { TrackingErrorCode } from '../../../domain/contract/tracking';
import type { ErrorMessages } from './types';

export const trackingErrors: ErrorMessages<TrackingErrorCode> = {
  outsideServiceTime: 'Esto quedó fuera del horario del servicio.',
};
