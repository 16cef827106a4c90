// A newer server may send a kind, status or cause that this code doesn't know.
// Such a value is shown by its own name.

/** "No show" for `no_show`, and "Drop off" for the key `notices.dropOff`. */
export const readableName = (value: string): string =>
  value
    .slice(value.lastIndexOf('.') + 1)
    .replace(/([a-z])_?([A-Z])|_/g, '$1 $2')
    .toLowerCase()
    .replace(/^./, first => first.toUpperCase());

/** A table by the values of an enum, which also answers for any other value. */
export const withFallback = <Key extends string, Entry>(
  table: Record<Key, Entry>,
  fallback: (name: string) => NoInfer<Entry>
): Record<Key, Entry> =>
  new Proxy(table, {
    get: (known, key) =>
      key in known || typeof key === 'symbol'
        ? Reflect.get(known, key)
        : fallback(readableName(key)),
  });
