import { expect, type Page } from '@playwright/test';

import type { Day } from '../../../domain/time';
import { formatDay } from '../../../src/i18n/format';

export function getDayButton(page: Page, day: Day) {
  return page.getByRole('button', { name: formatDay(day, "EEEE d 'de' MMMM") });
}

/** Taps `days` on the open calendar. Each must be in the shown month or the next one. */
export async function pickDays(page: Page, ...days: Day[]) {
  // A sheet's calendar comes after any calendar of the page under it.
  const nextMonthButton = page.getByRole('button', { name: 'Mes siguiente' }).last();
  await expect(page.getByRole('tablist', { name: 'Servicio' })).toBeVisible();
  for (const day of days) {
    if (!(await getDayButton(page, day).isVisible())) await nextMonthButton.click();
    await getDayButton(page, day).click();
  }
}

/** Confirms the summary, waits for the payment screen, and returns the new booking's id. */
export async function confirmRequest(page: Page) {
  await page.getByRole('button', { name: 'Confirmar solicitud' }).click();
  await expect(page.getByRole('heading', { name: 'Solicitud enviada' })).toBeVisible();
  await expect(page).toHaveURL(/\/reserva\/.+\/pago$/);
  return new URL(page.url()).pathname.split('/')[2];
}

/** Accepts the only request on the caregiver's screen. */
export async function acceptRequest(page: Page) {
  await page.getByRole('button', { name: 'Aceptar', exact: true }).click();
  await expect(page.getByText(/Aceptaste\. Falta que/)).toBeVisible();
}

/** On the payment screen, opens the wallet sheet and taps one of its outcomes. */
export async function submitPayment(page: Page, walletButtonName = 'Aprobar pago') {
  await page.getByRole('button', { name: /^(Pagar \$|Reintentar pago)/ }).click();
  await page.getByRole('button', { name: walletButtonName }).click();
}

/** Pays from the payment screen, and waits for the booking screen. */
export async function payBooking(page: Page) {
  await submitPayment(page);
  await expect(page.getByText('Pagaste la reserva')).toBeVisible();
}
