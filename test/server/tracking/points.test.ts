import { describe, expect, it } from 'vitest';

import { ADDRESSES } from '../../../dev/factories/addresses';
import { createUser } from '../../../dev/factories/users';
import { createService } from '../../../dev/walk/createService';
import { buildWalkPoint, buildWalkPoints } from '../../../dev/walk/parkRoute';
import { playWalk, sendPoints } from '../../../dev/walk/playWalk';
import { readPoints } from '../../../dev/walk/readPoints';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { buildRoute } from '../../../domain/tracking/route';
import { readDocument } from '../../../functions/src/core/firestore';
import { runSweeps } from '../../../functions/src/sweeps';
import { createTestServer, TEST_START_TIME } from '../../support/server';

async function setUpService(service, options) {
  const server = createTestServer();
  const created = await createService(server, service, options);
  const { caregiver, bookingId } = created;
  return {
    ...created,
    server,
    addPoints: (points, mode = 'background') =>
      caregiver.call('tracking.addPoints', { bookingId, mode, points }),
    endService: () => caregiver.call('bookings.end', { bookingId, endedAt: null }),
    readTrail: () => readDocument(server.db, 'trails', bookingId),
    readTimes: async () => listTimes(await readPoints(server, bookingId)),
  };
}

/** Advances the clock, and returns a point for every 30 s since the start. */
function advanceWalk(server, durationMs) {
  server.clock.advanceTime(durationMs);
  return buildWalkPoints(TEST_START_TIME, server.clock.now());
}

const buildPointAt = (elapsedMs) => buildWalkPoint(TEST_START_TIME, TEST_START_TIME + elapsedMs);
const listTimes = (points) => points.map((point) => point.recordedAt);

