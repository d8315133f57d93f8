import type { PlaceErrorCode } from '../../../domain/contract/places';
import type { ErrorMessages } from './types';

export const placeErrors: ErrorMessages<PlaceErrorCode> = {
  outsideServiceArea: 'Aún no llegamos aquí.',
  boroughMismatch: 'Esa alcaldía o municipio no corresponde al punto del mapa.',
};
