// The trips that are running or leave next, in order of departure.

import { Anchor, ColorSwatch, Paper, Text } from '@mantine/core';
import { countOf } from '@shiftline/shared/rules/counts';
import { formatDate, localDate } from '@shiftline/shared/rules/time';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { useCallback } from 'react';
import { Link, useNavigate } from 'react-router';
import { DataTable, type Column } from '../../components/DataTable';
import { SeatMeter } from '../../components/SeatMeter';
import { TwoLines } from '../../components/TwoLines';
import { tripPath } from '../../helpers/paths';
import { useOrgTime } from '../../hooks/useOrgTime';
import { routeColour } from '../../theme/routeColours';
import { useColourScheme } from '../../theme/usePalette';
import { ConditionPill } from '../trips/ConditionPill';
import type { BoardRow } from './boardRows';
import classes from './TodayScreen.module.css';

/** Without the bus's position, which changes far more often than the rest. */
type ShownRow = Omit<BoardRow, 'progress'>;

function DepartureCell({ trip }: ShownRow) {
  const { time, today, timezone } = useOrgTime();
  const date = localDate(trip.departAt, timezone);
  return (
    <>
      <Text fw={700}>{time(trip.departAt)}</Text>
      {date !== today && (
        <Text size="xs" c="dimmed">
          {formatDate(date, 'ddd')}
        </Text>
      )}
    </>
  );
}

function RouteCell({ trip, colourIndex }: ShownRow) {
  const scheme = useColourScheme();
  return (
    <TwoLines
      to={tripPath(trip.id)}
      primary={trip.routeName}
      secondary={
        <>
          <ColorSwatch
            component="span"
            className={classes.swatch}
            color={routeColour(colourIndex, scheme)}
            size={8}
            withShadow={false}
          />
          {DIRECTION_NAMES[trip.direction]} · {trip.plate}
        </>
      }
    />
  );
}

const COLUMNS: Column<ShownRow>[] = [
  { title: 'Leaves', width: '12%', render: row => <DepartureCell {...row} /> },
  { title: 'Route', render: row => <RouteCell {...row} /> },
  {
    title: 'On board',
    render: ({ trip }) => (
      <SeatMeter count={trip.onBoard} outOf={trip.seatsTaken} />
    ),
  },
  {
    title: 'Status',
    render: ({ condition }) => <ConditionPill condition={condition} />,
  },
];

interface TripBoardProps {
  rows: BoardRow[];
  tripsToday: number;
}

export function TripBoard({ rows, tripsToday }: TripBoardProps) {
  const navigate = useNavigate();
  const open = useCallback(
    ({ trip }: ShownRow) => navigate(tripPath(trip.id)),
    [navigate]
  );

  return (
    <Paper className={classes.board}>
      <div className={classes.rows}>
        <DataTable
          label="Trip board"
          rows={rows.map(({ progress, ...shown }) => shown)}
          columns={COLUMNS}
          rowKey={({ trip }) => trip.id}
          onRowClick={open}
        />
      </div>
      <Text size="xs" c="dimmed" className={classes.footer}>
        {countOf(tripsToday, 'trip')} in all today
        <Anchor component={Link} to="/trips" size="xs" fw={600}>
          See the whole day
        </Anchor>
      </Text>
    </Paper>
  );
}
