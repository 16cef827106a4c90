// How full and how punctual each departure runs, to decide which to cut or enlarge.

import { Group, Progress, Text } from '@mantine/core';
import {
  PUNCTUAL_WITHIN_MIN,
  type DepartureFigures,
} from '@shiftline/shared/contracts/admin/reports';
import { weekdayLoad, weekendLoad } from '@shiftline/shared/rules/figures';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { TwoLines } from '../../components/TwoLines';
import { formatPercent } from '../../helpers/format';
import { FigureLink, useChosenTrips } from './ChosenTrips';
import { ReportPanel, SortedTable, type SortedColumn } from './ReportPanel';

const NEARLY_FULL_PERCENT = 90;

const nameOf = ({ routeName, time, direction }: DepartureFigures) =>
  `${routeName} ${time} ${DIRECTION_NAMES[direction].toLowerCase()}`;

const choiceOf = ({ routeId, time }: DepartureFigures) => ({ routeId, time });

const lateRuns = (row: DepartureFigures) => row.timedTrips - row.punctualTrips;

function DepartureName({ row }: { row: DepartureFigures }) {
  const { choose } = useChosenTrips();
  return (
    <TwoLines
      primary={`${row.routeName} ${row.time}`}
      secondary={DIRECTION_NAMES[row.direction]}
      onClick={() => choose({ title: nameOf(row), choice: choiceOf(row) })}
    />
  );
}

function LoadBar({ percent }: { percent: number | null }) {
  if (percent === null) return '–';
  const isNearlyFull = percent >= NEARLY_FULL_PERCENT;
  return (
    <Group gap="xs" wrap="nowrap">
      <Progress
        aria-hidden
        visibleFrom="md"
        value={percent}
        size={6}
        w={64}
        flex="none"
        bg="var(--colour-inset)"
        color={isNearlyFull ? 'var(--colour-warning)' : 'accent'}
      />
      {formatPercent(percent)}
    </Group>
  );
}

const COLUMNS: SortedColumn<DepartureFigures>[] = [
  {
    title: 'Departure',
    sortBy: nameOf,
    render: row => <DepartureName row={row} />,
  },
  {
    title: 'Weekdays',
    sortBy: weekdayLoad,
    render: row => <LoadBar percent={weekdayLoad(row)} />,
  },
  {
    title: 'Weekends',
    sortBy: weekendLoad,
    render: row => <LoadBar percent={weekendLoad(row)} />,
  },
  {
    title: 'Peak',
    sortBy: row => row.peakBooked,
    render: row => `${row.peakBooked}/${row.peakSeats}`,
  },
  {
    title: 'Days full',
    sortBy: row => row.daysFull,
    render: ({ daysFull, days }) => (
      <Text inherit c={daysFull === 0 ? 'dimmed' : undefined}>
        {daysFull} of {days}
      </Text>
    ),
  },
  {
    title: 'Left waiting',
    sortBy: row => row.leftWaiting || null,
    render: row => (
      <FigureLink
        count={row.leftWaiting}
        title={`${nameOf(row)} · Left waiting`}
        choice={{ ...choiceOf(row), countedAs: 'leftWaiting' }}
      />
    ),
  },
  {
    title: 'Late runs',
    sortBy: row => (row.timedTrips > 0 ? lateRuns(row) : null),
    render: row =>
      row.timedTrips > 0 ? (
        <FigureLink
          count={lateRuns(row)}
          suffix={`of ${row.timedTrips}`}
          title={`${nameOf(row)} · Late`}
          choice={{ ...choiceOf(row), countedAs: 'late' }}
        />
      ) : (
        '–'
      ),
  },
];

export function DeparturesPanel({
  departures,
}: {
  departures: DepartureFigures[];
}) {
  const rows = departures.filter(({ trips }) => trips > 0);
  if (rows.length === 0) return null;
  return (
    <ReportPanel
      title="Departures"
      description={`Seats booked, with a night shift counted on the day that it starts. A late run reached its last stop over ${PUNCTUAL_WITHIN_MIN} min behind.`}
    >
      <SortedTable
        label="Departures"
        rows={rows}
        rowKey={({ routeId, time }) => routeId + time}
        columns={COLUMNS.filter(({ sortBy }) =>
          rows.some(row => sortBy(row) !== null)
        )}
        highestFirst="Weekdays"
      />
    </ReportPanel>
  );
}
