export interface Random {
  /** From 0 inclusive to 1 exclusive. */
  nextFraction: () => number;
  /** From min to max, both inclusive. */
  nextInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** A linear congruential generator, so that a seed always gives the same herd. */
export function createRandom(seed: number): Random {
  let state = seed;

  function nextFraction(): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  }

  const nextInteger: Random['nextInteger'] = (min, max) =>
    min + Math.floor(nextFraction() * (max - min + 1));

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[nextInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  return { nextFraction, nextInteger, pickItem };
}
