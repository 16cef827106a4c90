// Lazy-loads the charts, whose library is larger than all the pages together.

import { useTimeout } from '@mantine/hooks';
import { lazy, Suspense, type ComponentProps } from 'react';
import { Panel } from '../../components/Panel';
import { LoadingRows } from '../../components/QueryView';

/** Late enough not to slow the first page. */
const PRELOAD_AFTER_MS = 3000;

const fetchCharts = async () => ({
  default: (await import('./ReportCharts')).ReportCharts,
});
const ReportCharts = lazy(fetchCharts);

/** Preloads the chunk, because the server may later be down or updated. */
export function usePreloadedCharts() {
  useTimeout(() => fetchCharts().catch(() => null), PRELOAD_AFTER_MS, {
    autoInvoke: true,
  });
}

export function LazyReportCharts(props: ComponentProps<typeof ReportCharts>) {
  return (
    <Suspense
      fallback={
        <Panel h={560}>
          <LoadingRows />
        </Panel>
      }
    >
      <ReportCharts {...props} />
    </Suspense>
  );
}
