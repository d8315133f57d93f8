import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import * as z from 'zod';

const numberSchema = z.union(
  [
    z.number(),
    z
      .string()
      .regex(/^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i)
      .transform(Number),
  ],
  'Expected a number such as 12 or -99.15',
);

// The ranges are wide enough for central Mexico, and catch swapped or projected coordinates.
const latSchema = z.number().min(17).max(22);
const lngSchema = z.number().min(-102).max(-96);

export const pointFields = { lat: numberSchema.pipe(latSchema), lng: numberSchema.pipe(lngSchema) };
export const integerSchema = numberSchema.pipe(z.int());

/** A five-digit key. Restores the leading zero that a spreadsheet drops. */
export const fiveDigitSchema = z.coerce
  .string()
  .regex(/^\d{4,5}$/, 'Expected five digits')
  .transform((digits) => digits.padStart(5, '0'));

const lineSchema = z.array(z.tuple([lngSchema, latSchema], z.number())).min(2);

export const polygonSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: z.array(lineSchema) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(lineSchema)) }),
]);

export const lineStringSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema) }),
]);

function parseFile<Result>(filePath: string, parseText: (text: string) => Result): Result {
  try {
    return parseText(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath)));
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${(error as Error).message}`, { cause: error });
  }
}

function parseRecord<Schema extends z.ZodType>(
  schema: Schema,
  record: unknown,
  location: string,
): z.output<Schema> {
  const result = schema.safeParse(record, { reportInput: true });
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const value = JSON.stringify(issue?.input)?.slice(0, 60);
  throw new Error(`${location}, ${issue?.path.join('.')}=${value}: ${issue?.message}`);
}

function parseHeader(header: string[], requiredColumns: string[]): string[] {
  const columns = header.map((column) => column.toLowerCase());
  const missingColumns = requiredColumns.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`the header on the first line lacks the columns ${missingColumns.join(', ')}`);
  }
  return columns;
}

/** Reads a UTF-8 table with a header row. An error names the line, the column and the value. */
export function readCsv<Schema extends z.ZodObject>(filePath: string, rowSchema: Schema) {
  return parseFile(filePath, (text) => {
    const rows = parse<z.output<Schema>, unknown>(text, {
      columns: (header) => parseHeader(header, Object.keys(rowSchema.shape)),
      delimiter: /[,;\t]/.exec(text)?.[0],
      record_delimiter: ['\r\n', '\n', '\r'],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      trim: true,
      on_record: (record, { lines }) => parseRecord(rowSchema, record, `line ${lines}`),
    });
    if (rows.length === 0) throw new Error('the file has no rows');
    return rows;
  });
}

/** Reads a GeoJSON feature collection as rows of properties, each with its `geometry`. */
export function readGeoJson<Properties extends object, Geometry>(
  filePath: string,
  propertiesSchema: z.ZodType<Properties>,
  geometrySchema: z.ZodType<Geometry>,
): (Properties & { geometry: Geometry })[] {
  const collectionSchema = z.object({
    features: z.array(z.object({ properties: propertiesSchema, geometry: geometrySchema })),
  });
  const { features } = parseFile(filePath, (text) =>
    parseRecord(collectionSchema, JSON.parse(text), 'GeoJSON'),
  );
  return features.map(({ properties, geometry }) => ({ ...properties, geometry }));
}
