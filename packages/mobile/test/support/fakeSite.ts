// The fake server's data: one account, a route pair, trips and bookings.

import { randomUUID } from 'node:crypto';
import type { Booking, SeatChoice } from '@shiftline/shared/contracts/bookings';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Account } from '@shiftline/shared/contracts/me';
import type { Route } from '@shiftline/shared/contracts/routes';
import type { Trip } from '@shiftline/shared/contracts/trips';
import type { WeekOutlook } from '@shiftline/shared/contracts/week';
import { encodeLine } from '@shiftline/shared/rules/geo';
import { instantAt } from '@shiftline/shared/rules/time';
import { defaultShiftDate, timeAtStop } from '@shiftline/shared/rules/trips';

const organisation = {
  id: randomUUID(),
  name: 'Northfield Works',
  timezone: 'Europe/Berlin',
  allowWalkOns: true,
  bookingCutoffMin: 30,
  cancelCutoffMin: 15,
  nightShiftEndsBy: '12:00',
  positionRetentionDays: 30,
  language: 'en',
  deskPhone: '+49 (0)30 5550 140',
  emergencyPhone: '030 5550-112',
};

const PLACES = [
  { name: 'Riverside depot', minutes: 0 },
  { name: 'Mill Lane', minutes: 9 },
  { name: 'Market Square', minutes: 18, meetingPoint: 'Outside the pharmacy' },
  { name: 'Canal Bridge', minutes: 27 },
  { name: 'Plant gate 2', minutes: 45, meetingPoint: 'Bay C' },
];

/** `berlin('2027-01-13 05:00')` */
export const berlin = (text: string) =>
  instantAt(text.slice(0, 10), text.slice(11), organisation.timezone);

function buildRoute(direction: Direction): Route {
  const id = randomUUID();
  const toWork = direction === 'to_work';
  const stops = (toWork ? PLACES : PLACES.toReversed()).map((place, index) => ({
    id: randomUUID(),
    routeId: id,
    seq: index + 1,
    name: place.name,
    lat: 52 + place.minutes / 500,
    lng: 10 + place.minutes / 1000,
    offsetMin: toWork ? place.minutes : 45 - place.minutes,
    meetingPoint: place.meetingPoint ?? null,
    atWorkplace: place === PLACES.at(-1),
  }));
  return {
    id,
    orgId: organisation.id,
    name: 'North line',
    direction,
    pairedRouteId: null,
    polyline: encodeLine(stops),
    stops,
  };
}

export type FakeSite = ReturnType<typeof createFakeSite>;

export function createFakeSite(fields: Partial<Account> = {}) {
  const toWork = buildRoute('to_work');
  const toHome = buildRoute('to_home');
  const trips: Trip[] = [];
  const bookings: Booking[] = [];
  const account: Account = {
    id: randomUUID(),
    orgId: organisation.id,
    role: 'rider',
    fullName: 'Mei Tanaka',
    email: 'mei@example.test',
    routeId: toWork.id,
    managerId: randomUUID(),
    managerName: 'Nadia Haddad',
    homeLat: null,
    homeLng: null,
    homeStopId: toWork.stops[2].id,
    active: true,
    hasPassword: true,
    mustChangePassword: false,
    language: null,
    organisation,
    transportAdmin: { fullName: 'Petra Lindqvist', email: 'pl@example.test' },
    ...fields,
  };
  const routeTo = (direction?: Direction) =>
    direction === 'to_home' ? toHome : toWork;

  /** `departure` is Berlin time. The trip goes to work unless told. */
  function addTrip(departure: string, more: Partial<Trip> = {}): Trip {
    const route = routeTo(more.direction);
    const departAt = berlin(departure).toISOString();
    trips.push({
      id: randomUUID(),
      routeId: route.id,
      routeName: route.name,
      direction: route.direction,
      vehicleId: randomUUID(),
      plate: 'KT 4821',
      driverId: account.role === 'driver' ? account.id : randomUUID(),
      departAt,
      finishAt: timeAtStop(departAt, route.stops.at(-1)!).toISOString(),
      shiftDate: defaultShiftDate(departAt, route.direction, organisation),
      status: 'scheduled',
      startedAt: null,
      endedAt: null,
      cutShort: false,
      problem: null,
      capacity: 40,
      seatsTaken: 40 - (more.seatsLeft ?? 40),
      seatsLeft: 40,
      ...more,
    });
    return trips.at(-1)!;
  }

  /** The part of a booking that follows from its trip and stops. */
  function seatFacts({ tripId, stopId, dropOffStopId = null }: SeatChoice) {
    const trip = trips.find(({ id }) => id === tripId)!;
    const { id: _id, status: tripStatus, ...tripFacts } = trip;
    const { stops } = routeTo(trip.direction);
    const pickup = stops.find(({ id }) => id === stopId)!;
    const end = stops.find(({ id }) => id === dropOffStopId) ?? stops.at(-1)!;
    return {
      ...tripFacts,
      tripId,
      tripStatus,
      stopId,
      stopName: pickup.name,
      stopLat: pickup.lat,
      stopLng: pickup.lng,
      meetingPoint: pickup.meetingPoint,
      pickupAt: timeAtStop(trip.departAt, pickup).toISOString(),
      dropOffStopId,
      destinationName: end.name,
      arriveAt: timeAtStop(trip.departAt, end).toISOString(),
    };
  }

  /** From Market Square, or from the plant going home. Counts no seat. */
  function addBooking(trip: Trip, more: Partial<Booking> = {}): Booking {
    const usual =
      trip.direction === 'to_work' ? toWork.stops[2] : toHome.stops[0];
    bookings.push({
      id: randomUUID(),
      riderId: account.id,
      status: 'booked',
      source: 'self',
      createdAt: new Date().toISOString(),
      checkedInAt: null,
      checkInMethod: null,
      cancelCause: null,
      excused: false,
      busLeftAt: null,
      ...seatFacts({ tripId: trip.id, stopId: usual.id, ...more }),
      ...more,
    });
    return bookings.at(-1)!;
  }

  return {
    account,
    toWork,
    toHome,
    trips,
    bookings,
    closures: [] as WeekOutlook['closures'],
    addTrip,
    addBooking,
    seatFacts,
  };
}
