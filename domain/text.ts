// Zero-width and bidirectional marks that come with text pasted from WhatsApp or Contacts.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Normalizes a single-line value: plain characters, single spaces, no surrounding whitespace. */
export function normalizeLine(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}

/** Returns the lowercase, accent-free form of `text`, for comparisons. */
export function foldText(text: string): string {
  return normalizeLine(text).normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}
