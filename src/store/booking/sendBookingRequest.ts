import { randomUUID } from 'expo-crypto';

import { buildRequestKey, type BookingRequest } from '../../../domain/bookingFlow/request';
import type { Cents } from '../../../domain/money';
import { callAction } from '../../services/actions';
import type { AppThunk } from '../createStore';
import { requestAcknowledged, requestStarted } from './pendingRequest';

export interface PricedRequest extends BookingRequest {
  expectedTotalCents: Cents;
}

/**
 * Resolves with the booking's id. The id is stored before the call and reused for an equal
 * request, so that a double tap, a lost reply or a restart creates one booking.
 */
export function sendBookingRequest(request: PricedRequest): AppThunk<Promise<string>> {
  return async (dispatch, getState, { flushStorage }) => {
    const requestKey = buildRequestKey(request);
    const { pendingRequest } = getState();
    const pendingId = pendingRequest.requestKey === requestKey ? pendingRequest.bookingId : null;
    const bookingId = pendingId ?? randomUUID();
    dispatch(requestStarted({ requestKey, bookingId }));
    await flushStorage();

    await callAction('bookings.request', { ...request, bookingId });
    dispatch(requestAcknowledged());
    return bookingId;
  };
}
