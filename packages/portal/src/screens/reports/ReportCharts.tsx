// Ridership, no-shows and punctuality over the range.

import { AreaChart, BarChart } from '@mantine/charts';
import '@mantine/charts/styles.layer.css';
import { Center, ColorSwatch, Group, SimpleGrid, Text } from '@mantine/core';
import {
  PUNCTUAL_WITHIN_MIN,
  type Figures,
  type Report,
  type ReportRange,
} from '@shiftline/shared/contracts/admin/reports';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { noShowRate, punctualRate } from '@shiftline/shared/rules/figures';
import { Panel } from '../../components/Panel';
import { formatPercent } from '../../helpers/format';
import { groupByPeriod, type Period } from './ranges';

const CHART_PROPS = {
  dataKey: 'label',
  tickLine: 'none',
  strokeDasharray: '0',
  xAxisProps: { minTickGap: 20, interval: 'equidistantPreserveStart' },
  style: {
    '--chart-grid-color': 'var(--colour-line)',
    '--chart-text-color': 'var(--colour-muted)',
    '--chart-cursor-fill': 'var(--colour-inset)',
  },
} as const;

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

interface RatePanelProps {
  title: string;
  description: string;
  /** Shown when no period has data. */
  emptyText: string;
  colour: string;
  periods: Period[];
  getRate: (figures: Figures) => number | null;
}

function RatePanel({
  title,
  description,
  emptyText,
  colour,
  periods,
  getRate,
}: RatePanelProps) {
  const data = periods.map(period => ({
    label: period.label,
    rate: getRate(period),
  }));
  return (
    <Panel title={title}>
      <Text size="xs" c="dimmed" mt={-10} mb="md">
        {description}
      </Text>
      {data.some(({ rate }) => rate !== null) ? (
        <AreaChart
          {...CHART_PROPS}
          h={170}
          data={data}
          series={[{ name: 'rate', label: title, color: colour }]}
          areaChartProps={CHART_MARGIN}
          curveType="linear"
          dotProps={{ r: 2.5, strokeWidth: 0 }}
          yAxisProps={{ width: 48 }}
          valueFormatter={rate => formatPercent(rate, 1)}
        />
      ) : (
        <Center h={170} c="dimmed" fz="sm" ta="center">
          {emptyText}
        </Center>
      )}
    </Panel>
  );
}

interface ReportChartsProps {
  range: ReportRange;
  days: Report['days'];
}

export function ReportCharts({ range, days }: ReportChartsProps) {
  const { step, periods } = groupByPeriod(range, days);
  return (
    <>
      <Panel title={`Ridership by ${step}`} actions={LEGEND}>
        <BarChart
          {...CHART_PROPS}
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
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <RatePanel
          title="No-show rate"
          description="Booked riders who never checked in"
          emptyText="This shows once a trip with bookings has run."
          colour="var(--colour-bad)"
          periods={periods}
          getRate={noShowRate}
        />
        <RatePanel
          title="Punctuality"
          description={`Trips at most ${PUNCTUAL_WITHIN_MIN} min late at their last stop`}
          emptyText="This shows once a driver has shared a whole trip’s location."
          colour="var(--colour-good)"
          periods={periods}
          getRate={punctualRate}
        />
      </SimpleGrid>
    </>
  );
}
