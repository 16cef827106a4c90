// An organisation of its own for each test: a route pair, a bus and people.

import { randomUUID } from 'node:crypto';
import { addMinutes, instantAt } from '@shiftline/shared/rules/time';
import { defaultShiftDate } from '@shiftline/shared/rules/trips';
import { BookingEntity } from '../../src/db/entities/Booking';
import { OrganisationEntity } from '../../src/db/entities/Organisation';
import { RouteEntity } from '../../src/db/entities/Route';
import { StopEntity } from '../../src/db/entities/Stop';
import { TripEntity } from '../../src/db/entities/Trip';
import { UserEntity } from '../../src/db/entities/User';
import { VehicleEntity } from '../../src/db/entities/Vehicle';
import type { Context } from '../../src/services/context';

const STOPS = [
  { name: 'Riverside depot', lat: 52.0, lng: 10.0, offsetMin: 0 },
  { name: 'Mill Lane', lat: 52.02, lng: 10.01, offsetMin: 9 },
  {
    name: 'Market Square',
    lat: 52.04,
    lng: 10.03,
    offsetMin: 18,
    meetingPoint: 'Outside the pharmacy, north side',
  },
  { name: 'Canal Bridge', lat: 52.06, lng: 10.04, offsetMin: 27 },
  { name: 'Plant gate 2', lat: 52.1, lng: 10.07, offsetMin: 45 },
];
const STOPS_HOME = STOPS.toReversed().map(stop => ({
  ...stop,
  offsetMin: 45 - stop.offsetMin,
}));

/** `berlin('2027-01-13 05:00')` */
export const berlin = (dateAndTime: string) =>
  instantAt(dateAndTime.slice(0, 10), dateAndTime.slice(11), 'Europe/Berlin');

const unique = () => randomUUID().slice(0, 8);

export type Site = Awaited<ReturnType<typeof createSite>>;

export async function createSite(
  { db }: Pick<Context, 'db'>,
  settings: Partial<OrganisationEntity> = {}
) {
  const save = <Row>(entity: new () => Row, fields: object) =>
    db.save(Object.assign(new entity() as object, fields)) as Promise<Row>;

  const org = await save(OrganisationEntity, {
    name: 'Northfield Works',
    timezone: 'Europe/Berlin',
    ...settings,
  });
  const orgId = org.id;

  async function addRoute(
    name: string,
    direction: RouteEntity['direction'],
    places: Partial<StopEntity>[] = direction === 'to_work' ? STOPS : STOPS_HOME
  ) {
    const route = await save(RouteEntity, { orgId, name, direction });
    const workplace = direction === 'to_work' ? places.length - 1 : 0;
    const stops = await Promise.all(
      places.map((place, index) =>
        save(StopEntity, {
          orgId,
          routeId: route.id,
          seq: index + 1,
          atWorkplace: index === workplace,
          ...place,
        })
      )
    );
    return { ...route, stops };
  }

  const toWork = await addRoute('North line', 'to_work');
  const toHome = await addRoute('North line', 'to_home');
  await db.update(RouteEntity, toWork.id, { pairedRouteId: toHome.id });
  await db.update(RouteEntity, toHome.id, { pairedRouteId: toWork.id });

  const addUser = (
    role: UserEntity['role'],
    fields: Partial<UserEntity> = {}
  ) =>
    save(UserEntity, {
      orgId,
      role,
      fullName: `${role} ${unique()}`,
      email: `${role}.${unique()}@example.test`,
      routeId: role === 'rider' || role === 'manager' ? toWork.id : null,
      ...fields,
    });
  const addVehicle = (capacity: number, plate = `KT ${unique()}`) =>
    save(VehicleEntity, { orgId, plate, capacity });

  const admin = await addUser('admin', { fullName: 'Petra Lindqvist' });
  const driver = await addUser('driver', { fullName: 'Tomas Berger' });
  const manager = await addUser('manager', { fullName: 'Nadia Haddad' });
  const rider = await addUser('rider', {
    fullName: 'Mei Tanaka',
    managerId: manager.id,
    homeStopId: toWork.stops[2]?.id,
  });
  const vehicle = await addVehicle(40, 'KT 4821');

  /** A `capacity` gives the trip a vehicle of its own. */
  async function addTrip(
    departAt: Date,
    {
      route = toWork,
      ...fields
    }: Partial<TripEntity> & { route?: typeof toWork } = {}
  ) {
    const bus = fields.capacity ? await addVehicle(fields.capacity) : vehicle;
    const trip = await save(TripEntity, {
      orgId,
      routeId: route.id,
      direction: route.direction,
      vehicleId: bus.id,
      routeName: route.name,
      plate: bus.plate,
      capacity: bus.capacity,
      driverId: driver.id,
      departAt,
      finishAt: addMinutes(departAt, route.stops.at(-1)!.offsetMin),
      shiftDate: defaultShiftDate(departAt, route.direction, org),
      qrSecret: randomUUID(),
      ...fields,
    });
    return { ...trip, stops: route.stops };
  }

  /** Writes a booking straight to the table, whatever the time. */
  function addBooking(
    trip: Awaited<ReturnType<typeof addTrip>>,
    passenger: { id: string } = rider,
    {
      stop = trip.stops[trip.direction === 'to_work' ? 2 : 0]!,
      ...fields
    }: Partial<BookingEntity> & { stop?: StopEntity } = {}
  ) {
    const destination =
      trip.stops.find(({ id }) => id === fields.dropOffStopId) ??
      trip.stops.at(-1)!;
    return save(BookingEntity, {
      orgId,
      tripId: trip.id,
      shiftDate: trip.shiftDate,
      direction: trip.direction,
      riderId: passenger.id,
      source: 'self',
      createdAt: addMinutes(trip.departAt, -24 * 60),
      stopId: stop.id,
      stopName: stop.name,
      meetingPoint: stop.meetingPoint,
      pickupAt: addMinutes(trip.departAt, stop.offsetMin),
      destinationName: destination.name,
      arriveAt: addMinutes(trip.departAt, destination.offsetMin),
      ...fields,
    });
  }

  return {
    org,
    toWork,
    toHome,
    vehicle,
    admin,
    driver,
    manager,
    rider,
    addRoute,
    addUser,
    addVehicle,
    addTrip,
    addBooking,
  };
}
