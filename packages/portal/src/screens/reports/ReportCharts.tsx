// Rides and no-shows over the range.

import { BarChart } from '@mantine/charts';
import '@mantine/charts/styles.layer.css';
import { ColorSwatch, Group, Text } from '@mantine/core';
import type {
  Report,
  ReportRange,
} from '@shiftline/shared/contracts/admin/reports';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { Panel } from '../../components/Panel';
import { groupByPeriod } from './ranges';

const COLOURS = {
  '--chart-grid-color': 'var(--colour-line)',
  '--chart-text-color': 'var(--colour-muted)',
  '--chart-cursor-fill': 'var(--colour-inset)',
};

/** Room for the top label of the scale. */
const CHART_MARGIN = { margin: { top: 8, right: 4 } };

const RIDE_SERIES = [
  { name: 'attended', label: 'Attended', color: 'var(--colour-accentFill)' },
  { name: 'noShows', label: 'No-show', color: 'var(--colour-bad)' },
  {
    name: 'waiting',
    label: 'Still booked',
    color: 'color-mix(in srgb, var(--colour-accent) 35%, var(--colour-card))',
  },
];

const LEGEND = RIDE_SERIES.map(({ label, color }) => (
  <Group key={label} gap={6} ml="xs">
    <ColorSwatch color={color} size={10} withShadow={false} />
    <Text size="xs" c="dimmed">
      {label}
    </Text>
  </Group>
));

interface ReportChartsProps {
  range: ReportRange;
  days: Report['days'];
}

export function ReportCharts({ range, days }: ReportChartsProps) {
  const { step, periods } = groupByPeriod(range, days);
  return (
    <Panel title={`Ridership by ${step}`} actions={LEGEND}>
      <BarChart
        dataKey="label"
        tickLine="none"
        strokeDasharray="0"
        style={COLOURS}
        xAxisProps={{ minTickGap: 20, interval: 'equidistantPreserveStart' }}
        h={220}
        type="stacked"
        barChartProps={CHART_MARGIN}
        maxBarWidth={40}
        data={periods.map(period => ({
          ...period,
          waiting: period.booked - period.attended - period.noShows,
        }))}
        series={RIDE_SERIES}
        yAxisProps={{
          allowDecimals: false,
          niceTicks: 'snap125',
          tickCount: 6,
        }}
        valueFormatter={formatNumber}
      />
    </Panel>
  );
}
