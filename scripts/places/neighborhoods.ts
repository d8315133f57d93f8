import { getBoroughName, type BoroughId } from '../../domain/boroughs';
import { createBounds, type Coordinates } from '../../domain/geo';
import { toNameTerms } from '../../functions/src/places/geocoder/terms';
import { estimateGapM } from '../../functions/src/places/geometry';
import type { AreaFeature } from '../../functions/src/places/types';
import type { BuiltInTable } from './builtInTable';
import type { DataPack } from './dataPack';
import { calculatePolygonBounds } from './shapes';

/** The assumed extent of a neighborhood that has no outline. */
export const NEIGHBORHOOD_RADIUS_M = 500;

interface PlaceRow extends Coordinates {
  name: string;
  borough_id: BoroughId;
  aliases?: string[];
  is_prominent?: boolean;
}

export function toAreaFeature(kind: AreaFeature['kind'], row: PlaceRow, radiusM = 0): AreaFeature {
  const center = { lat: row.lat, lng: row.lng };
  return {
    kind,
    label: row.name,
    names: [row.name, ...(row.aliases ?? [])],
    borough: row.borough_id,
    bounds: createBounds(center, radiusM),
    center,
    isProminent: row.is_prominent ?? false,
    geometry: null,
  };
}

function toNameKey(borough: BoroughId, name: string): string {
  return `${borough}:${toNameTerms(name).join(' ')}`;
}

/**
 * Returns each neighborhood once. Where sources overlap, an outline beats the built-in table,
 * which beats a point of the pack, and the names of all of them are kept.
 */
export function mergeNeighborhoods(table: BuiltInTable, pack: DataPack): AreaFeature[] {
  // The pack lists each borough's seat as a locality of the same name.
  const boroughKeys = new Set(
    table.boroughs.flatMap(({ borough_id, aliases }) =>
      [getBoroughName(borough_id), ...aliases].map((name) => toNameKey(borough_id, name)),
    ),
  );
  const packPoints = pack.neighborhoodPoints.filter(
    (row) => !boroughKeys.has(toNameKey(row.borough_id, row.name)),
  );

  const features = [
    ...pack.neighborhoods.map((row) => ({
      ...toAreaFeature('neighborhood', row),
      bounds: calculatePolygonBounds(row.geometry),
      geometry: row.geometry,
    })),
    ...[...table.neighborhoods, ...packPoints].map((row) =>
      toAreaFeature('neighborhood', row, NEIGHBORHOOD_RADIUS_M),
    ),
  ];

  const featuresByKey = new Map<string, AreaFeature[]>();
  for (const feature of features) {
    const key = toNameKey(feature.borough, feature.label);
    const homonyms = featuresByKey.get(key) ?? [];
    const duplicate = homonyms.find(({ bounds }) => estimateGapM(bounds, feature.bounds) === 0);
    if (duplicate) {
      duplicate.names = [...new Set([...duplicate.names, ...feature.names])];
      duplicate.isProminent ||= feature.isProminent;
    } else {
      featuresByKey.set(key, [...homonyms, feature]);
    }
  }
  return [...featuresByKey.values()].flat();
}
