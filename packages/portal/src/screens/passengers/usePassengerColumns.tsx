// The columns of a trip's passenger list.

import { Text } from '@mantine/core';
import type { AdminPassenger } from '@shiftline/shared/contracts/admin/trips';
import type {
  BookingStatus,
  CheckInMethod,
} from '@shiftline/shared/contracts/bookings';
import type { Column } from '../../components/PlainTable';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { useOrgTime } from '../../hooks/useOrgTime';
import type { Tone } from '../../theme/theme';

const STATUSES: Record<BookingStatus, { name: string; tone: Tone }> = {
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
      render: ({ fullName, noMailbox }) => (
        <TwoLines primary={fullName} secondary={noMailbox && 'No mailbox'} />
      ),
    },
    {
      title: 'Pickup',
      render: ({ pickupAt, stopName, destinationName }) => (
        <>
          {time(pickupAt)} {stopName}
          <Text size="xs" c="dimmed">
            to {destinationName}
          </Text>
        </>
      ),
    },
    {
      title: 'Status',
      render: ({ status, checkInMethod, checkedInAt }) => (
        <>
          <StatusPill tone={STATUSES[status].tone}>
            {STATUSES[status].name}
          </StatusPill>
          {checkInMethod && (
            <Text size="xs" c="dimmed">
              {METHODS[checkInMethod]} {checkedInAt && time(checkedInAt)}
            </Text>
          )}
        </>
      ),
    },
  ];
}
