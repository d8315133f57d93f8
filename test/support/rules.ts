import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { onTestFinished } from 'vitest';

import { openTestServer } from './server';

// The client SDK logs every denied write, which these tests cause on purpose.
setLogLevel('silent');

/** Creates a test server, and client connections to its database under `firestore.rules`. */
export async function openRulesEnvironment() {
  const server = openTestServer();
  // Rules compare against `request.time`, which is always the real time.
  server.clock.setTime(Date.now());

  const environment = await initializeTestEnvironment({
    projectId: server.projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });

  /** Connects as `userId`, or signed out if it is null. */
  function connectClient(userId: string | null) {
    const context = userId
      ? environment.authenticatedContext(userId)
      : environment.unauthenticatedContext();
    return context.firestore();
  }

  async function close() {
    await environment.cleanup();
    await server.close();
  }

  return { server, connectClient, close };
}

/** Opens a rules environment that is closed when the current test finishes. */
export async function createRulesEnvironment() {
  const environment = await openRulesEnvironment();
  onTestFinished(environment.close);
  return environment;
}
