import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { AppError } from '../../../domain/errors';
import { DAY_MS } from '../../../domain/time';
import { ReviewPrompt } from '../../../src/components/booking/ReviewPrompt';
import { BookingScreen } from '../../../src/screens/booking/containers/BookingScreen';
import { BookingsScreen } from '../../../src/screens/bookings/containers/BookingsScreen';
import { CancelBookingScreen } from '../../../src/screens/cancel-booking/containers/CancelBookingScreen';
import { ReportProblemScreen } from '../../../src/screens/report-problem/containers/ReportProblemScreen';
import { ReviewScreen } from '../../../src/screens/review/containers/ReviewScreen';
import { backend } from '../backend';
import { buildBooking, buildCareCard, TEST_CAREGIVER_USER, TEST_DOG } from '../builders';
import { renderInApp } from '../render';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const CARE_CARD = buildCareCard();

function renderScreen(Screen, overrides, options = {}) {
  const booking = buildBooking(overrides);
  backend.documents[`bookings/${booking.id}`] = booking;
  backend.documents[`careCards/${booking.id}`] = CARE_CARD;
  return renderInApp(<Screen route={{ params: { bookingId: booking.id } }} />, options);
}

async function pressControl(label) {
  await userEvent.press(await screen.findByLabelText(label));
}

