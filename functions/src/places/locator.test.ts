import { describe, expect, test } from 'vitest';

import { readBuiltInTable } from '../../../scripts/places/builtInTable';
import { EMPTY_DATA_PACK } from '../../../scripts/places/dataPack';
import { createLocalGeocoder } from '../../../scripts/places/localGeocoder';
import { readPackFiles, TINY_PACK_FILES } from '../../../test/support/tinyDataPack';

describe('with the built-in table', () => {
  const { locatePoint } = createLocalGeocoder(EMPTY_DATA_PACK);

  test('a point takes the area of the nearest place', () => {
    expect(locatePoint({ lat: 19.383, lng: -99.167 })).toEqual({
      borough: '09014',
      neighborhood: 'Del Valle Centro',
      allowedBoroughs: ['09014'],
    });
  });

  test('a point near a border allows both boroughs', () => {
    const { allowedBoroughs } = locatePoint({ lat: 19.4025, lng: -99.161 });
    expect(allowedBoroughs).toEqual(expect.arrayContaining(['09014', '09015']));
  });

  test('the center of every borough is in that borough', () => {
    const { boroughs } = readBuiltInTable();
    expect(boroughs.filter((row) => locatePoint(row)?.borough !== row.borough_id)).toEqual([]);
  });

  test.each([
    ['Toluca', 19.29, -99.65],
    ['Cuernavaca', 18.93, -99.23],
    ['La Marquesa, just past the border', 19.3, -99.37],
    ['Guadalajara', 20.67, -103.35],
    ['the origin of coordinates', 0, 0],
  ])('%s is outside', (_, lat, lng) => {
    expect(locatePoint({ lat, lng })).toBeNull();
  });
});

describe('with outlines', () => {
  const { locatePoint } = createLocalGeocoder(readPackFiles(TINY_PACK_FILES));

  test('a point takes the outlines that contain it', () => {
    expect(locatePoint({ lat: 19.38, lng: -99.16 })).toEqual({
      borough: '09014',
      neighborhood: 'Los Sabuesos',
      allowedBoroughs: ['09014'],
    });
  });

  test.each([
    ['50 m', 19.39955, ['09014', '09015']],
    ['200 m', 19.3982, ['09014']],
  ])('allows the boroughs of a point %s from a border', (_, lat, expectedBoroughs) => {
    expect(locatePoint({ lat, lng: -99.16 }).allowedBoroughs).toEqual(expectedBoroughs);
  });

  test('a point past every outline is outside', () => {
    expect(locatePoint({ lat: 19.35, lng: -99.16 })).toBeNull();
  });
});
