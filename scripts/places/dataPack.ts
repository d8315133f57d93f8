import { existsSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

import { BOROUGH_IDS, type BoroughId } from '../../domain/boroughs';
import { normalizeLine } from '../../domain/text';
import {
  fiveDigitSchema,
  integerSchema,
  lineStringSchema,
  pointFields,
  polygonSchema,
  readCsv,
  readGeoJson,
} from './dataFiles';

const SERVICE_AREA = new Set<string>(BOROUGH_IDS);

const textSchema = z.string().overwrite(normalizeLine);
const placeSchema = z.object({
  name: textSchema.min(1),
  borough_id: fiveDigitSchema,
  ...pointFields,
});
const boroughSchema = z
  .object({ id: fiveDigitSchema, name: textSchema })
  .transform(({ id, name }) => ({ borough_id: id, name }));
const postalCodeSchema = placeSchema.omit({ name: true }).extend({ cp: fiveDigitSchema });
const stationSchema = placeSchema.extend({ short_name: textSchema, system: textSchema });
const roadSchema = z.object({ name: textSchema, class: z.string().toLowerCase() });
const streetSchema = roadSchema.extend({
  id: integerSchema,
  ref: z.string(),
  borough_id: fiveDigitSchema,
  lines: z.string().regex(/^[?-~]+( [?-~]+)*$/, 'Expected encoded polylines'),
});
const houseNumberSchema = z.object({
  street_id: integerSchema,
  number: integerSchema,
  ...pointFields,
});

function filterServiceArea<Row extends { borough_id: string }>(rows: Row[]) {
  return rows.filter((row): row is Row & { borough_id: BoroughId } =>
    SERVICE_AREA.has(row.borough_id),
  );
}

/** Reads a city data pack. Every file is optional except `boroughs.geojson`. */
export function readDataPack(directory: string) {
  const listExistingPaths = (fileNames: string[]) =>
    fileNames.map((fileName) => path.join(directory, fileName)).filter(existsSync);
  const readRows = <Schema extends z.ZodObject>(schema: Schema, ...fileNames: string[]) =>
    listExistingPaths(fileNames).flatMap((filePath) => readCsv(filePath, schema));
  const readPolygons = <Row extends object>(schema: z.ZodType<Row>, fileName: string) =>
    listExistingPaths([fileName]).flatMap((filePath) =>
      readGeoJson(filePath, schema, polygonSchema),
    );

  return {
    boroughs: filterServiceArea(
      readGeoJson(path.join(directory, 'boroughs.geojson'), boroughSchema, polygonSchema),
    ),
    neighborhoods: filterServiceArea(readPolygons(placeSchema, 'colonias.geojson')),
    neighborhoodPoints: filterServiceArea(
      readRows(placeSchema, 'neighbourhood-points.csv', 'localities.csv'),
    ),
    postalCodes: filterServiceArea(readPolygons(postalCodeSchema, 'postcodes.geojson')),
    stations: filterServiceArea(readRows(stationSchema, 'stations.csv')),
    streets: filterServiceArea(readRows(streetSchema, 'streets-cdmx.csv', 'streets-metro.csv')),
    houseNumbers: readRows(houseNumberSchema, 'house-numbers-denue.csv', 'house-numbers-osm.csv'),
    mainRoads: listExistingPaths(['main-roads.geojson']).flatMap((filePath) =>
      readGeoJson(filePath, roadSchema, lineStringSchema),
    ),
    parks: readPolygons(z.object({ name: textSchema }), 'parks.geojson'),
    water: readPolygons(z.object({}), 'water.geojson'),
  };
}

export type DataPack = ReturnType<typeof readDataPack>;

export const EMPTY_DATA_PACK: DataPack = {
  boroughs: [],
  neighborhoods: [],
  neighborhoodPoints: [],
  postalCodes: [],
  stations: [],
  streets: [],
  houseNumbers: [],
  mainRoads: [],
  parks: [],
  water: [],
};

/** Reads the pack that `GEO_DATA_DIR` names, or returns an empty one if it is not set. */
export function readConfiguredDataPack(): DataPack {
  const directory = process.env.GEO_DATA_DIR;
  return directory ? readDataPack(directory) : EMPTY_DATA_PACK;
}
