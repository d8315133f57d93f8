import { randomUUID } from 'node:crypto';

import { onTestFinished } from 'vitest';

import { createLocalServer } from '../../dev/server/localServer';
import { createManualClock } from '../../dev/server/manualClock';
import { getTestStack } from '../../dev/tools/stack';
import { toInstant } from '../../domain/time';
import type { ServerAdapters } from '../../functions/src/core/context';

/** A Monday morning. */
export const TEST_START_TIME = toInstant('2030-03-04', '09:00');

/** Creates a server with an empty database and a manual clock, for the current test only. */
export function createTestServer(adapters: Partial<ServerAdapters> = {}) {
  const clock = createManualClock(TEST_START_TIME);
  const server = createLocalServer({
    projectId: `demo-${randomUUID().slice(0, 13)}`,
    stateDirectory: getTestStack().stateDirectory,
    clock,
    adapters,
  });
  onTestFinished(server.close);
  return { ...server, clock, db: server.context.db };
}
