import { randomUUID } from 'node:crypto';

import { buildSchedule, createBooking, readBooking } from '../../dev/factories/bookings';
import { createCaregiver } from '../../dev/factories/caregivers';
import { createOwner } from '../../dev/factories/users';
import { HOUR_MS } from '../../domain/time';
import { advanceClock } from './support/devTools';
import { expect, test } from './support/fixtures';

/** Books three nights for 3,135 MXN that start in `leadTimeMs`. */
async function createStay(server, status, leadTimeMs) {
  const [owner, caregiver] = await Promise.all([
    createOwner(server, { dogs: [{}, { name: 'Max', size: 'large' }] }),
    createCaregiver(server),
  ]);
  const schedule = buildSchedule('boarding', server.context.clock.now() + leadTimeMs, 3);
  const booking = await createBooking(server, { owner, caregiver, status, schedule });
  return { owner, caregiver, booking };
}

test('acceptance 9: cancelling 30 hours before the start refunds 50%', async ({
  server,
  openApp,
}) => {
  const { owner, booking } = await createStay(server, 'paid', 30 * HOUR_MS);
  const page = await openApp(owner, `/reserva/${booking.id}`);

  await page.getByRole('button', { name: 'Cancelar reserva' }).click();
  await expect(page.getByText('Te devolvemos$1,567.50 MXN')).toBeVisible();
  await page.getByLabel('Motivo').fill('Se pospuso el viaje');
  await page.getByRole('button', { name: 'Confirmar cancelación' }).click();

  await expect(page.getByText('Cancelada', { exact: true })).toBeVisible();
  await expect(page.getByText('Motivo: Se pospuso el viaje').first()).toBeVisible();
  await expect(page.getByText(/Referencia RE-/)).toBeVisible();
  expect(await readBooking(server, booking.id)).toMatchObject({
    status: 'cancelled',
    refundedCents: 1567_50,
  });
});

test('acceptance 10: a second review is refused and the average changes once', async ({
  server,
  openApp,
}) => {
  const { owner, caregiver, booking } = await createStay(server, 'completed', HOUR_MS);
  const page = await openApp(owner, `/reserva/${booking.id}`);

  await page.getByRole('button', { name: 'Dejar reseña' }).click();
  await page.getByRole('radio', { name: '5 estrellas' }).click();
  await page.getByRole('textbox', { name: 'Comentario' }).fill('Volvieron felices');
  await page.getByRole('button', { name: 'Enviar reseña' }).click();
  await expect(page.getByRole('heading', { name: 'Reseñas' })).toBeVisible();
  await expect(page.getByText('Volvieron felices')).toBeVisible();

  await page.goto(`/reserva/${booking.id}/resena`);
  await expect(page.getByText('Ya dejaste tu reseña de esta reserva.')).toBeVisible();
  await expect(
    owner.call('bookings.submitReview', { bookingId: booking.id, stars: 1, comment: '' }),
  ).rejects.toMatchObject({ code: 'alreadyReviewed' });
  const { profile } = await owner.call('caregivers.getPublicProfile', {
    caregiverId: caregiver.id,
  });
  expect(profile).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});

test('an owner reports a no-show instead of cancelling with no refund', async ({
  server,
  openApp,
}) => {
  const { owner, booking } = await createStay(server, 'paid', HOUR_MS);
  await advanceClock(2 * HOUR_MS);
  const page = await openApp(owner, `/reserva/${booking.id}/cancelar`);

  await page.getByRole('button', { name: 'No se presentó' }).click();
  await page.getByLabel('Cuéntanos más').fill('Toqué el timbre y nadie abrió');
  await page.getByRole('button', { name: 'Enviar reporte' }).click();
  await expect(page.getByRole('heading', { name: 'Recibimos tu reporte' })).toBeVisible();
  await page.getByRole('button', { name: 'Ver reserva' }).click();

  await expect(page.getByText('Estamos revisando tu reporte')).toBeVisible();
  const { docs } = await server.context.db
    .collection('incidents')
    .where('reporterId', '==', owner.id)
    .get();
  expect(docs.map((report) => report.data())).toMatchObject([
    { kind: 'noShow', description: 'Toqué el timbre y nadie abrió' },
  ]);
});

test('past bookings load a page at a time', async ({ server, openApp }) => {
  const { owner, booking } = await createStay(server, 'completed', HOUR_MS);
  // The copies share one `endAt`, so only their ids order the pages.
  const copyIds = Array.from({ length: 22 }, () => randomUUID());
  await Promise.all(
    copyIds.map((id) => server.context.db.doc(`bookings/${id}`).set({ ...booking, id })),
  );
  // Tall enough for the virtualized list to render every row.
  const page = await openApp(owner, '/reservas', { viewport: { width: 390, height: 5000 } });
  const rows = page.getByRole('button', { name: 'Completada' });

  await page.getByRole('tab', { name: 'Pasadas' }).click();
  await expect(rows).toHaveCount(20);
  await page.getByRole('button', { name: 'Ver más' }).click();

  await expect(rows).toHaveCount(23);
  await expect(page.getByRole('button', { name: 'Ver más' })).toBeHidden();
});
