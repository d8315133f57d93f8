import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { PermissionsAndroid } from 'react-native';

import { MINUTE_MS } from '../../../domain/time';
import { useTrackingSession } from '../../../src/hooks/tracking/useTrackingSession';
import { TrackingStatusStrip } from '../../../src/components/tracking/TrackingStatusStrip';
import { ActiveServiceScreen } from '../../../src/screens/active-service/containers/ActiveServiceScreen';
import { selectOutboxItems } from '../../../src/store/outbox/slice';
import { backend, emitSnapshots } from '../backend';
import { buildBooking, buildCareCard, TEST_CAREGIVER_USER } from '../builders';
import * as Location from '../locationMock';
import { pressButton } from '../press';
import { renderInApp } from '../render';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-location', () => jest.requireActual('../locationMock'));

const { device, resetDevice } = Location;
const NOT_ASKED = { foregroundStatus: 'undetermined', backgroundStatus: 'undetermined' };
const addPoints = jest.fn(() => ({ isActive: true }));

function ScreenWithSession({ bookingId }) {
  useTrackingSession();
  return (
    <>
      <TrackingStatusStrip />
      <ActiveServiceScreen route={{ params: { bookingId } }} />
    </>
  );
}

function renderService(overrides = {}) {
  const booking = buildBooking({ service: 'walk', status: 'active', ...overrides });
  backend.documents[`bookings/${booking.id}`] = booking;
  backend.documents[`careCards/${booking.id}`] = buildCareCard();
  backend.queries.bookings = [booking];
  backend.actions['tracking.addPoints'] = addPoints;
  return renderInApp(<ScreenWithSession bookingId={booking.id} />, { user: TEST_CAREGIVER_USER });
}

function waitForReportedMode(mode) {
  return waitFor(() =>
    expect(addPoints).toHaveBeenLastCalledWith(expect.objectContaining({ mode })),
  );
}

function listQueuedPayloads(store) {
  return selectOutboxItems(store.getState()).map((item) => item.payload);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  resetDevice();
});

describe('location permissions during a walk', () => {
  it('starts the background task with the options that each platform needs', async () => {
    await renderService();
    await screen.findByText('Compartiendo la ruta del paseo');

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith('walk-tracking', {
      accuracy: Location.Accuracy.High,
      timeInterval: 30_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.objectContaining({ notificationTitle: 'Paseo en curso' }),
    });
  });

  it('explains each permission before the system asks for it', async () => {
    resetDevice(NOT_ASKED);
    await renderService();

    await screen.findByText('Comparte tu ubicación');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await pressButton('Continuar');

    await screen.findByText('Guarda el teléfono y disfruta el paseo');
    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
    await pressButton('Continuar');

    await waitForReportedMode('background');
  });

  it('closes the explanation after a refusal that leaves the system able to ask again', async () => {
    resetDevice({ ...NOT_ASKED, foregroundAnswer: 'undetermined' });
    await renderService();
    await pressButton('Continuar');
    await waitFor(() => expect(screen.queryAllByText('Comparte tu ubicación').length).toBe(0));
  });

  it.each([
    ['foreground', 'denied', true],
    ['background', 'granted', false],
  ])('keeps the screen on only if needed, in %s mode', async (mode, backgroundStatus, isKeptOn) => {
    jest.mocked(useKeepAwake).mockClear();
    resetDevice({ backgroundStatus });
    await renderService();
    await waitForReportedMode(mode);

    expect(jest.mocked(useKeepAwake).mock.calls.length > 0).toBe(isKeptOn);
  });

  it.each([
    [
      'background is denied',
      { backgroundStatus: 'denied' },
      'foreground',
      /solo se registra con la app abierta/,
    ],
    ['the grant is approximate', { isPrecise: false }, 'foreground', /ubicación aproximada/],
    ['foreground is denied', { foregroundStatus: 'denied' }, 'unavailable', /no tiene permiso/],
    ['location services are off', { areServicesEnabled: false }, 'unavailable', /está apagada/],
  ])('tells both parties when %s', async (_name, deviceState, expectedMode, expectedText) => {
    resetDevice(deviceState);
    await renderService();

    await waitForReportedMode(expectedMode);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(device.isTaskRegistered).toBe(false);
  });

  it('reports limited tracking if the task fails to start', async () => {
    Location.startLocationUpdatesAsync.mockRejectedValueOnce(
      new Error('LocationUpdatesUnavailable'),
    );
    await renderService();
    await waitForReportedMode('foreground');
  });

  it('stops the task when the toggle is turned off', async () => {
    await renderService();
    await waitForReportedMode('background');

    fireEvent.press(screen.getByRole('switch', { checked: true }));

    await waitForReportedMode('foreground');
    expect(device.isTaskRegistered).toBe(false);
  });
});

describe('ActiveServiceScreen', () => {
  it('shares a stay in the foreground without asking for background permission', async () => {
    resetDevice({ backgroundStatus: 'undetermined' });
    await renderService({ service: 'boarding' });
    await waitForReportedMode('foreground');
    expect(screen.queryByText('Continuar')).toBeNull();
  });

  it('says when a service more than an hour away can be started', async () => {
    await renderService({ status: 'paid', startAt: Date.now() + 65 * MINUTE_MS });
    expect(await screen.findByText(/^Podrás iniciar 1 hora antes/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Iniciar servicio' })).toBeDisabled();
  });

  it('counts the booked length of a walk from its real start', async () => {
    const events = [{ status: 'active', actor: 'caregiver', occurredAt: Date.now() - MINUTE_MS }];
    await renderService({ startAt: Date.now() - 20 * MINUTE_MS, events });
    expect(await screen.findByText(/^58:\d\d$/)).toBeOnTheScreen();
  });

  it('queues one note for a double tap', async () => {
    const { store } = await renderService();
    const button = await screen.findByRole('button', { name: 'Anotar: Medicamento' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Tomó su medicamento');
    expect(listQueuedPayloads(store)).toMatchObject([{ noteKind: 'medication' }]);
  });

  it('still shows an unsent note after the service has been completed', async () => {
    await renderService();
    await pressButton('Anotar: Agua');

    const completedWalk = buildBooking({ service: 'walk', status: 'completed' });
    backend.documents[`bookings/${completedWalk.id}`] = completedWalk;
    await emitSnapshots();

    expect(screen.getByText('El servicio terminó')).toBeOnTheScreen();
    expect(screen.getByText('Tomó agua')).toBeOnTheScreen();
  });

  it('stops tracking on End before the server knows', async () => {
    const { store } = await renderService();
    await waitForReportedMode('background');

    await pressButton('Terminar servicio');
    await pressButton('Sí, terminar');

    await waitFor(() => expect(device.isTaskRegistered).toBe(false));
    expect(listQueuedPayloads(store)).toMatchObject([{ kind: 'serviceEnd' }]);
  });
});
