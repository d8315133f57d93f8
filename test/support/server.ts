import { randomUUID } from 'node:crypto';

import { onTestFinished } from 'vitest';

import { createLocalServer } from '../../dev/server/localServer';
import { createManualClock } from '../../dev/server/manualClock';
import { recordProjectId } from '../../dev/tools/indexUsage';
import { getTestStack } from '../../dev/tools/stack';
import { toInstant } from '../../domain/time';
import type { ServerAdapters } from '../../functions/src/core/context';

/** A Monday morning. */
export const TEST_START_TIME = toInstant('2030-03-04', '09:00');

/** Creates a server with an empty database and a manual clock. The caller must close it. */
export function openTestServer(adapters: Partial<ServerAdapters> = {}) {
  const clock = createManualClock(TEST_START_TIME);
  const server = createLocalServer({
    projectId: `demo-${randomUUID().slice(0, 13)}`,
    stateDirectory: getTestStack().stateDirectory,
    clock,
    adapters,
  });
  recordProjectId(getTestStack(), server.projectId);
  return { ...server, clock, db: server.context.db };
}

/** Opens a test server that is closed when the current test finishes. */
export function createTestServer(adapters: Partial<ServerAdapters> = {}) {
  const server = openTestServer(adapters);
  onTestFinished(server.close);
  return server;
}
