import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { CLOSED_STATUSES, type Quote } from '../../../../domain/booking';
import { buildRequestKey, type BookingRequest } from '../../../../domain/bookingFlow/request';
import { isTransientError } from '../../../../domain/errors';
import { useBookingNavigation } from '../../../hooks/booking/useBookingNavigation';
import type { Resource } from '../../../hooks/resource';
import { useListener } from '../../../hooks/useListener';
import { createBookingSource } from '../../../services/bookings';
import { requestAcknowledged } from '../../../store/booking/pendingRequest';
import { sendBookingRequest, type PricedRequest } from '../../../store/booking/sendBookingRequest';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

/** A request whose reply was lost may since have closed. Reusing its id would create nothing. */
function useClosedRequestCleanup(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const bookingId = useAppSelector((state) => state.pendingRequest.bookingId);
  const { data: booking } = useListener(
    isEnabled && bookingId ? { ...createBookingSource(bookingId), cacheKey: null } : null,
  );

  useEffect(() => {
    if (booking && CLOSED_STATUSES.includes(booking.status)) dispatch(requestAcknowledged());
  }, [booking, dispatch]);
}

/** Sends `request` at the price of `quote`, and opens the payment screen on success. */
export function useRequestSubmission(request: BookingRequest, quote: Resource<Quote>) {
  const dispatch = useAppDispatch();
  const { exitToPayment } = useBookingNavigation();

  const { mutate, variables, error, isPending, isSuccess } = useMutation({
    mutationFn: (pricedRequest: PricedRequest) => dispatch(sendBookingRequest(pricedRequest)),
    onError(requestError) {
      if (!isTransientError(requestError)) quote.retry();
    },
  });
  useClosedRequestCleanup(!isPending);
  const isSameRequest = variables && buildRequestKey(variables) === buildRequestKey(request);

  return {
    isSubmitting: isPending || isSuccess,
    /** Null again once the owner changes the request. */
    error: isSameRequest ? error : null,
    submitRequest(): void {
      if (!quote.data) return;
      const expectedTotalCents = quote.data.totalCents;
      mutate({ ...request, expectedTotalCents }, { onSuccess: exitToPayment });
    },
  };
}
