import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { toPublicCaregiver } from '../../../domain/availability';
import { toSelection } from '../../../domain/bookingFlow/selection';
import { AppError } from '../../../domain/errors';
import { DAY_MS, HOUR_MS, toDay } from '../../../domain/time';
import { BookingDraftSheet } from '../../../src/components/booking/BookingDraftSheet';
import { BookingSummaryScreen } from '../../../src/screens/booking-summary/containers/BookingSummaryScreen';
import { CaregiverScreen } from '../../../src/screens/caregiver/containers/CaregiverScreen';
import { PaymentScreen } from '../../../src/screens/payment/containers/PaymentScreen';
import { getConfiguration, setConfiguration } from '../../../src/services/configuration';
import { draftUpdated } from '../../../src/store/booking/draft';
import { buildCaregiverDocuments } from '../../support/caregiverDocuments';
import { backend } from '../backend';
import { buildBooking, TEST_CAREGIVER_USER, TEST_DOG } from '../builders';
import { pressButton } from '../press';
import { renderInApp } from '../render';

const caregiver = toPublicCaregiver(buildCaregiverDocuments('approved'), toDay(Date.now()));
const route = { params: { caregiverId: TEST_CAREGIVER_USER.id } };

beforeEach(() => {
  backend.queries.dogs = [TEST_DOG];
  backend.actions['caregivers.getPublicProfile'] = () => caregiver;
  backend.actions['bookings.getQuote'] = (request) => buildBooking(request);
});

async function renderWithDraft(element, schedule = buildBooking()) {
  const { store } = await renderInApp(element);
  await act(async () => store.dispatch(draftUpdated({ selection: toSelection(schedule) })));
}

describe('BookingDraftSheet', () => {
  test('selects an only dog', async () => {
    await renderInApp(<BookingDraftSheet confirmLabel="Buscar" onClose={jest.fn()} />);
    expect(await screen.findByRole('checkbox', { name: 'Canela' })).toBeChecked();
  });

  test('disables a day that the caregiver has not opened', async () => {
    await renderInApp(
      <BookingDraftSheet caregiver={caregiver} confirmLabel="Buscar" onClose={jest.fn()} />,
    );
    await pressButton('Mes siguiente');
    expect(screen.getByLabelText(/ 15 de .+, no disponible/)).toBeDisabled();
  });
});

describe('CaregiverScreen', () => {
  test('shows the total of the draft', async () => {
    await renderWithDraft(<CaregiverScreen route={route} />);
    expect(await screen.findByText('$880')).toBeOnTheScreen();
  });

  test('offers a search when the caregiver is unavailable', async () => {
    backend.actions['caregivers.getPublicProfile'] = () =>
      Promise.reject(new AppError('caregiverUnavailable'));
    await renderInApp(<CaregiverScreen route={route} />);
    expect(await screen.findByText('Buscar a alguien más')).toBeOnTheScreen();
  });
});

