// Keeps a list's key items, and collapses two or more between them into an
// array. Items before the first key and after the last are dropped.

export function collapseBetween<Item>(
  items: readonly Item[],
  isKey: (item: Item) => boolean
): (Item | Item[])[] {
  const rows: (Item | Item[])[] = [];
  let between: Item[] = [];
  for (const item of items) {
    if (isKey(item)) {
      rows.push(...(between.length > 1 ? [between] : between), item);
      between = [];
    } else if (rows.length > 0) {
      between.push(item);
    }
  }
  return rows;
}
