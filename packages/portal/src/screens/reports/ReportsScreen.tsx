// A range's ridership, its trips by operator and departure, and its files.

import type { DatesRangeValue } from '@mantine/dates';
import {
  PUNCTUAL_WITHIN_MIN,
  reportRangeSchema,
  reportsApi,
  type Report,
  type ReportRange,
} from '@shiftline/shared/contracts/admin/reports';
import { countOf, formatNumber } from '@shiftline/shared/rules/counts';
import {
  noShowRate,
  punctualRate,
  seatUse,
  sumTallies,
} from '@shiftline/shared/rules/figures';
import { ChartColumn } from 'lucide-react';
import { useDeferredValue, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { PagePanel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { StatCards } from '../../components/StatCards';
import { formatPercent } from '../../helpers/format';
import { useReport } from '../../hooks/queries/reports';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useUrlQuery } from '../../hooks/useUrlQuery';
import { DateField } from '../pickers/DateField';
import { RouteFilter } from '../pickers/RoutePicker';
import { WaitsPanel } from '../waitlist/WaitsPanel';
import { ChosenTripsDialog } from './ChosenTrips';
import { DeparturesPanel } from './DeparturesPanel';
import { ExportMenu } from './ExportMenu';
import { OperatorsPanel } from './OperatorsPanel';
import { lastDays, presetRanges } from './ranges';
import { RidershipChart } from './RidershipChart';
import { RidershipPanels } from './RidershipPanels';

interface RangeFieldProps {
  range: ReportRange;
  onChange: (range: ReportRange) => void;
}

function RangeField({ range, onChange }: RangeFieldProps) {
  const { today } = useOrgTime();
  // Between the two clicks there is no range to report on yet.
  const [partialRange, setPartialRange] =
    useState<DatesRangeValue<string> | null>(null);

  function choose([from, to]: DatesRangeValue<string>) {
    setPartialRange(from && !to ? [from, null] : null);
    if (from && to) onChange({ from, to });
  }

  return (
    <DateField
      type="range"
      aria-label="Dates"
      allowSingleDateInRange
      miw={248}
      valueFormat="D MMM YYYY"
      presets={presetRanges(today)}
      value={partialRange ?? [range.from, range.to]}
      onChange={choose}
    />
  );
}

function ReportTotals({ totals, operators }: Report) {
  const { attended, booked, seats, noShows, timedTrips, punctualTrips } =
    totals;
  const { run } = sumTallies(operators);
  const also = (count: number, text: string) =>
    count > 0 ? `, ${formatNumber(count)} ${text}` : '';
  return (
    <StatCards
      stats={[
        {
          label: 'Rides taken',
          value: attended,
          hint: `On ${countOf(run, 'trip')}${also(totals.cutShortTrips, 'cut short')}`,
        },
        {
          label: 'Seat use',
          value: formatPercent(seatUse(totals)),
          hint: `${formatNumber(booked)} of ${formatNumber(seats)} booked`,
        },
        {
          label: 'No-show rate',
          value: formatPercent(noShowRate(totals), 1),
          hint:
            countOf(noShows - totals.excusedNoShows, 'no-show') +
            also(totals.excusedNoShows, 'more excused'),
        },
        {
          label: 'Punctuality',
          value: formatPercent(punctualRate(totals)),
          hint:
            timedTrips > 0
              ? `${formatNumber(punctualTrips)} of ${formatNumber(timedTrips)} within ${PUNCTUAL_WITHIN_MIN} min`
              : 'No arrivals recorded',
        },
      ]}
    />
  );
}

function ReportTables({
  range,
  report,
}: {
  range: ReportRange;
  report: Report;
}) {
  // The totals and the chart are drawn first.
  if (!useDeferredValue(true, false)) return null;
  const { operators, departures } = report;
  return (
    <>
      <OperatorsPanel lines={operators} />
      <DeparturesPanel departures={departures} />
      <WaitsPanel title="Left waiting for a seat" filter={range} />
      {operators.some(({ run }) => run > 0) && (
        <RidershipPanels range={range} />
      )}
    </>
  );
}

export function ReportsScreen() {
  const { today } = useOrgTime();
  const [from, to] = lastDays(today, 28);
  const url = useUrlQuery(reportRangeSchema, { from, to });
  const range = url.query;
  const report = useReport(reportsApi.get, range);

  return (
    <>
      <PageHeader title="Reports" subtitle="By the date each trip departs">
        <RangeField range={range} onChange={url.set} />
        <RouteFilter {...url.bind('routeId')} />
        <ExportMenu range={range} report={report.data} />
      </PageHeader>
      <QueryView query={report} fillsPage>
        {data =>
          data.days.length === 0 ? (
            <PagePanel>
              <EmptyState icon={ChartColumn} title="No trips on these dates">
                Choose other dates{range.routeId && ' or another route'} to see
                their figures.
              </EmptyState>
            </PagePanel>
          ) : (
            <>
              <ReportTotals {...data} />
              <RidershipChart range={range} days={data.days} />
              <ReportTables range={range} report={data} />
            </>
          )
        }
      </QueryView>
      <ChosenTripsDialog range={range} />
    </>
  );
}
