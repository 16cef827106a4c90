// Joins several queries into one that has data once all of them do.

import type { Loadable } from '../components/QueryView';

export function combineQueries<Data extends object>(queries: {
  [Name in keyof Data]: Loadable<Data[Name]>;
}): Loadable<Data> {
  const entries = Object.entries<Loadable<unknown>>(queries);
  const waiting = entries.filter(([, query]) => query.data === undefined);
  const data = Object.fromEntries(
    entries.map(([name, query]) => [name, query.data])
  );
  return {
    data: waiting.length === 0 ? (data as Data) : undefined,
    error: waiting.map(([, query]) => query.error).find(Boolean) ?? null,
    refetch: () => Promise.all(entries.map(([, query]) => query.refetch())),
  };
}
