import { expect, type Locator, type Page } from '@playwright/test';

import { renderIllustration, type IllustrationKind } from '../../../dev/illustrations/render';

/** Chooses `count` illustrations with the "Elegir foto" button inside `scope`. */
async function choosePhotos(scope: Locator, kind: IllustrationKind, count = 1) {
  const files = await Promise.all(
    Array.from({ length: count }, async (_, variant) => ({
      name: `${kind}-${variant}.jpg`,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(await renderIllustration(kind, variant)),
    })),
  );
  const fileChooser = scope.page().waitForEvent('filechooser');
  await scope.getByRole('button', { name: 'Elegir foto' }).click();
  await (await fileChooser).setFiles(files);
}

export async function openSetupStep(page: Page, title: string) {
  await page.getByRole('button', { name: `${title}. ` }).click();
}

async function finishStep(page: Page, title: string, buttonName = 'Guardar') {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await expect(page.getByRole('button', { name: `${title}. Listo` })).toBeVisible();
}

async function completeAboutStep(page: Page) {
  await openSetupStep(page, 'Sobre mí');
  await page.getByRole('textbox', { name: 'Tu presentación' }).fill('Trabajo desde casa.');
  await finishStep(page, 'Sobre mí');
}

export async function completeIdentityStep(page: Page) {
  await openSetupStep(page, 'Identificación y selfie');
  for (const [name, kind] of [
    ['Identificación oficial', 'idCard'],
    ['Selfie', 'portrait'],
  ] as const) {
    const upload = page.waitForResponse((response) => response.request().method() === 'PUT');
    await choosePhotos(page.getByRole('group', { name }), kind);
    await upload;
  }
  await finishStep(page, 'Identificación y selfie');
}

async function completeHomeSteps(page: Page) {
  await openSetupStep(page, 'Mi hogar');
  await choosePhotos(page.locator('body'), 'home', 3);
  await expect(page.getByRole('button', { name: 'Quitar la foto 3' })).toBeVisible();
  for (const name of ['Departamento', 'Patio', 'En la sala']) {
    await page.getByRole('radio', { name }).click();
  }
  await finishStep(page, 'Mi hogar');

  await openSetupStep(page, 'Mi compromiso');
  await finishStep(page, 'Mi compromiso', 'Firmar compromiso');
}

async function completeServicesStep(page: Page) {
  await openSetupStep(page, 'Servicios y tarifas');
  await page.getByRole('switch', { name: 'Hospedaje' }).click();
  for (const [size, rate] of Object.entries({ chico: '400', mediano: '$450', grande: '550 MXN' })) {
    await page.getByRole('textbox', { name: `Hospedaje, perro ${size}` }).fill(rate);
  }
  await page.getByRole('button', { name: 'Aumentar: Perros por reserva' }).click();
  await finishStep(page, 'Servicios y tarifas');
}

async function completeCalendarStep(page: Page) {
  await openSetupStep(page, 'Calendario');
  await page.getByRole('tab', { name: 'Por semana' }).click();
  await page.getByRole('button', { name: 'Abrir días' }).click();
  await finishStep(page, 'Calendario', 'Listo');
}

/**
 * Starts and ends on the checklist. Submits a host of two dogs, with boarding at 400, 450 and 550
 * MXN and three months available.
 */
export async function completeOnboarding(page: Page) {
  await completeAboutStep(page);
  await completeIdentityStep(page);
  await completeHomeSteps(page);
  await completeServicesStep(page);
  await completeCalendarStep(page);
  await page.getByRole('button', { name: 'Enviar a revisión' }).click();
  await expect(getVisibleText(page, 'Solicitud en revisión')).toBeVisible();
}

/** Hoy stays mounted under the checklist and repeats its status. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** Starts on any of the operator's tabs. */
export async function openSubmission(page: Page, fullName: string) {
  await page.getByRole('tab', { name: 'Admin' }).click();
  await page.getByRole('radio', { name: /^Verificación/ }).click();
  await page.getByRole('button', { name: `${fullName}, ` }).click();
}

/** Starts on any of the operator's tabs, and ends on Admin. */
export async function approveCaregiver(page: Page, fullName: string) {
  await openSubmission(page, fullName);
  await page.getByRole('button', { name: 'Aprobar', exact: true }).click();
  await page.getByRole('button', { name: 'Sí, aprobar' }).click();
  await expect(page.getByText('Solicitud aprobada')).toBeVisible();
}
