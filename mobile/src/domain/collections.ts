/** Splits `items` into consecutive arrays of at most `batchSize` items. */
export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  const batches: Item[][] = [];
  for (let start = 0; start < items.length; start += batchSize) {
    batches.push(items.slice(start, start + batchSize));
  }
  return batches;
}

/** Splits `items` between each pair of neighbours for which `isBoundary` is true. */
export function splitAtBoundaries<Item>(
  items: readonly Item[],
  isBoundary: (previous: Item, next: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  for (const [index, item] of items.entries()) {
    const group = groups.at(-1);
    if (group && !isBoundary(getItemAt(items, index - 1), item)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

/** Groups `items` by key, keeping their order within each group. */
export function groupByKey<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns `items[index]`, and throws a RangeError when there is no such item. */
export function getItemAt<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index ${index} is out of range for length ${items.length}`);
  return item;
}