describe('tracking.addPoints', () => {
  it('stores each point once when batches repeat, overlap and arrive out of order', async () => {
    const { server, addPoints, readTimes } = await setUpService('walk');
    const points = advanceWalk(server, 10 * MINUTE_MS);

    await addPoints(points.slice(12));
    await addPoints(points.slice(0, 15));

    expect(await addPoints(points.slice(0, 15))).toEqual({ isActive: true, addedCount: 0 });
    expect(await readTimes()).toEqual(listTimes(points));
  });

  it('loses no point when batches arrive at the same time', async () => {
    const { server, addPoints, readTimes } = await setUpService('walk');
    const points = advanceWalk(server, 10 * MINUTE_MS);

    await Promise.all([addPoints(points.slice(0, 12)), addPoints(points.slice(8))]);

    expect(await readTimes()).toEqual(listTimes(points));
  });

  it('merges a late batch with the points of an earlier, full chunk', async () => {
    const { server, caregiver, bookingId, addPoints, readTimes } = await setUpService('boarding');
    const points = advanceWalk(server, DAY_MS);
    await sendPoints(caregiver.call, bookingId, points.slice(5));

    expect(await addPoints(points.slice(0, 10))).toMatchObject({ addedCount: 5 });
    expect(await readTimes()).toEqual(listTimes(points));
  });

  it('stores the distance that the map shows, also after late points fill a gap', async () => {
    const { server, bookingId, addPoints, readTrail } = await setUpService('walk');
    const points = advanceWalk(server, 20 * MINUTE_MS);

    await addPoints([...points.slice(0, 10), ...points.slice(30)]);
    await addPoints(points.slice(10, 30));

    const { distanceM } = buildRoute(await readPoints(server, bookingId), 'walk');
    expect(distanceM).toBeGreaterThan(1200);
    expect(await readTrail()).toMatchObject({ distanceM });
  });

  it('records the mode of an empty batch', async () => {
    const { addPoints, readTrail } = await setUpService('boarding');
    await addPoints([], 'unavailable');
    expect(await readTrail()).toMatchObject({ mode: 'unavailable' });
  });

  it("refuses everyone but the booking's caregiver", async () => {
    const { server, owner, bookingId } = await setUpService('walk');
    const otherCaregiver = await createUser(server, { roles: ['caregiver'] });

    for (const [caller, code] of [
      [owner, 'forbidden'],
      [otherCaregiver, 'notFound'],
    ]) {
      await expect(sendPoints(caller.call, bookingId, [buildPointAt(0)])).rejects.toMatchObject({
        code,
      });
    }
  });

  it('refuses a booking that has not started', async () => {
    const { addPoints } = await setUpService('walk', { status: 'paid' });
    await expect(addPoints([buildPointAt(0)])).rejects.toMatchObject({
      code: 'outsideServiceTime',
    });
  });

  it('skips points from before the start and from the future', async () => {
    const { addPoints, readTimes } = await setUpService('walk');
    await addPoints([-MINUTE_MS, 0, MINUTE_MS].map(buildPointAt));
    expect(await readTimes()).toEqual([TEST_START_TIME]);
  });

  it("accepts the service's own points for 24 h after its end", async () => {
    const { server, addPoints, endService } = await setUpService('walk');
    server.clock.advanceTime(HOUR_MS);
    await endService();
    const points = [59 * MINUTE_MS, 61 * MINUTE_MS].map(buildPointAt);

    server.clock.advanceTime(DAY_MS);
    expect(await addPoints(points)).toEqual({ isActive: false, addedCount: 1 });
    server.clock.advanceTime(1);
    await expect(addPoints(points)).rejects.toMatchObject({ code: 'uploadWindowClosed' });
  });

  it('reports the automatic completion before the sweep has recorded it', async () => {
    const { server, booking, addPoints } = await setUpService('walk');
    server.clock.setTime(booking.endAt + 2 * HOUR_MS);
    expect(await addPoints([])).toMatchObject({ isActive: false });
  });

  it("gives a stay none of the points of the caregiver's walk", async () => {
    const { server, caregiver, addPoints, readTimes } = await setUpService('boarding');
    const walk = await createService(server, 'walk', { caregiver });
    const walkPoints = advanceWalk(server, 30 * MINUTE_MS);
    await caregiver.call('bookings.end', { bookingId: walk.bookingId, endedAt: null });
    server.clock.advanceTime(20 * MINUTE_MS);
    const doorPoint = { ...buildPointAt(32 * MINUTE_MS), ...ADDRESSES.condesa };
    const homePoint = { ...buildPointAt(50 * MINUTE_MS), ...ADDRESSES.narvarte };

    await addPoints([...walkPoints, doorPoint, homePoint]);

    expect(await readTimes()).toEqual([homePoint.recordedAt]);
  });
});

describe('the point cleanup', () => {
  it("deletes a walk's points after 30 days and keeps its distance", async () => {
    const { server, addPoints, endService, readTrail, readTimes } = await setUpService('walk');
    await addPoints(advanceWalk(server, HOUR_MS));
    await endService();
    const { distanceM } = await readTrail();

    server.clock.advanceTime(30 * DAY_MS + 1);
    await runSweeps(server.context);

    expect(await readTimes()).toEqual([]);
    expect(await readTrail()).toMatchObject({ distanceM });
  });

  it('keeps the newer points of a chunk that also holds expired ones', async () => {
    const { server, caregiver, bookingId, readTimes } = await setUpService('boarding', {
      units: 40,
    });
    const points = advanceWalk(server, DAY_MS);
    await sendPoints(caregiver.call, bookingId, points);

    server.clock.setTime(points[2700].recordedAt + 30 * DAY_MS);
    await runSweeps(server.context);

    expect(await readTimes()).toEqual(listTimes(points.slice(2700)));
  });
});

describe('playWalk', () => {
  it('fills in the trail and returns once the walk has ended', async () => {
    const { server, caregiver, booking, endService, readTimes } = await setUpService('walk');
    const points = advanceWalk(server, HOUR_MS);
    await endService();

    await playWalk({
      callAsCaregiver: caregiver.call,
      booking,
      getServerTime: server.clock.now,
      signal: new AbortController().signal,
    });

    expect(await readTimes()).toEqual(listTimes(points));
  });
});
