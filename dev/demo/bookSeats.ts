// Books the seats that the demo's riders would have taken by now.

import {
  addDays,
  instantAt,
  localDate,
  localTime,
  millis,
  weekdayOf,
} from '@shiftline/shared/rules/time';
import { BOOKING_WINDOW_DAYS } from '@shiftline/shared/rules/trips';
import { IsNull, LessThanOrEqual, MoreThanOrEqual, Not } from 'typeorm';
import { BookingEntity } from '../../packages/server/src/db/entities/Booking';
import { TripEntity } from '../../packages/server/src/db/entities/Trip';
import {
  BY_IMPORT,
  BY_RIDER,
  placeBookings,
} from '../../packages/server/src/services/bookings/placeBookings';
import {
  inTransaction,
  type Context,
} from '../../packages/server/src/services/context';
import { readRoutes } from '../../packages/server/src/services/network/readRoutes';
import { TOWN_TIMEZONE } from '../town/grid';
import { asOf } from './asOf';
import { DEPARTURES } from './lines';
import { DEMO_ORG_ID as orgId, LOGINS } from './logins';
import { readRiders, seatRequestFor, type Rider } from './riders';
import { shiftOn } from './workers';

type Slot = Pick<TripEntity, 'shiftDate' | 'direction'>;

/** The demo's rider holds one workday ahead, which leaves a week to book. */
function bookedUntil({ id, workdays, booksDaysAhead }: Rider, today: string) {
  const days =
    id === LOGINS.rider.id
      ? [1, 2, 3].find(ahead =>
          workdays.includes(weekdayOf(addDays(today, ahead)))
        )
      : booksDaysAhead;
  return addDays(today, days ?? BOOKING_WINDOW_DAYS);
}

function departureOf(rider: Rider, { shiftDate, direction }: Slot) {
  const shift = shiftOn(rider, shiftDate);
  return shift && DEPARTURES[shift][direction];
}

const seatKey = (riderId: string, { shiftDate, direction }: Slot) =>
  [riderId, shiftDate, direction].join();

export async function bookSeats(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const today = localDate(now, TOWN_TIMEZONE);
  const riders = await readRiders(ctx);
  const routes = await readRoutes(ctx, { orgId });
  const trips = await ctx.db.findBy(TripEntity, {
    orgId,
    status: 'scheduled',
    timetableId: Not(IsNull()),
    shiftDate: LessThanOrEqual(addDays(today, BOOKING_WINDOW_DAYS)),
  });
  const dates = [...new Set(trips.map(trip => trip.shiftDate))].sort();
  const seats = await ctx.db.find(BookingEntity, {
    select: { riderId: true, shiftDate: true, direction: true },
    where: { orgId, shiftDate: MoreThanOrEqual(dates[0] ?? today) },
  });
  const settled = new Set(seats.map(seat => seatKey(seat.riderId, seat)));

  function seatRequestsOn(trip: TripEntity, source: 'self' | 'import') {
    const leaves = localTime(trip.departAt, TOWN_TIMEZONE);
    return riders
      .filter(
        rider =>
          departureOf(rider, trip) === leaves &&
          source === (rider.booksDaysAhead ? 'self' : 'import') &&
          trip.shiftDate <= bookedUntil(rider, today) &&
          !settled.has(seatKey(rider.id, trip))
      )
      .flatMap(rider =>
        seatRequestFor(rider, trip, routes).map(request => ({
          ...request,
          rosterDate:
            source === 'import' && rider.isRostered
              ? trip.shiftDate
              : undefined,
        }))
      );
  }

  for (const date of dates) {
    const usually = instantAt(addDays(date, -3), '17:40', TOWN_TIMEZONE);
    const then = asOf(ctx, Math.min(millis(usually), millis(now)));
    for (const source of ['import', 'self'] as const) {
      const seatRequests = trips
        .filter(trip => trip.shiftDate === date)
        .flatMap(trip => seatRequestsOn(trip, source));
      const policy =
        source === 'self' ? BY_RIDER : { ...BY_IMPORT, notifyRider: false };
      await inTransaction(then, tx =>
        placeBookings(tx, { orgId }, seatRequests, policy)
      );
    }
  }
}
