import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { onTestFinished } from 'vitest';

import { createTestServer } from './server';

// The client SDK logs every denied write, which these tests cause on purpose.
setLogLevel('silent');

/** Creates a test server, and client connections to its database under `firestore.rules`. */
export async function createRulesEnvironment() {
  const server = createTestServer();
  // Rules compare against `request.time`, which is always the real time.
  server.clock.setTime(Date.now());

  const environment = await initializeTestEnvironment({
    projectId: server.projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  onTestFinished(() => environment.cleanup());

  /** Connects as `userId`, or signed out if it is null. */
  function connectClient(userId: string | null) {
    const context = userId
      ? environment.authenticatedContext(userId)
      : environment.unauthenticatedContext();
    return context.firestore();
  }

  return { server, connectClient };
}
