// How full each departure of each route runs.

import { Group, Progress, Text } from '@mantine/core';
import type {
  Figures,
  Report,
} from '@shiftline/shared/contracts/admin/reports';
import { directionSchema } from '@shiftline/shared/contracts/fields';
import { countOf, formatNumber } from '@shiftline/shared/rules/counts';
import { addToGroup, seatUse } from '@shiftline/shared/rules/figures';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { Panel } from '../../components/Panel';
import { PlainTable } from '../../components/PlainTable';
import { TwoLines } from '../../components/TwoLines';
import { formatPercent } from './formatPercent';
import classes from './SeatUsePanel.module.css';

type Departure = Report['departures'][number];
type Line = Figures & { name: string };

const NEARLY_FULL_PERCENT = 90;

function DepartureUse({ departure }: { departure: Departure }) {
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

export function SeatUsePanel({ departures }: Pick<Report, 'departures'>) {
  const ran = departures.filter(({ trips }) => trips > 0);
  const lines = new Map<string, Line>();
  for (const { routeName: name, ...figures } of ran)
    addToGroup(lines, name, { name }, figures);
  if (lines.size === 0) return null;

  return (
    <Panel title="Seat use by route and departure">
      <PlainTable
        label="Seat use"
        rows={[...lines.values()]}
        rowKey={({ name }) => name}
        columns={[
          {
            title: 'Route',
            render: line => (
              <TwoLines
                primary={line.name}
                secondary={`${formatPercent(seatUse(line))} overall`}
              />
            ),
          },
          ...directionSchema.options.map(direction => ({
            title: DIRECTION_NAMES[direction],
            width: '41%',
            render: ({ name }: Line) => (
              <ul className={classes.departures}>
                {ran
                  .filter(
                    run => run.routeName === name && run.direction === direction
                  )
                  .map(run => (
                    <DepartureUse
                      key={run.routeId + run.time}
                      departure={run}
                    />
                  ))}
              </ul>
            ),
          })),
        ]}
      />
    </Panel>
  );
}
