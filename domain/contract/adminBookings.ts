import * as z from 'zod';

import type { BookingStatus } from '../booking';
import { centsSchema, compositeIdSchema, idSchema, reasonSchema } from '../fields';
import type { ActionDefinitions } from './action';

/** A count stops here, so that it costs one read however many bookings there are. */
export const BOOKING_COUNT_LIMIT = 1000;

export const adminBookingActions = {
  'admin.countBookings': {
    access: 'operator',
    input: z.object({}),
    output: z.custom<Record<BookingStatus, number>>(),
  },
  /** `refundCents: null` refunds everything that has not been refunded yet. */
  'admin.cancelBooking': {
    access: 'operator',
    input: z.object({
      bookingId: idSchema,
      reason: reasonSchema,
      refundCents: centsSchema.nullable(),
    }),
    output: z.void(),
  },
  /** The caller generates `refundId`, so that a repeated call refunds once. */
  'admin.refundBooking': {
    access: 'operator',
    input: z.object({
      bookingId: idSchema,
      refundId: idSchema,
      amountCents: centsSchema.min(1),
      reason: reasonSchema,
    }),
    output: z.void(),
  },
  'admin.closeIncident': {
    access: 'operator',
    input: z.object({
      incidentId: compositeIdSchema,
      resolution: reasonSchema,
    }),
    output: z.void(),
  },
} as const satisfies ActionDefinitions;
