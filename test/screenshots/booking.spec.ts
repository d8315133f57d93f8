import { ADDRESSES } from '../../dev/factories/addresses';
import { buildSchedule, createBooking, STARTABLE_LEAD_TIME_MS } from '../../dev/factories/bookings';
import { createCaregiver } from '../../dev/factories/caregivers';
import { createOwner } from '../../dev/factories/users';
import { addDays, DAY_MS, toDay } from '../../domain/time';
import { confirmRequest, payBooking, pickDays, submitPayment } from '../e2e/support/bookingSteps';
import { expect, test } from '../e2e/support/fixtures';
import { goOffline } from '../e2e/support/network';
import { captureScreen } from './capture';

const DOGS = [
  {
    medication: 'Media tableta de Apoquel con la cena.',
    routine: 'Sale a las 7 y a las 19. Duerme con su cobija.',
    vet: 'Dra. Salinas, 55 5555 0101',
  },
  { name: 'Maximiliano de Habsburgo', breed: 'Pastor alemán', size: 'large', weightKg: 34 },
];

function createParties(server) {
  return Promise.all([
    createOwner(server, { dogs: DOGS }),
    createCaregiver(server, { name: 'Guadalupe Villaseñor', home: ADDRESSES.delValle }),
  ]);
}

async function captureWithText(page, text, name, options = {}) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name, options);
}

function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

test('profile, draft and summary', async ({ server, openApp }) => {
  const [owner, caregiver] = await createParties(server);
  const today = toDay(server.context.clock.now());
  await caregiver.call('caregivers.markDays', { days: [addDays(today, 4)], available: false });
  const page = await openApp(owner, `/cuidador/${caregiver.id}`);

  await clickButton(page, 'Solicitar reserva');
  await captureWithText(page, 'Elige el día de entrega', 'summary-empty', { isCore: true });
  await clickButton(page, 'Volver');

  await clickButton(page, 'Elige fechas y perros');
  await pickDays(page, addDays(today, 7), addDays(today, 10));
  await page.getByRole('checkbox', { name: 'Canela' }).click();
  await page.getByRole('checkbox', { name: 'Maximiliano' }).click();
  await captureScreen(page, 'draft-boarding', { isCore: true });
  await clickButton(page, 'Aplicar cambios');
  await captureWithText(page, '$3,135', 'caregiver', { isCore: true });

  await clickButton(page, 'Solicitar reserva');
  await captureWithText(page, 'Subtotal', 'summary', { isCore: true });

  await clickButton(page, 'Cambiar servicio');
  await page.getByRole('tab', { name: 'Paseo' }).click();
  await pickDays(page, addDays(today, 7));
  await clickButton(page, 'Aumentar: Duración');
  await clickButton(page, 'Hora de inicio');
  await captureScreen(page, 'draft-walk', { isCore: true });
  await caregiver.call('caregivers.markDays', { days: [addDays(today, 7)], available: false });
  await clickButton(page, 'Aplicar cambios');
  await captureWithText(page, 'Cambiar solicitud', 'summary-failed');
});

test('payment, booking and cancellation', async ({ server, openApp }) => {
  const [owner, caregiver] = await createParties(server);
  const today = toDay(server.context.clock.now());
  const page = await openApp(owner, `/cuidador/${caregiver.id}/reservar`);
  await pickDays(page, addDays(today, 7), addDays(today, 10));
  await page.getByRole('checkbox', { name: 'Canela' }).click();

  const bookingId = await confirmRequest(page);
  await captureScreen(page, 'payment-waiting', { isCore: true });
  await caregiver.call('bookings.accept', { bookingId });
  await submitPayment(page, 'Simular rechazo');
  await captureWithText(page, 'Tu pago fue rechazado', 'payment-failed');

  await payBooking(page);
  await page.reload();
  await captureWithText(page, 'Referencia CH-', 'booking-paid', { isCore: true });

  await clickButton(page, 'Cancelar reserva');
  await captureWithText(page, 'Te corresponde', 'cancel-booking');
  await clickButton(page, 'Confirmar cancelación');
  await captureWithText(page, 'Referencia RE-', 'booking-cancelled');
});

test('lists, review and problem report', async ({ server, openApp }) => {
  const [owner, caregiver] = await createParties(server);
  const page = await openApp(owner, '/reservas');
  await captureWithText(page, 'No tienes reservas próximas', 'bookings-empty');

  const now = server.context.clock.now();
  const schedules = {
    completed: buildSchedule('walk', now + STARTABLE_LEAD_TIME_MS, 2),
    requested: buildSchedule('walk', now + 2 * DAY_MS, 2),
    accepted: buildSchedule('daycare', now + 4 * DAY_MS, 6),
    paid: buildSchedule('boarding', now + 9 * DAY_MS, 3),
  };
  for (const [status, schedule] of Object.entries(schedules)) {
    await createBooking(server, { owner, caregiver, status, schedule });
  }
  await captureWithText(page, 'Confirmada', 'bookings', { isCore: true });

  await page.getByRole('tab', { name: 'Pasadas' }).click();
  await clickButton(page, 'Completada');
  await clickButton(page, 'Dejar reseña');
  await page.getByRole('radio', { name: '4 estrellas' }).click();
  await captureScreen(page, 'review');
  await clickButton(page, 'Enviar reseña');
  await captureWithText(page, 'Historial', 'booking-completed');

  await clickButton(page, 'Reportar un problema');
  await page.getByRole('radio', { name: 'Otro problema' }).click();
  await captureScreen(page, 'report-problem');

  await goOffline(page);
  await page.goto('/reservas');
  await captureWithText(page, 'Confirmada', 'bookings-offline');
});

test('a request as the caregiver sees it', async ({ server, openApp }) => {
  const [owner, caregiver] = await createParties(server);
  const booking = await createBooking(server, { owner, caregiver });
  const page = await openApp(caregiver, `/reserva/${booking.id}`);
  await captureWithText(page, 'Apoquel', 'booking-request', { isCore: true });

  await clickButton(page, 'Rechazar');
  await captureWithText(page, 'verá este motivo', 'decline-request');
});
