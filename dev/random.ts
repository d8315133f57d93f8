import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = ReturnType<typeof createRandom>;

/** A seeded generator: the same seed always gives the same sequence. */
export function createRandom(seed: number) {
  const generator = mersenne(seed);

  /** Both bounds are included. */
  function pickInteger(min: number, max: number): number {
    return uniformInt(generator, min, max);
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    return items[pickInteger(0, items.length - 1)] as Item;
  }

  function pickBoolean(truePercent = 50): boolean {
    return pickInteger(1, 100) <= truePercent;
  }

  return { pickInteger, pickItem, pickBoolean };
}

/** Returns the item at `index`, wrapping around at the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}
