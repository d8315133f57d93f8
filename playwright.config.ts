import { defineConfig } from '@playwright/test';

import { LOOPBACK_HOST } from './dev/environment';
import { getChromiumLaunchOptions } from './dev/tools/preflight';
import { getTestStack } from './dev/tools/stack';

const { ports } = getTestStack();
const baseURL = `http://${LOOPBACK_HOST}:${ports.app}`;

export default defineConfig({
  // The tests share one database and one clock, which are reset before each.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'es-MX',
    timezoneId: 'America/Mexico_City',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: { command: 'tsx dev/tools/serveWeb.ts', url: baseURL },
});
