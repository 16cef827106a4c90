// Keeps react-query from taking data that an event has outdated for fresh.

import type { QueryClient, QueryKey } from '@tanstack/react-query';

export function refresh(client: QueryClient, ...roots: QueryKey[]) {
  for (const queryKey of roots) {
    // react-query doesn't restart a first read or one that nothing shows, and
    // its reply may be from before the change.
    const overtaken = client.getQueryCache().findAll({
      queryKey,
      fetchStatus: 'fetching',
      predicate: query => query.state.data === undefined || !query.isActive(),
    });
    for (const query of overtaken)
      void Promise.allSettled([query.promise]).then(() =>
        client.invalidateQueries(
          { queryKey: query.queryKey, exact: true },
          { cancelRefetch: false }
        )
      );
    void client.invalidateQueries({ queryKey });
  }
}

/** Query options that start a record from its copy in a list, as stale as that. */
export function startFromList<Item extends { id: string }>(
  client: QueryClient,
  listKey: QueryKey,
  id: string | undefined
) {
  const list = client.getQueryState<Item[]>(listKey);
  return {
    initialData: () => list?.data?.find(item => item.id === id),
    initialDataUpdatedAt: list?.dataUpdatedAt,
    refetchOnMount: list?.isInvalidated ? ('always' as const) : true,
  };
}
