import type { Feature } from '../types';
import { CONTRADICTED_KIND_FACTOR, getKindFactor } from './kindFactor';
import type { IndexedName, NameIndex } from './nameIndex';
import { containsSpan, extendToPhrase, type Span, type Token } from './query';
import { isNumeric } from './terms';

/** The quality of a name typed whole and without typos, less a margin for rounding. */
export const EXACT_QUALITY = 0.99;
/** People shorten `Doctor José María Vértiz` to `Vértiz`, but not to `José`. */
const MIN_NAME_COVERAGE = 0.3;
const JOINED_WORDS_SIMILARITY = 0.9;
/** Lets a name of common words, such as `Santa Fe`, count when it is all that a phrase says. */
const WHOLE_PHRASE_BONUS = 0.3;
/** A match this much worse than another reading of the same words is dropped. */
const MIN_RIVAL_SCORE_RATIO = 0.42;

export interface WeightedToken extends Token {
  weight: number;
  /** The indexed terms that the token may stand for, with their similarities. */
  similarities: Map<string, number>;
}

/** A span of the query that reads as one name. */
export interface NameMatch extends Span {
  kind: Feature['kind'];
  features: readonly Feature[];
  /** The share of the name that was typed, reduced by typos: 1 for an exact match. */
  quality: number;
  score: number;
  /** False if the word before the match could belong to the same name. */
  startsPhrase: boolean;
  /** True if the words around the match announce another kind, as a house number does a street. */
  isKindContradicted: boolean;
}

export function weighTokens(index: NameIndex, tokens: readonly Token[]): WeightedToken[] {
  return tokens.map((token, tokenIndex) => {
    const previous = tokens[tokenIndex - 1];
    const next = tokens[tokenIndex + 1];
    const similarities = index.findSimilarTerms(token.term, {
      // The last word may be unfinished, and an unknown one abbreviated.
      isPrefix: !next || !index.hasTerm(token.term),
    });

    // `Linda Vista` also stands for `Lindavista`.
    const joinedTerms = [previous && previous.term + token.term, next && token.term + next.term];
    for (const term of joinedTerms) {
      const isCompound = term && /^[a-z]+$/.test(term) && term.length > token.term.length + 1;
      if (isCompound && token.term.length > 1) similarities.set(term, JOINED_WORDS_SIMILARITY);
    }
    return { ...token, weight: index.getWeight(token.term), similarities };
  });
}

function findNameTerm(name: IndexedName, token: WeightedToken): string | undefined {
  if (token.type === 'houseNumber') return undefined;
  if (name.terms.includes(token.term)) return token.term;
  return name.terms.find((term) => token.similarities.has(term));
}

/** Returns each run of tokens that are all in `name`, in any order. */
function findSpans(name: IndexedName, tokens: readonly WeightedToken[]): Span[] {
  const spans: Span[] = [];
  tokens.forEach((token, index) => {
    if (!findNameTerm(name, token)) return;
    const lastSpan = spans.at(-1);
    if (lastSpan?.end === index && !token.startsClause) lastSpan.end += 1;
    else spans.push({ start: index, end: index + 1 });
  });
  return spans;
}

/** A number or an initial alone is a name only in `Calle 5`, and as a postal code. */
function isNameLike(spanTokens: readonly Token[], name: IndexedName): boolean {
  return spanTokens.some(
    ({ term, type, hint }) =>
      (term.length > 1 && !isNumeric(term)) ||
      type === 'postalCode' ||
      (hint === 'street' && name.terms[0] === term),
  );
}

function scoreSpan(
  index: NameIndex,
  name: IndexedName,
  tokens: readonly WeightedToken[],
  span: Span,
): NameMatch | null {
  const spanTokens = tokens.slice(span.start, span.end);
  if (!isNameLike(spanTokens, name)) return null;

  const matchedTerms: string[] = [];
  let typedWeight = 0;
  let similarWeight = 0;
  for (const token of spanTokens) {
    const term = findNameTerm(name, token) ?? token.term;
    if (!matchedTerms.includes(term)) matchedTerms.push(term);
    typedWeight += token.weight;
    similarWeight += token.weight * (token.similarities.get(term) ?? 0);
  }

  const coverage = matchedTerms.reduce((sum, term) => sum + index.getWeight(term), 0) / name.weight;
  if (coverage < MIN_NAME_COVERAGE) return null;

  const quality = coverage * (similarWeight / typedWeight);
  const phrase = extendToPhrase(tokens, span);
  const kindFactor = getKindFactor(name.kind, tokens, span);
  const bonus = containsSpan(span, phrase) ? WHOLE_PHRASE_BONUS * quality : 0;
  return {
    start: span.start,
    end: span.end,
    kind: name.kind,
    features: name.features,
    quality,
    startsPhrase: span.start === phrase.start,
    score: ((similarWeight * (1 + coverage)) / 2 + bonus) * kindFactor,
    isKindContradicted: kindFactor === CONTRADICTED_KIND_FACTOR,
  };
}

function dropWeakMatches(matches: readonly NameMatch[]): NameMatch[] {
  const bestBySpan = new Map<string, NameMatch>();
  for (const match of matches) {
    const key = `${match.start}:${match.end}`;
    if (match.score > (bestBySpan.get(key)?.score ?? 0)) bestBySpan.set(key, match);
  }

  const rivals = [...bestBySpan.values()];
  return matches.filter((match) =>
    rivals.every(
      (rival) => !containsSpan(rival, match) || match.score >= rival.score * MIN_RIVAL_SCORE_RATIO,
    ),
  );
}

/** Returns the likely ways to read a part of the query as a known name. */
export function findNameMatches(index: NameIndex, tokens: readonly WeightedToken[]): NameMatch[] {
  const matches: NameMatch[] = [];
  const terms = new Set(tokens.flatMap((token) => [...token.similarities.keys()]));
  for (const name of index.findNames(terms, MIN_NAME_COVERAGE)) {
    for (const span of findSpans(name, tokens)) {
      const match = scoreSpan(index, name, tokens, span);
      if (match) matches.push(match);
    }
  }
  // An area may displace a street: hundreds are named after Benito Juárez. The reverse is not safe.
  return [
    ...dropWeakMatches(matches).filter((match) => match.kind === 'street'),
    ...dropWeakMatches(matches.filter((match) => match.kind !== 'street')),
  ];
}
