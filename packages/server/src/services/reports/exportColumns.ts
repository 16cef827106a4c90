// The columns of the exports.

import {
  TALLY_NAMES,
  type OperatorLine,
} from '@shiftline/shared/contracts/admin/reports';
import type {
  BookingSource,
  BookingStatus,
  CheckInMethod,
} from '@shiftline/shared/contracts/bookings';
import type { TripStatus } from '@shiftline/shared/contracts/trips';
import { TALLY_TITLES } from '@shiftline/shared/rules/figures';
import {
  countsAgainstRider,
  minutesLeftEarly,
  wasCutOff,
} from '@shiftline/shared/rules/noShows';
import { realEmailOf } from '@shiftline/shared/rules/signInNames';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import type { OutputCell, OutputColumn } from '../../lib/sheets/output';
import type { BookingResult } from './results.sql';
import { minutesLate } from './tripResults';

export interface ExportColumn<Row> extends OutputColumn {
  /** A `dateTime` column gives the instant, not yet on the local clock. */
  value(row: Row): OutputCell;
}

type OfTrip = Pick<BookingResult, 'trip'>;

const BOOKING_STATUSES: Record<BookingStatus, string> = {
  booked: 'Booked',
  attended: 'Attended',
  no_show: 'No-show',
  cancelled: 'Cancelled',
};
const TRIP_STATUSES: Record<TripStatus, string> = {
  scheduled: 'Scheduled',
  started: 'Started',
  completed: 'Completed',
  cancelled: 'Cancelled',
};
const SOURCES: Record<BookingSource, string> = {
  self: 'Rider',
  import: 'Import',
  request: 'Extra trip request',
  walk_on: 'Walk-on',
  admin: 'Admin',
};
const METHODS: Record<CheckInMethod, string> = {
  scan: 'Scan',
  driver: 'Driver',
  admin: 'Admin',
};

const plain = <Row>(
  title: string,
  width: number,
  value: (row: Row) => string | number | null
): ExportColumn<Row> => ({ title, width, value });

const moment = <Row>(
  title: string,
  value: (row: Row) => Date | null
): ExportColumn<Row> => ({ title, width: 18, shows: 'dateTime', value });

const TRIP: ExportColumn<OfTrip>[] = [
  {
    title: 'Shift date',
    width: 13,
    shows: 'date',
    value: ({ trip }) => new Date(trip.shiftDate),
  },
  moment('Departure', ({ trip }) => trip.departAt),
  plain('Route', 22, ({ trip }) => trip.routeName),
  plain('Direction', 12, ({ trip }) => DIRECTION_NAMES[trip.direction]),
];
const VEHICLE = plain<OfTrip>('Vehicle', 13, ({ trip }) => trip.plate);

const SEAT: ExportColumn<BookingResult>[] = [
  ...TRIP,
  plain('Employee', 26, ({ booking }) => booking.fullName),
  plain('Email', 34, ({ booking }) => realEmailOf(booking)),
  plain('Pickup stop', 22, ({ booking }) => booking.stopName),
  moment('Pickup time', ({ booking }) => booking.pickupAt),
  plain('Drop-off', 22, ({ booking }) => booking.destinationName),
  plain('Status', 12, ({ booking }) => BOOKING_STATUSES[booking.status]),
  moment('Checked in at', ({ booking }) => booking.checkedInAt),
  plain(
    'Check-in method',
    19,
    ({ booking }) => booking.checkInMethod && METHODS[booking.checkInMethod]
  ),
];

const REMARK = plain<BookingResult>('Remark', 30, ({ trip, booking }) => {
  if (wasCutOff(booking, trip)) return 'Trip cut short';
  if (booking.cancelCause === 'bus_failed')
    return 'Bus failed, moved to another';
  if (booking.status !== 'no_show' || countsAgainstRider(booking)) return null;
  const early = minutesLeftEarly(booking);
  return early ? `Excused: bus left ${early} min early` : 'Excused';
});

const STAFF_DETAILS: ExportColumn<BookingResult>[] = [
  plain('Staff number', 16, ({ booking }) => booking.staffNumber),
  plain('Mobile', 18, ({ booking }) => booking.mobile),
];

export const BOOKING_COLUMNS: ExportColumn<BookingResult>[] = [
  ...SEAT,
  plain('Booked by', 18, ({ booking }) => SOURCES[booking.source]),
  moment('Booked at', ({ booking }) => booking.createdAt),
  moment('Cancelled at', ({ booking }) => booking.cancelledAt),
  REMARK,
  ...STAFF_DETAILS,
];

export const ATTENDANCE_COLUMNS: ExportColumn<BookingResult>[] = [
  ...SEAT,
  plain('Recorded by', 26, ({ booking }) => booking.recordedBy),
  VEHICLE,
  REMARK,
  ...STAFF_DETAILS,
];

export const TRIP_RESULT_COLUMNS: ExportColumn<OfTrip>[] = [
  ...TRIP,
  VEHICLE,
  plain('Driver', 26, ({ trip }) => trip.driverName),
  plain('Status', 12, ({ trip }) =>
    trip.cutShort ? 'Cut short' : TRIP_STATUSES[trip.status]
  ),
  plain('Seats', 10, ({ trip }) => trip.seats),
  plain('Booked', 11, ({ trip }) => trip.booked),
  plain('Attended', 12, ({ trip }) => trip.attended),
  plain('No-shows', 13, ({ trip }) => trip.noShows),
  plain('Cancelled', 13, ({ trip }) => trip.cancelled),
  moment('Started at', ({ trip }) => trip.startedAt),
  moment('Ended at', ({ trip }) => trip.endedAt),
  plain('Minutes late leaving', 22, ({ trip }) =>
    minutesLate(trip.dueToLeaveAt, trip.leftAt)
  ),
  plain('Minutes late arriving', 23, ({ trip }) =>
    minutesLate(trip.finishAt, trip.arrivedAt)
  ),
  plain('Excused no-shows', 20, ({ trip }) => trip.excusedNoShows),
  plain('Operator', 24, ({ trip }) => trip.operator),
  plain('Counted as', 30, ({ trip }) =>
    trip.countedAs
      .filter(name => name !== 'extraRun')
      .map(name => TALLY_TITLES[name])
      .join(', ')
  ),
];

export const OPERATOR_COLUMNS: ExportColumn<OperatorLine>[] = [
  plain('Operator', 24, line => line.operator),
  plain('Line', 22, line => line.routeName),
  ...TALLY_NAMES.map(name =>
    plain<OperatorLine>(TALLY_TITLES[name], 15, line => line[name])
  ),
];
