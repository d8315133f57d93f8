import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { toDay } from '../../../domain/time';
import { formatDay } from '../../../src/i18n/format';
import { AvailabilityScreen } from '../../../src/screens/availability/containers/AvailabilityScreen';
import { TodayScreen } from '../../../src/screens/today/containers/TodayScreen';
import { backend } from '../backend';
import { buildBooking, buildCareCard, TEST_CAREGIVER_USER, TEST_DOG } from '../builders';
import { renderInApp } from '../render';
import { serveCaregiver } from './caregiverBackend';

const TODAY = toDay(Date.now());

function renderTab(element, { bookings = [], ...overrides } = {}) {
  serveCaregiver('approved', overrides);
  backend.queries.bookings = bookings;
  backend.actions['bookings.getMonthEarnings'] = () => ({
    earningsCents: 2850_00,
    bookingCount: 1,
  });
  return renderInApp(element, { user: TEST_CAREGIVER_USER });
}

function findToday(description) {
  return screen.findByLabelText(`${formatDay(TODAY, "EEEE d 'de' MMMM")}, ${description}`);
}

describe('Hoy', () => {
  async function renderToday(bookings = []) {
    await renderTab(<TodayScreen />, { bookings });
    await screen.findByText('Servicio');
  }

  test("shows the month's earnings", async () => {
    await renderToday();

    expect(await screen.findByText('$2,850')).toBeTruthy();
  });

  test("shows a request with its time left, the owner's rating and the care notes", async () => {
    const booking = buildBooking({ ownerRating: { ratingAvg: 4.5, ratingCount: 2 } });
    backend.documents[`bookings/${booking.id}`] = booking;
    backend.documents[`careCards/${booking.id}`] = buildCareCard({ address: null });

    await renderToday([booking]);

    expect(await screen.findByText(TEST_DOG.routine)).toBeTruthy();
    expect(screen.getByText('Vence en 23 h 59 min')).toBeTruthy();
    expect(screen.getByLabelText('4.5 de 5 estrellas, 2 reseñas')).toBeTruthy();
  });

  test.each([
    ['active', 'A tu cuidado'],
    ['completed', 'Por calificar'],
  ])('lists a booking that is %s under %j', async (status, heading) => {
    await renderToday([buildBooking({ status })]);

    expect(await screen.findByText(heading)).toBeTruthy();
  });
});

describe('Calendario', () => {
  test('shows taps at once and sends the second only after the first is saved', async () => {
    const markDays = jest.fn(() => new Promise(() => {}));
    backend.actions['caregivers.markDays'] = markDays;
    await renderTab(<AvailabilityScreen />);

    fireEvent.press(await findToday('Solo paseos'));
    fireEvent.press(await findToday('Disponible'));

    expect(await findToday('Cerrado')).toBeTruthy();
    await waitFor(() =>
      expect(markDays.mock.calls).toEqual([[{ days: [TODAY], available: true }]]),
    );
  });

  test("opens a booked day's bookings instead of closing it", async () => {
    const booking = buildBooking({ status: 'active' });
    await renderTab(<AvailabilityScreen />, {
      bookings: [booking],
      profile: { homeCapacity: 3 },
      availability: {
        days: { [TODAY]: true },
        holds: { [booking.id]: { ...booking, dogCount: 1 } },
      },
    });

    fireEvent.press(await findToday('Con reserva, Te quedan 2 lugares'));

    expect(await screen.findByText(/no se puede cerrar/)).toBeTruthy();
    expect(screen.getByText('Ana L.')).toBeTruthy();
  });

  test('warns when the available days are running out', async () => {
    await renderTab(<AvailabilityScreen />, { availability: { days: { [TODAY]: true } } });

    expect(await screen.findByText('Se acaban tus fechas')).toBeTruthy();
  });
});
