import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, onTestFinished, test, vi } from 'vitest';

import { LOOPBACK_HOST } from '../environment';
import { assertEmulatorPrerequisites, assertPortsFree } from './preflight';

test('a busy port is named', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST);
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address();

  await expect(assertPortsFree(LOOPBACK_HOST, [port])).rejects.toThrow(`Port ${port} is in use`);
});

test('a missing prerequisite is named', () => {
  vi.stubEnv('PATH', '');
  onTestFinished(() => void vi.unstubAllEnvs());

  expect(assertEmulatorPrerequisites).toThrow('`java` is not on PATH');
});
