import SearchableMap from 'minisearch/SearchableMap';

import type { Feature } from '../types';
import { isNumeric, toNameTerms } from './terms';

const INITIAL_WEIGHT = 0.1;
const MIN_PREFIX_LENGTH = 2;
const PREFIX_SIMILARITY = 0.7;
const SIMILARITY_BY_EDIT_DISTANCE = [1, 0.7, 0.5];

/** A name with all the features of one kind that bear it. */
export interface IndexedName {
  kind: Feature['kind'];
  terms: string[];
  /** The sum of the weights of `terms`. */
  weight: number;
  features: Feature[];
}

export interface NameIndex {
  getNames(term: string): readonly IndexedName[];
  /** Returns how much `term` says about a place: near 0 if common, and 1 if unique or unknown. */
  getWeight(term: string): number;
  /** Returns the indexed terms that `term` may stand for, each with a similarity up to 1. */
  findSimilarTerms(term: string, options: { isPrefix: boolean }): Map<string, number>;
}

function getMaxEditDistance(term: string): number {
  if (term.length >= 7) return 2;
  return term.length >= 5 ? 1 : 0;
}

function groupByName(features: readonly Feature[]): IndexedName[] {
  const names = new Map<string, IndexedName>();
  for (const feature of features) {
    for (const text of feature.names) {
      const { kind } = feature;
      const key = `${kind}:${text}`;
      const name = names.get(key) ?? { kind, terms: toNameTerms(text), weight: 0, features: [] };
      name.features.push(feature);
      names.set(key, name);
    }
  }
  return [...names.values()];
}

export function createNameIndex(features: readonly Feature[]): NameIndex {
  const names = groupByName(features);
  const namesByTerm = new Map<string, IndexedName[]>();
  for (const name of names) {
    for (const term of name.terms) {
      const termNames = namesByTerm.get(term) ?? [];
      termNames.push(name);
      namesByTerm.set(term, termNames);
    }
  }
  const termTree = SearchableMap.from(namesByTerm);

  function getWeight(term: string): number {
    if (term.length === 1 && !isNumeric(term)) return INITIAL_WEIGHT;
    return 1 - Math.log(namesByTerm.get(term)?.length ?? 1) / Math.log(names.length);
  }

  function findSimilarTerms(term: string, { isPrefix }: { isPrefix: boolean }) {
    if (isNumeric(term)) return new Map([[term, 1]]);

    const similarities = new Map<string, number>();
    for (const [candidate, [, distance]] of termTree.fuzzyGet(term, getMaxEditDistance(term))) {
      similarities.set(candidate, SIMILARITY_BY_EDIT_DISTANCE[distance] ?? 0);
    }
    if (isPrefix && term.length >= MIN_PREFIX_LENGTH) {
      for (const candidate of termTree.atPrefix(term).keys()) {
        if (candidate !== term) similarities.set(candidate, PREFIX_SIMILARITY);
      }
    }
    return similarities;
  }

  for (const name of names) {
    name.weight = name.terms.reduce((sum, term) => sum + getWeight(term), 0);
  }
  return { getNames: (term) => namesByTerm.get(term) ?? [], getWeight, findSimilarTerms };
}
