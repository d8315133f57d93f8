import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

/** A problem with the developer's machine. Entry points print its message with no stack trace. */
export class SetupError extends Error {}

// The headless shell comes first, because it opens a page with much less work.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function assertEmulatorPrerequisites(): void {
  if (!which.sync('java', { nothrow: true })) {
    throw new SetupError('`java` is not on PATH. Install Java 17 or later.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new SetupError('`firebase` is not on PATH. Run `npm install -g firebase-tools@14`.');
  }
}

export function getChromiumLaunchOptions() {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!chromiumPath) {
    throw new SetupError('`chromium` is not on PATH. Install Chromium or set CHROMIUM_PATH.');
  }
  const args = ['--disable-background-networking', '--disable-gpu', '--disable-quic'];
  return { executablePath: chromiumPath, args };
}

export async function assertPortsFree(host: string, ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch {
      throw new SetupError(`Port ${port} is in use. Stop its process or set APP_PORT to another.`);
    }
    await once(server.close(), 'close');
  }
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
