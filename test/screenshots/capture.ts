import { expect, type Page } from '@playwright/test';

import { findAccessibilityViolations } from './accessibility';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const DESKTOP = { width: 1280, height: 800 };
const MAX_HEIGHT = 2600;
const LAYOUT_DELAY_MS = 200;

/** Makes the viewport tall enough to show scrolled content, to the screenshot and to axe. */
async function fitViewport(page: Page, { width, height }: typeof PHONE) {
  await page.setViewportSize({ width, height });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  const overflowPx = await page.evaluate(() => {
    const topLayer = document.querySelector('[aria-modal=true]') ?? document;
    const scrollViews = [...topLayer.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
  await page.setViewportSize({ width, height: Math.min(height + overflowPx, MAX_HEIGHT) });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function waitForVisibleImages(page: Page) {
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      const { top, left, width } = image.getBoundingClientRect();
      return image.complete || width === 0 || top > innerHeight || left > innerWidth;
    }),
  );
}

/**
 * Saves `screenshots/<name>-<width>-<theme>.png` and checks accessibility in both themes.
 * A core screen is also saved at the smallest and largest widths.
 */
export async function captureScreen(page: Page, name: string, { isCore = false } = {}) {
  for (const viewport of isCore ? [SMALL_PHONE, DESKTOP] : []) {
    await fitViewport(page, viewport);
    await waitForVisibleImages(page);
    await page.screenshot({ path: `screenshots/${name}-${viewport.width}-light.png` });
  }

  await fitViewport(page, PHONE);
  await waitForVisibleImages(page);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${name}-${PHONE.width}-${colorScheme}.png` });
    expect.soft(await findAccessibilityViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  await page.setViewportSize(PHONE);
}
