import SearchableMap from 'minisearch/SearchableMap';

import type { Feature } from '../types';
import { isNumeric, toNameTerms, toTerm } from './terms';
import { OPTIONAL_WORDS } from './vocabulary';

const OPTIONAL_TERMS = new Set(OPTIONAL_WORDS.map(toTerm));
const OPTIONAL_TERM_WEIGHT = 0.1;
const MIN_PREFIX_LENGTH = 3;
const PREFIX_SIMILARITY = 0.7;
const SIMILARITY_BY_EDIT_DISTANCE = [1, 0.7, 0.55];
// A term that is itself in the index is less likely to be a typo.
const KNOWN_TERM_SIMILARITY_BY_EDIT_DISTANCE = [1, 0.6];

/** A name with all the features of one kind that bear it. */
export interface IndexedName {
  kind: Feature['kind'];
  terms: string[];
  /** The sum of the weights of `terms`. */
  weight: number;
  features: Feature[];
}

export interface NameIndex {
  hasTerm(term: string): boolean;
  /** Returns how much `term` says about a place: near 0 if common, and 1 if unique or unknown. */
  getWeight(term: string): number;
  /** Returns the indexed terms that `term` may stand for, each with a similarity up to 1. */
  findSimilarTerms(term: string, options: { isPrefix: boolean }): Map<string, number>;
  /** Returns the names of which `terms` make up at least `minCoverage`, by weight. */
  findNames(terms: ReadonlySet<string>, minCoverage: number): IndexedName[];
}

function getMaxEditDistance(term: string): number {
  if (term.length >= 7) return 2;
  return term.length >= 5 ? 1 : 0;
}

function groupByName(features: readonly Feature[]): Omit<IndexedName, 'weight'>[] {
  const termsByText = new Map<string, string[]>();
  const groups = new Map<string, Omit<IndexedName, 'weight'>>();
  for (const feature of features) {
    for (const text of feature.names) {
      const terms = termsByText.get(text) ?? toNameTerms(text);
      termsByText.set(text, terms);

      const key = `${feature.kind}:${terms.join(' ')}`;
      const group = groups.get(key) ?? { kind: feature.kind, terms, features: [] };
      group.features.push(feature);
      groups.set(key, group);
    }
  }
  return [...groups.values()];
}

export function createNameIndex(features: readonly Feature[]): NameIndex {
  const groups = groupByName(features);
  const nameIdsByTerm = new Map<string, number[]>();
  groups.forEach(({ terms }, nameId) => {
    for (const term of terms) {
      const nameIds = nameIdsByTerm.get(term) ?? [];
      nameIds.push(nameId);
      nameIdsByTerm.set(term, nameIds);
    }
  });
  const termTree = SearchableMap.from(nameIdsByTerm);
  const hasTerm = (term: string) => nameIdsByTerm.has(term);

  function getWeight(term: string): number {
    const isInitial = term.length === 1 && !isNumeric(term);
    if (isInitial || OPTIONAL_TERMS.has(term)) return OPTIONAL_TERM_WEIGHT;
    return 1 - Math.log(nameIdsByTerm.get(term)?.length ?? 1) / Math.log(groups.length);
  }

  const names = groups.map((group) => ({
    kind: group.kind,
    terms: group.terms,
    features: group.features,
    weight: group.terms.reduce((sum, term) => sum + getWeight(term), 0),
  }));

  function findSimilarTerms(term: string, { isPrefix }: { isPrefix: boolean }) {
    if (isNumeric(term)) return new Map([[term, 1]]);

    const similarityByDistance = hasTerm(term)
      ? KNOWN_TERM_SIMILARITY_BY_EDIT_DISTANCE
      : SIMILARITY_BY_EDIT_DISTANCE;
    const maxDistance = Math.min(getMaxEditDistance(term), similarityByDistance.length - 1);
    const similarities = new Map<string, number>();
    for (const [candidate, [, distance]] of termTree.fuzzyGet(term, maxDistance)) {
      similarities.set(candidate, similarityByDistance[distance] ?? 0);
    }
    if (isPrefix && term.length >= MIN_PREFIX_LENGTH) {
      for (const candidate of termTree.atPrefix(term).keys()) {
        if (candidate !== term) similarities.set(candidate, PREFIX_SIMILARITY);
      }
    }
    return similarities;
  }

  function findNames(terms: ReadonlySet<string>, minCoverage: number): IndexedName[] {
    const matchedWeights = new Float32Array(names.length);
    const found = new Set<IndexedName>();
    for (const term of terms) {
      const weight = getWeight(term);
      for (const nameId of nameIdsByTerm.get(term) ?? []) {
        const matchedWeight = (matchedWeights[nameId] ?? 0) + weight;
        matchedWeights[nameId] = matchedWeight;
        const name = names[nameId];
        if (name && matchedWeight >= name.weight * minCoverage) found.add(name);
      }
    }
    return [...found];
  }

  return { hasTerm, getWeight, findSimilarTerms, findNames };
}
