import { ADDRESSES } from '../../dev/factories/addresses';
import { createBooking, readBooking } from '../../dev/factories/bookings';
import { createCaregiver } from '../../dev/factories/caregivers';
import { createOwner } from '../../dev/factories/users';
import { addDays, DAY_MS, toDay, toInstant } from '../../domain/time';
import { formatDay } from '../../src/i18n/format';
import { confirmRequest, pickDays } from './support/bookingSteps';
import { advanceClock } from './support/devTools';
import { expect, test } from './support/fixtures';
import { loseNextReply } from './support/lostReply';
import { goOffline, goOnline } from './support/network';

function getFutureDay(server, dayCount) {
  return addDays(toDay(server.context.clock.now()), dayCount);
}

async function countDocuments(server, collectionName) {
  return (await server.context.db.collection(collectionName).get()).size;
}

/** Opens the summary of a new owner and caregiver, and picks three nights. */
async function openQuotedSummary(server, openApp, browserOptions = {}) {
  const [owner, caregiver] = await Promise.all([createOwner(server), createCaregiver(server)]);
  const page = await openApp(owner, `/cuidador/${caregiver.id}/reservar`, browserOptions);
  await pickDays(page, getFutureDay(server, 7), getFutureDay(server, 10));
  await expect(page.getByText('Total$1,320.00 MXN')).toBeVisible();
  return page;
}

test('acceptance 3: three nights for a small and a large dog cost 3,135 MXN', async ({
  server,
  openApp,
}) => {
  const caregiver = await createCaregiver(server);
  const owner = await createOwner(server, { dogs: [{}, { name: 'Max', size: 'large' }] });
  const page = await openApp(owner, `/cuidador/${caregiver.id}`);

  await page.getByRole('button', { name: 'Elige fechas y perros' }).click();
  await pickDays(page, getFutureDay(server, 7), getFutureDay(server, 10));
  await page.getByRole('checkbox', { name: 'Canela' }).click();
  await page.getByRole('checkbox', { name: 'Max' }).click();
  await page.getByRole('button', { name: 'Aplicar cambios' }).click();
  await expect(page.getByText('$3,135', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Solicitar reserva' }).click();

  await expect(page.getByText('Subtotal$2,850.00')).toBeVisible();
  await expect(page.getByText('Cuota de servicio (10%)$285.00')).toBeVisible();
  await expect(page.getByText('Total$3,135.00 MXN')).toBeVisible();
  expect(await readBooking(server, await confirmRequest(page))).toMatchObject({
    status: 'requested',
    totalCents: 3135_00,
  });
});

test('acceptance 6: a walk outside the walk areas is blocked with an explanation', async ({
  server,
  openApp,
}) => {
  const walker = await createCaregiver(server, { services: { walkAreas: ['09014'] } });
  const owner = await createOwner(server, { home: ADDRESSES.coyoacan });
  const page = await openApp(owner, `/cuidador/${walker.id}/reservar`);

  await page.getByRole('tab', { name: 'Paseo' }).click();
  await pickDays(page, getFutureDay(server, 3));

  await expect(page.getByRole('alert')).toContainText('no da paseos en Coyoacán');
  await expect(page.getByRole('button', { name: 'Confirmar solicitud' })).toBeHidden();
  await page.getByRole('button', { name: 'Buscar a alguien más' }).click();
  await expect(page).toHaveURL('/buscar');
});

test('acceptance 8: an unanswered request expires after 24 hours with no charge', async ({
  server,
  openApp,
}) => {
  const [owner, caregiver] = await Promise.all([createOwner(server), createCaregiver(server)]);
  const booking = await createBooking(server, { owner, caregiver });
  const page = await openApp(owner, '/reservas');
  await page.getByRole('button', { name: 'Esperando a Mariana' }).click();

  await advanceClock(DAY_MS);

  await expect(page.getByText('Venció automáticamente por falta de respuesta')).toBeVisible();
  await expect(page.getByText('No se hizo ningún cargo.')).toBeVisible();
  expect((await readBooking(server, booking.id)).status).toBe('expired');
  expect(await countDocuments(server, 'payments')).toBe(0);
});

test('the browser Back button does not return to a sent request', async ({ server, openApp }) => {
  const [owner, caregiver] = await Promise.all([createOwner(server), createCaregiver(server)]);
  await createBooking(server, { owner, caregiver });
  const page = await openApp(owner, '/reservas');
  await page.getByRole('button', { name: 'Esperando a Mariana' }).click();
  await page.getByRole('button', { name: 'Ver el perfil de Mariana' }).click();
  await page.getByRole('button', { name: 'Solicitar reserva' }).click();
  await pickDays(page, getFutureDay(server, 14), getFutureDay(server, 15));
  await confirmRequest(page);

  await page.goBack();

  await expect(page).toHaveURL('/reservas');
  await expect(page.getByRole('button', { name: 'Esperando a Mariana' })).toHaveCount(2);
});

test('the draft sheet keeps its dates while a dog is added', async ({ server, openApp }) => {
  const [owner, caregiver] = await Promise.all([
    createOwner(server, { dogs: [] }),
    createCaregiver(server),
  ]);
  const page = await openApp(owner, `/cuidador/${caregiver.id}`);
  await page.getByRole('button', { name: 'Elige fechas y perros' }).click();
  await pickDays(page, getFutureDay(server, 7), getFutureDay(server, 10));

  await page.getByRole('button', { name: 'Agregar perro' }).click();
  await page.getByRole('textbox', { name: 'Nombre' }).fill('Canela');
  await page.getByRole('radio', { name: 'Chico' }).click();
  await page.getByRole('button', { name: 'Guardar', exact: true }).click();
  await page.getByRole('button', { name: 'Aplicar cambios' }).click();

  await expect(page.getByText('$1,320', { exact: true })).toBeVisible();
});

test('a lost reply and a reload make one booking', async ({ server, openApp }) => {
  const page = await openQuotedSummary(server, openApp);
  await loseNextReply(page, 'bookings.request');

  await page.getByRole('button', { name: 'Confirmar solicitud' }).click();
  await expect(page.getByText('Ya enviaste esta solicitud.')).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Ver solicitud' }).click();

  await expect(page.getByRole('heading', { name: 'Solicitud enviada' })).toBeVisible();
  expect(await countDocuments(server, 'bookings')).toBe(1);
});

test('a request needs a connection', async ({ server, openApp }) => {
  const page = await openQuotedSummary(server, openApp);

  await goOffline(page);
  await expect(page.getByText('Necesitas conexión a internet para reservar.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirmar solicitud' })).toBeDisabled();

  await goOnline(page);
  await confirmRequest(page);
  expect(await countDocuments(server, 'bookings')).toBe(1);
});

for (const timezoneId of ['Europe/Madrid', 'America/Tijuana']) {
  test(`dates picked in ${timezoneId} are Mexico City dates`, async ({ server, openApp }) => {
    const page = await openQuotedSummary(server, openApp, { timezoneId });
    const [firstDay, lastDay] = [getFutureDay(server, 7), getFutureDay(server, 10)];
    await expect(page.getByText('hora de la CDMX')).toBeVisible();

    const bookingId = await confirmRequest(page);

    const dates = page.getByText(`${formatDay(firstDay)} – ${formatDay(lastDay)}`);
    await expect(dates.filter({ visible: true })).toBeVisible();
    expect(await readBooking(server, bookingId)).toMatchObject({
      startAt: toInstant(firstDay, '10:00'),
      endAt: toInstant(lastDay, '10:00'),
    });
  });
}
