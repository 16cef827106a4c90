// Shows a query's data once it has any, and its loading or failure until then.

import { Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { LoadFailure } from './LoadFailure';
import { PagePanel } from './Panel';

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: Loadable<Data>;
  /** Nothing frames it, so its loading and failure get a card of their own. */
  fillsPage?: boolean;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({
  query,
  fillsPage,
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  const standIn = <LoadingOrFailure query={query} />;
  return fillsPage ? <PagePanel>{standIn}</PagePanel> : standIn;
}

export function LoadingOrFailure({ query }: { query: Loadable<unknown> }) {
  if (!query.error) return <LoadingRows />;
  return <LoadFailure error={query.error} onRetry={query.refetch} />;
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
