import { expect, type Page } from '@playwright/test';

import { blockBackend, goOffline, goOnline, unblockBackend } from '../e2e/support/network';
import { captureScreen } from './capture';

/** Keeps only the signed-in user's profile, without which no screen opens. */
async function clearDeviceCache(page: Page) {
  await page.evaluate(() => {
    const slice = JSON.parse(localStorage.getItem('persist:cache'));
    const userEntries = Object.entries(JSON.parse(slice.entries)).filter(([key]) =>
      key.startsWith('users/'),
    );
    const entries = JSON.stringify(Object.fromEntries(userEntries));
    localStorage.setItem('persist:cache', JSON.stringify({ ...slice, entries }));
  });
}

/** Saves the open screen as `<name>-offline`, after the connection drops. */
export async function captureOfflineState(page: Page, name: string) {
  await goOffline(page);
  await expect(page.getByText('Sin conexión').filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `${name}-offline`);
  await goOnline(page);
}

/** Saves the open screen as `<name>-failed`, reloaded with no saved data and no backend. */
export async function captureFailedState(page: Page, name: string) {
  await blockBackend(page);
  // The first reload closes the open listeners, which would fill the cache again.
  await page.reload();
  await clearDeviceCache(page);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Reintentar' }).first()).toBeVisible();
  await captureScreen(page, `${name}-failed`);
  await unblockBackend(page);
  await page.reload();
}
