import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { AppError } from '../../../domain/errors';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { backend } from '../../../test/jest/backend';
import { buildLocation, device, resetDevice } from '../../../test/jest/locationMock';
import { getFirebaseClients } from '../firebase';
import { startForegroundSampling } from './foregroundSampler';
import './locationTask';
import { countUnsentPoints, stopAndClearTracking } from './signOut';
import { applyTrackingPlan } from './tracker';

jest.mock('expo-location', () => jest.requireActual('../../../test/jest/locationMock'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const [[, runTask]] = defineTask.mock.calls;
const addPoints = jest.fn();
const auth = { authStateReady: async () => {}, currentUser: null };

function startTracking({ userId = 'walker', bookingIds = ['walk'], mode = 'background' } = {}) {
  const stopAt = Date.now() + 3 * HOUR_MS;
  const targets = bookingIds.map((bookingId) => ({
    bookingId,
    isWalk: bookingId === 'walk',
    stopAt,
  }));
  return applyTrackingPlan({ userId, targets, mode });
}

function deliverLocation(location = buildLocation()) {
  return runTask({ data: { locations: [location] }, error: null });
}

/** The times of the points in each call to the server. */
function listSentTimes() {
  return addPoints.mock.calls.map(([{ points }]) => points.map((point) => point.recordedAt));
}

beforeEach(() => {
  jest.useFakeTimers();
  resetDevice();
  AppState.currentState = 'active';
  auth.currentUser = { uid: 'walker' };
  getFirebaseClients.mockReturnValue({ auth });
  backend.actions['tracking.addPoints'] = addPoints
    .mockReset()
    .mockResolvedValue({ isActive: true });
});
afterEach(() => jest.useRealTimers());

describe('the background task', () => {
  beforeEach(() => startTracking());

  it('sends a cached fix with its own time, rounded', async () => {
    await deliverLocation(buildLocation(Date.now() - 4 * MINUTE_MS + 0.37));
    expect(listSentTimes()).toEqual([[Date.now() - 4 * MINUTE_MS]]);
  });

  it('sends nothing for an error or an invalid fix', async () => {
    await runTask({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });
    await deliverLocation(buildLocation(Date.now(), -1));
    expect(addPoints).not.toHaveBeenCalled();
  });

  it('sends a point that failed together with the next one', async () => {
    const startTime = Date.now();
    addPoints.mockRejectedValueOnce(new AppError('unreachable'));
    await deliverLocation();
    jest.advanceTimersByTime(30 * SECOND_MS);
    await deliverLocation();

    expect(listSentTimes().at(-1)).toEqual([startTime, startTime + 30 * SECOND_MS]);
    expect(await countUnsentPoints()).toBe(0);
  });

  it('finishes after 10 s with the point stored if the server never answers', async () => {
    let rejectCall;
    addPoints.mockReturnValueOnce(new Promise((_resolve, reject) => (rejectCall = reject)));

    await Promise.all([deliverLocation(), jest.advanceTimersByTimeAsync(10 * SECOND_MS)]);

    expect(await countUnsentPoints()).toBe(1);
    rejectCall(new AppError('unreachable'));
  });

  it('stops when the server says that the walk has ended', async () => {
    addPoints.mockResolvedValue({ isActive: false });
    await deliverLocation();
    expect(device.isTaskRegistered).toBe(false);
  });

  it('drops points that the server refuses', async () => {
    addPoints.mockRejectedValue(new AppError('uploadWindowClosed'));
    await deliverLocation();
    expect(await countUnsentPoints()).toBe(0);
  });

  it('stops at the automatic completion without asking the server', async () => {
    jest.advanceTimersByTime(3 * HOUR_MS);
    await deliverLocation();
    expect(device.isTaskRegistered).toBe(false);
    expect(addPoints).not.toHaveBeenCalled();
  });

  it('stops when nobody is signed in', async () => {
    auth.currentUser = null;
    await deliverLocation();
    expect(device.isTaskRegistered).toBe(false);
  });

  it('is stopped and loses its queue on sign-out', async () => {
    addPoints.mockRejectedValue(new AppError('offline'));
    await deliverLocation();
    await stopAndClearTracking();
    expect(device.isTaskRegistered).toBe(false);
    expect(await countUnsentPoints()).toBe(0);
  });

  it("never sends one user's points as the next user", async () => {
    auth.currentUser = { uid: 'next-user' };
    await deliverLocation();
    await startTracking({ userId: 'next-user' });
    expect(addPoints).not.toHaveBeenCalled();
    expect(await countUnsentPoints()).toBe(0);
  });
});

describe('applyTrackingPlan', () => {
  it('does not start the task until the app is active', async () => {
    AppState.currentState = 'inactive';
    expect(await startTracking()).toBe('foreground');
    expect(device.isTaskRegistered).toBe(false);
  });

  it('leaves the task running when the app goes to the background', async () => {
    await startTracking();
    AppState.currentState = 'background';
    expect(await startTracking()).toBe('background');
  });
});

describe('startForegroundSampling', () => {
  it('sends a point every 30 s from a phone that stands still, until it is stopped', async () => {
    const startTime = Date.now();
    await startTracking({ mode: 'foreground' });

    const stopSampling = startForegroundSampling('walker');
    await jest.advanceTimersByTimeAsync(70 * SECOND_MS);
    stopSampling();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listSentTimes()).toEqual(
      [0, 30, 60].map((seconds) => [startTime + seconds * SECOND_MS]),
    );
  });

  it('sends the point to each active stay', async () => {
    await startTracking({ bookingIds: ['boarding', 'daycare'], mode: 'foreground' });

    const stopSampling = startForegroundSampling('walker');
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    stopSampling();

    expect(addPoints.mock.calls.flat()).toMatchObject([
      { bookingId: 'boarding', points: [{ lat: 19.4109 }] },
      { bookingId: 'daycare', points: [{ lat: 19.4109 }] },
    ]);
  });
});
