/** Returns the items after `index`, followed by those before it. Index -1 returns all items. */
export function listItemsAfter<Item>(items: Item[], index: number): Item[] {
  return [...items.slice(index + 1), ...items.slice(0, Math.max(index, 0))];
}
