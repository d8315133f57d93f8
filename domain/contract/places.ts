import * as z from 'zod';

import { addressLineSchema, coordinatesSchema } from '../fields';
import type { GeocodeResult, PointLocation } from '../place';
import type { ActionDefinitions } from './action';

export type PlaceErrorCode =
  'outsideServiceArea' | 'boroughMismatch' | 'positionDenied' | 'positionUnavailable';

export const placeActions = {
  'places.geocodeAddress': {
    access: 'account',
    input: z.object({ text: addressLineSchema }),
    output: z.custom<GeocodeResult>(),
  },
  /** Returns null for a point outside the service area. */
  'places.locatePoint': {
    access: 'account',
    input: coordinatesSchema,
    output: z.custom<PointLocation | null>(),
  },
} as const satisfies ActionDefinitions;
