import { randomUUID } from 'node:crypto';

import { ADDRESSES } from '../../dev/factories/addresses';
import { buildSchedule, createBooking, STARTABLE_LEAD_TIME_MS } from '../../dev/factories/bookings';
import { createCaregiver } from '../../dev/factories/caregivers';
import { createOwner } from '../../dev/factories/users';
import { addDays, toDay, toInstant } from '../../domain/time';
import { confirmRequest, pickDays, submitPayment } from '../e2e/support/bookingSteps';
import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './capture';
import { captureFailedState, captureOfflineState } from './faultStates';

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

function buildFutureSchedule(server, service, daysAhead, units) {
  const startDay = addDays(toDay(server.context.clock.now()), daysAhead);
  return buildSchedule(service, toInstant(startDay, '10:00'), units);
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
  await captureOfflineState(page, 'summary');
  await captureFailedState(page, 'summary');

  await clickButton(page, 'Cambiar servicio');
  await page.getByRole('tab', { name: 'Paseo' }).click();
  await pickDays(page, addDays(today, 7));
  await clickButton(page, 'Aumentar: Duración');
  await clickButton(page, 'Hora de inicio');
  await captureScreen(page, 'draft-walk', { isCore: true });
  await caregiver.call('caregivers.markDays', { days: [addDays(today, 7)], available: false });
  await clickButton(page, 'Aplicar cambios');
  await captureWithText(page, 'Cambiar solicitud', 'summary-refused');
});

test('payment', async ({ server, openApp }) => {
  const [owner, caregiver] = await createParties(server);
  const today = toDay(server.context.clock.now());
  const page = await openApp(owner, `/cuidador/${caregiver.id}/reservar`);
  await pickDays(page, addDays(today, 7), addDays(today, 10));
  await page.getByRole('checkbox', { name: 'Canela' }).click();

  const bookingId = await confirmRequest(page);
  await captureScreen(page, 'payment-waiting', { isCore: true });
  await caregiver.call('bookings.accept', { bookingId });
  await captureWithText(page, 'aceptó tu solicitud', 'payment', { isCore: true });
  await captureOfflineState(page, 'payment');
  await captureFailedState(page, 'payment');
  await submitPayment(page, 'Simular rechazo');
  await captureWithText(page, 'Tu pago fue rechazado', 'payment-declined');
});

test('a paid booking and its cancellation', async ({ server, openApp }) => {
  const [owner, caregiver] = await createParties(server);
  const booking = await createBooking(server, {
    owner,
    caregiver,
    status: 'paid',
    schedule: buildFutureSchedule(server, 'boarding', 7, 3),
  });
  const page = await openApp(owner, `/reserva/${booking.id}`);
  await captureWithText(page, 'Referencia CH-', 'booking-paid', { isCore: true });
  await captureOfflineState(page, 'booking');
  await captureFailedState(page, 'booking');

  await clickButton(page, 'Cancelar reserva');
  await captureWithText(page, 'Te corresponde', 'cancel-booking', { isCore: true });
  await captureOfflineState(page, 'cancel-booking');
  await captureFailedState(page, 'cancel-booking');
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
    requested: buildFutureSchedule(server, 'walk', 2, 2),
    accepted: buildFutureSchedule(server, 'daycare', 4, 6),
    paid: buildFutureSchedule(server, 'boarding', 9, 3),
  };
  for (const [status, schedule] of Object.entries(schedules)) {
    await createBooking(server, { owner, caregiver, status, schedule });
  }
  await captureWithText(page, 'Confirmada', 'bookings', { isCore: true });
  await captureOfflineState(page, 'bookings');
  await captureFailedState(page, 'bookings');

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
  await clickButton(page, 'Enviar reporte');
  await captureWithText(page, 'Recibimos tu reporte', 'report-problem-sent');
});

test('an unknown booking', async ({ server, openApp }) => {
  const page = await openApp(await createOwner(server), `/reserva/${randomUUID()}`);
  await captureWithText(page, 'No encontramos esta reserva', 'booking-unknown');
});

test('a request as the caregiver sees it', async ({ server, openApp }) => {
  const [owner, caregiver] = await createParties(server);
  const booking = await createBooking(server, { owner, caregiver });
  const page = await openApp(caregiver, `/reserva/${booking.id}`);
  await captureWithText(page, 'Apoquel', 'booking-request', { isCore: true });

  await clickButton(page, 'Rechazar');
  await captureWithText(page, 'verá este motivo', 'decline-request');
});
