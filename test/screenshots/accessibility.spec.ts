import { expect, test } from '@playwright/test';

import { findAccessibilityViolations } from './accessibility';

const OVERLAY = '<div style="position: fixed; inset: 0; background: #0008"></div>';

async function findViolationsInBody(page, body: string) {
  await page.setContent(`<html lang="es"><title>Apapacho</title><body>${body}</body></html>`);
  return findAccessibilityViolations(page);
}

for (const [description, body] of Object.entries({
  'under an overlay': `<p style="color: #bbb">Canela</p>${OVERLAY}`,
  'of one character': '<p style="color: #bbb">7</p>',
  "in its background's color": '<p style="color: #fff">Canela</p>',
})) {
  test(`reports low-contrast text ${description}`, async ({ page }) => {
    expect(await findViolationsInBody(page, body)).toEqual([
      expect.stringContaining('color-contrast'),
    ]);
  });
}

test('accepts readable text under an overlay', async ({ page }) => {
  expect(await findViolationsInBody(page, `<p>Canela</p>${OVERLAY}`)).toEqual([]);
});
