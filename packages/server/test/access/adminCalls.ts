// The routes that only admins may call, each with a call that works.

import { csv, SHIFT_HEADER } from '../sheets/files';
import { shift } from '../sheets/importing';
import type { World } from './world';

export const on = ({ id }: { id: string }, body?: object) => ({
  params: { id },
  body,
});

const plain = () => ({});
const RANGE = { from: '2027-01-01', to: '2027-01-31' };
const DEPARTURE = { departAt: '2027-01-13T05:30:00Z', shiftDate: '2027-01-13' };

const filtered = (query: object) => [{}, { query }];
const reported = (w: World) => [
  { query: { ...RANGE, routeId: w.toWork.id } },
  { query: RANGE },
];
const exported = (w: World) => [
  { query: { ...RANGE, format: 'csv', routeId: w.toWork.id } },
  { query: RANGE },
];
const LATE = {
  name: 'Late',
  codes: ['L'],
  startTime: '14:00',
  endTime: '22:00',
};
const closures = w => [
  { body: w.holiday },
  { body: { ...w.holiday, routeIds: [w.toWork.id], shiftIds: [w.shift.id] } },
];
const covers = w =>
  [
    ['driver', w.driver, w.otherDriver],
    ['vehicle', w.vehicle, w.spareVehicle],
  ].map(([kind, covered, replacement]) => ({
    body: {
      kind,
      coveredId: covered.id,
      replacementId: replacement.id,
      fromDate: '2027-01-13',
      untilDate: null,
      exceptIds: [w.emptyTrip.id],
    },
  }));
const rosterWeek = (w: World) => ({
  query: { from: '2027-01-11', routeId: w.toWork.id, managerId: w.manager.id },
});
const forGroup = (w: World, body?: object) => ({
  body: { ...body, requestIds: [w.waitingRequest.id] },
});
const placement = (w: World) => ({
  routeId: w.toWork.id,
  managerId: w.otherManager.id,
  homeStopId: w.toWork.stops[1].id,
});
const stopsOf = ({ toWork }: World) =>
  toWork.stops.map(({ id, name, lat, lng, offsetMin }) => ({
    id,
    name,
    lat,
    lng,
    offsetMin,
  }));

function routeEdit(w: World) {
  const [first, second, removed, ...rest] = stopsOf(w);
  return on(w.toWork, {
    pairedRouteId: w.toHome.id,
    stops: [{ ...first, replaces: [removed.id] }, second, ...rest],
  });
}

const stopClosure = (w: World) => ({
  body: {
    stopId: w.stop.id,
    replacementStopId: w.toWork.stops[1].id,
    fromDate: '2027-01-13',
    untilDate: '2027-01-14',
  },
});

const announcements = (w: World, words = {}) =>
  [
    { to: 'trip', tripId: w.trip.id },
    { to: 'route', routeId: w.toWork.id },
    { to: 'everyone' },
  ].map(listeners => ({ body: { ...listeners, ...words } }));

