// The trips that are running or leave next, in order of departure.

import { Anchor, ColorSwatch, Paper, Text } from '@mantine/core';
import { countOf } from '@shiftline/shared/rules/counts';
import { formatDate, localDate } from '@shiftline/shared/rules/time';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { Link, useNavigate } from 'react-router';
import { PlainTable, type Column } from '../../components/PlainTable';
import { SeatMeter } from '../../components/SeatMeter';
import { TwoLines } from '../../components/TwoLines';
import { useOrgTime } from '../../hooks/useOrgTime';
import { routeColour } from '../../theme/routeColours';
import { useScheme } from '../../theme/usePalette';
import { ConditionPill } from '../trips/ConditionPill';
import type { BoardRow } from './boardRows';
import classes from './TodayScreen.module.css';

interface TripBoardProps {
  rows: BoardRow[];
  tripsToday: number;
}

export function TripBoard({ rows, tripsToday }: TripBoardProps) {
  const navigate = useNavigate();
  const scheme = useScheme();
  const { time, today, timezone } = useOrgTime();

  const columns: Column<BoardRow>[] = [
    {
      title: 'Leaves',
      width: '12%',
      render({ trip }) {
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
      },
    },
    {
      title: 'Route',
      render: ({ trip, hue }) => (
        <TwoLines
          to={`/trips/${trip.id}`}
          primary={trip.routeName}
          secondary={
            <>
              <ColorSwatch
                component="span"
                className={classes.swatch}
                color={routeColour(hue, scheme)}
                size={8}
                withShadow={false}
              />
              {DIRECTION_NAMES[trip.direction]} · {trip.plate}
            </>
          }
        />
      ),
    },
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

  return (
    <Paper className={classes.board}>
      <div className={classes.rows}>
        <PlainTable
          label="Trip board"
          rows={rows}
          columns={columns}
          rowKey={({ trip }) => trip.id}
          onRowClick={({ trip }) => navigate(`/trips/${trip.id}`)}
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
