// Keeps an extra trip about to leave, with the demo's rider and driver on it.

import type { Route } from '@shiftline/shared/contracts/routes';
import {
  addDays,
  addMinutes,
  localDate,
  MINUTE_MS,
} from '@shiftline/shared/rules/time';
import { isOverdue } from '@shiftline/shared/rules/trips';
import { ArrayContainedBy, In, IsNull, LessThanOrEqual } from 'typeorm';
import { BookingEntity } from '../../packages/server/src/db/entities/Booking';
import { TripEntity } from '../../packages/server/src/db/entities/Trip';
import { found } from '../../packages/server/src/lib/refusal';
import { endTrip } from '../../packages/server/src/services/boarding/endTrip';
import {
  BY_ADMIN,
  placeBookings,
} from '../../packages/server/src/services/bookings/placeBookings';
import { retimeTrips } from '../../packages/server/src/services/bookings/retimeTrips';
import {
  inTransaction,
  type Context,
  type Tx,
} from '../../packages/server/src/services/context';
import { readOwnRoutes } from '../../packages/server/src/services/network/readRoutes';
import { insertTrips } from '../../packages/server/src/services/trips/addTrips';
import { TOWN_TIMEZONE } from '../town/grid';
import { DEMO_ORG_ID as orgId, LOGINS, SPARE_BUS_ID } from './logins';
import { readRiders, seatRequestFor } from './riders';

const { rider, driver, reliefDriver } = LOGINS;
const ROUND_TO_MS = 5 * MINUTE_MS;
const WAITS_MIN = 2;
const RIDE_LOCK = 5_100_511;

/** A seat of the rider $1 that the demo seeded, and so may remove. */
const SEEDED_SEAT = `b."riderId" = $1 AND b.source = 'import' AND t."timetableId" IS NOT NULL`;

const nextDeparture = ({ clock }: Context) =>
  new Date(
    Math.ceil((clock.now().getTime() + MINUTE_MS) / ROUND_TO_MS) * ROUND_TO_MS
  );

/** A shift date allows one seat each way, so a third ride takes an earlier date. */
async function freeSlot(tx: Tx, routes: Route[], today: string) {
  const taken = await tx.db.query<
    Pick<TripEntity, 'shiftDate' | 'direction'>[]
  >(
    `SELECT b."shiftDate", b.direction
     FROM bookings b JOIN trips t ON t.id = b."tripId"
     WHERE b."riderId" = $1 AND b.status IN ('booked', 'attended')
       AND NOT (${SEEDED_SEAT})`,
    [rider.id]
  );
  for (let shiftDate = today; ; shiftDate = addDays(shiftDate, -1)) {
    const route = routes.find(
      ({ direction }) =>
        !taken.some(
          seat => seat.shiftDate === shiftDate && seat.direction === direction
        )
    );
    if (route) return { route, shiftDate };
  }
}

async function addRide(tx: Tx) {
  const routes = await readOwnRoutes(tx, rider);
  if (routes.length === 0) throw new Error(`${rider.fullName} has no route`);
  const departAt = nextDeparture(tx);
  const { route, shiftDate } = await freeSlot(
    tx,
    routes,
    localDate(departAt, TOWN_TIMEZONE)
  );
  await tx.db.query(
    `DELETE FROM bookings b USING trips t
     WHERE t.id = b."tripId" AND ${SEEDED_SEAT}
       AND b."shiftDate" = $2 AND b.direction = $3`,
    [rider.id, shiftDate, route.direction]
  );
  const draft = {
    routeId: route.id,
    vehicleId: SPARE_BUS_ID,
    driverId: driver.id,
    departAt,
    shiftDate,
  };
  const [added] = await insertTrips(tx, { orgId }, [draft], {
    notifyDriver: false,
  });
  const trip = { ...draft, ...found(added, 'route') };
  const seatRequests = (await readRiders(tx))
    .filter(({ id, shift }) => id === rider.id || !shift)
    .flatMap(passenger => seatRequestFor(passenger, trip, routes));
  await placeBookings(tx, { orgId }, seatRequests, {
    ...BY_ADMIN,
    notifyRider: false,
  });
}

/** Another bus at about the same time would take the ride's place on Home. */
const cancelClashingSeats = (tx: Tx) =>
  tx.db.query(
    `UPDATE bookings b SET status = 'cancelled', "cancelCause" = 'rider',
       "cancelledAt" = $2, "checkedInAt" = NULL, "checkInMethod" = NULL,
       "checkedInById" = NULL
     FROM trips t WHERE t.id = b."tripId" AND ${SEEDED_SEAT}
       AND b.status <> 'cancelled' AND t.status IN ('scheduled', 'started')
       AND t."departAt" < $2::timestamptz + interval '45 min'`,
    [rider.id, tx.clock.now()]
  );

/** Puts off a ride that nobody has started. False if there is none. */
export async function postponeRide(tx: Tx): Promise<boolean> {
  await tx.db.query('SELECT pg_advisory_xact_lock($1)', [RIDE_LOCK]);
  const ride = await tx.db.findOne(TripEntity, {
    where: {
      driverId: driver.id,
      vehicleId: SPARE_BUS_ID,
      timetableId: IsNull(),
      status: 'scheduled',
      pinned: ArrayContainedBy([]),
      departAt: LessThanOrEqual(nextDeparture(tx)),
    },
    lock: { mode: 'pessimistic_write' },
  });
  if (!ride) return false;
  if (addMinutes(ride.departAt, WAITS_MIN) > tx.clock.now()) return true;

  if (isOverdue(ride.finishAt, tx.clock.now())) {
    await tx.db.delete(BookingEntity, { tripId: ride.id });
    await tx.db.delete(TripEntity, ride.id);
    await addRide(tx);
  } else {
    await tx.db.update(TripEntity, ride.id, { departAt: nextDeparture(tx) });
    await retimeTrips(tx, { orgId }, [ride.id]);
  }
  await cancelClashingSeats(tx);
  return true;
}

/** Adds a ride unless one is waiting or under way. */
export async function offerRide(ctx: Context): Promise<void> {
  const running = await ctx.db.findOneBy(TripEntity, {
    driverId: In([driver.id, reliefDriver.id]),
    status: 'started',
  });
  if (running && running.finishAt > ctx.clock.now()) return;
  if (running)
    await endTrip(ctx, { ...driver, id: running.driverId }, running.id);
  await inTransaction(ctx, async tx => {
    if (await postponeRide(tx)) return;
    await addRide(tx);
    await cancelClashingSeats(tx);
  });
}
