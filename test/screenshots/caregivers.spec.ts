import { ADDRESSES } from '../../dev/factories/addresses';
import { buildSchedule, createBooking, STARTABLE_LEAD_TIME_MS } from '../../dev/factories/bookings';
import { createCaregiver, getDefaultOperator } from '../../dev/factories/caregivers';
import { createOwner, createUser } from '../../dev/factories/users';
import { addDays, DAY_MS, HOUR_MS, listDays, toDay } from '../../domain/time';
import { getDayButton } from '../e2e/support/bookingSteps';
import { completeOnboarding, getVisibleText, openSetupStep } from '../e2e/support/caregiverSteps';
import { expect, test } from '../e2e/support/fixtures';
import { updateCaregiverUser } from '../support/caregiverUser';
import { captureScreen } from './capture';
import { captureFailedState, captureOfflineState } from './faultStates';

const LONG_NAME = 'Maximiliano-Guadalupe Fernández de la Concepción';
const SETUP_SCREENS = {
  about: 'Sobre mí',
  identity: 'Identificación y selfie',
  home: 'Mi hogar',
  pledge: 'Mi compromiso',
  services: 'Servicios y tarifas',
  calendar: 'Calendario',
  preview: 'Vista previa',
};

async function captureSetupScreens(page, state) {
  await captureScreen(page, `caregiver-setup-${state}`, { isCore: true });
  for (const [name, title] of Object.entries(SETUP_SCREENS)) {
    await openSetupStep(page, title);
    await expect(page.getByRole('heading', { name: title, level: 1 })).toBeVisible();
    await captureScreen(page, `caregiver-${name}-${state}`, { isCore: state === 'filled' });
    await page.getByRole('button', { name: 'Volver' }).click();
  }
}

async function createBookedCaregiver(server) {
  const now = server.context.clock.now();
  const caregiver = await createCaregiver(server, {
    bio: 'Trabajo desde casa y cuido perros desde hace seis años. Salimos al Parque de los Venados dos veces al día y mando fotos cada tarde.',
    services: { homeCapacity: 3, dogsAtHome: 1, walkAreas: ['09014', '09015', '09003'] },
    homeFacts: { otherPets: 'Un gato muy tranquilo' },
    availableDays: listDays(toDay(now), addDays(toDay(now), 12)),
  });
  const owner = await createOwner(server, { dogs: [{}, { name: 'Max', size: 'large' }] });
  const otherOwner = await createOwner(server, {
    name: LONG_NAME,
    variant: 4,
    dogs: [{ name: 'Frijol', medication: 'Media pastilla de Apoquel con el desayuno.' }],
  });

  for (const [stars, comment] of [
    [5, 'Canela volvió feliz. Nos mandó fotos todos los días.'],
    [4, ''],
  ]) {
    const { id } = await createBooking(server, { owner, caregiver, status: 'completed' });
    await owner.call('bookings.submitReview', { bookingId: id, stars, comment });
  }
  await createBooking(server, { owner, caregiver, status: 'active' });
  for (const [status, schedule] of [
    ['paid', buildSchedule('daycare', now + STARTABLE_LEAD_TIME_MS, 2)],
    ['accepted', buildSchedule('walk', now + 4 * DAY_MS + HOUR_MS, 2)],
    ['requested', buildSchedule('boarding', now + 7 * DAY_MS, 3)],
  ]) {
    await createBooking(server, { owner: otherOwner, caregiver, status, schedule });
  }
  return caregiver;
}

test('caregiver onboarding', async ({ server, openApp }) => {
  test.slow();
  const page = await openApp(await createUser(server, { name: LONG_NAME, roles: ['caregiver'] }));
  await expect(page.getByText('Sin reservas por ahora')).toBeVisible();
  await captureScreen(page, 'today-empty', { isCore: true });

  await page.getByRole('button', { name: 'Completar mi perfil' }).click();
  await captureSetupScreens(page, 'empty');
  await completeOnboarding(page);
  await page.getByText('Recibimos tu solicitud').click();
  await captureSetupScreens(page, 'filled');

  await openSetupStep(page, SETUP_SCREENS.services);
  await page.getByRole('switch', { name: 'Paseo' }).click();
  await page.getByRole('textbox', { name: 'Paseo, perro chico' }).fill('1.200');
  await page.getByRole('button', { name: 'Guardar' }).click();
  await page.getByText('Revisa los datos marcados').click();
  await captureScreen(page, 'caregiver-services-invalid');
  await page.getByRole('button', { name: 'Elegir zonas' }).click();
  await page.getByRole('textbox', { name: 'Buscar alcaldía o municipio' }).fill('ju');
  await captureScreen(page, 'caregiver-walk-areas');
});

