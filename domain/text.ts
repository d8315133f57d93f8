// Zero-width and bidirectional marks that come with text pasted from WhatsApp or Contacts.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
// With the `u` flag, this matches only a surrogate that is not part of a pair.
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

/** Drops halves of a cut emoji, which are not valid UTF-8 and which Firestore cannot store. */
export function removeLoneSurrogates(text: string): string {
  return text.replace(LONE_SURROGATES, '');
}

/** Normalizes a single-line value: plain characters, single spaces, no surrounding whitespace. */
export function normalizeLine(text: string): string {
  return removeLoneSurrogates(text)
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the lowercase, accent-free form of `text`, for comparisons. */
export function foldText(text: string): string {
  return normalizeLine(text).normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}
