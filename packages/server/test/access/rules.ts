// Who may call each route, and a call that works. Written apart from the
// contracts, so that a mistake in either one shows.

import { routeTable } from '../../src/routes';
import { START } from '../support/testServer';
import { ADMIN_CALLS, on } from './adminCalls';
import type { World } from './world';

interface Rule {
  roles: string[] | 'public';
  /** Together they use every field of the contract that holds an id. */
  calls?: (world: World) => object | object[];
  /** Who gets through, where the role alone isn't enough. */
  only?: (keyof World['people'])[];
}

const ALL = ['rider', 'manager', 'driver', 'admin'];
const PASSENGERS = ['rider', 'manager'];
const CREW = ['driver', 'admin'] as const;
const REPORTERS = [...PASSENGERS, 'driver'];
const DECIDERS = ['manager', 'admin'] as const;

const open = (roles: Rule['roles'], calls?: Rule['calls']): Rule => ({
  roles,
  calls,
});
const owned = (
  owners: readonly (keyof World['people'])[],
  calls: Rule['calls'],
  roles: readonly string[] = owners
): Rule => ({ roles: [...roles], only: [...owners], calls });

const credentials = ({ email }, { password }: World) => ({
  body: { email, password },
});
const teamJourney = ({ rider, journey }: World) => ({
  riderIds: [rider.id],
  date: journey.date,
  direction: 'to_home',
  desiredTime: '18:00',
});
const FIX = {
  lat: 52,
  lng: 10,
  heading: 20,
  speed: 8,
  recordedAt: START.toISOString(),
};

export const RULES: Record<string, Rule> = {
  'GET /health': open('public'),
  'POST /auth/code': open('public', () => ({
    body: { email: 'unknown@example.test' },
  })),
  'POST /auth/login': open('public', w => credentials(w.rider, w)),
  'POST /auth/refresh': open('public', ({ refreshToken }) => ({
    body: { refreshToken },
  })),
  'POST /auth/logout': open('public', ({ refreshToken }) => ({
    body: { refreshToken },
  })),
  'POST /auth/portal/login': open('public', w => credentials(w.admin, w)),
  'POST /auth/portal/resume': open('public'),
  // Only the cookie opens it, and none of these callers has one.
  'POST /auth/portal/refresh': { roles: 'public', only: [] },
  'POST /auth/portal/logout': open('public'),

  'POST /reads': open(ALL, () => ({ body: { paths: ['/me', '/bookings'] } })),
  'GET /me': open(ALL),
  'PATCH /me': open(ALL, () => ({ body: { language: 'en' } })),
  'PUT /me/password': open(ALL, w => ({
    body: { password: 'a-new-password', currentPassword: w.password },
  })),
  'PUT /me/push-token': open(ALL, () => ({ body: { token: 'this-phone' } })),
  'GET /me/routes': open(PASSENGERS),
  'PUT /me/home': open(PASSENGERS, w => ({
    body: { homeLat: 52.5, homeLng: 10.5, homeStopId: w.stop.id },
  })),
  'DELETE /me/home': open(PASSENGERS),
  'GET /me/absences': open(PASSENGERS),
  'POST /me/absences': open(PASSENGERS, w => ({ body: w.daysAway })),
  'DELETE /me/absences/:id': owned(['rider'], w => on(w.absence), PASSENGERS),
  'GET /me/roster': open(PASSENGERS),
  'PATCH /me/roster': open(PASSENGERS, () => ({
    body: { booksRosteredShifts: false },
  })),
  'GET /shifts': open(ALL),

  'GET /notifications': open(ALL, w => [
    {},
    { query: { before: w.notice.id } },
  ]),
  'GET /notifications/unread': open(ALL),
  'POST /notifications/ack': open(ALL, w => ({ body: { ids: [w.notice.id] } })),
  'POST /notifications/read': open(ALL, w => [
    { body: { ids: [w.notice.id] } },
    { body: {} },
  ]),

  'GET /routes/:id': open(ALL, w => on(w.toWork)),
  'GET /trips': open(ALL, () => ({
    query: { from: '2027-01-12', to: '2027-01-19' },
  })),
  'GET /trips/:id': owned(
    ['rider', 'otherRider', 'manager', 'otherManager', ...CREW],
    w => on(w.trip),
    ALL
  ),

  'GET /bookings': open(PASSENGERS),
  'GET /bookings/usual-week': open(PASSENGERS),
  'GET /me/week': open(PASSENGERS),
  'GET /history': open(PASSENGERS, () => ({ query: { month: '2027-01' } })),
  'POST /bookings': open(PASSENGERS, w => ({ body: w.freeSeat })),
  'POST /bookings/batch': open(PASSENGERS, w => ({
    body: { items: [w.freeSeat] },
  })),
  'PATCH /bookings/:id': owned(
    ['rider'],
    w => on(w.booking, { ...w.freeSeat, tripId: w.laterTrip.id }),
    PASSENGERS
  ),
  'DELETE /bookings/:id': owned(['rider'], w => on(w.booking), PASSENGERS),

  'GET /waitlist': open(PASSENGERS),
  'POST /waitlist': open(PASSENGERS, w => ({
    body: { ...w.freeSeat, tripId: w.wait.tripId },
  })),
  'DELETE /waitlist/:id': owned(['rider'], w => on(w.wait), PASSENGERS),

  'POST /trips/:id/start': owned(CREW, w => on(w.running)),
  'POST /trips/:id/end': owned(CREW, w => on(w.running, {})),
  'GET /trips/:id/passengers': owned(CREW, w => on(w.running)),
  'PUT /trips/:id/passengers/:bookingId': owned(CREW, w => ({
    params: { id: w.running.id, bookingId: w.ride.id },
    body: { onBoard: true },
  })),
  'POST /trips/:id/passengers': owned(['driver'], w =>
    on(w.running, { riderId: w.otherRider.id })
  ),
  'GET /trips/:id/walk-ons': owned(['driver'], w => on(w.running)),
  'DELETE /trips/:id/walk-ons/:riderId': owned(['driver'], w => ({
    params: { id: w.running.id, riderId: w.otherRider.id },
  })),
  'GET /trips/:id/riders': owned(['driver'], w => ({
    params: { id: w.running.id },
    query: { name: 'Nadia' },
  })),
  'GET /trips/:id/qr': owned(['driver'], w => on(w.running)),
  'POST /checkins': owned(['rider'], w => ({ body: w.code }), PASSENGERS),
  'POST /trips/:id/positions': owned(['driver'], w => [
    on(w.running, FIX),
    on(w.running, [FIX]),
  ]),
  'GET /trips/:id/position': owned(['rider', ...CREW], w => on(w.running), ALL),

  'POST /trips/:id/problems': owned(
    ['rider'],
    w => on(w.running, { kind: 'other', note: 'Cold on board' }),
    REPORTERS
  ),
  'POST /trips/:id/problems/withdraw': owned(
    ['rider', 'driver'],
    w => on(w.running, { kind: 'safety' }),
    REPORTERS
  ),
  'GET /trips/:id/problems': open(PASSENGERS, w => on(w.running)),

  'GET /extra-requests': open(PASSENGERS),
  'GET /extra-requests/preview': open(PASSENGERS, w => ({ query: w.journey })),
  'POST /extra-requests': open(PASSENGERS, w => ({
    body: { ...w.journey, reason: 'Overtime' },
  })),
  'POST /extra-requests/:id/withdraw': owned(
    ['rider'],
    w => on(w.request),
    PASSENGERS
  ),
  'GET /extra-requests/to-review': open(['manager']),
  'GET /extra-requests/team': open(['manager']),
  'POST /extra-requests/team/preview': owned(DECIDERS, w => ({
    body: teamJourney(w),
  })),
  'POST /extra-requests/team': owned(DECIDERS, w => ({
    body: { ...teamJourney(w), reason: 'Overtime' },
  })),
  'GET /extra-requests/:id': owned(['rider', ...DECIDERS], w => on(w.request)),
  'POST /extra-requests/:id/approve': owned(DECIDERS, w => on(w.request, {})),
  'POST /extra-requests/:id/decline': owned(DECIDERS, w => on(w.request, {})),

  ...Object.fromEntries(
    Object.entries(ADMIN_CALLS).map(([name, calls]) => [
      name,
      open(['admin'], calls),
    ])
  ),
};

