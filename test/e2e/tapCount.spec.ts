import type { Page } from '@playwright/test';

import { createBooking } from '../../dev/factories/bookings';
import { createCaregiver } from '../../dev/factories/caregivers';
import { createOwner } from '../../dev/factories/users';
import { addDays, toDay, toInstant } from '../../domain/time';
import { confirmRequest, pickDays } from './support/bookingSteps';
import { advanceClock } from './support/devTools';
import { expect, test } from './support/fixtures';
import { bookResult, searchCaregivers } from './support/searchSteps';

const toMonthStart = (day: string) => `${day.slice(0, 7)}-01`;

// At the start of a month the stay is on the calendar's first page, whatever today's date is.
const TODAY = toMonthStart(addDays(toMonthStart(toDay(Date.now())), 31));
const STAY_DAYS = [addDays(TODAY, 10), addDays(TODAY, 13)];

test.beforeEach(() => advanceClock(toInstant(TODAY, '09:00') - Date.now()));

/** Counts the taps that the page itself receives during `performSteps`. */
async function countTaps(page: Page, performSteps: () => Promise<unknown>) {
  // Once a carousel has loaded, the app knows the server's time.
  await expect(page.getByRole('button', { name: /desde \$440/ })).toBeVisible();

  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  await performSteps();
  return (await counter.jsonValue()).tapCount;
}

test('a boarding request takes 6 taps from Inicio', async ({ server, openApp }) => {
  await createCaregiver(server);
  const page = await openApp(await createOwner(server));

  const tapCount = await countTaps(page, async () => {
    await searchCaregivers(page, 'boarding', ...STAY_DAYS);
    await bookResult(page, 'Mariana O.');
    await confirmRequest(page);
  });

  expect(tapCount).toBe(6);
});

test('a repeat booking takes 4 taps from Inicio', async ({ server, openApp }) => {
  const owner = await createOwner(server);
  const caregiver = await createCaregiver(server);
  await createBooking(server, { owner, caregiver, status: 'completed' });
  const page = await openApp(owner);

  const tapCount = await countTaps(page, async () => {
    await page.getByRole('button', { name: /^Reservar de nuevo con Mariana O\./ }).click();
    await pickDays(page, ...STAY_DAYS);
    await confirmRequest(page);
  });

  expect(tapCount).toBe(4);
});
