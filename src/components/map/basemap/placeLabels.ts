import { Bounds, point } from 'leaflet';

import { basemap, projectToPixels } from './features';
import { createSpatialSearch, type SpatialSearch } from './spatialIndex';
import { drawText, type Tile } from './tile';
import type { BasemapLabel, LabelKind } from './types';

const LABEL_STYLES: Record<LabelKind, { font: string; maxZoom: number; isUppercase: boolean }> = {
  borough: { font: '11px Nunito_800ExtraBold', maxZoom: 13, isUppercase: true },
  district: { font: '12px Nunito_700Bold', maxZoom: 13, isUppercase: false },
  neighborhood: { font: '10px Nunito_800ExtraBold', maxZoom: Infinity, isUppercase: true },
  landmark: { font: '11px Nunito_700Bold', maxZoom: Infinity, isUppercase: false },
  park: { font: '11px Nunito_700Bold', maxZoom: Infinity, isUppercase: false },
  station: { font: '10px Nunito_700Bold', maxZoom: Infinity, isUppercase: false },
};
const LINE_HEIGHT_PX = 13;
const LABEL_MARGIN_PX = 7;
// Whole words of up to 14 characters in all, or one longer word.
const LINE_PATTERN = /\S.{0,13}(?=\s|$)|\S+/g;

interface PositionedLabel {
  kind: LabelKind;
  lines: string[];
  bounds: Bounds;
}

function positionLabel({ context, zoom }: Tile, label: BasemapLabel): PositionedLabel {
  const { font, isUppercase } = LABEL_STYLES[label.kind];
  const lines = (isUppercase ? label.text.toUpperCase() : label.text).match(LINE_PATTERN) ?? [];
  context.font = font;
  const width = Math.max(...lines.map((line) => context.measureText(line).width));
  const halfSize = point(width, lines.length * LINE_HEIGHT_PX)
    .divideBy(2)
    .add([LABEL_MARGIN_PX, LABEL_MARGIN_PX]);
  const center = projectToPixels(label, zoom).round();
  const bounds = new Bounds(center.subtract(halfSize), center.add(halfSize));
  return { kind: label.kind, lines, bounds };
}

/** Chooses labels for the whole city at once, so that adjacent tiles agree on those they share. */
function layOutLabels(tile: Tile): SpatialSearch<PositionedLabel> {
  const candidates = basemap.labels
    .filter(({ kind, minZoom }) => tile.zoom >= minZoom && tile.zoom <= LABEL_STYLES[kind].maxZoom)
    .map((label) => positionLabel(tile, label));
  const searchCandidates = createSpatialSearch(candidates);

  const accepted = new Set<PositionedLabel>();
  for (const label of candidates) {
    if (!searchCandidates(label.bounds).some((other) => accepted.has(other))) accepted.add(label);
  }
  return createSpatialSearch([...accepted]);
}

const labelSearchByZoom = new Map<number, SpatialSearch<PositionedLabel>>();

/** Draws the names of places, and returns the bounds that they occupy. */
export function drawPlaceLabels(tile: Tile): Bounds[] {
  const searchLabels = labelSearchByZoom.get(tile.zoom) ?? layOutLabels(tile);
  labelSearchByZoom.set(tile.zoom, searchLabels);

  const labels = searchLabels(tile.bounds);
  for (const { kind, lines, bounds } of labels) {
    tile.context.font = LABEL_STYLES[kind].font;
    lines.forEach((line, index) => {
      const offsetY = (index - (lines.length - 1) / 2) * LINE_HEIGHT_PX;
      drawText(tile, line, bounds.getCenter().add([0, offsetY]), tile.palette.labels[kind]);
    });
  }
  return labels.map((label) => label.bounds);
}
