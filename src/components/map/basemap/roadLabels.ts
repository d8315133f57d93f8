import { Bounds, LineUtil, point, type Point } from 'leaflet';

import { findTileShapes, type TileShape } from './features';
import { drawText, type Tile } from './tile';
import type { RoadKind } from './types';

// By priority.
const ROAD_LABEL_STYLES: { kind: RoadKind; minZoom: number; font: string }[] = [
  { kind: 'highway', minZoom: 13, font: '10px Nunito_700Bold' },
  { kind: 'avenue', minZoom: 14, font: '10px Nunito_700Bold' },
  { kind: 'street', minZoom: 16, font: '10px Nunito_500Medium' },
];
const TEXT_HALF_HEIGHT_PX = 6;
const STRAIGHTNESS_TOLERANCE_PX = 3;
// Positions to try, as fractions of the room that the text leaves on its segment.
const POSITION_FRACTIONS = [0.5, 0.15, 0.85];

type Segment = [start: Point, end: Point];

interface TextPlacement {
  center: Point;
  angle: number;
  /** Small squares that cover the rotated text. */
  footprint: Bounds[];
}

/** Returns the straight parts of `road` whose text would lie wholly inside `tile`. */
function findStraightSegments(tile: Tile, road: TileShape): Segment[] {
  const inset = point(TEXT_HALF_HEIGHT_PX, TEXT_HALF_HEIGHT_PX);
  const innerBounds = new Bounds(
    tile.bounds.getTopLeft().add(inset),
    tile.bounds.getBottomRight().subtract(inset),
  );
  const points = LineUtil.simplify(road.points, STRAIGHTNESS_TOLERANCE_PX);
  return points.flatMap((start, index) => {
    const end = points[index + 1];
    const segment = end && LineUtil.clipSegment(start, end, innerBounds);
    return segment ? [segment] : [];
  });
}

function listPlacements([start, end]: Segment, textWidth: number): TextPlacement[] {
  const length = start.distanceTo(end);
  if (length <= textWidth) return [];

  const direction = end.subtract(start).divideBy(length);
  const getPointAt = (distance: number) => start.add(direction.multiplyBy(distance));
  const halfSquare = point(TEXT_HALF_HEIGHT_PX, TEXT_HALF_HEIGHT_PX);
  const squareCount = Math.ceil(textWidth / TEXT_HALF_HEIGHT_PX) + 1;

  return POSITION_FRACTIONS.map((fraction) => {
    const offset = (length - textWidth) * fraction;
    return {
      center: getPointAt(offset + textWidth / 2),
      // Unlike atan2, atan never turns the text upside down.
      angle: Math.atan(direction.y / direction.x),
      footprint: Array.from({ length: squareCount }, (_, index) => {
        const center = getPointAt(offset + index * TEXT_HALF_HEIGHT_PX);
        return new Bounds(center.subtract(halfSquare), center.add(halfSquare));
      }),
    };
  });
}

function drawRoadName(tile: Tile, name: string, { center, angle }: TextPlacement): void {
  tile.context.save();
  tile.context.translate(center.x, center.y);
  tile.context.rotate(angle);
  drawText(tile, name, point(0, 0), tile.palette.labels.road);
  tile.context.restore();
}

/** Writes each road's name at most once in `tile`, clear of `placeLabelBounds` and other names. */
export function drawRoadLabels(tile: Tile, placeLabelBounds: readonly Bounds[]): void {
  const occupied = [...placeLabelBounds];
  const drawnNames = new Set<string>();
  const isUnoccupied = ({ footprint }: TextPlacement) =>
    !footprint.some((square) => occupied.some((bounds) => bounds.overlaps(square)));

  for (const { kind, font } of ROAD_LABEL_STYLES.filter(({ minZoom }) => tile.zoom >= minZoom)) {
    tile.context.font = font;
    for (const road of findTileShapes(tile, kind)) {
      if (!road.name || drawnNames.has(road.name)) continue;
      const textWidth = tile.context.measureText(road.name).width;
      const placement = findStraightSegments(tile, road)
        .flatMap((segment) => listPlacements(segment, textWidth))
        .find(isUnoccupied);
      if (!placement) continue;

      drawRoadName(tile, road.name, placement);
      drawnNames.add(road.name);
      occupied.push(...placement.footprint);
    }
  }
}
