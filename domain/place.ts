import type * as z from 'zod';

import type { BoroughId } from './boroughs';
import { addressLineSchema, boroughSchema, coordinatesSchema } from './fields';
import type { Coordinates } from './geo';

/** A street address whose pin and borough the user has confirmed. */
export const addressSchema = coordinatesSchema.extend({
  text: addressLineSchema,
  borough: boroughSchema,
});

export type Address = z.infer<typeof addressSchema>;

/** The part of an address that other users may see before payment. */
export interface Area {
  borough: BoroughId;
  neighborhood: string | null;
}

export type PlacePrecision =
  | 'houseNumber'
  | 'corner'
  | 'station'
  | 'landmark'
  | 'street'
  | 'neighborhood'
  | 'postalCode'
  | 'borough';

/** A geocoder match inside the service area. */
export interface Place extends Coordinates {
  label: string;
  borough: BoroughId;
  precision: PlacePrecision;
}

export type GeocodeResult =
  { status: 'found'; places: Place[] } | { status: 'outsideServiceArea' } | { status: 'notFound' };

export interface PointLocation extends Area {
  /** The boroughs at or right beside the point, `borough` first. A saved address must name one. */
  allowedBoroughs: BoroughId[];
}

/** The point that an owner searches around. */
export interface SearchLocation extends Coordinates {
  label: string;
  borough: BoroughId;
}
