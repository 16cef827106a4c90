// Who runs a trip, with what, and when it did.

import type { AdminTrip } from '@shiftline/shared/contracts/admin/trips';
import { countOf } from '@shiftline/shared/rules/counts';
import { formatDate } from '@shiftline/shared/rules/time';
import { Panel } from '../../components/Panel';
import { useOrgTime } from '../../hooks/useOrgTime';
import classes from './TripScreen.module.css';

export function TripFactsPanel({ trip }: { trip: AdminTrip }) {
  const { time } = useOrgTime();
  const facts = {
    Driver: trip.driverName,
    Vehicle: trip.plate,
    Booked: `${trip.seatsTaken} of ${countOf(trip.capacity, 'seat')}`,
    'Checked in': trip.startedAt && `${trip.onBoard} of ${trip.seatsTaken}`,
    'Shift date': formatDate(trip.shiftDate),
    Added: trip.timetableId ? 'By a timetable' : 'By hand',
    Started: trip.startedAt && time(trip.startedAt),
    Ended: trip.endedAt && time(trip.endedAt),
  };
  return (
    <Panel title="Details">
      <dl className={classes.facts}>
        {Object.entries(facts)
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <div key={name}>
              <dt>{name}</dt>
              <dd>{value}</dd>
            </div>
          ))}
      </dl>
    </Panel>
  );
}
