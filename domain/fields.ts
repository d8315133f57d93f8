import * as z from 'zod';

import { BOROUGH_IDS } from './boroughs';
import { LIMITS } from './limits';
import { parsePesos } from './money';
import { parsePhone } from './phone';
import { normalizeLine, removeLoneSurrogates } from './text';

/** Causes of a rejected field that zod has no issue code for. The app words each in Spanish. */
export type FieldErrorCode =
  | 'phoneInvalid'
  | 'amountInvalid'
  | 'rateOutOfRange'
  | 'weightInvalid'
  | 'dateInvalid'
  | 'dateInFuture';

export function buildFieldIssue(code: FieldErrorCode) {
  return { code: 'custom' as const, params: { code } };
}

/** Builds a schema from a parser of typed text that returns null on failure. */
export function buildParsedTextSchema<Value>(
  parseText: (text: string) => Value | null,
  errorCode: FieldErrorCode,
) {
  return z
    .string()
    .trim()
    .min(1)
    .max(LIMITS.addressLength)
    .transform((text, context) => {
      const value = parseText(text);
      if (value !== null) return value;
      context.addIssue(buildFieldIssue(errorCode));
      return z.NEVER;
    });
}

export function buildLineSchema(maxLength: number) {
  return z.string().overwrite(normalizeLine).max(maxLength);
}

export const idSchema = z.uuid().lowercase();
/** A document id that the server derives from other ids. */
export const compositeIdSchema = z.string().regex(/^[a-zA-Z0-9][\w-]{0,199}$/);
export const instantSchema = z.int().min(0).max(Date.UTC(2200, 0));
export const daySchema = z.iso.date();
export const centsSchema = z.int().min(0);
export const boroughSchema = z.enum(BOROUGH_IDS);
export const mediaUrlSchema = z.string().min(1).max(500);

export const nameSchema = buildLineSchema(LIMITS.nameLength).min(1);
export const addressLineSchema = buildLineSchema(LIMITS.addressLength).min(1);
export const noteSchema = z.string().overwrite(removeLoneSurrogates).trim().max(LIMITS.noteLength);
export const reasonSchema = noteSchema.min(1);
export const phoneSchema = buildParsedTextSchema(parsePhone, 'phoneInvalid');
export const pesosTextSchema = buildParsedTextSchema(parsePesos, 'amountInvalid');

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