/** Ids that only narrow a choice, or play no part. Any other has to exist. */
const MAY_BE_UNKNOWN = {
  'GET /notifications': /^query/,
  'POST /notifications/ack': /^body/,
  'POST /notifications/read': /^body/,
  'POST /bookings/batch': /^body/,
  'GET /admin/activity': /^query/,
  'GET /admin/problems': /^query/,
  'GET /admin/users': /^query/,
  'GET /admin/exports/people': /^query/,
  'GET /admin/trips': /^query/,
  'GET /admin/waitlist': /^query/,
  'GET /admin/timetables': /^query/,
  'GET /admin/roster': /^query/,
  'GET /admin/roster/summary': /^query/,
  'GET /admin/trip-overlaps': /vehicleId|driverId|exceptTripId/,
  'POST /admin/covers': /exceptIds/,
  'POST /admin/covers/options': /exceptIds/,
  'POST /admin/covers/preview': /exceptIds/,
  'POST /admin/routes': /^body.stops/,
  'POST /admin/routes/:id/preview': /pairedRouteId/,
};

/** The server's own route table, each route with its rule. */
export const ROUTES = routeTable.map(({ endpoint }) => {
  const name = `${endpoint.method.toUpperCase()} ${endpoint.path}`;
  const { calls = () => ({}), ...rule } = RULES[name] ?? { roles: [] };
  return {
    ...rule,
    name,
    endpoint,
    mayBeUnknown: path => MAY_BE_UNKNOWN[name]?.test(path.join('.')),
    callsIn: (world: World): object[] => [calls(world)].flat(),
  };
});
