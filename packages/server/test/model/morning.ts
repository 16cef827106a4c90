// A crowded morning, both as a model and on the server, and their comparison.

import { expect } from 'vitest';
import { importingSite } from '../sheets/importing';
import { berlin } from '../support/site';
import { seatsTaken } from './model';

export const RIDERS = 5;
export const BUS_SIZES = [1, 2, 3];
/** At 04:45, with short cut-offs, today's trips can be both booked and started. */
export const DEPARTURES = [
  { at: '2027-01-12 05:00', way: 'toWork', driver: 0 },
  { at: '2027-01-12 05:05', way: 'toWork', driver: 1 },
  { at: '2027-01-12 05:10', way: 'toWork', driver: 0 },
  { at: '2027-01-12 05:05', way: 'toHome', driver: 1 },
  { at: '2027-01-13 05:10', way: 'toWork', driver: 1 },
];

export async function createMorning(server) {
  server.clock.set(berlin('2027-01-12 04:45'));
  const site = await importingSite(server);
  await server.db.update('organisations', site.org.id, {
    bookingCutoffMin: 5,
    cancelCutoffMin: 5,
  });
  const drivers = [site.driver, await site.addUser('driver')];
  const buses = await Promise.all(BUS_SIZES.map(size => site.addVehicle(size)));
  const riders = await Promise.all(
    Array.from({ length: RIDERS }, () =>
      site.addUser('rider', { managerId: site.manager.id })
    )
  );
  const trips = await Promise.all(
    DEPARTURES.map(async ({ at, way, driver }) => {
      const record = await site.addTrip(berlin(at), {
        route: site[way],
        driverId: drivers[driver].id,
        // Small enough to fill, so that lines form.
        capacity: 1 + driver,
      });
      // The stops that a sheet's row means by Market Square.
      const [pickup, dropOff] =
        way === 'toWork'
          ? [record.stops[2]]
          : [record.stops[0], record.stops[2]];
      return {
        ...record,
        driver,
        slot: `${record.direction} ${record.shiftDate}`,
        time: at.slice(11),
        mayStart: at.startsWith('2027-01-12'),
        choice: {
          tripId: record.id,
          stopId: pickup.id,
          dropOffStopId: dropOff?.id,
        },
      };
    })
  );
  return {
    model: {
      trips,
      seats: [],
      waits: [],
      deactivated: new Set<number>(),
      busesArchived: 0,
    },
    real: { ...site, server, riders, drivers, buses, requestsMade: 0 },
  };
}

const SEAT_STATES = {
  scheduled: ['booked', 'cancelled'],
  started: ['booked', 'attended', 'cancelled'],
  completed: ['attended', 'no_show', 'cancelled'],
  cancelled: ['cancelled'],
};

/** What has to hold of the stored rows, whatever the model says. */
function expectRulesHold(trips, bookings, waits) {
  for (const trip of trips) {
    const seats = bookings.filter(({ tripId }) => tripId === trip.id);
    const taken = seats.filter(({ status }) => status !== 'cancelled');
    expect(taken.length).toBeLessThanOrEqual(trip.capacity);
    const line = waits.filter(({ tripId }) => tripId === trip.id);
    expect(line).toHaveLength(trip.waiting);
    if (line.length > 0) expect(taken).toHaveLength(trip.capacity);
    for (const { status, checkedInAt } of seats) {
      expect(SEAT_STATES[trip.status]).toContain(status);
      expect(checkedInAt !== null).toBe(status === 'attended');
    }
  }
  const journeys = bookings
    .filter(({ status }) => status === 'booked' || status === 'attended')
    .map(
      ({ riderId, direction, shiftDate }) => riderId + direction + shiftDate
    );
  expect(journeys).toEqual([...new Set(journeys)]);
}

export async function expectAgreement(model, { server, org, riders }) {
  const [trips, bookings, waits] = await Promise.all(
    [
      `SELECT t.id, status, "seatsTaken", waiting, v.capacity
       FROM trips t JOIN vehicles v ON v.id = "vehicleId" WHERE t."orgId" = $1`,
      'SELECT * FROM bookings WHERE "orgId" = $1',
      `SELECT * FROM waits WHERE "orgId" = $1 AND status = 'waiting' ORDER BY seq`,
    ].map(text => server.db.query(text, [org.id]))
  );
  expectRulesHold(trips, bookings, waits);
  expect(waits.map(({ riderId, tripId }) => [riderId, tripId])).toEqual(
    model.waits.map(({ rider, trip }) => [riders[rider].id, trip.id])
  );

  const lines = (rows, fieldsOf) =>
    rows.map(row => fieldsOf(row).join(' ')).sort();
  expect(lines(trips, t => [t.id, t.status, t.seatsTaken, t.capacity])).toEqual(
    lines(model.trips, t => [t.id, t.status, seatsTaken(model, t), t.capacity])
  );

  const isNew = ({ id }) => !model.seats.some(seat => seat.id === id);
  for (const seat of model.seats)
    seat.id ??= bookings.find(
      row => isNew(row) && row.riderId === riders[seat.rider].id
    )?.id;
  expect(
    lines(bookings, b => [b.id, b.riderId, b.tripId, b.status, b.source])
  ).toEqual(
    lines(model.seats, s => [
      s.id,
      riders[s.rider].id,
      s.trip.id,
      s.status,
      s.source,
    ])
  );
}
