// Rides and no-shows over the range, as stacked bars. It is plain HTML because
// a chart library takes about 300 ms to draw them.

import { ColorSwatch, Group, Paper, Text } from '@mantine/core';
import { clamp, useElementSize } from '@mantine/hooks';
import type {
  Figures,
  Report,
  ReportRange,
} from '@shiftline/shared/contracts/admin/reports';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { useState, type CSSProperties, type KeyboardEvent } from 'react';
import { Panel } from '../../components/Panel';
import { groupByPeriod, scaleUpTo, type Period } from './ranges';
import classes from './RidershipChart.module.css';

const LABEL_WIDTH = 90;
const MOVE_BY_KEY: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

const SERIES = [
  {
    name: 'Attended',
    colour: 'var(--colour-accentFill)',
    count: ({ attended }: Figures) => attended,
  },
  {
    name: 'No-show',
    colour: 'var(--colour-bad)',
    count: ({ noShows }: Figures) => noShows,
  },
  {
    name: 'Still booked',
    colour: 'color-mix(in srgb, var(--colour-accent) 35%, var(--colour-card))',
    count: ({ booked, attended, noShows }: Figures) =>
      booked - attended - noShows,
  },
];

/** With a period, it gives that period's counts too. */
const legendOf = (period?: Period) =>
  SERIES.map(({ name, colour, count }) => (
    <Group key={name} gap={6} wrap="nowrap" ml={period ? 0 : 'xs'}>
      <ColorSwatch color={colour} size={10} withShadow={false} />
      <Text size="xs" c="dimmed">
        {name}
      </Text>
      {period && (
        <Text size="xs" fw={600} ml="auto" pl="sm">
          {formatNumber(count(period))}
        </Text>
      )}
    </Group>
  ));

/** On the side of that bar which has more room. */
const beside = (index: number, bars: number) =>
  index < bars / 2
    ? { left: `${(100 * (index + 1)) / bars}%` }
    : { right: `${(100 * (bars - index)) / bars}%` };

interface RidershipChartProps {
  range: ReportRange;
  days: Report['days'];
}

export function RidershipChart({ range, days }: RidershipChartProps) {
  const { step, periods } = groupByPeriod(range, days);
  const scale = scaleUpTo(Math.max(...periods.map(({ booked }) => booked)));
  const top = Math.max(...scale);
  const { ref, width } = useElementSize();
  const labelEvery = Math.ceil((periods.length * LABEL_WIDTH) / width);
  // One that is too near the end would stick out of the panel.
  const hasLabel = (index: number) =>
    index % labelEvery === 0 && index + labelEvery / 3 < periods.length;
  const [pointedAt, pointAt] = useState(-1);
  const pointed = periods[pointedAt];

  function moveByKey({ key }: KeyboardEvent) {
    const move = MOVE_BY_KEY[key];
    if (move) pointAt(clamp(pointedAt + move, 0, periods.length - 1));
    if (key === 'Escape') pointAt(-1);
  }

  return (
    <Panel title={`Ridership by ${step}`} actions={legendOf()}>
      <div className={classes.chart}>
        <div className={classes.scale} aria-hidden>
          {scale.map(value => (
            <span key={value}>{formatNumber(value)}</span>
          ))}
        </div>
        <div
          ref={ref}
          className={classes.plot}
          style={{ '--steps': scale.length - 1 } as CSSProperties}
          role="application"
          aria-label={`Chart. The arrow keys go from ${step} to ${step}`}
          tabIndex={0}
          onKeyDown={moveByKey}
          onFocus={() => pointAt(Math.max(pointedAt, 0))}
          onBlur={() => pointAt(-1)}
          onMouseLeave={() => pointAt(-1)}
        >
          {periods.map((period, index) => (
            <div
              key={index}
              className={classes.column}
              data-pointed={period === pointed || undefined}
              data-label={hasLabel(index) ? period.label : undefined}
              onMouseEnter={() => pointAt(index)}
              aria-hidden
            >
              {SERIES.map(({ name, colour, count }) => (
                <div
                  key={name}
                  style={{
                    height: `${(100 * count(period)) / top}%`,
                    background: colour,
                  }}
                />
              ))}
            </div>
          ))}
          <div
            className={classes.counts}
            aria-live="polite"
            aria-atomic
            style={beside(pointedAt, periods.length)}
          >
            {pointed && (
              <Paper withBorder shadow="md" p="xs" radius="md">
                <Text size="sm" fw={600} mb={4}>
                  {pointed.label}
                </Text>
                {legendOf(pointed)}
              </Paper>
            )}
          </div>
        </div>
      </div>
    </Panel>
  );
}
