import { expect, type Page } from '@playwright/test';

import type { Service } from '../../../domain/schedule';
import { addDays, toDay, type Day } from '../../../domain/time';
import { commonText } from '../../../src/i18n/common';
import { pickDays } from './bookingSteps';

/** Returns drop-off and pick-up days that the default caregiver has available. */
export function getStayDays(nightCount = 3): [Day, Day] {
  const firstDay = addDays(toDay(Date.now()), 7);
  return [firstDay, addDays(firstDay, nightCount)];
}

/** Starts a search from Inicio, or from Buscar while it has no dates. */
export async function searchCaregivers(page: Page, service: Service, ...days: Day[]) {
  await page.getByRole('button', { name: commonText.services[service], exact: true }).click();
  await pickDays(page, ...days);
  await page.getByRole('button', { name: 'Buscar cuidadores' }).click();
  await expect(page.getByRole('button', { name: /^Filtros/ })).toBeVisible();
}

/** The part of each result that opens the profile. Its name holds rating, distance and total. */
export function getResultCards(page: Page) {
  return page.getByRole('button', { name: /, Verificado, .* total, / });
}

export function getResultCard(page: Page, displayName: string) {
  return getResultCards(page).filter({ hasText: displayName });
}

export function getNoResultsHeading(page: Page) {
  return page.getByRole('heading', { name: 'Nadie disponible con esta búsqueda' });
}

/** Compares by position on screen, because the list recycles its rows out of DOM order. */
export async function expectResults(page: Page, displayNames: string[]) {
  const readDisplayNames = () =>
    getResultCards(page).evaluateAll((cards) =>
      cards
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((card) => card.ariaLabel?.split(',')[0]),
    );
  await expect.poll(readDisplayNames).toEqual(displayNames);
}

/** Opens the booking summary from a result or a column of the comparison. */
export async function bookResult(page: Page, displayName: string) {
  await page.getByRole('button', { name: `Reservar con ${displayName}` }).click();
}

export async function openLocationSheet(page: Page) {
  await page.getByRole('button', { name: /^Cambiar ubicación/ }).click();
}
