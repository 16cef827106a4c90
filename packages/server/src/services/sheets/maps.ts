// Two uses of a Map that work on many rows keeps needing.

/** Sheets repeat few values many times, so each is worked out once. */
export function remembered<Key, Value>(
  work: (key: Key) => Value
): (key: Key) => Value {
  const known = new Map<Key, { value: Value }>();
  return key => {
    let entry = known.get(key);
    if (!entry) known.set(key, (entry = { value: work(key) }));
    return entry.value;
  };
}

export function fileUnder<Key, Item>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item
): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
