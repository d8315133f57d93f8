/** Bundles the production functions entry into `functions/lib`. */
import { build } from 'esbuild';

import { assertProductionSources } from './assertProductionSources';
import { prepareFunctionsBundle } from './bundleFunctions';

const ENTRY_PATH = 'functions/src/index.ts';
const OUTPUT_DIRECTORY = 'functions/lib';

async function buildFunctions(): Promise<void> {
  const options = await prepareFunctionsBundle(ENTRY_PATH, OUTPUT_DIRECTORY);
  const { metafile } = await build({ ...options, metafile: true });

  const sourcePaths = Object.keys(metafile.inputs);
  assertProductionSources(sourcePaths, ENTRY_PATH);
  console.log(`${OUTPUT_DIRECTORY}: ${sourcePaths.length} modules, none from dev/`);
}

void buildFunctions();
