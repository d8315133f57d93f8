import * as z from 'zod';

import { DOG_SIZES } from '../dog';
import { boroughSchema, centsSchema, coordinatesSchema, idSchema } from '../fields';
import { LIMITS } from '../limits';
import { MAX_STARS } from '../review';
import {
  MAX_COMPARED_COUNT,
  MIN_COMPARED_COUNT,
  type ComparedCaregiver,
} from '../search/comparison';
import { MAX_FAVORITE_COUNT } from '../search/favorite';
import { SEARCH_SORTS } from '../search/order';
import type { CaregiverPreview } from '../search/preview';
import { MAX_RADIUS_KM } from '../search/radius';
import type { SearchPage } from '../search/search';
import type { ActionDefinitions } from './action';
import { scheduleSchema } from './bookings';

const MAX_PAGE_SIZE = 50;

const ratingSchema = z.number().min(0).max(MAX_STARS);

const careQuerySchema = z.object({
  schedule: scheduleSchema,
  dogSizes: z.array(z.enum(DOG_SIZES)).min(1).max(LIMITS.dogsPerBooking),
  location: coordinatesSchema.extend({ borough: boroughSchema }),
});

const filtersSchema = z.object({
  noDogsAtHome: z.boolean(),
  outdoorSpace: z.boolean(),
  noChildren: z.boolean(),
  givesMedication: z.boolean(),
  maxTotalCents: centsSchema.nullable(),
  minRating: ratingSchema.nullable(),
});

const sortKeySchema = z.object({
  caregiver: z.object({
    caregiverId: idSchema,
    ratingAvg: ratingSchema,
    ratingCount: z.int().min(0),
  }),
  distanceM: z.int().min(0),
  totalCents: centsSchema,
});

export const searchActions = {
  'search.findCaregivers': {
    access: 'owner',
    input: careQuerySchema.extend({
      radiusKm: z.int().min(1).max(MAX_RADIUS_KM),
      filters: filtersSchema,
      sort: z.enum(SEARCH_SORTS),
      cursor: sortKeySchema.nullable(),
      pageSize: z.int().min(1).max(MAX_PAGE_SIZE),
    }),
    output: z.custom<SearchPage>(),
  },
  'search.listNearby': {
    access: 'owner',
    input: z.object({ location: coordinatesSchema }),
    output: z.custom<CaregiverPreview[]>(),
  },
  /** Leaves out the ids that are unknown, not active, or blocked. */
  'search.listByIds': {
    access: 'owner',
    input: z.object({
      location: coordinatesSchema,
      caregiverIds: z.array(idSchema).max(MAX_FAVORITE_COUNT),
    }),
    output: z.custom<CaregiverPreview[]>(),
  },
  /** Keeps the order of `caregiverIds`, and leaves out the same ids as `search.listByIds`. */
  'search.compareCaregivers': {
    access: 'owner',
    input: careQuerySchema.extend({
      caregiverIds: z.array(idSchema).min(MIN_COMPARED_COUNT).max(MAX_COMPARED_COUNT),
    }),
    output: z.custom<ComparedCaregiver[]>(),
  },
} as const satisfies ActionDefinitions;
