/**
 * Rebuilds the search index with Application Default Credentials, for the shard count in
 * SEARCH_SHARD_COUNT: `npm run rebuild-search-index -- --project <id> [--prune]`.
 */
import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { deleteOtherLayouts, rebuildSearchIndex } from '../functions/src/search/rebuildIndex';
import { getLayout } from '../functions/src/search/shards';

const USAGE = 'Usage: npm run rebuild-search-index -- --project <id> [--prune]';

async function runRebuild(): Promise<void> {
  const { values } = parseArgs({
    options: { project: { type: 'string' }, prune: { type: 'boolean' } },
  });
  if (!values.project) throw new Error(USAGE);

  const db = getFirestore(initializeApp({ projectId: values.project }));
  const context = { db, clock: { now: () => Date.now() } };
  const caregiverCount = await rebuildSearchIndex(context);
  console.log(`Rebuilt layout ${getLayout()} from ${caregiverCount} caregivers.`);

  if (values.prune) {
    console.log(`Deleted ${await deleteOtherLayouts(context)} shards of other layouts.`);
  }
}

runRebuild().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
