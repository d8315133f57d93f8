import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { encode } from '@mapbox/polyline';

import { readDataPack } from '../../scripts/places/dataPack';

// An invented city: two rectangular boroughs that meet at latitude 19.4, and a few straight streets.

function buildRectangle(properties, [west, south, east, north]) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {
    type: 'Feature',
    properties: { ...properties, lat: (south + north) / 2, lng: (west + east) / 2 },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}

function toGeoJson(...features) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

const encodeMeridian = (lng, south, north) =>
  encode([
    [south, lng],
    [north, lng],
  ]);
const encodeParallel = (lat, west, east) =>
  encode([
    [lat, west],
    [lat, east],
  ]);

export const TINY_PACK_FILES = {
  'boroughs.geojson': toGeoJson(
    buildRectangle({ id: '09014', name: 'Benito Juárez' }, [-99.18, 19.36, -99.14, 19.4]),
    buildRectangle({ id: '09015', name: 'Cuauhtémoc' }, [-99.18, 19.4, -99.14, 19.44]),
    buildRectangle({ id: '13013', name: 'Atotonilco de Tula' }, [-99.25, 19.95, -99.2, 20]),
  ),
  'colonias.geojson': toGeoJson(
    buildRectangle({ name: 'Los Sabuesos', borough_id: '09014' }, [-99.17, 19.37, -99.15, 19.39]),
    buildRectangle({ name: 'Las Croquetas', borough_id: '09015' }, [-99.17, 19.42, -99.15, 19.43]),
  ),
  'postcodes.geojson': toGeoJson(
    buildRectangle({ cp: '03999', borough_id: '09014' }, [-99.17, 19.37, -99.15, 19.39]),
  ),
  'streets-cdmx.csv': [
    'id,name,ref,class,borough_id,lines',
    `1,Calle Xoloitzcuintle,,minor,09014,${encodeMeridian(-99.16, 19.37, 19.39)}`,
    `2,Avenida General Firulais,EJE 9 SUR,primary,09014,${encodeParallel(19.385, -99.17, -99.15)}`,
    `3,Calle Toluca,,minor,09014,${encodeParallel(19.375, -99.17, -99.165)}`,
    `4,Calle Toluca,,minor,09015,${encodeParallel(19.425, -99.17, -99.165)}`,
    `5,Calle Dálmata,,minor,09014,${encodeMeridian(-99.159, 19.37, 19.39)}`,
    `6,Calle 5,,minor,09014,${encodeParallel(19.372, -99.155, -99.151)}`,
    `7,Avenida Galgos Sur,,primary,09014,${encodeMeridian(-99.145, 19.361, 19.369)}`,
    `8,Calle Galgos,,minor,09014,${encodeParallel(19.365, -99.178, -99.174)}`,
    `9,Calle Mastín,,minor,09014,${encodeParallel(19.362, -99.16, -99.15)}`,
    `10,Avenida Mastín,,primary,09015,${encodeParallel(19.41, -99.17, -99.16)}`,
  ].join('\n'),
  'house-numbers-osm.csv': [
    'street_id,number,lat,lng',
    '1,100,19.372,-99.16',
    '1,200,19.375,-99.16',
    '1,300,19.378,-99.16',
    '9,1130,19.362,-99.155',
    // Wrong on purpose: it belongs near latitude 19.3766.
    '1,255,19.389,-99.16',
  ].join('\n'),
  'stations.csv': [
    'name,short_name,system,lines,borough_id,lat,lng',
    'Huellitas/Plaza del Hueso,Huellitas,Metro,3,09014,19.395,-99.156',
  ].join('\n'),
  'main-roads.geojson': toGeoJson({
    type: 'Feature',
    properties: { name: 'Avenida General Firulais', class: 'primary' },
    geometry: {
      type: 'LineString',
      coordinates: [
        [-99.17, 19.385],
        [-99.15, 19.385],
      ],
    },
  }),
  'parks.geojson': toGeoJson(
    buildRectangle({ name: 'Parque Canino' }, [-99.165, 19.38, -99.163, 19.382]),
  ),
};

/** Writes `files` to a temporary directory, and reads them back as a city data pack. */
export function readPackFiles(files: Record<string, string | Buffer>) {
  const directory = mkdtempSync(path.join(tmpdir(), 'data-pack-'));
  try {
    for (const [fileName, content] of Object.entries(files)) {
      writeFileSync(path.join(directory, fileName), content);
    }
    return readDataPack(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
