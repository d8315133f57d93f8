import type { Coordinates } from '../../../../domain/geo';

export type SurfaceKind = 'campus' | 'park' | 'water';
export type RoadKind = 'street' | 'avenue' | 'highway';
export type ShapeKind = SurfaceKind | RoadKind;
export type LabelKind = 'borough' | 'district' | 'landmark' | 'neighborhood' | 'park' | 'station';

export interface BasemapShape {
  kind: ShapeKind;
  /** Written along a road, and not drawn for a surface. */
  name: string;
  /** An encoded polyline: the line of a road, or the outline of a surface. */
  path: string;
}

export interface BasemapLabel extends Coordinates {
  kind: LabelKind;
  text: string;
  minZoom: number;
}

/** What `npm run build:places` compiles for the web map. */
export interface Basemap {
  shapes: BasemapShape[];
  /** By priority: where two overlap, the earlier one is drawn. */
  labels: BasemapLabel[];
}
