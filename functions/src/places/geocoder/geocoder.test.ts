import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { BOROUGH_IDS, getBoroughName } from '../../../../domain/boroughs';
import { readBuiltInTable } from '../../../../scripts/places/builtInTable';
import { EMPTY_DATA_PACK } from '../../../../scripts/places/dataPack';
import { createLocalGeocoder } from '../../../../scripts/places/localGeocoder';

const { geocodeAddress } = createLocalGeocoder(EMPTY_DATA_PACK);
const findPlaces = (text) => geocodeAddress(text).places ?? [];

describe('names as people write them', () => {
  test.each([
    ['coyoacan', 'Coyoacán'],
    ['COL. ROMA NTE.', 'Roma Norte'],
    ['Narvarte', 'Narvarte'],
    ['la roma', 'Roma'],
    ['Del Valle', 'Del Valle'],
    ['Polanco, CDMX', 'Polanco'],
    ['satelite', 'Ciudad Satélite'],
    ['BJ', 'Benito Juárez'],
    ['Polanco, Mexico City', 'Polanco'],
    ['Av. P.º de la Reforma, Col. Juárez', 'Paseo de la Reforma, Juárez'],
    ['Neza', 'Nezahualcóyotl'],
    ['Sta. Ma. la Rivera', 'Santa María la Ribera'],
    ['Linda Vista', 'Lindavista'],
    ['Narbarte', 'Narvarte'],
    ['Narvatre', 'Narvarte'],
    ['Polnco', 'Polanco'],
    ['narv', 'Narvarte'],
    ['veinte de noviembre', '20 de Noviembre'],
    ['\u200eCoyoaca\u0301n\u00a0', 'Coyoacán'],
  ])('%s is %s', (text, expectedLabel) => {
    expect(findPlaces(text)[0]?.label).toBe(expectedLabel);
  });

  test.each([
    'Dakota No. 95, Col. Nápoles, Delegación Benito Juárez, México, D.F.',
    'dakota 95 int 4 napoles cdmx',
    'DAKOTA #95 DEPTO. B-2, NAPOLES, DEL. BENITO JUAREZ',
    'Dakota Mz. 3 Lt. 12, Nápoles, Ciudad de México',
  ])('an unknown street falls back to its neighborhood: %s', (text) => {
    expect(findPlaces(text)[0]).toMatchObject({ label: 'Nápoles', precision: 'neighborhood' });
  });

  test.each([
    ['Londres 20, Ecatepec', 'Ecatepec de Morelos'],
    ['Durango 45, Valle Dorado', 'Valle Dorado'],
  ])(
    'a street known only elsewhere does not displace the typed area: %s',
    (text, expectedLabel) => {
      expect(findPlaces(text)[0].label).toBe(expectedLabel);
    },
  );

  test('every borough is found by its name', () => {
    const foundIds = BOROUGH_IDS.map((id) => findPlaces(getBoroughName(id))[0]?.borough);
    expect(foundIds).toEqual(BOROUGH_IDS);
  });

  test('every neighborhood is found by its name and borough', () => {
    const missedRows = readBuiltInTable().neighborhoods.filter(({ name, borough_id }) => {
      const [place] = findPlaces(`Col. ${name}, ${getBoroughName(borough_id)}`);
      return place?.label !== name || place.borough !== borough_id;
    });
    expect(missedRows).toEqual([]);
  });
});

describe('postal codes', () => {
  test.each(['cp 03020', 'C.P.03020', '03020', 'cp 3020'])('%s is in Narvarte', (text) => {
    expect(findPlaces(text)[0]).toMatchObject({
      label: 'Narvarte Poniente, CP 03020',
      precision: 'postalCode',
    });
  });

  test('an unlisted code gives its borough', () => {
    expect(findPlaces('57999')[0]).toMatchObject({ borough: '15058', precision: 'borough' });
  });
});

describe('shared names', () => {
  test('a name in several boroughs gives a choice', () => {
    const choices = findPlaces('Del Carmen').filter(({ label }) => label === 'Del Carmen');
    expect(choices.map(({ borough }) => borough)).toEqual(['09003', '09014']);
  });

  test.each(['Del Carmen, Benito Juárez', 'Del Carmen 03540'])('%s selects one', (text) => {
    expect(findPlaces(text)[0].borough).toBe('09014');
  });

  test.each([
    ['Cuauhtémoc', 'borough'],
    ['Col. Cuauhtémoc', 'neighborhood'],
    ['Av. Cuauhtémoc', 'street'],
  ])('%s is a %s', (text, expectedPrecision) => {
    expect(findPlaces(text)[0].precision).toBe(expectedPrecision);
  });
});

describe('outside the service area', () => {
  test.each([
    'Toluca',
    'Puebla',
    'Cuernavaca, Morelos',
    'guadalajara jal.',
    'Monterrey, Nuevo León',
    'Hidalgo 100, Centro, Toluca, Estado de México',
    'Av. Juárez 10 Guadalajara',
    'CP 44100',
  ])('%s is outside', (text) => {
    expect(geocodeAddress(text)).toEqual({ status: 'outsideServiceArea' });
  });

  test.each([
    'Toluca 25, Roma Sur',
    'Puebla 120',
    'Calle Puebla',
    'Puebla, CDMX',
    'Orizaba y Puebla',
    'Guerrero',
    'Tizayuca, Hidalgo',
  ])('%s is inside', (text) => {
    expect(geocodeAddress(text).status).toBe('found');
  });
});

describe('no answer', () => {
  test.each(['asdfgh', 'Calle Falsa 123', 'Lago Garda 89', '123', 'de la', '🐶', ''])(
    '"%s" is not found',
    (text) => {
      expect(geocodeAddress(text)).toEqual({ status: 'notFound' });
    },
  );

  test('arbitrary text never throws', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 200 }), (text) => {
        expect(() => geocodeAddress(text)).not.toThrow();
      }),
    );
  });
});
