import path from 'node:path';

import type { Page } from '@playwright/test';

import { getTestStack } from '../../../dev/tools/stack';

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

function isBackendUrl({ port }: URL) {
  const { firestore, functions } = getTestStack().ports;
  return [firestore, functions].includes(Number(port));
}

/** Fails every request to Firestore and the functions, while the device stays online. */
export async function blockBackend(page: Page) {
  await page.route(isBackendUrl, (route) => route.abort());
}

export async function unblockBackend(page: Page) {
  await page.unroute(isBackendUrl);
}
