// Lazy-loads the charts, whose library is larger than all the pages together.

import { useTimeout } from '@mantine/hooks';
import { lazy, Suspense, useState, type ComponentProps } from 'react';
import { Panel } from '../../components/Panel';
import { LoadingRows } from '../../components/QueryView';
import type { ReportCharts } from './ReportCharts';

/** Late enough not to slow the first page. */
const PRELOAD_AFTER_MS = 3000;

let loadedCharts: typeof ReportCharts | undefined;

async function fetchCharts() {
  loadedCharts = (await import('./ReportCharts')).ReportCharts;
  return { default: loadedCharts };
}
const ChartsOnDemand = lazy(fetchCharts);

/** Preloads the chunk, because the server may later be down or updated. */
export function usePreloadedCharts() {
  useTimeout(() => fetchCharts().catch(() => null), PRELOAD_AFTER_MS, {
    autoInvoke: true,
  });
}

export function LazyReportCharts(props: ComponentProps<typeof ReportCharts>) {
  // React keeps a fallback up for 300 ms, even when the chunk is already here.
  const [Charts] = useState(() => loadedCharts ?? ChartsOnDemand);
  return (
    <Suspense
      fallback={
        <Panel h={290}>
          <LoadingRows />
        </Panel>
      }
    >
      <Charts {...props} />
    </Suspense>
  );
}
