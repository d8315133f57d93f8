/** Prints a JSON line for each line of standard input: the best match, or `null`. */
import { createInterface } from 'node:readline';

import { getBoroughName } from '../domain/boroughs';
import type { GeocodeResult } from '../domain/place';
import { readConfiguredDataPack } from './places/dataPack';
import { createLocalGeocoder } from './places/localGeocoder';

function formatBestMatch(result: GeocodeResult): string {
  const place = result.status === 'found' ? result.places[0] : undefined;
  return JSON.stringify(
    place ? { lat: place.lat, lng: place.lng, borough: getBoroughName(place.borough) } : null,
  );
}

async function geocodeStandardInput(): Promise<void> {
  const { geocodeAddress } = createLocalGeocoder(readConfiguredDataPack());
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    console.log(formatBestMatch(geocodeAddress(line)));
  }
}

geocodeStandardInput().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
