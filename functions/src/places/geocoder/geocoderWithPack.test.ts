import { describe, expect, test } from 'vitest';

import { calculateDistanceM } from '../../../../domain/geo';
import { createLocalGeocoder } from '../../../../scripts/places/localGeocoder';
import { readPackFiles, TINY_PACK_FILES } from '../../../../test/support/tinyDataPack';

const { geocodeAddress } = createLocalGeocoder(readPackFiles(TINY_PACK_FILES));
const findPlaces = (text) => geocodeAddress(text).places ?? [];
const measureErrorM = (text, lat, lng) => calculateDistanceM(findPlaces(text)[0], { lat, lng });

describe('house numbers', () => {
  test('the label holds the street, the number and the neighborhood', () => {
    expect(findPlaces('xoloitzcuintle no. 150')[0]).toMatchObject({
      label: 'Xoloitzcuintle 150, Los Sabuesos',
      precision: 'houseNumber',
      borough: '09014',
    });
  });

  test('a number lies between the known ones around it', () => {
    expect(measureErrorM('Xoloitzcuintle 150', 19.3735, -99.16)).toBeLessThan(60);
  });

  test('a number past the last known one continues along the street', () => {
    expect(measureErrorM('Xoloitzcuintle 400', 19.381, -99.16)).toBeLessThan(100);
  });

  test('a wrong known number is outvoted', () => {
    expect(measureErrorM('Xoloitzcuintle 254', 19.3766, -99.16)).toBeLessThan(60);
  });

  test('a street with no known numbers follows the parallel one', () => {
    // The middle of the street is 550 m away.
    expect(measureErrorM('Dálmata 200', 19.375, -99.159)).toBeLessThan(250);
  });

  test('a high number selects the street that has such numbers over a larger one', () => {
    expect(measureErrorM('Mastín 1134', 19.362, -99.155)).toBeLessThan(60);
  });

  test.each(['Mastín 1,134', 'Mastín, 1134', 'C. Mastín 1134', 'Mastín Napolitano 1134'])(
    '%s holds the number 1134',
    (text) => {
      expect(findPlaces(text)[0].label).toMatch(/^Mastín 1134/);
    },
  );

  test('a number that nothing confirms is reported as the street', () => {
    expect(findPlaces('Xoloitzcuintle 900')[0].precision).toBe('street');
  });
});

describe('streets', () => {
  test.each([
    'Xoloitzcuintle esq. Firulais',
    'Av. Gral. Firulais y Xoloitzcuintle',
    'Xoloitzcuintle-Firulais',
    'Eje 9 Sur esquina con Xoloitzcuintle',
  ])('%s is the corner', (text) => {
    expect(measureErrorM(text, 19.385, -99.16)).toBeLessThan(20);
  });

  test('a main road is found without its direction', () => {
    expect(findPlaces('Galgos 30')[0].label).toMatch(/^Avenida Galgos Sur/);
  });

  test('streets that do not meet give no corner', () => {
    expect(findPlaces('Xoloitzcuintle y Toluca')[0].precision).toBe('street');
  });

  test.each(['Calle 5 No. 12', 'C. 5 12', 'calle cinco 12'])('%s is a numbered street', (text) => {
    expect(findPlaces(text)[0].label).toBe('Calle 5, Los Sabuesos');
  });

  test.each([
    ['Toluca 10, Los Sabuesos', '09014'],
    ['Toluca 10, CP 03999', '09014'],
    ['Toluca 10, Las Croquetas', '09015'],
    ['Toluca 10, Cuauhtémoc', '09015'],
  ])('%s selects the street of that name in %s', (text, expectedBorough) => {
    expect(findPlaces(text)[0]).toMatchObject({ precision: 'street', borough: expectedBorough });
  });

  test('a city stays outside although a street has its name', () => {
    expect(geocodeAddress('Toluca').status).toBe('outsideServiceArea');
  });
});

test('a station is found by its short name', () => {
  expect(findPlaces('metro huellitas')[0]).toMatchObject({
    label: 'Metro Huellitas',
    precision: 'station',
  });
});