describe('BookingSummaryScreen', () => {
  const summary = <BookingSummaryScreen route={route} />;

  test('asks for dates when those of the draft have passed', async () => {
    await renderWithDraft(summary, buildBooking({ startAt: Date.now() - 2 * DAY_MS }));
    expect(await screen.findByLabelText('Mes siguiente')).toBeOnTheScreen();
    expect(screen.getByLabelText('Confirmar solicitud')).toBeDisabled();
  });

  test('warns that a booking within 24 hours is not refundable', async () => {
    await renderWithDraft(summary, buildBooking({ startAt: Date.now() + 5 * HOUR_MS }));
    expect(await screen.findByText('Esta reserva no es reembolsable')).toBeOnTheScreen();
  });

  test('suggests talking first when a dog takes medication', async () => {
    backend.queries.dogs = [{ ...TEST_DOG, medication: 'Apoquel' }];
    await renderInApp(summary);
    expect(await screen.findByText('Platiquen antes de reservar')).toBeOnTheScreen();
  });

  test("reloads the caregiver's calendar to change refused dates", async () => {
    const getPublicProfile = jest.fn(() => caregiver);
    backend.actions['caregivers.getPublicProfile'] = getPublicProfile;
    backend.actions['bookings.getQuote'] = () => Promise.reject(new AppError('datesUnavailable'));
    await renderWithDraft(summary);

    await pressButton('Cambiar solicitud');

    await waitFor(() => expect(getPublicProfile).toHaveBeenCalledTimes(2));
  });

  test('a double tap sends one bookingId', async () => {
    const sendRequest = jest.fn().mockRejectedValue(new AppError('unreachable'));
    backend.actions['bookings.request'] = sendRequest;
    await renderWithDraft(summary);
    const button = await screen.findByRole('button', {
      name: 'Confirmar solicitud',
      disabled: false,
    });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText(/No pudimos comunicarnos/);
    expect(new Set(sendRequest.mock.calls.map(([input]) => input.bookingId)).size).toBe(1);
  });

  test('a retry sends the same bookingId', async () => {
    const sendRequest = jest.fn().mockRejectedValue(new AppError('unreachable'));
    backend.actions['bookings.request'] = sendRequest;
    await renderWithDraft(summary);

    await pressButton('Confirmar solicitud');
    await screen.findByText(/No pudimos comunicarnos/);
    await pressButton('Confirmar solicitud');

    await waitFor(() => expect(sendRequest).toHaveBeenCalledTimes(2));
    expect(sendRequest.mock.calls[1]).toEqual(sendRequest.mock.calls[0]);
  });

  test('a changed price is shown, and sent on the next confirmation', async () => {
    const totalCents = 990_00;
    const sendRequest = jest.fn().mockRejectedValue(new AppError('priceChanged', { totalCents }));
    backend.actions['bookings.request'] = sendRequest;
    await renderWithDraft(summary);
    await screen.findAllByText('$880.00 MXN');
    backend.actions['bookings.getQuote'] = (request) => buildBooking({ ...request, totalCents });

    await pressButton('Confirmar solicitud');
    expect(await screen.findByText(/ahora es de \$990.00 MXN/)).toBeOnTheScreen();
    await screen.findAllByText('$990.00 MXN');
    await pressButton('Confirmar solicitud');

    await waitFor(() => expect(sendRequest).toHaveBeenCalledTimes(2));
    expect(sendRequest.mock.calls[1][0].expectedTotalCents).toBe(totalCents);
  });
});

describe('PaymentScreen', () => {
  function renderPayment(overrides) {
    const booking = buildBooking(overrides);
    backend.documents[`bookings/${booking.id}`] = booking;
    return renderInApp(<PaymentScreen route={{ params: { bookingId: booking.id } }} />);
  }

  test('waits for the caregiver to accept', async () => {
    await renderPayment({ status: 'requested' });
    expect(await screen.findByLabelText('Pagar $880.00 MXN')).toBeDisabled();
  });

  test('says that payments are unavailable without a wallet adapter', async () => {
    setConfiguration({ ...getConfiguration(), walletSheet: null });
    await renderPayment({ status: 'accepted' });
    expect(await screen.findByText(/Los pagos no están disponibles/)).toBeOnTheScreen();
  });

  test('charges nothing when the wallet sheet is dismissed', async () => {
    const { present } = getConfiguration().walletSheet;
    present.mockResolvedValue(null);
    backend.actions['bookings.pay'] = jest.fn();
    await renderPayment({ status: 'accepted' });

    await pressButton('Pagar $880.00 MXN');

    await waitFor(() => expect(present).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Pagar $880.00 MXN', disabled: false });
    expect(backend.actions['bookings.pay']).not.toHaveBeenCalled();
  });

  test('offers a retry for an earlier attempt with an unknown outcome', async () => {
    await renderPayment({ status: 'accepted', pendingPaymentId: 'payment' });
    expect(await screen.findByLabelText('Reintentar pago')).toBeEnabled();
  });
});
