import { expect, test } from 'vitest';

import { readPackFiles, TINY_PACK_FILES } from '../../test/support/tinyDataPack';

const STATIONS_CSV = TINY_PACK_FILES['stations.csv'];

function readStations(content) {
  return readPackFiles({ ...TINY_PACK_FILES, 'stations.csv': content }).stations;
}

test('keeps only the boroughs of the service area', () => {
  const { boroughs } = readPackFiles(TINY_PACK_FILES);
  expect(boroughs.map((row) => row.borough_id)).toEqual(['09014', '09015']);
});

test('a pack may hold only borough outlines', () => {
  const pack = readPackFiles({ 'boroughs.geojson': TINY_PACK_FILES['boroughs.geojson'] });
  expect(pack.streets).toEqual([]);
});

test('refuses a directory without borough outlines', () => {
  expect(() => readPackFiles({})).toThrow(/Cannot read .*boroughs\.geojson/);
});

test.each([
  ['a byte order mark', `\ufeff${STATIONS_CSV}`],
  ['Windows line endings', STATIONS_CSV.replaceAll('\n', '\r\n')],
  ['semicolons', STATIONS_CSV.replaceAll(',', ';')],
  ['empty rows', `${STATIONS_CSV}\n\n,,,,,,\n`],
  ['a key without its leading zero', STATIONS_CSV.replace('09014', '9014')],
])('reads a CSV file with %s', (_, content) => {
  expect(readStations(content)).toEqual(readStations(STATIONS_CSV));
});

test.each([
  [
    'swapped coordinates',
    STATIONS_CSV.replace('lat,lng', 'lng,lat'),
    /stations\.csv: line 2, lat=-99.156/,
  ],
  ['an empty coordinate', STATIONS_CSV.replace('19.395', ''), /line 2, lat="": Expected a number/],
  ['a missing column', STATIONS_CSV.replace('system', 'sistema'), /lacks the columns system/],
  ['no content', '', /no rows/],
  ['another encoding', Buffer.from(STATIONS_CSV.replace('Hueso', 'Peñón'), 'latin1'), /utf-8/],
])('names the cause for a CSV file with %s', (_, content, expectedMessage) => {
  expect(() => readStations(content)).toThrow(expectedMessage);
});
