// The fake server's running trips: start and end, passengers, codes, positions.

import { randomUUID } from 'node:crypto';
import {
  boardingApi,
  QR_EXPIRES_AFTER_S,
  type Passenger,
} from '@shiftline/shared/contracts/boarding';
import { refusals } from '@shiftline/shared/words/en/refusals';
import { trackingApi, type Fix } from '@shiftline/shared/contracts/tracking';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { addMinutes } from '@shiftline/shared/rules/time';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import { refuse, type FakeServer } from './fakeServer';
import type { FakeSite } from './fakeSite';

export function serveRuns(server: FakeServer, site: FakeSite) {
  const passengers: (Passenger & { tripId: string })[] = [];
  /** A test says how far the bus is: it has reached a stop for each arrival. */
  const bus = {
    fix: null as Fix | null,
    arrivals: [] as string[],
    standing: false,
    lateMin: 0,
    relief: undefined as string | undefined,
  };
  const now = () => new Date(server.now()).toISOString();
  const stopsOf = (trip: Trip) =>
    (trip.direction === 'to_home' ? site.toHome : site.toWork).stops;
  const tripOf = ({ id }) =>
    site.trips.find(trip => trip.id === id) ??
    refuse(404, 'not_found', 'Not found');
  const runningTrip = params =>
    tripOf(params).status === 'started'
      ? tripOf(params)
      : refuse(409, 'trip_over', 'This trip is over');

  function progressOf(trip: Trip) {
    const position = trip.status === 'started' ? bus.fix : null;
    const left = position ? bus.arrivals.length - Number(bus.standing) : 0;
    return {
      tripId: trip.id,
      status: trip.status,
      problem: trip.problem,
      position,
      lastSeenAt: position?.recordedAt ?? null,
      relief: bus.relief,
      travelledShare: left / stopsOf(trip).length,
      stops: stopsOf(trip).map((stop, index) => {
        const due = timeAtStop(trip.departAt, stop);
        const passed = index < left;
        return {
          stopId: stop.id,
          scheduledAt: due.toISOString(),
          estimatedAt:
            position && !passed
              ? addMinutes(due, bus.lateMin).toISOString()
              : null,
          arrivedAt: (position && bus.arrivals[index]) ?? null,
          passed,
        };
      }),
    };
  }

  function moveBus(
    trip: Trip,
    { reached = 1, standing = false, lateMin = 0 } = {}
  ) {
    const { lat, lng } = stopsOf(trip)[reached - 1];
    while (bus.arrivals.length < reached) bus.arrivals.push(now());
    Object.assign(bus, {
      standing,
      lateMin,
      fix: { lat, lng, heading: 20, recordedAt: now() },
    });
    return server.emit('trip:position', progressOf(trip));
  }

  function addPassenger(
    trip: Trip,
    fullName: string,
    more: Partial<Passenger> = {}
  ) {
    trip.seatsTaken++;
    passengers.push({
      tripId: trip.id,
      bookingId: randomUUID(),
      riderId: randomUUID(),
      fullName,
      namesakeHint: null,
      stopId: stopsOf(trip)[0].id,
      dropOffStopId: null,
      status: 'booked',
      checkedInAt: null,
      checkInMethod: null,
      ...more,
    });
    return passengers.at(-1)!;
  }

  const codeOf = (trip: Trip, ageS = 0) => ({
    tripId: trip.id,
    qrVersion: 1,
    issuedAt: Math.floor(server.now() / 1000) - ageS,
    sig: 'signed',
  });
  const scanned = () =>
    ({
      status: 'attended',
      checkedInAt: now(),
      checkInMethod: 'scan',
    }) as const;

  server.on(boardingApi.start, ({ params }) => {
    if (
      site.trips.some(
        ({ id, status }) => status === 'started' && id !== params.id
      )
    )
      refuse(409, 'other_trip_running', 'End your other trip first');
    return Object.assign(tripOf(params), {
      status: 'started',
      startedAt: tripOf(params).startedAt ?? now(),
      sharing: 'this_phone',
    });
  });
  server.on(boardingApi.end, ({ params, body }) =>
    Object.assign(tripOf(params), { status: 'completed', endedAt: body.at })
  );
  server.on(boardingApi.passengers, ({ params }) => ({
    items: passengers.filter(({ tripId }) => tripId === params.id),
  }));
  server.on(boardingApi.walkOns, () => ({ items: [] }));
  server.on(boardingApi.setAttendance, ({ params, body }) => {
    runningTrip(params);
    return Object.assign(
      passengers.find(({ bookingId }) => bookingId === params.bookingId)!,
      body.onBoard
        ? { status: 'attended', checkedInAt: body.at, checkInMethod: 'driver' }
        : { status: 'booked', checkedInAt: null, checkInMethod: null }
    );
  });
  server.on(boardingApi.qr, ({ params }) => codeOf(runningTrip(params)));
  server.on(boardingApi.checkIn, ({ body: { tripId, issuedAt } }) => {
    const refuseScan = code =>
      refuse(409, code, refusals[code].scan ?? refusals[code]);
    const booking = site.bookings.find(seat => seat.tripId === tripId);
    if (tripOf({ id: tripId }).status !== 'started')
      refuseScan('trip_not_started');
    if (server.now() / 1000 - issuedAt >= QR_EXPIRES_AFTER_S)
      refuseScan('code_expired');
    if (booking?.status === 'attended') refuseScan('already_checked_in');
    return Object.assign(booking ?? refuseScan('not_booked'), scanned());
  });
  server.on(trackingApi.progress, ({ params }) => progressOf(tripOf(params)));
  server.on(trackingApi.report, ({ params, body }) => {
    const trip = runningTrip(params);
    if (trip.sharing !== 'this_phone')
      return { ...progressOf(trip), ignored: true };
    bus.fix = [body].flat().at(-1)!;
    return progressOf(trip);
  });

  return { bus, moveBus, addPassenger, codeOf, scanned };
}
