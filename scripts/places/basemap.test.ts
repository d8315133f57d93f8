import { expect, test } from 'vitest';

import { readPackFiles, TINY_PACK_FILES } from '../../test/support/tinyDataPack';
import { compileBasemap } from './basemap';
import { readBuiltInTable } from './builtInTable';
import { EMPTY_DATA_PACK } from './dataPack';

function listAvenueNames(pack) {
  const { shapes } = compileBasemap(readBuiltInTable(), pack);
  return shapes.filter(({ kind }) => kind === 'avenue').map(({ name }) => name);
}

test('draws the schematic without a pack', () => {
  expect(listAvenueNames(EMPTY_DATA_PACK)).toContain('Eje Central');
});

test("a pack's roads replace the schematic", () => {
  expect(listAvenueNames(readPackFiles(TINY_PACK_FILES))).toEqual(['Av. General Firulais']);
});
