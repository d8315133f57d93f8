/** Exports the production app: `exportApp.ts web` or `exportApp.ts native`. */
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { assertProductionSources } from './assertProductionSources';
import { runExpoExport } from './runExpoExport';

const TARGETS = {
  // Metro's cache holds inlined EXPO_PUBLIC_* values, so a deployable export starts without it.
  web: { outputDirectory: 'dist', args: ['--platform', 'web', '--clear'] },
  native: {
    outputDirectory: 'dist-native',
    args: ['--platform', 'ios', '--platform', 'android', '--no-bytecode'],
  },
};

/** Returns the sources that the export's maps list, and deletes the maps so that none is published. */
async function extractSourcePaths(outputDirectory: string): Promise<string[]> {
  const fileNames = await readdir(outputDirectory, { recursive: true });
  const sourcePaths: string[] = [];
  for (const fileName of fileNames.filter((name) => name.endsWith('.js.map'))) {
    const mapPath = path.join(outputDirectory, fileName);
    sourcePaths.push(...JSON.parse(await readFile(mapPath, 'utf8')).sources);
    await rm(mapPath);
  }
  return sourcePaths;
}

async function exportApp({ outputDirectory, args }: typeof TARGETS.web): Promise<void> {
  await runExpoExport(
    [...args, '--source-maps', 'external', '--output-dir', outputDirectory],
    'inherit',
  );

  const sourcePaths = await extractSourcePaths(outputDirectory);
  assertProductionSources(sourcePaths, '/index.ts');
  console.log(`${outputDirectory}: ${sourcePaths.length} modules, none from dev/`);
}

void exportApp(process.argv[2] === 'native' ? TARGETS.native : TARGETS.web);
