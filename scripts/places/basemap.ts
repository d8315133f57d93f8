import { encode, fromGeoJSON } from '@mapbox/polyline';
import type { MultiPolygon, Polygon, Position } from 'geojson';

import { getBoroughName } from '../../domain/boroughs';
import type { Coordinates } from '../../domain/geo';
import type {
  Basemap,
  BasemapLabel,
  BasemapShape,
  LabelKind,
  SurfaceKind,
} from '../../src/components/map/basemap/types';
import type { BuiltInTable } from './builtInTable';
import type { DataPack } from './dataPack';
import { mergeNeighborhoods } from './neighborhoods';
import { calculatePolygonBounds, getOuterRings, getRoadKind, shortenStreetName } from './shapes';

const MIN_ZOOMS = { borough: 0, district: 12, neighborhood: 14, station: 15, park: 16 };

function encodePath(coordinates: Position[]): string {
  return fromGeoJSON({ type: 'LineString', coordinates });
}

function toSurfaces(kind: SurfaceKind, rows: { geometry: Polygon | MultiPolygon }[]) {
  return rows
    .flatMap((row) => getOuterRings(row.geometry))
    .map((ring): BasemapShape => ({ kind, name: '', path: encodePath(ring) }));
}

function toRoads(row: { name: string; class: string }, paths: string[]): BasemapShape[] {
  const name = shortenStreetName(row.name).replace(/^Avenida /, 'Av. ');
  return paths.map((path) => ({ kind: getRoadKind(row.class), name, path }));
}

function compileShapes(table: BuiltInTable, pack: DataPack): BasemapShape[] {
  const schematic = table.schematic.map(({ kind, name, points }) => ({
    kind,
    name,
    path: encode(points),
  }));
  if (pack.mainRoads.length === 0) return schematic;

  return [
    ...schematic.filter((shape) => shape.kind === 'campus'),
    ...toSurfaces('park', pack.parks),
    ...toSurfaces('water', pack.water),
    ...pack.mainRoads.flatMap(({ geometry, ...row }) => {
      const lines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
      return toRoads(row, lines.map(encodePath));
    }),
    ...pack.streets
      .filter((row) => getRoadKind(row.class) === 'street')
      .flatMap((row) => toRoads(row, row.lines.split(' '))),
  ];
}

function toLabel(
  kind: Exclude<LabelKind, 'landmark'>,
  text: string,
  { lat, lng }: Coordinates,
): BasemapLabel {
  return { kind, text, lat, lng, minZoom: MIN_ZOOMS[kind] };
}

function compileLabels(table: BuiltInTable, pack: DataPack): BasemapLabel[] {
  const prominentRows = table.neighborhoods.filter((row) => row.is_prominent);
  return [
    ...[...prominentRows, ...table.districts].map((row) => toLabel('district', row.name, row)),
    ...table.landmarks.map(({ kind, name, lat, lng, min_zoom }) => ({
      kind,
      text: name,
      lat,
      lng,
      minZoom: min_zoom,
    })),
    ...table.boroughs.map((row) => toLabel('borough', getBoroughName(row.borough_id), row)),
    ...mergeNeighborhoods(table, pack).map((area) =>
      toLabel('neighborhood', area.label, area.center),
    ),
    ...pack.stations
      .filter((row) => row.system === 'Metro')
      .map((row) => toLabel('station', `Metro ${row.short_name || row.name}`, row)),
    ...pack.parks
      .filter((row) => row.name !== '')
      .map((row) => {
        const [west, south, east, north] = calculatePolygonBounds(row.geometry);
        return toLabel('park', row.name, { lat: (south + north) / 2, lng: (west + east) / 2 });
      }),
  ];
}

/** Compiles the web map: the pack's roads and parks if it has main roads, or else the schematic. */
export function compileBasemap(table: BuiltInTable, pack: DataPack): Basemap {
  return { shapes: compileShapes(table, pack), labels: compileLabels(table, pack) };
}
