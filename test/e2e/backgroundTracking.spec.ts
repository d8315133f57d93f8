import { readBooking } from '../../dev/factories/bookings';
import { createService } from '../../dev/walk/createService';
import { buildWalkPoint } from '../../dev/walk/parkRoute';
import { readPoints } from '../../dev/walk/readPoints';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { selectTrackingTargets } from '../../domain/tracking/sampling';
import { expect, test } from './support/fixtures';
import { createSimulatedPhone } from './support/simulatedPhone';

// The fraction imitates iOS, whose timestamps are not whole milliseconds.
const PHONE_CLOCK_ERROR_MS = -7 * MINUTE_MS + 0.37;
const DELIVERIES = [
  { platform: 'iOS', intervalMs: SECOND_MS },
  { platform: 'Android', intervalMs: 30 * SECOND_MS },
];

/** Starts the walk on `phone`, then relaunches the app as the system does for a background task. */
async function startWalkAndRelaunch(server, phone, { caregiver, bookingId }) {
  const app = phone.launchApp();
  await app.signInWithToken(await server.context.auth.createCustomToken(caregiver.id));
  await app.callAction('bookings.start', { bookingId });
  const booking = await readBooking(server, bookingId);
  const targets = selectTrackingTargets([booking], server.context.clock.now());
  await app.applyTrackingPlan({ userId: caregiver.id, targets, mode: 'background' });
  // The emulator starts a function on its first call, which can outlast the task's deadline.
  await app.callAction('tracking.addPoints', { bookingId, mode: 'background', points: [] });
  phone.launchApp();
}

for (const { platform, intervalMs } of DELIVERIES) {
  test(`acceptance 7: the owner's map gets a point about every 30 s from the ${platform} background task`, async ({
    server,
    openApp,
  }) => {
    const { clock } = server.context;
    const walk = await createService(server, 'walk', { status: 'paid' });
    const phone = await createSimulatedPhone(() => Math.round(clock.now() + PHONE_CLOCK_ERROR_MS));
    const page = await openApp(walk.owner, `/reserva/${walk.bookingId}/mapa`);
    await startWalkAndRelaunch(server, phone, walk);
    const distance = page.getByRole('group', { name: /^Distancia/ });
    let previousDistance = await distance.textContent();

    const startTime = clock.now();
    for (let elapsedMs = 0; elapsedMs <= 3 * MINUTE_MS; elapsedMs += intervalMs) {
      const { lat, lng, accuracyM, recordedAt } = buildWalkPoint(startTime, startTime + elapsedMs);
      clock.setOffsetMs(recordedAt - Date.now());
      await phone.deliverLocations([
        {
          coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
          timestamp: recordedAt + PHONE_CLOCK_ERROR_MS,
        },
      ]);

      if (elapsedMs > 0 && elapsedMs % (30 * SECOND_MS) === 0) {
        await expect(distance).not.toHaveText(previousDistance);
        previousDistance = await distance.textContent();
      }
    }

    const times = (await readPoints(server, walk.bookingId)).map((point) => point.recordedAt);
    const intervalsMs = times.slice(1).map((time, index) => time - times[index]);
    expect(intervalsMs).toHaveLength(6);
    expect(Math.min(...intervalsMs)).toBeGreaterThan(25 * SECOND_MS);
    expect(Math.max(...intervalsMs)).toBeLessThan(35 * SECOND_MS);
    await expect(page.getByText('En vivo', { exact: true })).toBeVisible();
    await expect(page.getByText('Seguimiento limitado')).toBeHidden();
    expect(phone.crashReports).toEqual([]);
  });
}
