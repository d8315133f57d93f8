import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import { getBoroughName, type BoroughId } from '../domain/boroughs';

const OUTPUT_PATH = 'generated/places.json';

function readPlaces(fileName: string) {
  const rows = parse<{ name?: string; borough: BoroughId; lat: string; lng: string }>(
    readFileSync(`data/places/${fileName}`),
    { columns: true },
  );
  return rows.map((row) => ({
    label: row.name ?? getBoroughName(row.borough),
    precision: row.name ? 'neighborhood' : 'borough',
    borough: row.borough,
    lat: Number(row.lat),
    lng: Number(row.lng),
  }));
}

const json = JSON.stringify([...readPlaces('neighborhoods.csv'), ...readPlaces('boroughs.csv')]);
mkdirSync('generated', { recursive: true });
if (!existsSync(OUTPUT_PATH) || readFileSync(OUTPUT_PATH, 'utf8') !== json) {
  writeFileSync(OUTPUT_PATH, json);
}

const labels = readPlaces('neighborhoods.csv').map(({ label, lat, lng }) => ({
  kind: 'neighborhood',
  text: label,
  lat,
  lng,
  minZoom: 12,
}));
const basemapJson = JSON.stringify({ shapes: [], labels });
writeFileSync(
  'generated/basemap.ts',
  `export const BASEMAP_JSON: string = ${JSON.stringify(basemapJson)};\n`,
);
