// Small helpers for lists and maps.

/** Sheets repeat few values many times, so each is worked out once. */
export function memoize<Key, Value>(
  work: (key: Key) => Value
): (key: Key) => Value {
  const known = new Map<Key, { value: Value }>();
  return key => {
    let entry = known.get(key);
    if (!entry) known.set(key, (entry = { value: work(key) }));
    return entry.value;
  };
}

export function addToGroup<Key, Item>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item
): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy<Key, Item>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) addToGroup(groups, keyOf(item), item);
  return groups;
}

export const sumOf = <Item>(
  items: readonly Item[],
  measure: (item: Item) => number
): number => items.reduce((total, item) => total + measure(item), 0);

interface Identified {
  id: string;
}

export const idsOf = (records: readonly Identified[]): string[] =>
  records.map(({ id }) => id);

export const onlyIdOf = (records: readonly Identified[]) =>
  records.length === 1 ? records[0]?.id : undefined;

export const byId = <Row extends Identified>(records: readonly Row[]) =>
  new Map(records.map(record => [record.id, record]));
