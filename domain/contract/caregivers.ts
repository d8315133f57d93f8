import * as z from 'zod';

import { BOROUGH_IDS } from '../boroughs';
import {
  HOME_TYPES,
  OUTDOOR_SPACES,
  SLEEPING_AREAS,
  type CaregiverProfile,
  type RateTable,
} from '../caregiver';
import {
  boroughSchema,
  buildFieldIssue,
  buildLineSchema,
  daySchema,
  idSchema,
  mediaUrlSchema,
  noteSchema,
} from '../fields';
import { LIMITS } from '../limits';
import type { PublicReview } from '../review';
import type { Day } from '../time';
import { cursorSchema, type ActionDefinitions, type Page } from './action';

export type CaregiverErrorCode =
  | 'caregiverUnavailable'
  | 'nameLocked'
  | 'addressLocked'
  | 'identityLocked'
  | 'identityPhotosMissing'
  | 'homeAlreadyApproved'
  | 'submissionChanged'
  | 'submissionDecided'
  | 'selfDecision'
  | 'dayOutOfRange'
  | 'dayBooked';

/** What an owner sees of an active caregiver. */
export interface PublicCaregiver {
  profile: CaregiverProfile;
  /** Only the services that can be booked have rates. */
  rates: RateTable;
  /** Days that are marked available and have room for at least part of the day. */
  openStayDays: Day[];
  /** Those of `openStayDays` that are full for part of the day, such as a turnover day. */
  partlyFullDays: Day[];
  /** Days that are marked unavailable, which rules out walks too. */
  closedDays: Day[];
}

function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

export const bioSchema = z.object({ bio: noteSchema.min(1) });

const identitySchema = z.object({ idPhotoUrl: mediaUrlSchema, selfieUrl: mediaUrlSchema });

export const rateCentsSchema = z
  .int()
  .refine(
    (cents) => cents >= LIMITS.minRateCents && cents <= LIMITS.maxRateCents,
    buildFieldIssue('rateOutOfRange'),
  );

/** Null switches the service off. */
const sizeRatesSchema = z
  .object({ small: rateCentsSchema, medium: rateCentsSchema, large: rateCentsSchema })
  .nullable();

export const servicesSchema = z
  .object({
    rates: z.object({ boarding: sizeRatesSchema, daycare: sizeRatesSchema, walk: sizeRatesSchema }),
    dogsAtHome: z.int().min(0).max(LIMITS.dogsAtHome),
    maxDogs: z.int().min(1).max(LIMITS.dogsPerBooking),
    homeCapacity: z.int().min(1).max(LIMITS.homeCapacity),
    givesMedication: z.boolean(),
    walkAreas: z.array(boroughSchema).max(BOROUGH_IDS.length).overwrite(removeDuplicates),
  })
  .superRefine(({ rates, walkAreas }, context) => {
    if (rates.walk && walkAreas.length === 0) {
      context.addIssue({ code: 'too_small', origin: 'array', minimum: 1, path: ['walkAreas'] });
    }
  });

export const MAX_HOURS_ALONE = 12;

export const homeSchema = z.object({
  facts: z.object({
    type: z.enum(HOME_TYPES),
    outdoorSpace: z.enum(OUTDOOR_SPACES),
    hasChildren: z.boolean(),
    otherPets: buildLineSchema(LIMITS.nameLength),
    sleepingArea: z.enum(SLEEPING_AREAS),
    maxHoursAlone: z.int().min(0).max(MAX_HOURS_ALONE),
  }),
  photoUrls: z
    .array(mediaUrlSchema)
    .overwrite(removeDuplicates)
    .min(LIMITS.minHomePhotos)
    .max(LIMITS.maxHomePhotos),
});

export const caregiverActions = {
  'caregivers.saveBio': { access: 'caregiver', input: bioSchema, output: z.void() },
  'caregivers.saveIdentity': { access: 'caregiver', input: identitySchema, output: z.void() },
  'caregivers.saveHome': { access: 'caregiver', input: homeSchema, output: z.void() },
  'caregivers.withdrawHome': { access: 'caregiver', input: z.object({}), output: z.void() },
  'caregivers.signPledge': { access: 'caregiver', input: z.object({}), output: z.void() },
  'caregivers.submitVerification': { access: 'caregiver', input: z.object({}), output: z.void() },
  'caregivers.saveServices': { access: 'caregiver', input: servicesSchema, output: z.void() },
  /** `available: null` clears the mark. */
  'caregivers.markDays': {
    access: 'caregiver',
    input: z.object({
      days: z
        .array(daySchema)
        .min(1)
        .max(LIMITS.calendarDays + 1),
      available: z.boolean().nullable(),
    }),
    output: z.void(),
  },
  'caregivers.getPublicProfile': {
    access: 'user',
    input: z.object({ caregiverId: idSchema }),
    output: z.custom<PublicCaregiver>(),
  },
  'caregivers.listReviews': {
    access: 'user',
    input: z.object({ caregiverId: idSchema, cursor: cursorSchema }),
    output: z.custom<Page<PublicReview>>(),
  },
} as const satisfies ActionDefinitions;
