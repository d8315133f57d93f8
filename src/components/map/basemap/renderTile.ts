import { Bounds, type Coords } from 'leaflet';

import type { MapPalette } from '../../../theme/mapColors';
import { findTileShapes, type TileShape } from './features';
import { drawPlaceLabels } from './placeLabels';
import { drawRoadLabels } from './roadLabels';
import { TILE_SIZE, type Tile } from './tile';
import type { RoadKind, SurfaceKind } from './types';

// Both lists are in drawing order.
const SURFACE_KINDS: SurfaceKind[] = ['campus', 'park', 'water'];
const ROAD_STYLES: { kind: RoadKind; minZoom: number; widthAtZoom15: number }[] = [
  { kind: 'street', minZoom: 14, widthAtZoom15: 2.6 },
  { kind: 'avenue', minZoom: 11, widthAtZoom15: 6 },
  { kind: 'highway', minZoom: 0, widthAtZoom15: 8 },
];
const ROAD_WIDTH_GROWTH_PER_ZOOM = 1.5;
const ROAD_CASING_PX = 1.2;

function tracePath({ context }: Tile, shapes: TileShape[]): void {
  context.beginPath();
  for (const { points } of shapes) {
    points.forEach(({ x, y }, index) =>
      index === 0 ? context.moveTo(x, y) : context.lineTo(x, y),
    );
  }
}

function drawSurfaces(tile: Tile): void {
  for (const kind of SURFACE_KINDS) {
    tile.context.fillStyle = tile.palette[kind];
    for (const surface of findTileShapes(tile, kind)) {
      tracePath(tile, [surface]);
      tile.context.fill();
    }
  }
}

function strokeRoads(tile: Tile, roads: TileShape[], color: string, width: number): void {
  tracePath(tile, roads);
  tile.context.strokeStyle = color;
  tile.context.lineWidth = width;
  tile.context.stroke();
}

/** Draws every casing before any fill, so that roads merge where they cross. */
function drawRoads(tile: Tile): void {
  const layers = ROAD_STYLES.filter(({ minZoom }) => tile.zoom >= minZoom).map((style) => ({
    roads: findTileShapes(tile, style.kind),
    colors: tile.palette[style.kind],
    width: style.widthAtZoom15 * ROAD_WIDTH_GROWTH_PER_ZOOM ** (tile.zoom - 15),
  }));
  for (const { roads, colors, width } of layers) {
    strokeRoads(tile, roads, colors.casing, width + ROAD_CASING_PX);
  }
  for (const { roads, colors, width } of layers) strokeRoads(tile, roads, colors.fill, width);
}

export function renderTile(coords: Coords, palette: MapPalette): HTMLCanvasElement {
  const pixelRatio = Math.ceil(window.devicePixelRatio);
  const canvas = document.createElement('canvas');
  canvas.width = TILE_SIZE * pixelRatio;
  canvas.height = TILE_SIZE * pixelRatio;
  const context = canvas.getContext('2d');
  if (!context) return canvas;

  context.fillStyle = palette.land;
  context.fillRect(0, 0, canvas.width, canvas.height);

  const origin = coords.multiplyBy(TILE_SIZE);
  context.scale(pixelRatio, pixelRatio);
  context.translate(-origin.x, -origin.y);
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.textAlign = 'center';
  context.textBaseline = 'middle';

  const bounds = new Bounds(origin, origin.add([TILE_SIZE, TILE_SIZE]));
  const tile = { context, bounds, zoom: coords.z, palette };
  drawSurfaces(tile);
  drawRoads(tile);
  const occupiedBounds = drawPlaceLabels(tile);
  drawRoadLabels(tile, occupiedBounds);
  return canvas;
}
