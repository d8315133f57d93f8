import { decode } from '@mapbox/polyline';
import { Bounds, CRS, latLng, type LatLngExpression, type Point } from 'leaflet';

import { BASEMAP_JSON } from '../../../../generated/basemap';
import { createSpatialSearch } from './spatialIndex';
import type { Tile } from './tile';
import type { Basemap, ShapeKind } from './types';

// Includes roads whose center line is outside the tile and whose edge is inside.
const TILE_PADDING_RATIO = 0.1;

export interface TileShape {
  name: string;
  points: Point[];
}

export const basemap: Basemap = JSON.parse(BASEMAP_JSON);

export function projectToPixels(position: LatLngExpression, zoom: number): Point {
  return CRS.EPSG3857.latLngToPoint(latLng(position), zoom);
}

function projectPath(path: string, zoom: number): Point[] {
  return decode(path).map((position) => projectToPixels(position, zoom));
}

const searchShapesAtZoom0 = createSpatialSearch(
  basemap.shapes.map((shape) => ({ shape, bounds: new Bounds(projectPath(shape.path, 0)) })),
);

/** Returns the shapes of `kind` that touch `tile`, in world pixels at its zoom. */
export function findTileShapes({ bounds, zoom }: Tile, kind: ShapeKind): TileShape[] {
  const padded = bounds.pad(TILE_PADDING_RATIO);
  const corners = [padded.getTopLeft(), padded.getBottomRight()];
  return searchShapesAtZoom0(new Bounds(corners.map((corner) => corner.divideBy(2 ** zoom))))
    .filter(({ shape }) => shape.kind === kind)
    .map(({ shape: { name, path } }) => ({ name, points: projectPath(path, zoom) }));
}
