// The charts weigh more than all the pages together, so they are fetched apart.

import { useTimeout } from '@mantine/hooks';
import { lazy, Suspense, type ComponentProps } from 'react';
import { Panel } from '../../components/Panel';
import { LoadingRows } from '../../components/QueryView';

/** By then the first page has been drawn. */
const PRELOAD_AFTER_MS = 3000;

const fetchCharts = async () => ({
  default: (await import('./ReportCharts')).ReportCharts,
});
const ReportCharts = lazy(fetchCharts);

/** Fetches them early: later the server may be away, or have been updated. */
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
