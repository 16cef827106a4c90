// The columns of the trip list.

import type {
  AdminTrip,
  TripListQuery,
} from '@shiftline/shared/contracts/admin/trips';
import { conditionOf } from '@shiftline/shared/rules/tripCondition';
import { DIRECTION_NAMES, isOpenStatus } from '@shiftline/shared/rules/trips';
import type { Column } from '../../components/PlainTable';
import { SeatMeter } from '../../components/SeatMeter';
import { TwoLines } from '../../components/TwoLines';
import { useNow, useOrgTime } from '../../hooks/useOrgTime';
import { ConditionPill } from './ConditionPill';
import { DriverCell } from './DriverCell';

export function useTripColumns(): Column<AdminTrip, TripListQuery['sort']>[] {
  const { time, day } = useOrgTime();
  const now = useNow();
  return [
    {
      title: 'Leaves',
      sort: 'departAt',
      render: ({ departAt }) => (
        <TwoLines primary={time(departAt)} secondary={day(departAt)} />
      ),
    },
    {
      title: 'Route',
      sort: 'routeName',
      width: '20%',
      render: trip => (
        <TwoLines
          to={`/trips/${trip.id}`}
          primary={trip.routeName}
          secondary={DIRECTION_NAMES[trip.direction]}
        />
      ),
    },
    {
      title: 'Driver',
      sort: 'driverName',
      render: trip => (
        <DriverCell
          name={trip.driverName}
          needsReplacing={!trip.driverActive && isOpenStatus(trip.status)}
        />
      ),
    },
    {
      title: 'Vehicle',
      sort: 'plate',
      render: ({ plate }) => <TwoLines plain primary={plate} />,
    },
    {
      title: 'Booked',
      sort: 'seatsTaken',
      render: trip => (
        <SeatMeter count={trip.seatsTaken} outOf={trip.capacity} />
      ),
    },
    {
      title: 'Status',
      sort: 'status',
      render: trip => <ConditionPill condition={conditionOf(trip, now)} />,
    },
  ];
}
