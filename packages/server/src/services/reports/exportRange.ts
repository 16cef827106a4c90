// Streams a range's bookings, attendance or trips, a few trips at a time.

import type {
  ExportName,
  FileFormat,
  ReportRange,
} from '@shiftline/shared/contracts/admin/reports';
import {
  bookingStatusSchema,
  type BookingStatus,
} from '@shiftline/shared/contracts/bookings';
import { batchesInTurns } from '../../lib/batches';
import { idsOf } from '../../lib/collections';
import type { Download, OutputSheet } from '../../lib/sheets/output';
import { writeCsv } from '../../lib/sheets/writeCsv';
import { writeWorkbook } from '../../lib/sheets/writeWorkbook';
import { asBulk, type Caller, type Context } from '../context';
import {
  ATTENDANCE_COLUMNS,
  BOOKING_COLUMNS,
  TRIP_RESULT_COLUMNS,
  type ExportColumn,
} from './exportColumns';
import { selectBookingResults, type TripResult } from './reports.sql';
import { readTripsOfRange, type TripsOfRange } from './tripResults';

const TRIPS_PER_READ = 25;
const ROWS_PER_TURN = 200;

async function readBookingResults(
  { db }: Context,
  trips: TripResult[],
  statuses: readonly BookingStatus[]
) {
  const rows = await selectBookingResults(db, {
    tripIds: idsOf(trips),
    statuses,
  });
  return rows.flatMap(booking => {
    const trip = trips[booking.position - 1];
    return trip ? { trip, booking } : [];
  });
}

const table =
  <Row>(
    name: string,
    columns: ExportColumn<Row>[],
    rowsOf: (ctx: Context, trips: TripResult[]) => Row[] | Promise<Row[]>
  ) =>
  (ctx: Context, range: TripsOfRange): OutputSheet => {
    const cellsOf = (row: Row) =>
      columns.map(({ value, shows }) => {
        const cell = value(row);
        return shows === 'dateTime' && cell instanceof Date
          ? range.onLocalClock(cell)
          : cell;
      });
    async function* batches() {
      for await (const trips of range.batches(TRIPS_PER_READ))
        for await (const rows of batchesInTurns(
          await rowsOf(ctx, trips),
          ROWS_PER_TURN
        ))
          yield rows.map(cellsOf);
    }
    return { name, columns, batches: batches() };
  };

const TABLES = {
  bookings: table('Bookings', BOOKING_COLUMNS, (ctx, trips) =>
    readBookingResults(ctx, trips, bookingStatusSchema.options)
  ),
  attendance: table('Attendance', ATTENDANCE_COLUMNS, (ctx, trips) =>
    readBookingResults(ctx, trips, ['attended', 'no_show'])
  ),
  trips: table('Trips', TRIP_RESULT_COLUMNS, (_ctx, trips) =>
    trips.map(trip => ({ trip }))
  ),
};

export async function exportRange(
  ctx: Context,
  caller: Caller,
  name: ExportName,
  { format, ...range }: ReportRange & { format: FileFormat }
): Promise<Download> {
  const bulk = asBulk(ctx);
  const sheet = TABLES[name](bulk, await readTripsOfRange(bulk, caller, range));
  return {
    name: `${name}-${range.from}-to-${range.to}.${format}`,
    content: format === 'csv' ? writeCsv(sheet) : writeWorkbook(sheet),
  };
}
