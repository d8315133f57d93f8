import * as z from 'zod';

import { boroughSchema } from '../../domain/fields';
import { integerSchema, pointFields, readCsv } from './dataFiles';

const DIRECTORY = 'data/places';

const listSchema = z.string().transform((text) => text.split('|').filter(Boolean));
const placeFields = { name: z.string(), borough_id: boroughSchema, ...pointFields };

const boroughRowSchema = z.object({
  borough_id: boroughSchema,
  first_postal_code: integerSchema,
  last_postal_code: integerSchema,
  aliases: listSchema,
  ...pointFields,
});
const districtRowSchema = z.object({ ...placeFields, radius_m: integerSchema });
const neighborhoodRowSchema = z.object({
  ...placeFields,
  postal_code: z.string(),
  is_prominent: z.stringbool({ truthy: ['yes'], falsy: [''] }),
  aliases: listSchema,
});
const landmarkRowSchema = z.object({
  ...placeFields,
  kind: z.enum(['landmark', 'park']),
  min_zoom: integerSchema,
  aliases: listSchema,
});
// Only the towns that border the service area have coordinates.
const outsideRowSchema = z.object({
  name: z.string(),
  lat: pointFields.lat.or(z.literal('')),
  lng: pointFields.lng.or(z.literal('')),
});
const schematicPointSchema = z
  .string()
  .transform((text) => text.split(' ').map(Number))
  .pipe(z.tuple([z.number(), z.number()]));
const schematicRowSchema = z.object({
  kind: z.enum(['highway', 'avenue', 'street', 'campus', 'park', 'water']),
  name: z.string(),
  aliases: listSchema,
  points: listSchema.pipe(z.array(schematicPointSchema)),
});

export function readBuiltInTable() {
  return {
    boroughs: readCsv(`${DIRECTORY}/boroughs.csv`, boroughRowSchema),
    districts: readCsv(`${DIRECTORY}/districts.csv`, districtRowSchema),
    neighborhoods: readCsv(`${DIRECTORY}/neighborhoods.csv`, neighborhoodRowSchema),
    landmarks: readCsv(`${DIRECTORY}/landmarks.csv`, landmarkRowSchema),
    outsidePlaces: readCsv(`${DIRECTORY}/outside.csv`, outsideRowSchema),
    schematic: readCsv(`${DIRECTORY}/schematic.csv`, schematicRowSchema),
  };
}

export type BuiltInTable = ReturnType<typeof readBuiltInTable>;
