import { createBooking } from '../../dev/factories/bookings';
import { createCaregiver } from '../../dev/factories/caregivers';
import { createOwner } from '../../dev/factories/users';
import { addDays, toDay, toInstant } from '../../domain/time';
import { readDocument } from '../../functions/src/core/firestore';
import { getDayButton } from './support/bookingSteps';
import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';

function getNextMonthDay(dayOfMonth: number) {
  const monthStart = `${toDay(Date.now()).slice(0, 7)}-01`;
  return `${addDays(monthStart, 31).slice(0, 7)}-${dayOfMonth}`;
}

test('closing a range of days keeps the booked ones open', async ({ server, openApp }) => {
  const days = [10, 11, 12, 13].map(getNextMonthDay);
  const caregiver = await createCaregiver(server);
  await createBooking(server, {
    owner: await createOwner(server),
    caregiver,
    status: 'paid',
    schedule: {
      service: 'boarding',
      startAt: toInstant(days[1], '18:00'),
      endAt: toInstant(days[2], '10:00'),
    },
  });
  const page = await openApp(caregiver, '/calendario');
  await page.getByRole('button', { name: 'Mes siguiente' }).click();

  await page.getByRole('tab', { name: 'Por rango' }).click();
  await getDayButton(page, days[0]).click();
  await getDayButton(page, days[3]).click();
  await page.getByRole('button', { name: 'Cerrar días' }).click();

  await expect(page.getByText('Cerraste 2 días. No cerramos 2 días con reserva.')).toBeVisible();
  const availability = await readDocument(server.context.db, 'availability', caregiver.id);
  expect(days.map((day) => availability.days[day])).toEqual([false, true, true, false]);
});

test('a day tapped with no connection goes back to its saved mark', async ({ server, openApp }) => {
  const page = await openApp(await createCaregiver(server), '/calendario');
  await page.getByRole('button', { name: 'Mes siguiente' }).click();
  const dayButton = getDayButton(page, getNextMonthDay(10));
  await goOffline(page);

  await dayButton.click();

  await expect(page.getByText('Necesitas conexión a internet para esto.')).toBeVisible();
  await expect(dayButton).toHaveAccessibleName(/Disponible$/);
});

test('a day is a 44 px touch target on a 320 px screen', async ({ server, openApp }) => {
  const viewport = { width: 320, height: 568 };
  const page = await openApp(await createCaregiver(server), '/calendario', { viewport });

  const { width, height } = await getDayButton(page, toDay(Date.now())).boundingBox();

  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
});
