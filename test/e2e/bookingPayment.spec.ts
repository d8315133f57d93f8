import { ADDRESSES } from '../../dev/factories/addresses';
import { createBooking } from '../../dev/factories/bookings';
import { createCaregiver } from '../../dev/factories/caregivers';
import { createOwner } from '../../dev/factories/users';
import { acceptRequest, payBooking, submitPayment } from './support/bookingSteps';
import { expect, test } from './support/fixtures';
import { loseNextReply } from './support/lostReply';
import { goOffline } from './support/network';

const MEDICATION = 'Media tableta de Apoquel con la cena';

async function createStay(server, status) {
  const [owner, caregiver] = await Promise.all([
    createOwner(server, { dogs: [{ medication: MEDICATION }] }),
    createCaregiver(server, { home: ADDRESSES.delValle }),
  ]);
  return { owner, caregiver, booking: await createBooking(server, { owner, caregiver, status }) };
}

async function listPaymentStatuses(server) {
  const { docs } = await server.context.db.collection('payments').get();
  return docs.map((payment) => payment.get('status')).sort();
}

test('the pay button is enabled when the caregiver accepts', async ({ server, openApp }) => {
  const { owner, caregiver, booking } = await createStay(server, 'requested');
  const ownerPage = await openApp(owner, `/reserva/${booking.id}/pago`);
  const payButton = ownerPage.getByRole('button', { name: 'Pagar $880.00 MXN' });
  await expect(payButton).toBeDisabled();

  await acceptRequest(await openApp(caregiver, `/reserva/${booking.id}`));

  await expect(payButton).toBeEnabled();
});

test('the exact address appears only after payment', async ({ server, openApp }) => {
  const { owner, booking } = await createStay(server, 'accepted');
  const page = await openApp(owner, `/reserva/${booking.id}`);
  await expect(page.getByText(MEDICATION)).toBeVisible();
  await expect(page.getByText(ADDRESSES.delValle.text)).toBeHidden();

  await page.getByRole('button', { name: 'Ir a pagar' }).click();
  await payBooking(page);

  await expect(page.getByText(ADDRESSES.delValle.text)).toBeVisible();
});

test('a declined payment charges nothing and can be retried', async ({ server, openApp }) => {
  const { owner, booking } = await createStay(server, 'accepted');
  const page = await openApp(owner, `/reserva/${booking.id}/pago`);

  await submitPayment(page, 'Simular rechazo');
  await expect(page.getByRole('alert')).toContainText('No se hizo ningún cargo');
  await payBooking(page);

  await expect(page.getByText(/Referencia CH-/)).toBeVisible();
  expect(await listPaymentStatuses(server)).toEqual(['captured', 'failed']);
});

test('a timeout and then a lost reply make one charge', async ({ server, openApp }) => {
  const { owner, booking } = await createStay(server, 'accepted');
  const page = await openApp(owner, `/reserva/${booking.id}/pago`);

  await submitPayment(page, 'Simular tiempo agotado');
  await expect(page.getByText('Aún no sabemos si tu pago pasó')).toBeVisible();
  await loseNextReply(page, 'bookings.pay');
  await payBooking(page);

  expect(await listPaymentStatuses(server)).toEqual(['captured']);
});

test('a booking never opened shows its care card after an offline start', async ({
  server,
  openApp,
}) => {
  const { caregiver } = await createStay(server, 'paid');
  const page = await openApp(caregiver, '/reservas');
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:cache')))
    .toContain(MEDICATION);

  await goOffline(page);
  await page.reload();
  await page.getByRole('button', { name: 'Confirmada' }).click();

  await expect(page.getByText(MEDICATION)).toBeVisible();
});
