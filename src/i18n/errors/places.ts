import type { PlaceErrorCode } from '../../../domain/contract/places';
import type { ErrorMessages } from './types';

export const placeErrors: ErrorMessages<PlaceErrorCode> = {
  outsideServiceArea:
    'Aún no llegamos aquí. Por ahora estamos en la Ciudad de México y su zona metropolitana.',
  boroughMismatch: 'Esa alcaldía o municipio no corresponde al punto del mapa.',
  positionDenied: 'No tenemos permiso para usar tu ubicación. Escribe una dirección o colonia.',
  positionUnavailable: 'No pudimos obtener tu ubicación. Escribe una dirección o colonia.',
};
