import { readBooking } from '../../dev/factories/bookings';
import { renderIllustration } from '../../dev/illustrations/render';
import { createService } from '../../dev/walk/createService';
import { buildWalkPoint } from '../../dev/walk/parkRoute';
import { readPoints } from '../../dev/walk/readPoints';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';

function buildGeolocation(elapsedMs) {
  const { lat, lng, accuracyM } = buildWalkPoint(0, elapsedMs);
  return { latitude: lat, longitude: lng, accuracy: accuracyM };
}

const WALKER_OPTIONS = {
  permissions: ['geolocation'],
  geolocation: buildGeolocation(0),
};

/** Moves the server's clock and each browser's together. Timers keep running in real time. */
async function advanceAllClocks(server, pages, durationMs) {
  const offsetMs = server.context.clock.getOffsetMs() + durationMs;
  server.context.clock.setOffsetMs(offsetMs);

  const shiftDateNow = (shiftMs) => {
    Date.now = () => new Date().getTime() + shiftMs;
  };
  for (const page of pages) {
    await page.addInitScript(shiftDateNow, offsetMs);
    await page.evaluate(shiftDateNow, offsetMs);
  }
}

test('the owner follows a walk that loses its connection, turns stale and recovers its whole trail', async ({
  server,
  openApp,
}) => {
  const { owner, caregiver, bookingId } = await createService(server, 'walk', { status: 'paid' });
  const [walkerPage, ownerPage] = await Promise.all([
    openApp(caregiver, `/reserva/${bookingId}/servicio`, WALKER_OPTIONS),
    openApp(owner, `/reserva/${bookingId}/mapa`),
  ]);
  let elapsedMs = 0;
  async function advanceWalk(seconds) {
    elapsedMs += seconds * SECOND_MS;
    await walkerPage.context().setGeolocation(buildGeolocation(elapsedMs));
    await advanceAllClocks(server, [walkerPage, ownerPage], seconds * SECOND_MS);
  }

  await test.step('starting the walk shares the location, limited on the web', async () => {
    await expect(ownerPage.getByText('El servicio aún no empieza')).toBeVisible();
    await walkerPage.getByRole('button', { name: 'Iniciar servicio' }).click();
    await expect(ownerPage.getByText('En vivo', { exact: true })).toBeVisible();
    await expect(ownerPage.getByText('Seguimiento limitado')).toBeVisible();
    await advanceWalk(30);
    await expect(ownerPage.getByLabel('Distancia: 30 m')).toBeVisible();
  });

  await test.step('points wait on the device while the owner sees the stale warning', async () => {
    await expect(walkerPage.getByText(/por enviar/)).toBeHidden();
    await goOffline(walkerPage);
    for (const queuedText of ['1 punto', '2 puntos', '3 puntos']) {
      await advanceWalk(80);
      await expect(walkerPage.getByText(`${queuedText} por enviar`)).toBeVisible();
    }
    await walkerPage.reload();
    await advanceWalk(60);
    await expect(walkerPage.getByText('4 puntos por enviar')).toBeVisible();

    await expect(ownerPage.getByText('Sin ubicación reciente')).toBeVisible();
    await expect(ownerPage.getByText('Última actualización hace 5 min')).toBeVisible();
    await expect(ownerPage.getByText('En vivo', { exact: true })).toBeHidden();
  });

  await test.step('reconnecting fills in the trail', async () => {
    await goOnline(walkerPage);
    await expect(ownerPage.getByText('En vivo', { exact: true })).toBeVisible();
    await expect(ownerPage.getByLabel(/Distancia: 3[56]0 m/)).toBeVisible();
    const longitudes = (await readPoints(server, bookingId)).map((point) => point.lng);
    expect([...new Set(longitudes)]).toEqual(
      [0, 30, 110, 190, 270, 330].map((seconds) =>
        expect.closeTo(buildGeolocation(seconds * SECOND_MS).longitude, 4),
      ),
    );
  });
});

test('a photo, a note and End made offline reach the report with their own times', async ({
  server,
  openApp,
}) => {
  const { owner, caregiver, bookingId } = await createService(server, 'walk');
  const [walkerPage, ownerPage] = await Promise.all([
    openApp(caregiver, `/reserva/${bookingId}/servicio`, WALKER_OPTIONS),
    openApp(owner, `/reserva/${bookingId}/mapa`),
  ]);
  await walkerPage.getByRole('button', { name: 'Anotar: Pipí' }).click();
  await expect(ownerPage.getByText('Hizo pipí')).toBeVisible();

  await goOffline(walkerPage);
  await advanceAllClocks(server, [walkerPage, ownerPage], 40 * MINUTE_MS);
  await walkerPage.getByRole('button', { name: 'Anotar: Agua' }).click();
  const fileChooser = walkerPage.waitForEvent('filechooser');
  await walkerPage.getByRole('button', { name: 'Tomar foto' }).click();
  const buffer = await renderIllustration('park', 0);
  await (await fileChooser).setFiles({ name: 'parque.jpg', mimeType: 'image/jpeg', buffer });
  await expect(walkerPage.getByText(/^En cola/)).toHaveCount(2);
  await walkerPage.getByRole('button', { name: 'Terminar servicio' }).click();
  await walkerPage.getByRole('button', { name: 'Sí, terminar' }).click();
  await expect(walkerPage.getByText('Terminaste el servicio')).toBeVisible();
  await expect(walkerPage.getByText(/^Compartiendo/)).toHaveCount(0);
  const tapTime = server.context.clock.now();

  await advanceAllClocks(server, [walkerPage, ownerPage], 15 * MINUTE_MS);
  await goOnline(walkerPage);

  await ownerPage.getByRole('button', { name: 'Ver reporte' }).click();
  await expect(ownerPage.getByLabel(/Duración: 4[01] min/)).toBeVisible();
  await expect(ownerPage.getByText('Tomó agua')).toBeVisible();
  await expect(ownerPage.getByRole('button', { name: /^Ver foto/ })).toHaveCount(1);
  expect((await readBooking(server, bookingId)).completedAt).toBeLessThan(tapTime + MINUTE_MS);
});
