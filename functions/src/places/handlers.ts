import type { placeActions } from '../../../domain/contract/places';
import { foldText } from '../../../domain/text';
import type { Handlers } from '../core/handlers';
import { locatePoint, PLACES } from './locate';

export const placeHandlers: Handlers<typeof placeActions> = {
  'places.geocodeAddress': async (_context, { text }) => {
    const places = PLACES.filter((place) => foldText(text).includes(foldText(place.label)));
    return places.length > 0 ? { status: 'found', places } : { status: 'notFound' };
  },
  'places.locatePoint': async (_context, point) => locatePoint(point),
};
