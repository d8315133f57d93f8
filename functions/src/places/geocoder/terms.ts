import { foldText } from '../../../../domain/text';
import {
  ABBREVIATIONS,
  KIND_HINTS,
  NUMBER_WORDS,
  PHONETIC_REPLACEMENTS,
  STOP_WORDS,
} from './vocabulary';

// A number with its ordinal suffix, if any, or a run of letters.
const WORD_PATTERN = /\d+(?:(?:er|era|[rdtmvn][ao]|o)\b)?|[a-z]+/g;

export function splitWords(foldedText: string): string[] {
  return foldedText.match(WORD_PATTERN) ?? [];
}

export function isNumeric(word: string): boolean {
  return /^\d+$/.test(word);
}

/** Returns the form in which `word` is indexed and searched. */
export function toTerm(word: string): string {
  const digits = NUMBER_WORDS.get(word) ?? /^\d+/.exec(word)?.[0];
  if (digits) return digits;

  return PHONETIC_REPLACEMENTS.reduce(
    (term, [pattern, replacement]) => term.replace(pattern, replacement),
    ABBREVIATIONS.get(word) ?? word,
  );
}

/** Returns the distinct terms of a feature's name. */
export function toNameTerms(name: string): string[] {
  const words = splitWords(foldText(name)).filter(
    (word) => !STOP_WORDS.has(word) && !KIND_HINTS.has(word),
  );
  return [...new Set(words.map(toTerm))];
}
