// The columns of a trip's passenger list.

import type { AdminPassenger } from '@shiftline/shared/contracts/admin/trips';
import type {
  BookingStatus,
  CheckInMethod,
} from '@shiftline/shared/contracts/bookings';
import type { Column } from '../../components/PlainTable';
import { StatusCell, type Status } from '../../components/StatusCell';
import { TwoLines } from '../../components/TwoLines';
import { useOrgTime } from '../../hooks/useOrgTime';

const STATUSES: Record<BookingStatus, Status> = {
  booked: { name: 'Booked', tone: 'accent' },
  attended: { name: 'Checked in', tone: 'good' },
  no_show: { name: 'No-show', tone: 'warning' },
  cancelled: { name: 'Cancelled', tone: 'neutral' },
};

const METHODS: Record<CheckInMethod, string> = {
  scan: 'Scanned',
  driver: 'By the driver',
  admin: 'By an admin',
};

export function usePassengerColumns(): Column<AdminPassenger>[] {
  const { time } = useOrgTime();
  return [
    {
      title: 'Rider',
      width: '32%',
      render: ({ fullName, noMailbox }) => (
        <TwoLines primary={fullName} secondary={noMailbox && 'No mailbox'} />
      ),
    },
    {
      title: 'Pickup',
      render: ({ pickupAt, stopName, destinationName }) => (
        <TwoLines
          plain
          primary={`${time(pickupAt)} ${stopName}`}
          secondary={`to ${destinationName}`}
        />
      ),
    },
    {
      title: 'Status',
      width: 140,
      render: ({ status, checkInMethod, checkedInAt }) => (
        <StatusCell
          {...STATUSES[status]}
          remark={
            checkInMethod &&
            `${METHODS[checkInMethod]} ${checkedInAt ? time(checkedInAt) : ''}`
          }
        />
      ),
    },
  ];
}
