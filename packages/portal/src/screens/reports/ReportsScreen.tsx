// Ridership, seat use, no-shows and punctuality for a range, and its files.

import { reportRangeSchema } from '@shiftline/shared/contracts/admin/reports';
import { ChartColumn } from 'lucide-react';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { PagePanel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { useAddressQuery } from '../../hooks/useAddressQuery';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useReport } from '../../hooks/useReport';
import { RouteFilter } from '../pickers/RouteFilter';
import { ExportMenu } from './ExportMenu';
import { LazyReportCharts } from './LazyReportCharts';
import { RangeField } from './RangeField';
import { lastDays } from './ranges';
import { ReportTotals } from './ReportTotals';
import { SeatUsePanel } from './SeatUsePanel';

export function ReportsScreen() {
  const { today } = useOrgTime();
  const [from, to] = lastDays(today, 28);
  const { query: range, set } = useAddressQuery(reportRangeSchema, {
    from,
    to,
  });
  const report = useReport(range);

  return (
    <>
      <PageHeader title="Reports" subtitle="By the date each trip departs">
        <RangeField range={range} today={today} onChange={set} />
        <RouteFilter
          value={range.routeId}
          onChange={routeId => set({ routeId })}
        />
        <ExportMenu range={range} totals={report.data?.totals} />
      </PageHeader>
      <QueryView query={report} fillsPage>
        {({ totals, days, departures }) =>
          days.length === 0 ? (
            <PagePanel>
              <EmptyState icon={ChartColumn} title="No trips on these dates">
                Choose other dates{range.routeId && ' or another route'} to see
                their figures.
              </EmptyState>
            </PagePanel>
          ) : (
            <>
              <ReportTotals totals={totals} />
              <LazyReportCharts range={range} days={days} />
              <SeatUsePanel departures={departures} />
            </>
          )
        }
      </QueryView>
    </>
  );
}
