import * as z from 'zod';

import { DOG_SIZES, type Dog } from './dog';
import {
  buildFieldIssue,
  buildLineSchema,
  buildParsedTextSchema,
  daySchema,
  nameSchema,
  noteSchema,
} from './fields';
import { LIMITS } from './limits';
import { foldText, normalizeLine } from './text';
import type { Day } from './time';

/** `firestore.rules` repeats this limit. */
const MAX_WEIGHT_KG = 120;
const WEIGHT_PATTERN = /^(\d*[.,]?\d{1,3}) ?(?:kgs?|kilos?|kilogramos?|k)?\.?$/;

const MONTH_NAMES = [
  'enero',
  'febrero',
  'marzo',
  'abril',
  'mayo',
  'junio',
  'julio',
  'agosto',
  'septiembre',
  'octubre',
  'noviembre',
  'diciembre',
];
const MIN_MONTH_ABBREVIATION_LENGTH = 3;
const DATE_SEPARATOR = / del? |[ ,./-]+/;
const UNSEPARATED_DATE = /^(\d\d)(\d\d)(\d{4})$/;

/** Parses `4,5` or `4.5 kg`. Returns null for another unit or a weight out of range. */
export function parseWeightKg(text: string): number | null {
  const weightKg = Number(WEIGHT_PATTERN.exec(foldText(text))?.[1]?.replace(',', '.'));
  return weightKg > 0 && weightKg <= MAX_WEIGHT_KG ? weightKg : null;
}

/** Converts a month's name or abbreviation to its number. Digits are returned unchanged. */
function toMonthDigits(month: string): string {
  if (month.length < MIN_MONTH_ABBREVIATION_LENGTH) return month;
  return String(MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1);
}

/** Parses a day-first date (`15/3/22`, `15032022`, `15 de marzo de 2022`) or an ISO date. */
export function parseBirthDate(text: string): Day | null {
  const parts = foldText(text).replace(UNSEPARATED_DATE, '$1/$2/$3').split(DATE_SEPARATOR);
  if (parts.length !== 3) return null;

  const isYearFirst = parts[0]?.length === 4;
  const [day = '', month = '', year = ''] = isYearFirst ? parts.reverse() : parts;
  const fullYear = year.length === 2 ? `20${year}` : year;
  const isoDate = `${fullYear}-${toMonthDigits(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return /^(19|20)/.test(fullYear) && daySchema.safeParse(isoDate).success ? isoDate : null;
}

/** Gives null for a field that was left empty. */
function buildOptionalSchema<Value>(schema: z.ZodType<Value, string>) {
  return z
    .string()
    .transform((text) => normalizeLine(text) || null)
    .pipe(schema.nullable());
}

/** Parses the dog editor's fields as typed. `firestore.rules` checks the result again. */
export function buildDogFormSchema(today: Day) {
  return z.object({
    name: nameSchema,
    breed: buildLineSchema(LIMITS.nameLength),
    birthDate: buildOptionalSchema(
      buildParsedTextSchema(parseBirthDate, 'dateInvalid').refine(
        (birthDate) => birthDate <= today,
        buildFieldIssue('dateInFuture'),
      ),
    ),
    size: z.enum(DOG_SIZES),
    weightKg: buildOptionalSchema(buildParsedTextSchema(parseWeightKg, 'weightInvalid')),
    photoUrl: z.string().nullable(),
    medication: noteSchema,
    diet: noteSchema,
    routine: noteSchema,
    vaccines: noteSchema,
    temperament: noteSchema,
    vet: noteSchema,
    emergencyContact: noteSchema,
  });
}

type DogFormSchema = ReturnType<typeof buildDogFormSchema>;
export type DogFormInput = z.input<DogFormSchema>;
export type DogFormOutput = z.output<DogFormSchema>;

// The size has no default, because it sets the price.
export const EMPTY_DOG_FORM: Omit<DogFormInput, 'size'> = {
  name: '',
  breed: '',
  birthDate: '',
  weightKg: '',
  photoUrl: null,
  medication: '',
  diet: '',
  routine: '',
  vaccines: '',
  temperament: '',
  vet: '',
  emergencyContact: '',
};

/** Saving only these keeps what another device has changed in the other fields meanwhile. */
export function pickChangedFields(dog: Dog, values: DogFormOutput): Partial<DogFormOutput> {
  const changedEntries = Object.entries(values).filter(
    ([fieldName, value]) => value !== dog[fieldName as keyof DogFormOutput],
  );
  return Object.fromEntries(changedEntries);
}
