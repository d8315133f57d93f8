import { readFileSync } from 'node:fs';

import type { AreaData, Gazetteer } from './types';

// Written by `npm run build:places`, and copied to the same path beside a functions bundle.
export const AREA_DATA_PATH = 'generated/places/areas.json';
export const GAZETTEER_PATH = 'generated/places/gazetteer.json';

export function readAreaData(): AreaData {
  return JSON.parse(readFileSync(AREA_DATA_PATH, 'utf8'));
}

export function readGazetteer(): Gazetteer {
  return JSON.parse(readFileSync(GAZETTEER_PATH, 'utf8'));
}
