import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: /^(Mensaje|Pie de foto)$/ });
}

export function getBubbles(page: Page, text?: string) {
  return page.getByTestId('message').filter({ hasText: text });
}

export function getStatuses(page: Page, status: 'En cola' | 'Enviado' | 'Leído') {
  return getBubbles(page).getByRole('img', { name: status });
}

export async function sendText(page: Page, text: string) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Enviar', exact: true }).click();
  await expect(getBubbles(page, text)).toBeVisible();
}

/** `files` is anything that Playwright's `setFiles` accepts. */
export async function chooseFiles(page: Page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Elegir fotos' }).click();
  await (await fileChooser).setFiles(files);
}

export async function attachPhotos(page: Page, files: unknown[]) {
  await chooseFiles(page, files);
  await expect(page.getByRole('button', { name: /Quitar foto/ })).toHaveCount(files.length);
}

export function createImage(width: number, height: number, background = 'orange') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export async function createImageFile() {
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createImage(400, 200).jpeg().toBuffer(),
  };
}
