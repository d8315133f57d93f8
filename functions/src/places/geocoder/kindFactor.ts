import type { Feature } from '../types';
import { extendToPhrase, isHouseNumber, type Span, type Token } from './query';
import type { KindHint } from './vocabulary';

export const CONTRADICTED_KIND_FACTOR = 0.4;
/** An address begins with its street, so a later name is more likely an area. */
const LATE_STREET_FACTOR = 0.45;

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

/** Returns how well the words around `span` fit a name of `kind`, up to 1. */
export function getKindFactor(kind: Feature['kind'], tokens: readonly Token[], span: Span): number {
  const phrase = extendToPhrase(tokens, span);
  const nextToken = tokens[phrase.end];
  const precedesStreetPart =
    isHouseNumber(nextToken) || (nextToken?.hint === 'street' && !nextToken.startsClause);
  const hint = tokens[phrase.start]?.hint ?? (precedesStreetPart ? 'street' : null);
  const rule = KIND_RULES[kind];

  if (hint && hint === rule.hint) return 1;
  // In `Calle Uxmal Narvarte`, the hint does not reach the second name.
  if (hint && (span.start === phrase.start || precedesStreetPart)) {
    return CONTRADICTED_KIND_FACTOR;
  }
  return kind === 'street' && phrase.start > 0 ? LATE_STREET_FACTOR : rule.defaultFactor;
}
