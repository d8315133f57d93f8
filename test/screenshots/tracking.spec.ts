import { ADDRESSES } from '../../dev/factories/addresses';
import { createBooking } from '../../dev/factories/bookings';
import { createCaregiver } from '../../dev/factories/caregivers';
import { uploadIllustration } from '../../dev/factories/photos';
import { createDog, createOwner } from '../../dev/factories/users';
import { createService } from '../../dev/walk/createService';
import { sendPoints } from '../../dev/walk/playWalk';
import { recordWalk } from '../../dev/walk/recordWalk';
import { buildWalkPoints } from '../../dev/walk/parkRoute';
import { findEventTime } from '../../domain/booking';
import { MINUTE_MS } from '../../domain/time';
import { expect, test } from '../e2e/support/fixtures';
import { goOffline } from '../e2e/support/network';
import { captureScreen } from './capture';
import { captureFailedState, captureOfflineState } from './faultStates';

const GEOLOCATION_OPTIONS = {
  permissions: ['geolocation'],
  geolocation: { latitude: 19.4138, longitude: -99.1695, accuracy: 9 },
};

/** An active walk of 18 minutes, with its trail, photos and notes. */
async function createRecordedWalk(server) {
  const owner = await createOwner(server, { home: ADDRESSES.condesa, dogs: [] });
  const dog = await createDog(server, owner.id, {
    photoUrl: await uploadIllustration(server, owner.id, { kind: 'dog' }),
    temperament: 'Juguetona. Se asusta con las motos.',
  });
  const walk = await createService(server, 'walk', { owner: { ...owner, dogs: [dog] } });
  server.context.clock.setOffsetMs(18 * MINUTE_MS);
  await recordWalk(server, walk.caregiver, walk.bookingId);
  return walk;
}

test('live map and report', async ({ server, openApp }) => {
  const { owner, caregiver, booking, bookingId } = await createRecordedWalk(server);
  const { clock } = server.context;
  const page = await openApp(owner, `/reserva/${bookingId}/mapa`);
  await expect(page.getByText('En vivo', { exact: true })).toBeVisible();
  await captureScreen(page, 'live-map', { isCore: true });
  await captureOfflineState(page, 'live-map');
  await captureFailedState(page, 'live-map');

  clock.setOffsetMs(25 * MINUTE_MS);
  await page.reload();
  await expect(page.getByText('Sin actualizar')).toBeVisible();
  await captureScreen(page, 'live-map-stale', { isCore: true });

  const points = buildWalkPoints(findEventTime(booking, 'active'), clock.now());
  await sendPoints(caregiver.call, bookingId, points.slice(43, 47));
  await caregiver.call('bookings.end', { bookingId, endedAt: null });
  await expect(page.getByText('El servicio terminó')).toBeVisible();
  await captureScreen(page, 'live-map-ended');

  await page.getByRole('button', { name: 'Ver reporte' }).click();
  await expect(page.getByText(/tramos punteados/)).toBeVisible();
  await captureScreen(page, 'service-report', { isCore: true });
  await captureOfflineState(page, 'service-report');
  await captureFailedState(page, 'service-report');
});

test('live map of a stay', async ({ server, openApp }) => {
  const { owner, caregiver, bookingId } = await createService(server, 'boarding', {
    owner: await createOwner(server, {
      dogs: [{ name: 'Maximiliano de Habsburgo' }, { name: 'Carlota' }],
    }),
    caregiver: await createCaregiver(server, { name: 'Xochiquetzalli Hernández' }),
  });
  const page = await openApp(owner, `/reserva/${bookingId}/mapa`);
  await expect(page.getByText('Esperando ubicación')).toBeVisible();
  await captureScreen(page, 'live-map-empty', { isCore: true });

  const point = { ...ADDRESSES.narvarte, accuracyM: 65, recordedAt: server.context.clock.now() };
  await sendPoints(caregiver.call, bookingId, [point]);
  await expect(page.getByText('En vivo', { exact: true })).toBeVisible();
  await captureScreen(page, 'live-map-stay');
});

test('report with nothing recorded', async ({ server, openApp }) => {
  const { owner, caregiver, bookingId } = await createService(server, 'walk');
  server.context.clock.setOffsetMs(55 * MINUTE_MS);
  await caregiver.call('bookings.end', { bookingId, endedAt: null });
  const page = await openApp(owner, `/reserva/${bookingId}/reporte`);
  await expect(page.getByText(/^No se compartieron fotos/)).toBeVisible();
  await captureScreen(page, 'service-report-empty');
});

test('active service', async ({ server, openApp }) => {
  const { caregiver, bookingId } = await createRecordedWalk(server);
  const page = await openApp(caregiver, `/reserva/${bookingId}/servicio`, GEOLOCATION_OPTIONS);
  await expect(page.getByText(/^Último punto/)).toBeVisible();
  await captureScreen(page, 'active-service', { isCore: true });
  await captureOfflineState(page, 'active-service');
  await captureFailedState(page, 'active-service');
  await expect(page.getByText(/^Último punto/)).toBeVisible();

  await goOffline(page);
  await page.getByRole('button', { name: 'Anotar: Agua' }).click();
  await page.getByRole('button', { name: 'Terminar servicio' }).click();
  await page.getByRole('button', { name: 'Sí, terminar' }).click();
  await expect(page.getByText('Terminaste el servicio')).toBeVisible();
  await captureScreen(page, 'active-service-end-queued');
});

test('active service before the start and without permission', async ({ server, openApp }) => {
  const { owner, caregiver, bookingId } = await createService(server, 'walk');
  const page = await openApp(caregiver, `/reserva/${bookingId}/servicio`);
  await expect(page.getByRole('dialog', { name: 'Comparte tu ubicación' })).toBeVisible();
  await captureScreen(page, 'active-service-explanation');

  await page.getByRole('button', { name: 'Ahora no' }).click();
  await captureScreen(page, 'active-service-empty');

  const upcoming = await createBooking(server, { owner, caregiver, status: 'paid' });
  await page.goto(`/reserva/${upcoming.id}/servicio`);
  await expect(page.getByText(/^Podrás iniciar/)).toBeVisible();
  await captureScreen(page, 'active-service-upcoming');
});
