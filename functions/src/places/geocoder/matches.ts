import type { Feature } from '../types';
import type { IndexedName, NameIndex } from './nameIndex';
import { extendToPhrase, isHouseNumber, type Span, type Token } from './query';
import { isNumeric } from './terms';
import type { KindHint } from './vocabulary';

/** People shorten `Doctor José María Vértiz` to `Vértiz`, but not to `José`. */
const MIN_NAME_COVERAGE = 0.3;
const JOINED_WORDS_SIMILARITY = 0.9;
const CONTRADICTED_KIND_FACTOR = 0.4;
const LATE_STREET_FACTOR = 0.5;

/** For each kind: the hint that announces it, and how likely it is meant when there is no hint. */
const KIND_RULES: Record<Feature['kind'], { hint: KindHint | null; defaultFactor: number }> = {
  borough: { hint: 'borough', defaultFactor: 1 },
  district: { hint: 'neighborhood', defaultFactor: 1 },
  neighborhood: { hint: 'neighborhood', defaultFactor: 1 },
  postalCode: { hint: null, defaultFactor: 1 },
  landmark: { hint: null, defaultFactor: 1 },
  station: { hint: 'station', defaultFactor: 0.8 },
  street: { hint: 'street', defaultFactor: 0.75 },
};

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
}

export function weighTokens(index: NameIndex, tokens: readonly Token[]): WeightedToken[] {
  return tokens.map((token, tokenIndex) => {
    const previous = tokens[tokenIndex - 1];
    const next = tokens[tokenIndex + 1];
    const similarities = index.findSimilarTerms(token.term, { isPrefix: !next });

    // `Linda Vista` also stands for `Lindavista`.
    const joinedTerms = [previous && previous.term + token.term, next && token.term + next.term];
    for (const term of joinedTerms) {
      const isCompound = term && /^[a-z]+$/.test(term) && term.length > token.term.length + 1;
      if (isCompound && token.term.length > 1) similarities.set(term, JOINED_WORDS_SIMILARITY);
    }
    return { ...token, weight: index.getWeight(token.term), similarities };
  });
}

function findCandidateNames(index: NameIndex, tokens: readonly WeightedToken[]): IndexedName[] {
  const matchedWeights = new Map<IndexedName, number>();
  for (const term of new Set(tokens.flatMap((token) => [...token.similarities.keys()]))) {
    const weight = index.getWeight(term);
    for (const name of index.getNames(term)) {
      matchedWeights.set(name, (matchedWeights.get(name) ?? 0) + weight);
    }
  }

  const candidates: IndexedName[] = [];
  matchedWeights.forEach((weight, name) => {
    if (weight >= name.weight * MIN_NAME_COVERAGE) candidates.push(name);
  });
  return candidates;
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

/** Returns how well the words around `span` fit a name of `kind`, up to 1. */
function getKindFactor(kind: Feature['kind'], tokens: readonly Token[], span: Span): number {
  const phrase = extendToPhrase(tokens, span);
  const hint = tokens[phrase.start]?.hint ?? (isHouseNumber(tokens[phrase.end]) ? 'street' : null);
  const rule = KIND_RULES[kind];

  if (hint && hint === rule.hint) return 1;
  // In `Calle Uxmal Narvarte`, the hint does not reach the second name.
  if (hint && (span.start === phrase.start || isHouseNumber(tokens[phrase.end]))) {
    return CONTRADICTED_KIND_FACTOR;
  }
  return kind === 'street' && phrase.start > 0 ? LATE_STREET_FACTOR : rule.defaultFactor;
}

/** A number or an initial alone is a name only in `Calle 5`, and as a postal code. */
function isNameLike(spanTokens: readonly Token[]): boolean {
  return spanTokens.some(
    ({ term, type, hint }) =>
      hint === 'street' || type === 'postalCode' || (term.length > 1 && !isNumeric(term)),
  );
}

function scoreSpan(
  index: NameIndex,
  name: IndexedName,
  tokens: readonly WeightedToken[],
  span: Span,
): NameMatch | null {
  const spanTokens = tokens.slice(span.start, span.end);
  if (!isNameLike(spanTokens)) return null;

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
  return {
    start: span.start,
    end: span.end,
    kind: name.kind,
    features: name.features,
    quality: coverage * (similarWeight / typedWeight),
    score: similarWeight * ((1 + coverage) / 2) * getKindFactor(name.kind, tokens, span),
  };
}

/** Returns every way to read a part of the query as a known name. */
export function findNameMatches(index: NameIndex, tokens: readonly WeightedToken[]): NameMatch[] {
  const matches: NameMatch[] = [];
  for (const name of findCandidateNames(index, tokens)) {
    for (const span of findSpans(name, tokens)) {
      const match = scoreSpan(index, name, tokens, span);
      if (match) matches.push(match);
    }
  }
  return matches;
}
