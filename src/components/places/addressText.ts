import { addressLineSchema } from '../../../domain/fields';
import { foldText, normalizeLine } from '../../../domain/text';
import { describeIssue } from '../../i18n/validation';

function splitWords(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+/g) ?? [];
}

/** Returns the message for an invalid address line, or undefined for a valid one. */
export function validateAddressText(text: string): string | undefined {
  return addressLineSchema.safeParse(text, { error: describeIssue }).error?.issues[0]?.message;
}

/**
 * Returns `placeLabel` if the user typed its beginning, as when `narv` gave `Narvarte`. Otherwise
 * returns `typedText`, which may hold a street, number or apartment that the label lacks.
 */
export function completeAddressText(typedText: string, placeLabel: string): string {
  const labelWords = splitWords(placeLabel);
  const beginsLabel = splitWords(typedText).every((word, index) =>
    /^[a-z]{3,}$/.test(word) ? labelWords[index]?.startsWith(word) : labelWords[index] === word,
  );
  return beginsLabel ? placeLabel : normalizeLine(typedText);
}
