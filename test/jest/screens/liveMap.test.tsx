import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildWalkPoints } from '../../../dev/walk/parkRoute';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { appendToChunks } from '../../../domain/tracking/chunks';
import { LiveMapScreen } from '../../../src/screens/live-map/containers/LiveMapScreen';
import { ServiceReportScreen } from '../../../src/screens/service-report/containers/ServiceReportScreen';
import { backend } from '../backend';
import { buildBooking } from '../builders';
import { animateToRegion } from '../mapsMock';
import { renderInApp, TEST_USER } from '../render';

jest.mock('../../../src/services/nativeMaps', () => ({ isNativeMapAvailable: () => true }));

const OPERATOR = { ...TEST_USER, id: 'operator', roles: ['owner', 'operator'] };

function renderScreen(Screen, booking, { points, mode = 'background', user = TEST_USER }) {
  backend.documents[`bookings/${booking.id}`] = booking;
  backend.documents[`trails/${booking.id}`] = { mode, distanceM: 1830 };
  backend.queries.locationPoints = appendToChunks(booking.id, null, points);
  return renderInApp(<Screen route={{ params: { bookingId: booking.id } }} />, { user });
}

describe('LiveMapScreen', () => {
  const startAt = Date.now() - 10 * MINUTE_MS;
  const allPoints = buildWalkPoints(startAt, startAt + 10 * MINUTE_MS);
  const stalePoints = allPoints.slice(0, 7);

  function renderMap({ service = 'walk', points = allPoints, ...options } = {}) {
    const booking = buildBooking({ service, status: 'active', startAt });
    return renderScreen(LiveMapScreen, booking, { points, ...options });
  }

  it('draws the last point with its accuracy on the native map', async () => {
    const { lat, accuracyM } = allPoints.at(-1);
    await renderMap();

    expect(await screen.findByText('En vivo')).toBeOnTheScreen();
    expect(screen.getAllByTestId('map-marker').at(-1).props.coordinate.latitude).toBeCloseTo(
      lat,
      4,
    );
    expect(screen.getByTestId('map-circle').props.radius).toBe(accuracyM);
  });

  it('draws a gap as a dashed line between two solid ones', async () => {
    await renderMap({ points: [...allPoints.slice(0, 5), ...allPoints.slice(15)] });
    const lines = await screen.findAllByTestId('map-polyline');
    expect(lines.map((line) => Boolean(line.props.lineDashPattern))).toEqual([true, false, false]);
  });

  it('recenters on the last point', async () => {
    await renderMap();
    fireEvent(await screen.findByTestId('map'), 'mapReady');
    fireEvent.press(screen.getByRole('button', { name: 'Centrar y seguir' }));
    expect(animateToRegion.mock.lastCall[0].latitude).toBeCloseTo(allPoints.at(-1).lat, 4);
  });

  it('never calls a point older than 5 minutes live, and offers chat and support', async () => {
    await renderMap({ points: stalePoints });

    expect(await screen.findByText(/^Última actualización hace [78] min/)).toBeOnTheScreen();
    expect(screen.queryByText('En vivo')).toBeNull();
    expect(screen.getByRole('button', { name: 'Mensaje' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Soporte por WhatsApp' })).toBeOnTheScreen();
  });

  it('explains why a stay is stale', async () => {
    await renderMap({ service: 'boarding', points: stalePoints });
    expect(await screen.findByText(/^Es normal/)).toBeOnTheScreen();
  });

  it.each([
    ['foreground', 'Seguimiento limitado'],
    ['unavailable', 'Ubicación desactivada'],
  ])('tells the owner about mode %s', async (mode, expectedText) => {
    await renderMap({ mode });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows an operator the map without the chat', async () => {
    await renderMap({ user: OPERATOR, points: stalePoints });
    expect(await screen.findByTestId('map')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Mensaje|Escribir/ })).toBeNull();
  });
});

describe('ServiceReportScreen', () => {
  function renderReport({ service = 'walk', ageMs = HOUR_MS, actor = 'caregiver' } = {}) {
    const endedAt = Date.now() - ageMs;
    const startAt = endedAt - 55 * MINUTE_MS;
    const events = [
      { status: 'active', actor: 'caregiver', occurredAt: startAt },
      { status: 'completed', actor, occurredAt: endedAt },
    ];
    const booking = buildBooking({
      service,
      status: 'completed',
      startAt,
      events,
      completedAt: endedAt,
    });
    return renderScreen(ServiceReportScreen, booking, {
      points: buildWalkPoints(startAt, endedAt),
    });
  }

  it('shows the route, the distance, and the real against the booked duration', async () => {
    await renderReport();
    expect(await screen.findByTestId('map-polyline')).toBeOnTheScreen();
    for (const label of ['Distancia: 1.8 km', 'Duración: 55 min', 'Reservado: 1 h']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('keeps the figures after the route is deleted', async () => {
    await renderReport({ ageMs: 30 * DAY_MS });
    expect(await screen.findByLabelText('Distancia: 1.8 km')).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).toBeNull();
  });

  it("shows no map 48 h after a stay's end", async () => {
    await renderReport({ service: 'daycare', ageMs: 48 * HOUR_MS });
    await screen.findByLabelText('Duración: 55 min');
    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('says when the service was completed automatically', async () => {
    await renderReport({ actor: 'system' });
    expect(await screen.findByText(/automáticamente/)).toBeOnTheScreen();
  });
});
