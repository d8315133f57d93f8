import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { createLocalServer, type LocalServer } from '../../../dev/server/localServer';
import { createMovableClock } from '../../../dev/server/movableClock';
import { clearDatabase } from '../../../dev/tools/database';
import { getTestStack } from '../../../dev/tools/stack';

interface Fixtures {
  /** Runs handlers in the test's process, on the database and clock that the app uses. */
  server: LocalServer;
  /** Opens `path` in a new browser context, signed in as `user` or signed out if it is null. */
  openApp: (
    user: { id: string } | null,
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}

const { projectId, stateDirectory } = getTestStack();

export async function signInAs(page: Page, server: LocalServer, userId: string) {
  const customToken = await server.context.auth.createCustomToken(userId);
  await page.evaluate((token) => globalThis.signInWithToken(token), customToken);
}

export const test = base.extend<Fixtures>({
  server: [
    async ({}, provide) => {
      await expect.poll(() => clearDatabase(getTestStack())).toBe(true);
      const clock = createMovableClock(stateDirectory);
      clock.setOffsetMs(0);

      const server = createLocalServer({ projectId, stateDirectory, clock });
      await provide(server);
      await server.close();
    },
    { auto: true },
  ],

  openApp: async ({ browser, server }, provide) => {
    const pageErrors: Error[] = [];

    await provide(async (user, path = '/', options = {}) => {
      const context = await browser.newContext(options);
      await context.addInitScript(() => Object.assign(globalThis, { isDevPanelHidden: true }));
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(path);
      if (user) await signInAs(page, server, user.id);
      return page;
    });

    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