export const ADMIN_CALLS: Record<string, (world: World) => object | object[]> =
  {
    'GET /admin/maps-key': plain,
    'GET /admin/texts': plain,
    'GET /admin/today': plain,
    'GET /admin/settings': plain,
    'GET /admin/missed-stops': plain,
    'GET /admin/problems': w => filtered({ tripId: w.running.id }),
    'GET /admin/problems/:id': w => on(w.problem),
    'POST /admin/problems/:id/answer': w =>
      on(w.problem, { answer: 'Thank you', close: true }),
    'POST /admin/trips/:id/excuse': w =>
      on(w.pastTrip, { bookingIds: [w.noShow.id] }),
    'GET /admin/checklist': plain,
    'PATCH /admin/settings': () => ({ body: { bookingCutoffMin: 20 } }),
    'GET /admin/activity': w => filtered({ subjectId: w.timetable.id }),
    'POST /admin/announcements': w =>
      announcements(w, { message: 'Roadworks' }),
    'POST /admin/announcements/reach': w => announcements(w),

    'GET /admin/routes': plain,
    'POST /admin/routes': w => ({
      body: {
        name: 'South line',
        direction: 'to_work',
        pairedRouteId: w.loneRoute.id,
        stops: stopsOf(w).map(({ id, ...stop }) => stop),
      },
    }),
    'GET /admin/routes/:id': w => on(w.toWork),
    'PATCH /admin/routes/:id': routeEdit,
    'POST /admin/routes/:id/preview': routeEdit,
    'POST /admin/routes/:id/return': w => on(w.loneRoute),
    'DELETE /admin/routes/:id': w => on(w.loneRoute),
    'POST /admin/routes/:id/restore': w => on(w.oldRoute),
    'GET /admin/route-pairs': plain,
    'GET /admin/routes/:id/measured-times': w => on(w.toWork),
    'GET /admin/stop-closures': plain,
    'POST /admin/stop-closures': stopClosure,
    'POST /admin/stop-closures/preview': stopClosure,
    'PATCH /admin/stop-closures/:id': w =>
      on(w.stopClosure, { untilDate: '2027-03-02' }),
    'POST /admin/stop-closures/:id/preview': w =>
      on(w.stopClosure, { untilDate: '2027-03-02' }),
    'DELETE /admin/stop-closures/:id': w => on(w.stopClosure),

    'GET /admin/vehicles': plain,
    'POST /admin/vehicles': () => ({ body: { plate: 'KT 7', capacity: 16 } }),
    'GET /admin/vehicles/:id': w => on(w.vehicle),
    'PATCH /admin/vehicles/:id': w => on(w.vehicle, { capacity: 30 }),
    'DELETE /admin/vehicles/:id': w => on(w.spareVehicle),
    'POST /admin/vehicles/:id/restore': w => on(w.oldVehicle),

    'GET /admin/drivers': plain,
    'GET /admin/users': w =>
      filtered({ routeId: w.toWork.id, managerId: w.manager.id }),
    'GET /admin/exports/people': w =>
      filtered({ routeId: w.toWork.id, managerId: w.manager.id }),
    'POST /admin/users': w => ({
      body: {
        fullName: 'Ada Novak',
        email: 'ada@example.test',
        role: 'rider',
        ...placement(w),
      },
    }),
    'PATCH /admin/users': w => ({
      body: {
        userIds: [w.rider.id],
        routeId: w.toHome.id,
        managerId: w.otherManager.id,
      },
    }),
    'GET /admin/users/:id': w => on(w.rider),
    'PATCH /admin/users/:id': w => on(w.rider, placement(w)),
    'GET /admin/users/:id/commitments': w => on(w.rider),
    'GET /admin/users/:id/record': w => on(w.rider),
    'POST /admin/users/:id/bookings': w =>
      on(w.rider, {
        dates: ['2027-01-14'],
        journeys: [
          { routeId: w.toWork.id, departTime: '05:00', stopId: w.stop.id },
        ],
      }),
    'GET /admin/users/:id/absences': w => on(w.rider),
    'POST /admin/users/:id/absences': w => on(w.rider, w.daysAway),
    'DELETE /admin/absences/:id': w => on(w.absence),
    'POST /admin/users/:id/invitation': w => on(w.driver),
    'POST /admin/users/:id/temporary-password': w => on(w.rider),
    'POST /admin/sign-in-slips': w => ({ body: { userIds: [w.rider.id] } }),
    'POST /admin/sign-in-slips/preview': w => ({
      body: { userIds: [w.rider.id] },
    }),

    'GET /admin/trips': w => filtered(w.crew),
    'POST /admin/trips': w => ({ body: { ...w.crew, ...DEPARTURE } }),
    'POST /admin/trips/cancel': w => [
      { body: { tripIds: [w.trip.id, w.laterTrip.id] } },
      {
        body: {
          tripIds: [w.trip.id],
          displaced: [{ bookingId: w.booking.id, toTripId: w.laterTrip.id }],
        },
      },
    ],
    'POST /admin/trips/reassign': w => ({
      body: { tripIds: [w.trip.id], driverId: w.driver.id },
    }),
    'POST /admin/trips/cancel/preview': w => ({
      body: { tripIds: [w.laterTrip.id] },
    }),
    'POST /admin/trips/reach': w => ({ body: { tripIds: [w.trip.id] } }),
    'GET /admin/trip-overlaps': w => ({
      query: {
        ...w.crew,
        departAt: '2027-01-13T04:10:00Z',
        exceptTripId: w.laterTrip.id,
      },
    }),
    'GET /admin/trips/:id': w => [on(w.running), on(w.pastTrip)],
    'PATCH /admin/trips/:id': w =>
      on(w.trip, {
        ...DEPARTURE,
        vehicleId: w.spareVehicle.id,
        driverId: w.otherDriver.id,
        displaced: [{ bookingId: w.booking.id, toTripId: w.laterTrip.id }],
      }),
    'POST /admin/trips/:id/cancel': w => on(w.trip),
    'GET /admin/trips/:id/alternatives': w => on(w.trip),

    'POST /admin/bookings': w => ({
      body: { ...w.freeSeat, riderId: w.rider.id },
    }),
    'POST /admin/bookings/move': w => ({
      body: { bookingIds: [w.booking.id], tripId: w.laterTrip.id },
    }),
    'POST /admin/bookings/release': w => ({
      body: { bookingIds: [w.booking.id] },
    }),

    'GET /admin/timetables': w => filtered({ routeId: w.toWork.id }),
    'POST /admin/timetables': w => ({
      body: { ...w.schedule, departTime: '13:00' },
    }),
    'POST /admin/timetables/batch': w => ({
      body: { items: [{ ...w.schedule, departTime: '13:00' }] },
    }),
    'GET /admin/timetables/lines': plain,
    'POST /admin/timetables/preview': w => ({
      body: { id: w.timetable.id, fields: w.schedule },
    }),
    'PUT /admin/timetables/:id': w =>
      on(w.timetable, { ...w.schedule, departTime: '05:15' }),
    'DELETE /admin/timetables/:id': w => on(w.timetable),
    'GET /admin/closures': plain,
    'POST /admin/closures': closures,
    'POST /admin/closures/preview': closures,
    'DELETE /admin/closures/:id': w => on(w.closure),
    'POST /admin/covers': covers,
    'POST /admin/covers/options': covers,
    'POST /admin/covers/preview': covers,

    'GET /admin/shifts': plain,
    'POST /admin/shifts': () => ({ body: LATE }),
    'PUT /admin/shifts/:id': w => on(w.shift, LATE),
    'DELETE /admin/shifts/:id': w => on(w.shift),
    'GET /admin/roster': rosterWeek,
    'GET /admin/roster/summary': rosterWeek,
    'PUT /admin/roster/day': w =>
      [
        { kind: 'shift', shiftId: w.shift.id },
        { kind: 'hours', startTime: '06:00', endTime: '14:00' },
      ].map(duty => ({
        body: { userId: w.rider.id, date: '2027-01-14', duty },
      })),

    'GET /admin/requests': plain,
    'GET /admin/requests/counts': plain,
    'GET /admin/requests/:id/trips': w => on(w.waitingRequest),
    'POST /admin/requests/:id/attach': w =>
      on(w.waitingRequest, { tripId: w.emptyTrip.id }),
    'POST /admin/requests/trips': w => forGroup(w),
    'POST /admin/requests/seat': w => forGroup(w, { tripId: w.emptyTrip.id }),
    'POST /admin/requests/add-trip': w =>
      forGroup(w, { ...w.crew, departAt: '2027-01-14T07:30:00Z' }),
    'POST /admin/requests/taxi': w => forGroup(w, { note: 'At the gate' }),

    'GET /admin/waitlist': w =>
      filtered({
        tripId: w.wait.tripId,
        routeId: w.toWork.id,
        riderId: w.rider.id,
      }),

    'GET /admin/imports': plain,
    'POST /admin/imports': w => ({
      file: csv([SHIFT_HEADER, shift(w.rider, '2027-01-14')]),
    }),
    'GET /admin/imports/template': () => filtered({ kind: 'people' }),
    'GET /admin/imports/:id': w => on(w.sheet),
    'DELETE /admin/imports/:id': w => on(w.sheet),
    'GET /admin/imports/:id/rows': w => on(w.sheet),
    'GET /admin/imports/:id/people': w => on(w.sheet),
    'GET /admin/imports/:id/rejected': w => on(w.sheet),
    'POST /admin/imports/:id/check': w => on(w.sheet, {}),
    'GET /admin/imports/:id/shifts': w => on(w.sheet),
    'POST /admin/imports/:id/shifts': w =>
      on(w.sheet, {
        riderIds: [w.manager.id],
        times: { to_work: ['05:00'], to_home: ['14:15'] },
      }),
    'POST /admin/imports/:id/confirm': w => on(w.sheet),

    'GET /admin/reports': reported,
    'GET /admin/reports/trips': reported,
    'GET /admin/reports/stops': reported,
    'GET /admin/reports/no-shows': reported,
    'GET /admin/exports/bookings': exported,
    'GET /admin/exports/attendance': exported,
    'GET /admin/exports/trips': exported,
    'GET /admin/exports/operators': exported,
  };