test('BookingsScreen lists a timed-out request as past', async () => {
  const timedOutRequest = buildBooking({ createdAt: Date.now() - 2 * DAY_MS });
  backend.queries.bookings = (queryKey) => (queryKey.startsWith('open') ? [timedOutRequest] : []);
  await renderInApp(<BookingsScreen />);
  expect(await screen.findByText('No tienes reservas próximas')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Pasadas'));

  expect(await screen.findByText('Vencida')).toBeOnTheScreen();
});

test('BookingsScreen leads a user with both roles to the bookings of the other role', async () => {
  backend.queries.bookings = (queryKey) =>
    queryKey.startsWith('open:caregiver') ? [buildBooking()] : [];
  const user = { ...TEST_CAREGIVER_USER, roles: ['owner', 'caregiver'] };
  await renderInApp(<BookingsScreen />, { user });

  await pressControl('Ver 1 reserva de perros que cuidas');

  expect(await screen.findByText('Ana L.')).toBeOnTheScreen();
});

describe('BookingScreen', () => {
  test('shows the address and the care card of a paid booking', async () => {
    await renderScreen(BookingScreen, { status: 'paid' });
    expect(await screen.findByText(CARE_CARD.address.text)).toBeOnTheScreen();
    expect(screen.getByText(TEST_DOG.routine)).toBeOnTheScreen();
  });

  test('hides the address and the care card 48 hours after completion', async () => {
    await renderScreen(BookingScreen, {
      status: 'completed',
      completedAt: Date.now() - 2 * DAY_MS,
    });
    await screen.findByText('Completada');
    expect(screen.queryByText(CARE_CARD.address.text)).toBeNull();
    expect(screen.queryByText(TEST_DOG.routine)).toBeNull();
  });

  test('says that an unknown booking was not found', async () => {
    await renderInApp(<BookingScreen route={{ params: { bookingId: 'unknown' } }} />);
    expect(await screen.findByText('No encontramos esta reserva')).toBeOnTheScreen();
  });

  test('support opens WhatsApp with the booking ID', async () => {
    await renderScreen(BookingScreen, { status: 'paid' });
    await pressControl('Soporte por WhatsApp');
    expect(openURL).toHaveBeenCalledWith(
      expect.stringMatching(`^https://wa.me/.+${CARE_CARD.bookingId}`),
    );
  });

  test('stops offering to report a no-show that is already reported', async () => {
    backend.queries.incidents = [
      { id: 'report', kind: 'noShow', status: 'open', createdAt: Date.now() },
    ];

    await renderScreen(BookingScreen, { status: 'paid', startAt: Date.now() - DAY_MS });

    await screen.findByText('Sin iniciar');
    expect(screen.queryByLabelText('No se presentó')).toBeNull();
  });

  test('shows a refund with a minus sign', async () => {
    const transaction = { amountCents: 880_00, providerRef: null, createdAt: Date.now() };
    const refund = { ...transaction, id: 'refund', status: 'settled', amountCents: 440_00 };
    backend.queries.payments = [{ ...transaction, id: 'payment', refunds: [refund] }];

    await renderScreen(BookingScreen, { status: 'paid' });

    expect(await screen.findByText('−$440.00')).toBeOnTheScreen();
  });

  test('tells a caregiver what to change after a refused acceptance', async () => {
    backend.actions['bookings.accept'] = () => Promise.reject(new AppError('outsideWalkAreas'));
    await renderScreen(BookingScreen, { status: 'requested' }, { user: TEST_CAREGIVER_USER });

    await pressControl('Aceptar');

    expect(await screen.findByText(/fuera de tus zonas/)).toBeOnTheScreen();
  });

  test('a caregiver declines with a reason', async () => {
    const decline = jest.fn();
    backend.actions['bookings.decline'] = decline;
    await renderScreen(BookingScreen, { status: 'requested' }, { user: TEST_CAREGIVER_USER });

    await pressControl('Rechazar');
    await pressControl('No puedo en esas fechas');
    await pressControl('Rechazar solicitud');

    await screen.findByText('Rechazaste la solicitud.');
    expect(decline.mock.calls[0][0].reason).toBe('No puedo en esas fechas');
  });
});

test('CancelBookingScreen asks again when the refund has changed', async () => {
  const halfRefund = { percent: 50, refundCents: 440_00 };
  const cancel = jest.fn().mockRejectedValue(new AppError('refundChanged', halfRefund));
  backend.actions['bookings.cancel'] = cancel;
  backend.actions['bookings.getRefundQuote'] = jest
    .fn(() => halfRefund)
    .mockReturnValueOnce({ percent: 100, refundCents: 880_00 });
  await renderScreen(CancelBookingScreen, { status: 'paid' });
  await screen.findByText('$880.00 MXN');

  await pressControl('Confirmar cancelación');
  expect(await screen.findByText(/ahora es de \$440.00 MXN/)).toBeOnTheScreen();
  await screen.findByText('$440.00 MXN');
  await pressControl('Confirmar cancelación');

  await waitFor(() => expect(cancel).toHaveBeenCalledTimes(2));
  expect(cancel.mock.calls.map(([input]) => input.expectedRefundCents)).toEqual([880_00, 440_00]);
});

test('ReportProblemScreen keeps the description when sending fails', async () => {
  await renderScreen(ReportProblemScreen, { status: 'active' });
  await pressControl('Otro problema');
  fireEvent.changeText(screen.getByLabelText(/Cuéntanos más/), 'No contesta');

  await pressControl('Enviar reporte');

  await screen.findByText(/No pudimos comunicarnos/);
  expect(screen.getByDisplayValue('No contesta')).toBeOnTheScreen();
});

test('ReviewScreen requires a star', async () => {
  await renderScreen(ReviewScreen, { status: 'completed' });
  expect(await screen.findByLabelText('Enviar reseña')).toBeDisabled();
});

test('ReviewPrompt sends a review in two taps', async () => {
  const submitReview = jest.fn();
  backend.actions['bookings.submitReview'] = submitReview;
  const booking = buildBooking({ status: 'completed' });
  await renderInApp(<ReviewPrompt booking={booking} />);

  await pressControl('4 estrellas');
  await pressControl('Enviar reseña');

  await screen.findByText('Gracias por tu reseña.');
  expect(submitReview).toHaveBeenCalledWith({ bookingId: booking.id, stars: 4, comment: '' });
});

test('ReviewPrompt says so when an earlier call has stored a review', async () => {
  backend.actions['bookings.submitReview'] = () => Promise.reject(new AppError('alreadyReviewed'));
  await renderInApp(<ReviewPrompt booking={buildBooking({ status: 'completed' })} />);

  await pressControl('4 estrellas');
  await pressControl('Enviar reseña');

  expect(await screen.findByText('Ya dejaste tu reseña de esta reserva.')).toBeOnTheScreen();
});
