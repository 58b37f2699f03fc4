/** Equivalent to `Map.groupBy`, which Hermes lacks. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns null for no `values`. */
export function calculateMean(values: readonly number[]): number | null {
  return values.length === 0
    ? null
    : sumBy(values, value => value) / values.length;
}

/** Returns a copy of `items` with `item` removed if present, else appended. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}
