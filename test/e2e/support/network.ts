import path from 'node:path';

import type { Page } from '@playwright/test';

const WEB_EXPORT_DIRECTORY = 'dev/dist';

/** Cuts the connection. The app's own files still load, as they do when installed on a phone. */
export async function goOffline(page: Page) {
  const { origin } = new URL(page.url());
  await page.context().route(`${origin}/**`, (route) => {
    const request = route.request();
    const filePath = request.isNavigationRequest() ? 'index.html' : new URL(request.url()).pathname;
    return route.fulfill({ path: path.join(WEB_EXPORT_DIRECTORY, decodeURIComponent(filePath)) });
  });
  // Chromium does not treat a fulfilled document as local, and would keep it from the emulators.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
}
