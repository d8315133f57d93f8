import { randomUUID } from 'node:crypto';

import { buildSchedule, createBooking } from '../../dev/factories/bookings';
import { createCaregiver, getDefaultOperator } from '../../dev/factories/caregivers';
import { sendMessage } from '../../dev/factories/messages';
import { createOwner } from '../../dev/factories/users';
import { DAY_MS } from '../../domain/time';
import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './capture';
import { captureFailedState, captureOfflineState } from './faultStates';

async function createOperatorWorkload(server) {
  const owner = await createOwner(server, {
    name: 'María Guadalupe Fernández de la Concepción',
    dogs: [{ name: 'Canela' }, { name: 'Maximiliano', size: 'large' }],
  });
  const caregiver = await createCaregiver(server);
  await createCaregiver(server, { name: 'Diego Ruiz', variant: 4, verification: 'pending' });
  const operator = await getDefaultOperator(server);
  const pair = { owner, caregiver };

  await createBooking(server, { ...pair, status: 'completed' });
  for (const dayCount of [2, 3, 4]) {
    const schedule = buildSchedule('walk', server.context.clock.now() + dayCount * DAY_MS, 2);
    await createBooking(server, { ...pair, schedule });
  }
  const { id: bookingId } = await createBooking(server, { ...pair, status: 'paid' });
  const description = 'En la foto que me mandó se ve una jaula grande al fondo de la sala.';
  await owner.call('bookings.reportProblem', { bookingId, kind: 'cage', description });

  const body = 'Si me pagas por transferencia te lo dejo más barato.';
  const { threadId } = await sendMessage(server, { ...pair, sender: 'caregiver', body });
  await owner.call('chat.reportThread', { threadId, reason: 'outsidePayment', comment: '' });

  // Without a gateway, the refund stays owed.
  server.context.paymentGateway = null;
  const refund = { refundId: randomUUID(), amountCents: 350_50, reason: 'Una noche menos.' };
  await operator.call('admin.refundBooking', { bookingId, ...refund });
  return operator;
}

test('admin sections', async ({ server, openApp }) => {
  const page = await openApp(await createOperatorWorkload(server), '/admin');
  await expect(page.getByText('Reporte de jaula')).toBeVisible();
  await captureScreen(page, 'admin-incidents', { isCore: true });
  await captureOfflineState(page, 'admin');
  await captureFailedState(page, 'admin');

  await page.getByRole('radio', { name: 'Reservas' }).click();
  await expect(page.getByText('Solicitadas · 3')).toBeVisible();
  await captureScreen(page, 'admin-bookings', { isCore: true });
  await page.getByRole('textbox').fill('AP-00000000');
  await expect(page.getByText('No encontramos esa reserva')).toBeVisible();
  await captureScreen(page, 'admin-bookings-not-found');

  await page.getByRole('radio', { name: 'Bitácora' }).click();
  await expect(page).toHaveURL(/section=audit/);
  await page.reload();
  await expect(page.getByText('Mariana Ortega')).toBeVisible();
  await captureScreen(page, 'admin-audit');
});

test('admin incident and booking', async ({ server, openApp }) => {
  const page = await openApp(await createOperatorWorkload(server), '/admin');
  await page.getByRole('button', { name: 'Reporte de chat' }).click();
  await expect(page.getByText('te lo dejo más barato')).toBeVisible();
  await captureScreen(page, 'admin-chat-report');

  await page.getByRole('button', { name: 'Volver' }).click();
  await page.getByRole('button', { name: 'Reporte de jaula' }).click();
  await expect(page.getByText('55 8765 4321')).toBeVisible();
  await captureScreen(page, 'admin-incident', { isCore: true });
  await captureOfflineState(page, 'admin-incident');
  await captureFailedState(page, 'admin-incident');

  await page.getByRole('button', { name: 'Reserva AP-' }).click();
  await expect(page.getByText('Reembolso de soporte')).toBeVisible();
  await captureScreen(page, 'admin-booking', { isCore: true });
  await captureOfflineState(page, 'admin-booking');
  await captureFailedState(page, 'admin-booking');

  await page.getByRole('button', { name: 'Cancelar reserva' }).click();
  await page.getByRole('textbox', { name: 'Monto' }).fill('9,000');
  await page.getByRole('button', { name: 'Cancelar y reembolsar' }).click();
  await expect(page.getByText('Este dato es obligatorio.')).toBeVisible();
  await captureScreen(page, 'admin-cancellation');
});

test('admin with nothing to attend to', async ({ server, openApp }) => {
  const page = await openApp(await getDefaultOperator(server), '/admin');
  await expect(page.getByText('Nada por atender')).toBeVisible();
  await captureScreen(page, 'admin-empty');

  await page.getByRole('radio', { name: 'Verificación' }).click();
  await expect(page.getByText('Nada por revisar')).toBeVisible();
  await captureScreen(page, 'admin-verification-queue-empty');

  await page.getByRole('radio', { name: 'Reservas' }).click();
  await expect(page.getByText('Solicitadas · 0')).toBeVisible();
  await captureScreen(page, 'admin-bookings-empty');
});
