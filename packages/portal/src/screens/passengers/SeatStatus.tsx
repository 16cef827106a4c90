// What became of a seat, with who recorded it or why a no-show doesn't count.

import type {
  Booking,
  BookingStatus,
  CheckInMethod,
} from '@shiftline/shared/contracts/bookings';
import {
  countsAgainstRider,
  minutesLeftEarly,
  wasCutOff,
} from '@shiftline/shared/rules/noShows';
import { withFallback } from '@shiftline/shared/words/unknownValues';
import { StatusCell, type Status } from '../../components/StatusPill';
import { useOrgTime } from '../../hooks/useOrgTime';

const STATUSES: Record<BookingStatus, Status> = withFallback(
  {
    booked: { name: 'Booked', tone: 'accent' },
    attended: { name: 'Checked in', tone: 'good' },
    no_show: { name: 'No-show', tone: 'warning' },
    cancelled: { name: 'Cancelled', tone: 'neutral' },
  },
  name => ({ name, tone: 'neutral' })
);

const METHODS: Record<CheckInMethod, string> = withFallback(
  {
    scan: 'Scanned',
    driver: 'By the driver',
    admin: 'By an admin',
  },
  String
);

type Seat = Pick<
  Booking,
  | 'status'
  | 'checkInMethod'
  | 'checkedInAt'
  | 'excused'
  | 'pickupAt'
  | 'busLeftAt'
  | 'cancelCause'
> & { rebooked?: boolean };

export function SeatStatus({
  seat,
  cutShort,
}: {
  seat: Seat;
  cutShort: boolean;
}) {
  const { time } = useOrgTime();
  const { status, checkInMethod, checkedInAt } = seat;

  if (seat.rebooked)
    return (
      <StatusCell name="Rebooked" tone="neutral" remark="On another trip" />
    );
  if (wasCutOff(seat, { cutShort }))
    return (
      <StatusCell name="Released" tone="neutral" remark="Trip cut short" />
    );
  if (status === 'no_show' && !countsAgainstRider(seat)) {
    const early = minutesLeftEarly(seat);
    const remark = early
      ? `Bus left ${early} min early`
      : 'No-show not counted';
    return <StatusCell name="Excused" tone="neutral" remark={remark} />;
  }
  return (
    <StatusCell
      {...STATUSES[status]}
      remark={
        checkInMethod &&
        `${METHODS[checkInMethod]} ${checkedInAt ? time(checkedInAt) : ''}`
      }
    />
  );
}
