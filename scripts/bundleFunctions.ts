import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import { dependencies } from '../package.json';

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;
// The functions read this directory on demand, relative to their working directory.
const PLACE_DATA_DIRECTORY = 'generated/places';

/** Writes the `package.json` of a functions bundle and returns the esbuild options for its code. */
export async function prepareFunctionsBundle(
  entryPoint: string,
  outputDirectory: string,
): Promise<BuildOptions> {
  const manifest = {
    name: 'apapacho-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(EXTERNAL_PACKAGES.map((name) => [name, dependencies[name]])),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  await mkdir(PLACE_DATA_DIRECTORY, { recursive: true });
  await cp(PLACE_DATA_DIRECTORY, path.join(outputDirectory, PLACE_DATA_DIRECTORY), {
    recursive: true,
  });

  return {
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: [...EXTERNAL_PACKAGES],
    logLevel: 'warning',
  };
}
