import type { MultiPolygon, Polygon, Position } from 'geojson';

import type { Bounds } from '../../domain/geo';
import { calculateBounds } from '../../functions/src/places/geometry';
import type { RoadKind } from '../../src/components/map/basemap/types';

const ROAD_KINDS: Partial<Record<string, RoadKind>> = {
  motorway: 'highway',
  trunk: 'highway',
  primary: 'avenue',
  secondary: 'avenue',
};

export function getRoadKind(roadClass: string): RoadKind {
  return ROAD_KINDS[roadClass] ?? 'street';
}

/** Shortens `Calle Uxmal` to `Uxmal`. `Calle 5` and `Calle del Sol` stay as they are. */
export function shortenStreetName(name: string): string {
  return name.replace(/^Calle (?=\p{Lu}\p{Ll})/u, '');
}

export function getOuterRings(geometry: Polygon | MultiPolygon): Position[][] {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons.flatMap((rings) => rings.slice(0, 1));
}

export function calculatePolygonBounds(geometry: Polygon | MultiPolygon): Bounds {
  const positions = getOuterRings(geometry).flat() as [number, number][];
  return calculateBounds(positions.map(([lng, lat]) => ({ lat, lng })));
}
