/** Compiles the built-in table, and the city data pack in `GEO_DATA_DIR` if set, into `generated/`. */
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createLocator } from '../functions/src/places/locator';
import { AREA_DATA_PATH, GAZETTEER_PATH } from '../functions/src/places/placeData';
import { compileAreaData } from './places/areas';
import { compileBasemap } from './places/basemap';
import { readBuiltInTable } from './places/builtInTable';
import { readConfiguredDataPack } from './places/dataPack';
import { compileGazetteer } from './places/gazetteer';

const BASEMAP_PATH = 'generated/basemap.ts';

/** Leaves an identical file untouched, so that watchers and caches see no change. */
function writeIfChanged(filePath: string, content: string): void {
  if (existsSync(filePath) && readFileSync(filePath, 'utf8') === content) return;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

function compilePlaces(): void {
  const table = readBuiltInTable();
  const pack = readConfiguredDataPack();
  const areaData = compileAreaData(table, pack);
  const gazetteer = compileGazetteer(table, pack, createLocator(areaData));
  // As one string, megabytes of shapes cost TypeScript and Metro almost nothing to parse.
  const basemapLiteral = JSON.stringify(JSON.stringify(compileBasemap(table, pack)));

  writeIfChanged(AREA_DATA_PATH, JSON.stringify(areaData));
  writeIfChanged(GAZETTEER_PATH, JSON.stringify(gazetteer));
  writeIfChanged(BASEMAP_PATH, `export const BASEMAP_JSON: string = ${basemapLiteral};\n`);
}

try {
  compilePlaces();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
