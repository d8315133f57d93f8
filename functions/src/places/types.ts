import type { MultiPolygon, Polygon } from 'geojson';

import type { BoroughId } from '../../../domain/boroughs';
import type { Bounds, Coordinates } from '../../../domain/geo';

export interface HouseNumber extends Coordinates {
  number: number;
}

interface FeatureBase {
  label: string;
  /** Every name that finds the feature. */
  names: string[];
  borough: BoroughId;
  bounds: Bounds;
  /** True for a main road, a Metro station and a neighborhood that the whole city knows. */
  isProminent: boolean;
}

export interface StreetFeature extends FeatureBase {
  kind: 'street';
  /** Encoded polylines. */
  paths: string[];
  /** Sparse, and some are wrong. */
  houseNumbers: HouseNumber[];
}

export interface AreaFeature extends FeatureBase {
  /** A district is an everyday name for several neighborhoods, such as Narvarte. */
  kind: 'borough' | 'district' | 'neighborhood' | 'postalCode' | 'landmark' | 'station';
  center: Coordinates;
  /** The outline, if a city data pack has one. */
  geometry: Polygon | MultiPolygon | null;
}

export type Feature = StreetFeature | AreaFeature;

export interface PostalCodeRange {
  borough: BoroughId;
  first: number;
  last: number;
}

/** What the geocoder searches. */
export interface Gazetteer {
  features: Feature[];
  postalCodeRanges: PostalCodeRange[];
  /** Cities and states outside the service area. */
  outsideNames: string[];
}

export interface ReferencePoint extends Coordinates {
  /** Null for a town outside the service area. */
  borough: BoroughId | null;
  neighborhood: string | null;
}

export interface Outline {
  name: string;
  borough: BoroughId;
  bounds: Bounds;
  geometry: Polygon | MultiPolygon;
}

/** What tells where a point is. The outlines are empty without a city data pack. */
export interface AreaData {
  referencePoints: ReferencePoint[];
  boroughOutlines: Outline[];
  neighborhoodOutlines: Outline[];
}
