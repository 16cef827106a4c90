// Shortens a list to its key items. Two or more between them fold into an
// array, and those before the first or after the last are left out.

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
