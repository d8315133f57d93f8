import { setTimeout as delay } from 'node:timers/promises';

import execa from 'execa';

import { OFFLINE_ENV } from '../../scripts/offlineEnv';
import { LOOPBACK_HOST } from '../environment';
import type { Stack } from './stack';

const POLL_INTERVAL_MS = 500;

export function startExpoServer({ ports, bindHost }: Stack) {
  const hostType = bindHost === LOOPBACK_HOST ? 'localhost' : 'lan';
  const subprocess = execa(
    'expo',
    ['start', '--host', hostType, '--port', String(ports.app), 'dev'],
    {
      env: {
        ...process.env,
        ...OFFLINE_ENV,
        // With CI set, Expo stops watching files.
        CI: 'false',
        // Metro cannot serve a lazy chunk from outside the project root, which is `dev/`.
        EXPO_NO_METRO_LAZY: '1',
      },
      preferLocal: true,
      stdio: ['ignore', 'inherit', 'inherit'],
      reject: false,
    },
  );
  const url = `http://localhost:${ports.app}`;

  /** Requests the web bundle, so that it is compiled before anyone opens the app. */
  async function waitUntilBundled(): Promise<void> {
    let page: Response | null = null;
    while (!page?.ok) {
      await delay(POLL_INTERVAL_MS);
      page = await fetch(url).catch(() => null);
    }
    const [, bundlePath = '/'] = /<script src="([^"]+)"/.exec(await page.text()) ?? [];
    await (await fetch(url + bundlePath)).arrayBuffer();
  }

  async function stop(): Promise<void> {
    subprocess.kill();
    await subprocess;
  }

  return { url, exited: subprocess, waitUntilBundled, stop };
}
