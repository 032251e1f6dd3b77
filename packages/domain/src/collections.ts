/** `Map.groupBy`, which neither Node 20 nor Hermes provides. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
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

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function listDistinct<Item>(items: Iterable<Item>): Item[] {
  return [...new Set(items)];
}

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, batchIndex) =>
    items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}
