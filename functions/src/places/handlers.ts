import type { placeActions } from '../../../domain/contract/places';
import type { Handlers } from '../core/handlers';
import { createGeocoder, type Geocoder } from './geocoder/geocoder';
import { locatePoint } from './locate';
import { readGazetteer } from './placeData';

// Created on first use, so that only an instance that geocodes reads and indexes the gazetteer.
let geocoder: Geocoder | undefined;

export const placeHandlers: Handlers<typeof placeActions> = {
  'places.geocodeAddress': async (_context, { text }) => {
    geocoder ??= createGeocoder(readGazetteer(), locatePoint);
    return geocoder(text);
  },
  'places.locatePoint': async (_context, point) => locatePoint(point),
};
