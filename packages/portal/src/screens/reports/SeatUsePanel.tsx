// How full each departure of each route runs.

import { Group, Progress, Text } from '@mantine/core';
import type {
  Figures,
  Report,
} from '@shiftline/shared/contracts/admin/reports';
import { directionSchema } from '@shiftline/shared/contracts/fields';
import { countOf, formatNumber } from '@shiftline/shared/rules/counts';
import { sumByKey, seatUse } from '@shiftline/shared/rules/figures';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { useDeferredValue } from 'react';
import { DataTable } from '../../components/DataTable';
import { Panel } from '../../components/Panel';
import { TwoLines } from '../../components/TwoLines';
import { formatPercent } from '../../helpers/format';
import classes from './SeatUsePanel.module.css';

type DepartureFigures = Report['departures'][number];
type RouteFigures = Figures & { name: string };

const NEARLY_FULL_PERCENT = 90;

function SeatUseBar({ departure }: { departure: DepartureFigures }) {
  const { time, booked, seats, trips } = departure;
  const percent = seatUse(departure) ?? 0;
  const detail = `${formatNumber(booked)} of ${countOf(seats, 'seat')} on ${countOf(trips, 'trip')}`;
  return (
    // A large site has hundreds, too many for a Tooltip each.
    <li title={detail}>
      <Group justify="space-between" gap={4} mb={4}>
        <Text size="xs" c="dimmed">
          {time}
        </Text>
        <Text size="xs" fw={600}>
          {formatPercent(percent)}
        </Text>
      </Group>
      <Progress
        aria-label={`${time}: ${detail}`}
        size={6}
        value={percent}
        color={
          percent >= NEARLY_FULL_PERCENT ? 'var(--colour-warning)' : 'accent'
        }
      />
    </li>
  );
}

export function SeatUsePanel(report: Pick<Report, 'departures'>) {
  // A large site's hundreds of bars are drawn after the totals and the charts.
  const departures = useDeferredValue(report.departures, []);
  const ran = departures.filter(({ trips }) => trips > 0);
  const routes = new Map<string, RouteFigures>();
  for (const { routeName: name, ...figures } of ran)
    sumByKey(routes, name, { name }, figures);
  if (routes.size === 0) return null;

  return (
    <Panel title="Seat use by route and departure">
      <DataTable
        label="Seat use"
        rows={[...routes.values()]}
        rowKey={({ name }) => name}
        columns={[
          {
            title: 'Route',
            render: route => (
              <TwoLines
                primary={route.name}
                secondary={`${formatPercent(seatUse(route))} overall`}
              />
            ),
          },
          ...directionSchema.options.map(direction => ({
            title: DIRECTION_NAMES[direction],
            width: '41%',
            render: ({ name }: RouteFigures) => (
              <ul className={classes.departures}>
                {ran
                  .filter(
                    run => run.routeName === name && run.direction === direction
                  )
                  .map(run => (
                    <SeatUseBar key={run.routeId + run.time} departure={run} />
                  ))}
              </ul>
            ),
          })),
        ]}
      />
    </Panel>
  );
}
