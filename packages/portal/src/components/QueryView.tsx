// Shows a query's data once it has any, and its loading or failure until then.

import { Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { LoadError } from './LoadError';
import { PagePanel } from './Panel';

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: Loadable<Data>;
  /** Wraps the loading and error states in a PagePanel. */
  fillsPage?: boolean;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({
  query,
  fillsPage,
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  const fallback = <LoadingOrError query={query} />;
  return fillsPage ? <PagePanel>{fallback}</PagePanel> : fallback;
}

export function LoadingOrError({ query }: { query: Loadable<unknown> }) {
  if (!query.error) return <LoadingRows />;
  return <LoadError error={query.error} onRetry={query.refetch} />;
}

export function LoadingRows() {
  return (
    <Stack role="status" aria-label="Loading" gap="sm">
      {[1, 0.7, 0.4].map(opacity => (
        <Skeleton key={opacity} height={48} radius="md" opacity={opacity} />
      ))}
    </Stack>
  );
}
