import type { Bounds, Point } from 'leaflet';

import type { MapPalette } from '../../../theme/mapColors';

export const TILE_SIZE = 256;

/** A tile being drawn. Its context is translated, so that drawing uses world pixels at `zoom`. */
export interface Tile {
  context: CanvasRenderingContext2D;
  bounds: Bounds;
  zoom: number;
  palette: MapPalette;
}

/** Draws centered text with a halo, in the context's current font. */
export function drawText({ context, palette }: Tile, text: string, center: Point, color: string) {
  context.lineWidth = 3;
  context.strokeStyle = palette.halo;
  context.strokeText(text, center.x, center.y);
  context.fillStyle = color;
  context.fillText(text, center.x, center.y);
}