test('Hoy and Calendario', async ({ server, openApp }) => {
  const page = await openApp(await createBookedCaregiver(server));
  await expect(page.getByText('Media pastilla')).toBeVisible();
  await expect(page.getByText('$3,800')).toBeVisible();
  await captureScreen(page, 'today', { isCore: true });

  await page.getByRole('tab', { name: 'Calendario' }).click();
  await captureScreen(page, 'availability', { isCore: true });
  await getDayButton(page, toDay(Date.now() + STARTABLE_LEAD_TIME_MS)).click();
  await captureScreen(page, 'availability-booked-day');
  await page.getByRole('button', { name: 'Cerrar', exact: true }).click();
  await page.getByRole('tab', { name: 'Por semana' }).click();
  await page.getByRole('checkbox', { name: 'Dom' }).click();
  await captureScreen(page, 'availability-weekdays', { isCore: true });
});

test('Hoy, Calendario and the checklist, offline and failed', async ({ server, openApp }) => {
  const page = await openApp(await createBookedCaregiver(server));
  await expect(page.getByText('Media pastilla')).toBeVisible();

  for (const [name, path, readyText] of [
    ['today', '/hoy', 'Media pastilla'],
    ['availability', '/calendario', 'Por semana'],
    ['caregiver-setup', '/alta', 'Vista previa'],
  ]) {
    await page.goto(path);
    await expect(getVisibleText(page, readyText)).toBeVisible();
    await captureOfflineState(page, name);
    await captureFailedState(page, name);
  }
});

test('a rejected caregiver', async ({ server, openApp }) => {
  const page = await openApp(await createCaregiver(server, { verification: 'rejected' }), '/alta');
  await expect(page.getByRole('button', { name: 'Enviar de nuevo' })).toBeVisible();
  await captureScreen(page, 'caregiver-setup-rejected');
});

test("the operator's caregiver screens", async ({ server, openApp }) => {
  await createCaregiver(server, { name: LONG_NAME, verification: 'pending', variant: 4 });
  const caregiver = await createCaregiver(server);
  await updateCaregiverUser(caregiver, { home: ADDRESSES.roma });
  const schedule = buildSchedule('walk', Date.now() + DAY_MS, 2);
  await createBooking(server, {
    owner: await createOwner(server),
    caregiver,
    schedule,
    status: 'paid',
  });
  const operator = await getDefaultOperator(server);
  await operator.call('admin.suspendCaregiver', {
    caregiverId: caregiver.id,
    reason: 'Reporte de jaula',
  });

  const page = await openApp(operator, '/admin?section=verifications');
  await expect(page.getByText('Cambio de dirección')).toBeVisible();
  await captureScreen(page, 'admin-verification-queue', { isCore: true });
  for (const [name, fullName] of [
    ['first', LONG_NAME],
    ['move', 'Mariana Ortega'],
  ]) {
    await page.getByRole('button', { name: fullName }).click();
    await expect(page.getByRole('button', { name: 'Selfie' }).locator('img')).toBeVisible();
    await captureScreen(page, `admin-verification-${name}`, { isCore: true });
    await page.getByRole('button', { name: 'Volver' }).click();
  }

  await page.getByRole('radio', { name: 'Cuidadores' }).click();
  await page.getByRole('textbox', { name: 'Buscar cuidador' }).fill('max');
  await page.keyboard.press('Enter');
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'admin-caregiver-directory');
  await page.getByRole('button', { name: 'Mariana O.' }).click();
  await expect(page.getByText('La suspensión no cancela')).toBeVisible();
  await captureScreen(page, 'admin-caregiver', { isCore: true });
  await page.getByRole('button', { name: 'Reactivar' }).click();
  await captureScreen(page, 'admin-caregiver-reason');

  await page.goto(`/admin/verificacion/${caregiver.id}`);
  await expect(page.getByRole('button', { name: 'Selfie' }).locator('img')).toBeVisible();
  await captureOfflineState(page, 'admin-verification');
  await captureFailedState(page, 'admin-verification');
});
