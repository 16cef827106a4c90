// Shows a query's data once it has any, and its loading or failure until then.

import { Skeleton, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { LoadFailure } from './LoadFailure';

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error)
    return <LoadFailure error={query.error} onRetry={query.refetch} />;
  return <LoadingRows />;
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
