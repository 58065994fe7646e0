export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Keeps the first item with each key. */
export function removeDuplicates<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => unknown,
): Item[] {
  return Array.from(groupBy(items, getKey).values(), ([first]) => first);
}

/** The item with the greatest value; of equal ones, the last. */
export function findMax<Item>(
  items: Iterable<Item>,
  getValue: (item: Item) => number,
): Item | undefined {
  let maxItem: Item | undefined;
  for (const item of items) {
    if (maxItem === undefined || getValue(item) >= getValue(maxItem)) maxItem = item;
  }
  return maxItem;
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
