import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { indexes as declaredIndexes } from '../../firestore.indexes.json';
import { LOOPBACK_HOST } from '../environment';
import { SetupError } from './preflight';
import type { Stack } from './stack';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface UsageReport {
  reports?: { index: { name: string; fields: IndexField[] } }[];
}

function getProjectListPath(stack: Stack): string {
  return path.join(stack.stateDirectory, 'project-ids');
}

/** The emulator reports index usage per project, and cannot list its projects. */
export function recordProjectId(stack: Stack, projectId: string): void {
  appendFileSync(getProjectListPath(stack), `${projectId}\n`);
}

function listProjectIds(stack: Stack): string[] {
  const listPath = getProjectListPath(stack);
  const recordedIds = existsSync(listPath) ? readFileSync(listPath, 'utf8').trim().split('\n') : [];
  return [stack.projectId, ...recordedIds];
}

/** `bookings: ownerId ASCENDING, startAt DESCENDING` */
function describeIndex(collectionName: string | undefined, fields: IndexField[]): string {
  const fieldDescriptions = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionName}: ${fieldDescriptions.join(', ')}`;
}

async function fetchUsedIndexes({ ports }: Stack, projectId: string): Promise<string[]> {
  const project = `projects/${projectId}`;
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const { reports = [] }: UsageReport = await response.json();
  // An index is named `.../collectionGroups/<collection>/indexes/_`.
  return reports.map(({ index }) => describeIndex(index.name.split('/').at(-3), index.fields));
}

/** The emulator does not enforce composite indexes, so a missing one would fail only in production. */
export async function assertUsedIndexesDeclared(
  stack: Stack,
  mustHaveUsage: boolean,
): Promise<void> {
  const reports = await Promise.all(
    listProjectIds(stack).map((projectId) => fetchUsedIndexes(stack, projectId)),
  );
  const usedIndexes = [...new Set(reports.flat())];
  if (mustHaveUsage && usedIndexes.length === 0) {
    throw new SetupError('The emulator reported no composite index usage.');
  }

  const declared = declaredIndexes.map((index) =>
    describeIndex(index.collectionGroup, index.fields),
  );
  const missingIndexes = usedIndexes.filter((index) => !declared.includes(index));
  if (missingIndexes.length > 0) {
    throw new SetupError(`firestore.indexes.json lacks:\n${missingIndexes.join('\n')}`);
  }
  console.log(`All ${usedIndexes.length} composite indexes used are in firestore.indexes.json.`);
}
