/** Splits `items` into runs of neighbours that have the same key. */
export function groupAdjacent<Item, Key>(items: Item[], getKey: (item: Item) => Key) {
  const runs: { key: Key; items: Item[] }[] = [];
  for (const item of items) {
    const key = getKey(item);
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.key === key) lastRun.items.push(item);
    else runs.push({ key, items: [item] });
  }
  return runs;
}
