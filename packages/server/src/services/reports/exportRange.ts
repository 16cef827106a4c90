// Streams a range's bookings, attendance or trips, a few trips at a time.

import type {
  ExportName,
  FileFormat,
  ReportRange,
} from '@shiftline/shared/contracts/admin/reports';
import { bookingStatusSchema } from '@shiftline/shared/contracts/bookings';
import type { Caller, Context } from '../context';
import type { Download, OutputSheet } from '../../lib/sheets/output';
import { writeCsv } from '../../lib/sheets/writeCsv';
import { writeWorkbook } from '../../lib/sheets/writeWorkbook';
import { readBookingResults } from './bookingResults';
import {
  ATTENDANCE_COLUMNS,
  BOOKING_COLUMNS,
  TRIP_RESULT_COLUMNS,
  type ExportColumn,
} from './exportColumns';
import {
  readTripsOfRange,
  type TripResult,
  type TripsOfRange,
} from './tripResults';

const TRIPS_PER_READ = 25;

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
        yield (await rowsOf(ctx, trips)).map(cellsOf);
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
  const sheet = TABLES[name](ctx, await readTripsOfRange(ctx, caller, range));
  return {
    name: `${name}-${range.from}-to-${range.to}.${format}`,
    content: format === 'csv' ? writeCsv(sheet) : writeWorkbook(sheet),
  };
}
