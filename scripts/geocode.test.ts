import execa from 'execa';
import { expect, test } from 'vitest';

test('prints one JSON line for each input line', async () => {
  const { stdout } = await execa('tsx', ['scripts/geocode.ts'], {
    input: '\ufeffCOL. ROMA NTE.\r\n\r\nToluca\r\ncoyoacan',
    env: { GEO_DATA_DIR: '' },
    preferLocal: true,
  });

  expect(stdout.split('\n').map((line) => JSON.parse(line))).toEqual([
    { lat: 19.418, lng: -99.163, borough: 'Cuauhtémoc' },
    null,
    null,
    { lat: 19.35, lng: -99.162, borough: 'Coyoacán' },
  ]);
});
