// Sums a range's trips by date and by departure.

import {
  PUNCTUAL_WITHIN_MIN,
  type Figures,
  type Report,
  type ReportRange,
} from '@shiftline/shared/contracts/admin/reports';
import {
  addFigures,
  noFigures,
  sumByKey,
} from '@shiftline/shared/rules/figures';
import type { Caller, Context } from '../context';
import type { TripResult } from './reports.sql';
import { minutesLate, readTripsOfRange } from './tripResults';

const TRIPS_PER_READ = 1000;

function figuresOf(trip: TripResult): Figures {
  const { seats, booked, attended, noShows, cancelled } = trip;
  const late = minutesLate(trip.finishAt, trip.arrivedAt);
  return {
    trips: Number(trip.status !== 'cancelled'),
    cancelledTrips: Number(trip.status === 'cancelled'),
    cutShortTrips: Number(trip.cutShort),
    seats,
    booked,
    attended,
    noShows,
    excusedNoShows: trip.excusedNoShows,
    cancelled,
    timedTrips: Number(late !== null),
    punctualTrips: Number(late !== null && late <= PUNCTUAL_WITHIN_MIN),
  };
}

export async function readReport(
  ctx: Context,
  caller: Caller,
  range: ReportRange
): Promise<Report> {
  const { batches, onLocalClock } = await readTripsOfRange(ctx, caller, range);
  const totals = noFigures();
  const days = new Map<string, Report['days'][number]>();
  const departures = new Map<string, Report['departures'][number]>();

  for await (const trips of batches(TRIPS_PER_READ)) {
    for (const trip of trips) {
      const { routeId, routeName, direction } = trip;
      const local = onLocalClock(trip.departAt).toISOString();
      const [date, time] = [local.slice(0, 10), local.slice(11, 16)];
      const figures = figuresOf(trip);
      addFigures(totals, figures);
      sumByKey(days, date, { date }, figures);
      const departure = { routeId, routeName, direction, time };
      sumByKey(departures, routeId + time, departure, figures);
    }
  }
  return {
    totals,
    days: [...days.values()],
    departures: [...departures.values()].sort(
      (a, b) =>
        a.routeName.localeCompare(b.routeName, 'en', { numeric: true }) ||
        a.time.localeCompare(b.time)
    ),
  };
}
