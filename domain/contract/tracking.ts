import * as z from 'zod';

import { coordinatesSchema, idSchema, instantSchema, mediaUrlSchema } from '../fields';
import { NOTE_KINDS } from '../tracking/feed';
import { MAX_ACCURACY_M, MAX_POINTS_PER_BATCH, TRACKING_MODES } from '../tracking/trail';
import type { ActionDefinitions } from './action';

export type TrackingErrorCode = 'outsideServiceTime' | 'uploadWindowClosed';

const pointSchema = coordinatesSchema.extend({
  accuracyM: z.number().min(0).max(MAX_ACCURACY_M),
  recordedAt: instantSchema,
});
const pixelCountSchema = z.int().min(1).max(20_000);

export const trackingActions = {
  /**
   * Skips points that are already stored or outside the service. An empty batch only reports
   * `mode`. The device stops tracking when `isActive` is false.
   */
  'tracking.addPoints': {
    access: 'caregiver',
    input: z.object({
      bookingId: idSchema,
      mode: z.enum(TRACKING_MODES),
      points: z.array(pointSchema).max(MAX_POINTS_PER_BATCH),
    }),
    output: z.custom<{ isActive: boolean; addedCount: number }>(),
  },
  'tracking.addPhoto': {
    access: 'caregiver',
    input: z.object({
      bookingId: idSchema,
      photoId: idSchema,
      url: mediaUrlSchema,
      width: pixelCountSchema,
      height: pixelCountSchema,
      takenAt: instantSchema,
    }),
    output: z.void(),
  },
  'tracking.addNote': {
    access: 'caregiver',
    input: z.object({
      bookingId: idSchema,
      noteId: idSchema,
      kind: z.enum(NOTE_KINDS),
      notedAt: instantSchema,
    }),
    output: z.void(),
  },
  /** For a note tapped by mistake. Succeeds if the note is already gone. */
  'tracking.removeNote': {
    access: 'caregiver',
    input: z.object({ bookingId: idSchema, noteId: idSchema }),
    output: z.void(),
  },
} as const satisfies ActionDefinitions;
