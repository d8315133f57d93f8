import Flatbush from 'flatbush';

import { createBounds, type Coordinates } from '../geo';
import type { SearchCard } from './card';

/** Finds cards by position or id, so that a search does not visit the whole city. */
export interface CardIndex {
  /** Returns every card within `radiusM` of `origin`, and some that are a little farther. */
  listCardsNear(origin: Coordinates, radiusM: number): SearchCard[];
  listCardsById(caregiverIds: readonly string[]): SearchCard[];
}

export function buildCardIndex(cards: readonly SearchCard[]): CardIndex {
  if (cards.length === 0) return mergeCardIndexes([]);

  const cardsById = new Map(cards.map((card) => [card.summary.caregiverId, card]));
  const tree = new Flatbush(cards.length);
  for (const { summary } of cards) tree.add(summary.pin.lng, summary.pin.lat);
  tree.finish();

  return {
    listCardsNear: (origin, radiusM) =>
      tree
        .search(...createBounds(origin, radiusM))
        .map((cardIndex) => cards[cardIndex] as SearchCard),
    listCardsById: (caregiverIds) => caregiverIds.flatMap((id) => cardsById.get(id) ?? []),
  };
}

export function mergeCardIndexes(indexes: readonly CardIndex[]): CardIndex {
  // `flatMap` is many times slower than `concat` on thousands of cards.
  const collectCards = (listCards: (index: CardIndex) => SearchCard[]) =>
    new Array<SearchCard>().concat(...indexes.map(listCards));

  return {
    listCardsNear: (origin, radiusM) =>
      collectCards((index) => index.listCardsNear(origin, radiusM)),
    listCardsById: (caregiverIds) => collectCards((index) => index.listCardsById(caregiverIds)),
  };
}

export function excludeCards(index: CardIndex, excludedIds: readonly string[]): CardIndex {
  const excludedCards = index.listCardsById(excludedIds);
  const isIncluded = (card: SearchCard) => !excludedCards.includes(card);

  return {
    listCardsNear: (origin, radiusM) => index.listCardsNear(origin, radiusM).filter(isIncluded),
    listCardsById: (caregiverIds) => index.listCardsById(caregiverIds).filter(isIncluded),
  };
}
