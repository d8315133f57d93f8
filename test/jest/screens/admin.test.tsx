import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { AdminBookingScreen } from '../../../src/screens/admin-booking/containers/AdminBookingScreen';
import { AdminIncidentScreen } from '../../../src/screens/admin-incident/containers/AdminIncidentScreen';
import { AdminScreen } from '../../../src/screens/admin/containers/AdminScreen';
import { backend } from '../backend';
import { buildBooking } from '../builders';
import { renderInApp, TEST_USER } from '../render';

const OPERATOR = { ...TEST_USER, id: 'operator', roles: ['owner', 'operator'] };

function renderScreen(Screen, params = {}) {
  return renderInApp(<Screen route={{ params }} />, { user: OPERATOR });
}

function buildIncident(overrides) {
  const { id: bookingId, ownerId, caregiverId } = buildBooking();
  return {
    id: 'incident',
    kind: 'cage',
    status: 'open',
    bookingId,
    ownerId,
    caregiverId,
    reporterId: null,
    description: '',
    createdAt: Date.now(),
    closedAt: null,
    ...overrides,
  };
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('AdminScreen', () => {
  test('continues the incident queue on a second page', async () => {
    const incidents = Array.from({ length: 21 }, (_, index) =>
      buildIncident({ id: `incident${index}`, description: `Reporte ${index}` }),
    );
    backend.queries.incidents = (queryKey) =>
      queryKey.endsWith('after=incident19') ? incidents.slice(20) : incidents;
    await renderScreen(AdminScreen);
    expect(screen.queryByText('Reporte 20')).toBeNull();

    await pressButton('Página siguiente');

    expect(await screen.findByText('Reporte 20')).toBeTruthy();
  });

  test('returns to the previous page when a later one has become empty', async () => {
    const incidents = Array.from({ length: 21 }, (_, index) =>
      buildIncident({ id: `incident${index}` }),
    );
    backend.queries.incidents = (queryKey) =>
      queryKey.endsWith('after=incident19') ? [] : incidents;
    await renderScreen(AdminScreen);

    await pressButton('Página siguiente');

    expect(await screen.findByText('Página 1')).toBeTruthy();
    expect(screen.queryByText('Nada por atender')).toBeNull();
  });

  test('shows the count of each booking status, marked if it is capped', async () => {
    backend.actions['admin.countBookings'] = () => ({ paid: 3, completed: 1000 });

    await renderScreen(AdminScreen, { section: 'bookings' });

    expect(await screen.findByText('Confirmadas · 3')).toBeTruthy();
    expect(screen.getByText('Completadas · 999+')).toBeTruthy();
  });
});

describe('AdminBookingScreen', () => {
  function renderBooking(overrides) {
    const booking = buildBooking(overrides);
    backend.documents[`bookings/${booking.id}`] = booking;
    backend.documents[`users/${TEST_USER.id}`] = TEST_USER;
    return renderScreen(AdminBookingScreen, { bookingId: booking.id });
  }

  test("shows one party's phone when the other's account is deleted", async () => {
    await renderBooking({ status: 'completed' });

    expect(await screen.findByText('55 1234 5678')).toBeTruthy();
    expect(screen.getByText('Esta persona eliminó su cuenta.')).toBeTruthy();
  });

  test.each([
    ['800.01', 'Puedes reembolsar hasta $800.00.'],
    ['0', 'El monto debe ser mayor que cero.'],
    ['1.200', /No entendimos el monto/],
  ])('explains why a refund of %s is refused', async (amount, message) => {
    await renderBooking({ status: 'paid', refundedCents: 80_00 });
    await pressButton('Reembolsar');
    const confirmButton = screen.getByRole('button', { name: 'Reembolsar $800.00' });

    fireEvent.changeText(screen.getByLabelText('Monto del reembolso (MXN)'), amount);
    fireEvent.press(confirmButton);

    expect(await screen.findByRole('alert', { name: message })).toBeTruthy();
  });

  test("offers no refund on the operator's own booking", async () => {
    await renderBooking({ status: 'paid', ownerId: OPERATOR.id });

    expect(await screen.findByText(/otra persona del equipo/)).toBeTruthy();
    expect(screen.queryByText('Reembolsar')).toBeNull();
  });

  test('cancels an unpaid booking with only a reason', async () => {
    const cancelBooking = jest.fn();
    backend.actions['admin.cancelBooking'] = cancelBooking;
    await renderBooking({ status: 'accepted' });

    await pressButton('Cancelar reserva');
    fireEvent.changeText(screen.getByLabelText('Motivo'), 'Lo pidió por WhatsApp');
    await pressButton('Confirmar cancelación');

    await screen.findByText('Cancelaste la reserva.');
    expect(cancelBooking).toHaveBeenCalledWith(
      expect.objectContaining({ refundCents: null, reason: 'Lo pidió por WhatsApp' }),
    );
  });
});

test('AdminIncidentScreen offers no way to close a refund that is still owed', async () => {
  backend.documents['incidents/incident'] = buildIncident({ kind: 'refundOwed' });

  await renderScreen(AdminIncidentScreen, { incidentId: 'incident' });

  expect(await screen.findByText('Reembolso pendiente')).toBeTruthy();
  expect(screen.queryByText('Cerrar caso')).toBeNull();
});
