// Each kind of step: how often it is drawn, and how the model and the server
// take it. `take` returns the model's verdict and the server's reply.

import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { vehiclesApi } from '@shiftline/shared/contracts/admin/vehicles';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { waitlistApi } from '@shiftline/shared/contracts/waitlist';
import fc from 'fast-check';
import { signCode } from '../../src/services/boarding/qrCodes';
import { endOverdueWaits } from '../../src/services/waitlist/fillSeats';
import { shift } from '../sheets/importing';
import { berlin } from '../support/site';
import * as rules from './model';
import { BUS_SIZES, DEPARTURES, RIDERS } from './morning';

const oneOf = (count: number) => fc.noBias(fc.nat(count - 1));
const rider = oneOf(RIDERS);
const trip = oneOf(DEPARTURES.length);
/** Counted back from the newest. */
const seat = oneOf(6);

const driving =
  (endpoint, rule) =>
  (model, { server, drivers }, { trip }) => [
    rule(model, trip),
    server.call(drivers[trip.driver], endpoint, { params: trip }),
  ];

const settingActive =
  (active: boolean) =>
  (model, { server, admin, riders }, { rider }) => [
    rules.setActive(model, rider, active),
    server.call(admin, usersApi.update, {
      params: riders[rider],
      body: { active },
    }),
  ];

async function askAndApprove(real, rider: number, { shiftDate, choice }) {
  const { server, riders, manager } = real;
  const asked = await server.call(riders[rider], requestsApi.create, {
    body: {
      date: shiftDate,
      direction: 'to_work',
      // A minute later each time, or it would repeat an earlier request.
      desiredTime: `05:${30 + real.requestsMade++}`,
      stopId: choice.stopId,
      reason: 'Overtime',
    },
  });
  return asked.status === 201
    ? server.call(manager, requestsApi.approve, { params: asked.body })
    : asked;
}

export const STEPS = {
  book: {
    weight: 5,
    picks: { rider, trip },
    take: (model, { server, riders }, { rider, trip }) => [
      rules.book(model, rider, trip),
      server.call(riders[rider], bookingsApi.create, { body: trip.choice }),
    ],
  },
  'join a line': {
    weight: 7,
    picks: { rider, trip },
    take: (model, { server, riders }, { rider, trip }) => [
      rules.joinLine(model, rider, trip),
      server.call(riders[rider], waitlistApi.join, { body: trip.choice }),
    ],
  },
  switch: {
    weight: 5,
    picks: { seat, trip },
    take: (model, { server, riders }, { seat, trip }) => [
      rules.switchTo(model, seat, trip),
      server.call(riders[seat.rider], bookingsApi.change, {
        params: seat,
        body: trip.choice,
      }),
    ],
  },
  cancel: {
    weight: 2,
    picks: { seat },
    take: (model, { server, riders }, { seat }) => [
      !model.deactivated.has(seat.rider) && rules.cancel(seat),
      server.call(riders[seat.rider], bookingsApi.cancel, { params: seat }),
    ],
  },
  import: {
    weight: 3,
    picks: {
      listed: fc.uniqueArray(rider, { minLength: 1, maxLength: 3 }),
      trip,
    },
    take: (model, { server, admin, riders, preview }, { listed, trip }) => [
      rules.importRows(model, listed, trip),
      preview(
        ...listed.map(rider =>
          shift(riders[rider], trip.shiftDate, trip.time, {
            direction: trip.direction,
          })
        )
      ).then(params => server.call(admin, importsApi.confirm, { params })),
    ],
  },
  approve: {
    weight: 3,
    picks: { rider, trip: fc.constantFrom(0, 0, DEPARTURES.length - 1) },
    take: (model, real, { rider, trip }) => [
      rules.approve(model, rider, trip.slot),
      askAndApprove(real, rider, trip),
    ],
  },
  'swap vehicle': {
    weight: 3,
    picks: { trip, bus: oneOf(BUS_SIZES.length) },
    take: (model, { server, admin, buses }, { trip, bus }) => [
      rules.swapVehicle(model, trip, buses[bus]),
      server.call(admin, adminTripsApi.update, {
        params: trip,
        body: { vehicleId: buses[bus].id },
      }),
    ],
  },
  start: {
    weight: 3,
    picks: { trip },
    take: driving(boardingApi.start, rules.start),
  },
  scan: {
    weight: 6,
    // Without a trip, the rider scans on their own bus.
    picks: { seat, trip: fc.option(trip, { freq: 2 }) },
    take: (model, { server, riders }, { seat, trip = seat.trip }) => [
      rules.scan(model, seat.rider, trip),
      server.call(riders[seat.rider], boardingApi.checkIn, {
        body: signCode(trip, server.clock.now()),
      }),
    ],
  },
  end: {
    weight: 2,
    picks: { trip },
    take: driving(boardingApi.end, rules.end),
  },
  'cancel trip': {
    weight: 1,
    picks: { trip },
    take: (model, { server, admin }, { trip }) => [
      rules.callOff(model, trip),
      server.call(admin, adminTripsApi.cancel, { params: trip }),
    ],
  },
  'wait until 07:00': {
    weight: 1,
    picks: {},
    take(model, { server }) {
      // Only beside a running trip, which is when the hour matters most.
      if (
        model.trips.some(({ status }) => status === 'started') &&
        rules.letMorningPass(model)
      )
        server.clock.set(berlin('2027-01-12 07:00'));
      const swept = endOverdueWaits(server.ctx);
      return [true, swept.then(() => ({ status: 200, body: {} }))];
    },
  },
  'archive and restore a bus': {
    weight: 2,
    picks: { trip },
    take(model, { server, admin }, { trip }) {
      const bus = { params: { id: trip.vehicleId } };
      return [
        rules.archiveBus(model, trip.vehicleId),
        server
          .call(admin, vehiclesApi.remove, bus)
          .finally(() => server.ok(admin, vehiclesApi.restore, bus)),
      ];
    },
  },
  deactivate: { weight: 1, picks: { rider }, take: settingActive(false) },
  reactivate: {
    weight: 2,
    picks: { rider },
    take(model, real, picked) {
      const [rider = picked.rider] = model.deactivated;
      return settingActive(true)(model, real, { rider });
    },
  },
};
