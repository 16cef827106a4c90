// Streams a range's bookings, attendance or trips, a few trips at a time, or
// its operators' counts.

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
  OPERATOR_COLUMNS,
  TRIP_RESULT_COLUMNS,
  type ExportColumn,
} from './exportColumns';
import { readReport } from './readReport';
import { selectBookingResults, type TripResult } from './results.sql';
import { readTripsOfRange } from './tripResults';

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

type Table = (
  ctx: Context,
  caller: Caller,
  dates: ReportRange
) => Promise<OutputSheet>;

const table =
  <Row>(
    name: string,
    columns: ExportColumn<Row>[],
    rowsOf: (ctx: Context, trips: TripResult[]) => Row[] | Promise<Row[]>
  ): Table =>
  async (ctx, caller, dates) => {
    const bulk = asBulk(ctx);
    const range = await readTripsOfRange(bulk, caller, dates);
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
          await rowsOf(bulk, trips),
          ROWS_PER_TURN
        ))
          yield rows.map(cellsOf);
    }
    return { name, columns, batches: batches() };
  };

const TABLES: Record<ExportName, Table> = {
  bookings: table('Bookings', BOOKING_COLUMNS, (ctx, trips) =>
    readBookingResults(ctx, trips, bookingStatusSchema.options)
  ),
  attendance: table('Attendance', ATTENDANCE_COLUMNS, (ctx, trips) =>
    readBookingResults(ctx, trips, ['attended', 'no_show'])
  ),
  trips: table('Trips', TRIP_RESULT_COLUMNS, (_ctx, trips) =>
    trips.map(trip => ({ trip }))
  ),
  async operators(ctx, caller, dates) {
    const { operators } = await readReport(ctx, caller, dates);
    const rows = operators.map(line =>
      OPERATOR_COLUMNS.map(({ value }) => value(line))
    );
    const batches = batchesInTurns(rows, ROWS_PER_TURN);
    return { name: 'Operators', columns: OPERATOR_COLUMNS, batches };
  },
};

export async function exportRange(
  ctx: Context,
  caller: Caller,
  name: ExportName,
  { format, ...range }: ReportRange & { format: FileFormat }
): Promise<Download> {
  const sheet = await TABLES[name](ctx, caller, range);
  return {
    name: `${name}-${range.from}-to-${range.to}.${format}`,
    content: format === 'csv' ? writeCsv(sheet) : writeWorkbook(sheet),
  };
}
