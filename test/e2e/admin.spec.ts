import { createBooking, readBooking } from '../../dev/factories/bookings';
import { createCaregiver, getDefaultOperator } from '../../dev/factories/caregivers';
import { createOwner } from '../../dev/factories/users';
import { commonText } from '../../src/i18n/common';
import { expect, test } from './support/fixtures';
import { loseNextReply } from './support/lostReply';

/** The booking's total is $880. */
async function createPaidBooking(server) {
  const owner = await createOwner(server);
  const caregiver = await createCaregiver(server);
  const booking = await createBooking(server, { owner, caregiver, status: 'paid' });
  return { owner, booking, operator: await getDefaultOperator(server) };
}

test('an operator finds a booking by a pasted message and refunds part of it', async ({
  server,
  openApp,
}) => {
  const { booking, operator } = await createPaidBooking(server);
  const page = await openApp(operator, '/admin');

  await page.getByRole('radio', { name: 'Reservas' }).click();
  await page
    .getByRole('textbox', { name: 'Buscar una reserva' })
    .fill(commonText.support.bookingMessage(booking.reference, booking.id));
  await page.getByRole('button', { name: /Mariana O\./ }).click();
  await expect(page.getByText('55 1234 5678')).toBeVisible();
  await expect(page.getByText('55 8765 4321')).toBeVisible();

  await page.getByRole('button', { name: 'Reembolsar' }).click();
  await page.getByRole('textbox', { name: 'Monto' }).fill('350,50');
  await page.getByRole('textbox', { name: 'Motivo' }).fill('Una noche menos');
  await page.getByRole('button', { name: 'Reembolsar $350.50' }).click();

  await expect(page.getByText('Reembolso de soporte')).toBeVisible();
  await expect(page.getByText('$529.50')).toBeVisible();
  await expect(page.getByText('Reembolso autorizado')).toBeVisible();
});

test('a refund that is retried after a lost reply is granted once', async ({ server, openApp }) => {
  const { booking, operator } = await createPaidBooking(server);
  const page = await openApp(operator, `/admin/reserva/${booking.id}`);
  await page.getByRole('button', { name: 'Reembolsar' }).click();
  await page.getByRole('radio', { name: 'La mitad' }).click();
  await page.getByRole('textbox', { name: 'Motivo' }).fill('Una noche menos');
  await loseNextReply(page, 'admin.refundBooking');

  const confirmButton = page.getByRole('button', { name: 'Reembolsar $440.00' });
  await confirmButton.click();
  await expect(page.getByText('No pudimos comunicarnos con Apapacho')).toBeVisible();
  await confirmButton.click();

  await expect(page.getByText('Registraste un reembolso de $440.00.')).toBeVisible();
  expect((await readBooking(server, booking.id)).refundedCents).toBe(440_00);
});

test('an operator cancels a reported booking and closes the report', async ({
  server,
  openApp,
}) => {
  const { owner, booking, operator } = await createPaidBooking(server);
  const report = { bookingId: booking.id, kind: 'cage', description: 'Vi una jaula en la sala' };
  await owner.call('bookings.reportProblem', report);
  const page = await openApp(operator, '/admin');

  await page.getByRole('button', { name: /Reporte de jaula.*Vi una jaula/ }).click();
  await page.getByRole('button', { name: `Reserva ${booking.reference}` }).click();
  await page.getByRole('button', { name: 'Cancelar reserva' }).click();
  await page.getByRole('textbox', { name: 'Motivo' }).fill('Incumplió el compromiso');
  await page.getByRole('button', { name: 'Cancelar y reembolsar $880.00' }).click();
  await expect(page.getByText('Cobro reembolsado')).toBeVisible();

  await page.getByRole('button', { name: 'Volver' }).click();
  await page.getByRole('button', { name: 'Cerrar caso' }).click();
  await page.getByRole('textbox', { name: 'Resolución' }).fill('Cancelada con reembolso');
  await page.getByRole('button', { name: 'Guardar y cerrar' }).click();
  await expect(page.getByText('Cerraste el caso.')).toBeVisible();

  await page.goBack();
  await expect(page.getByText('Nada por atender')).toBeVisible();
});
