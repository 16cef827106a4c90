// A short scrolling list of trips inside a dialog, each a link to its page.

import { Text } from '@mantine/core';
import type { HeldSeat } from '@shiftline/shared/contracts/admin/users';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { TwoLines } from '../../components/TwoLines';
import { tripPath } from '../../helpers/paths';
import { useOrgTime } from '../../hooks/useOrgTime';
import classes from './TripLinkList.module.css';

const MAX_SHOWN = 100;

type PlannedTrip = Pick<
  HeldSeat,
  'tripId' | 'routeName' | 'direction' | 'departAt'
>;

interface TripLinkListProps<Trip> {
  trips: Trip[];
  getNote: (trip: Trip) => string;
}

export function TripLinkList<Trip extends PlannedTrip>({
  trips,
  getNote,
}: TripLinkListProps<Trip>) {
  const { dayAndTime } = useOrgTime();
  if (trips.length === 0) return null;
  return (
    <ul className={classes.lines}>
      {trips.slice(0, MAX_SHOWN).map((trip, index) => (
        <li key={index}>
          <TwoLines
            primary={dayAndTime(trip.departAt)}
            secondary={`${trip.routeName} · ${DIRECTION_NAMES[trip.direction]}`}
            to={tripPath(trip.tripId)}
          />
          <Text size="sm" c="dimmed" ta="right">
            {getNote(trip)}
          </Text>
        </li>
      ))}
      {trips.length > MAX_SHOWN && (
        <Text component="li" size="sm" c="dimmed">
          and {formatNumber(trips.length - MAX_SHOWN)} more
        </Text>
      )}
    </ul>
  );
}
