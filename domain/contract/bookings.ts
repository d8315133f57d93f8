import * as z from 'zod';

import type { Quote } from '../booking';
import { centsSchema, idSchema, instantSchema, noteSchema, reasonSchema } from '../fields';
import { PROBLEM_KINDS } from '../incident';
import { LIMITS } from '../limits';
import type { Cents } from '../money';
import type { OfferErrorCode } from '../offer';
import type { RefundQuote } from '../refunds';
import { MAX_STARS } from '../review';
import { SERVICES, type ScheduleErrorCode } from '../schedule';
import type { TransitionErrorCode } from '../transitions';
import type { ActionDefinitions } from './action';

export type BookingErrorCode =
  | ScheduleErrorCode
  | OfferErrorCode
  | Exclude<TransitionErrorCode, 'forbidden'>
  | 'selfBooking'
  | 'dogNotFound'
  | 'dogAlreadyBooked'
  | 'tooManyOpenRequests'
  | 'tooManyOverlappingRequests'
  | 'caregiverSuspended'
  | 'walkInProgress'
  | 'priceChanged'
  | 'paymentsUnavailable'
  | 'paymentDeclined'
  | 'paymentPending'
  | 'paymentReversed'
  | 'refundChanged'
  | 'refundExceedsCharge'
  | 'refundAlreadyGranted'
  | 'refundStillOwed'
  | 'tooManyReports'
  | 'incidentAlreadyClosed'
  | 'alreadyReviewed'
  | 'feedbackWindowClosed';

export const scheduleSchema = z.object({
  service: z.enum(SERVICES),
  startAt: instantSchema,
  endAt: instantSchema,
});

const quoteInputSchema = scheduleSchema.extend({
  caregiverId: idSchema,
  dogIds: z
    .array(idSchema)
    .min(1)
    .max(LIMITS.dogsPerBooking)
    .refine((dogIds) => new Set(dogIds).size === dogIds.length),
});

const bookingIdSchema = z.object({ bookingId: idSchema });

export const reviewSchema = z.object({ stars: z.int().min(1).max(MAX_STARS), comment: noteSchema });
export const problemSchema = z.object({ kind: z.enum(PROBLEM_KINDS), description: noteSchema });

export const bookingActions = {
  'bookings.getQuote': { access: 'owner', input: quoteInputSchema, output: z.custom<Quote>() },
  /** The caller generates `bookingId`, so that a repeated call creates one booking. */
  'bookings.request': {
    access: 'owner',
    input: quoteInputSchema.extend({ bookingId: idSchema, expectedTotalCents: centsSchema }),
    output: z.void(),
  },
  'bookings.accept': { access: 'caregiver', input: bookingIdSchema, output: z.void() },
  'bookings.decline': {
    access: 'caregiver',
    input: bookingIdSchema.extend({ reason: reasonSchema }),
    output: z.void(),
  },
  /** Resolves only once the booking is paid. Repeating the call never charges twice. */
  'bookings.pay': {
    access: 'owner',
    input: bookingIdSchema.extend({ walletToken: z.string().min(1).max(10_000) }),
    output: z.void(),
  },
  'bookings.start': { access: 'caregiver', input: bookingIdSchema, output: z.void() },
  /** `endedAt` is when End was tapped, for a call that waited for a connection. Null means now. */
  'bookings.end': {
    access: 'caregiver',
    input: bookingIdSchema.extend({ endedAt: instantSchema.nullable() }),
    output: z.void(),
  },
  'bookings.getRefundQuote': {
    access: 'user',
    input: bookingIdSchema,
    output: z.custom<RefundQuote>(),
  },
  'bookings.cancel': {
    access: 'user',
    input: bookingIdSchema.extend({ expectedRefundCents: centsSchema, reason: noteSchema }),
    output: z.void(),
  },
  'bookings.submitReview': {
    access: 'user',
    input: bookingIdSchema.extend(reviewSchema.shape),
    output: z.void(),
  },
  'bookings.reportProblem': {
    access: 'owner',
    input: bookingIdSchema.extend(problemSchema.shape),
    output: z.void(),
  },
  'bookings.getMonthEarnings': {
    access: 'caregiver',
    input: z.object({}),
    output: z.custom<{ earningsCents: Cents; bookingCount: number }>(),
  },
} as const satisfies ActionDefinitions;
