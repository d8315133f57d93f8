import { foldText } from '../../../../domain/text';
import { isNumeric, splitWords, toTerm } from './terms';
import { KIND_HINTS, STOP_WORDS, type KindHint } from './vocabulary';

// Bounds the work of one query. No real address has as many.
const MAX_TOKEN_COUNT = 24;

const CITY_PATTERN =
  /\b(?:(?:ciudad|cdad|cd)\.? de mexico|mexico city|cd\.? ?mx|(?:mexico )?d\.? ?f|distrito federal)\b/g;
const STATE_OR_COUNTRY_PATTERN =
  /\b(?:estado|edo)\.? ?(?:de )?mex(?:ico)?\b|(?<=,) ?(?:mexico|mex|mx)\.? ?(?=,|$)/g;
// Apartment, floor, block and lot, with their values, and "sin número".
const UNIT_PATTERN =
  /\b(?:(?<!circuito |cto\.? )interior|int|departamento|depto|dpto|depa?|piso|edificio|edif|local|manzana|mza?|lote|lte?)(?:[ .#-]*[a-z]?-?\d+(?:-?[a-z])?|[ .-]+[a-z])\b|\b[ml][.-]\d+|\bs\/n\b|\bsin numero\b/g;
// Only its period tells `Del.` from the word `del`.
const BOROUGH_ABBREVIATION_PATTERN = /\bdel\./g;
// Map apps write `C. Durango` and `P.º de la Reforma`.
const STREET_ABBREVIATION_PATTERN = /^c\. (?!p\b)/;
const PASEO_ABBREVIATION_PATTERN = /\bp\.o\b/g;
const THOUSANDS_SEPARATOR_PATTERN = /(?<=\b\d),(?=\d{3}\b)/g;
// The first comma of `Uxmal, 350, Narvarte`.
const HOUSE_NUMBER_COMMA_PATTERN = /(?<=^[^,\d]+),(?= ?\d{1,4} ?(?:,|$))/;
const POSTAL_CODE_PATTERN = /(?:\bc\.? ?p|\bcodigo postal)[ .:]*(\d{4,5})\b|\b(\d{5})\b/g;
const NUMBER_SIGN_PATTERN = /(?:\b(?:numero|num|nro|no|n)|#)[^a-z0-9,]*(?=\d)/g;
const STREET_SEPARATOR_PATTERN = / (?:y|con) (?=[a-z])|&|\/|(?<=[a-z]{2}) ?- ?(?=[a-z]{2})/g;
const CLAUSE_SEPARATOR_PATTERN = /[,;()]/;
const NUMBER_SIGN = 'numero';

export interface Token {
  term: string;
  /** A `number` may be a house number or part of a name. A `houseNumber` followed `No.` or `#`. */
  type: 'word' | 'number' | 'houseNumber' | 'postalCode';
  /** Set if the word before the token says what kind of name begins here. */
  hint: KindHint | null;
  /** True after a comma or a word such as `colonia`, which no name continues across. */
  startsClause: boolean;
}

export interface Query {
  tokens: Token[];
  mentionsMexicoCity: boolean;
}

function getTokenType(word: string, previousWord: string | undefined): Token['type'] {
  if (!isNumeric(word)) return 'word';
  if (word.length === 5) return 'postalCode';
  return previousWord === NUMBER_SIGN ? 'houseNumber' : 'number';
}

function tokenizeClause(clause: string): Token[] {
  const tokens: Token[] = [];
  const words = splitWords(clause);
  let hint: KindHint | null = null;

  for (const [index, word] of words.entries()) {
    hint = KIND_HINTS.get(word) ?? hint;
    if (KIND_HINTS.has(word) || STOP_WORDS.has(word) || word === NUMBER_SIGN) continue;

    tokens.push({
      term: toTerm(word),
      type: getTokenType(word, words[index - 1]),
      hint,
      startsClause: tokens.length === 0 || hint === 'neighborhood' || hint === 'borough',
    });
    hint = null;
  }
  return tokens;
}

/** Splits an address into tokens, without the parts that do not help to find it. */
export function parseQuery(text: string): Query {
  const foldedText = foldText(text);
  const clauses = foldedText
    .replace(STREET_ABBREVIATION_PATTERN, 'calle ')
    .replace(PASEO_ABBREVIATION_PATTERN, 'paseo')
    .replace(THOUSANDS_SEPARATOR_PATTERN, '')
    .replace(HOUSE_NUMBER_COMMA_PATTERN, ' ')
    .replace(CITY_PATTERN, ',')
    .replace(STATE_OR_COUNTRY_PATTERN, ',')
    .replace(UNIT_PATTERN, ',')
    .replace(BOROUGH_ABBREVIATION_PATTERN, 'delegacion ')
    .replace(POSTAL_CODE_PATTERN, (_, labeled, bare) => `,${(labeled ?? bare).padStart(5, '0')},`)
    .replace(NUMBER_SIGN_PATTERN, ` ${NUMBER_SIGN} `)
    .replace(STREET_SEPARATOR_PATTERN, ' esquina ')
    .split(CLAUSE_SEPARATOR_PATTERN);

  return {
    tokens: clauses.flatMap(tokenizeClause).slice(0, MAX_TOKEN_COUNT),
    mentionsMexicoCity: foldedText.search(CITY_PATTERN) >= 0,
  };
}

/** Returns true if `token` could be the house number of the name right before it. */
export function isHouseNumber(token: Token | undefined): boolean {
  return token?.type === 'houseNumber' || (token?.type === 'number' && !token.startsClause);
}

/** A range of tokens. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export function hasOverlap(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

export function containsSpan(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

function continuesPhrase(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.type !== 'word' || token.startsClause || token.hint) return false;
  return tokens[index - 1]?.type === 'word';
}

/** Extends `span` to the words around it, as far as a comma, a number or a hint. */
export function extendToPhrase(tokens: readonly Token[], span: Span): Span {
  let { start, end } = span;
  while (continuesPhrase(tokens, start)) start -= 1;
  while (continuesPhrase(tokens, end)) end += 1;
  return { start, end };
}
