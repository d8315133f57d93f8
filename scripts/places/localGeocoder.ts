import { createGeocoder } from '../../functions/src/places/geocoder/geocoder';
import { createLocator } from '../../functions/src/places/locator';
import { compileAreaData } from './areas';
import { readBuiltInTable } from './builtInTable';
import type { DataPack } from './dataPack';
import { compileGazetteer } from './gazetteer';

/** Builds the server's geocoder and locator in memory, without touching `generated/`. */
export function createLocalGeocoder(pack: DataPack) {
  const table = readBuiltInTable();
  const locatePoint = createLocator(compileAreaData(table, pack));
  const geocodeAddress = createGeocoder(compileGazetteer(table, pack, locatePoint), locatePoint);
  return { geocodeAddress, locatePoint };
}
