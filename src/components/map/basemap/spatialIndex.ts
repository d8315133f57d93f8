import Flatbush from 'flatbush';
import type { Bounds } from 'leaflet';

function toEdges(bounds: Bounds): [number, number, number, number] {
  const topLeft = bounds.getTopLeft();
  const bottomRight = bounds.getBottomRight();
  return [topLeft.x, topLeft.y, bottomRight.x, bottomRight.y];
}

export type SpatialSearch<Item> = (bounds: Bounds) => Item[];

/** Returns a search for the items that intersect given bounds, in the order of `items`. */
export function createSpatialSearch<Item extends { bounds: Bounds }>(
  items: readonly Item[],
): SpatialSearch<Item> {
  if (items.length === 0) return () => [];

  const tree = new Flatbush(items.length);
  for (const item of items) tree.add(...toEdges(item.bounds));
  tree.finish();

  return (bounds) =>
    tree
      .search(...toEdges(bounds))
      .sort((first, second) => first - second)
      .flatMap((index) => items[index] ?? []);
}
