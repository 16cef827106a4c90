// An organisation with one of every kind of record, and the secrets it keeps.

import { stopClosuresApi } from '@shiftline/shared/contracts/admin/stopClosures';
import { randomInt, randomUUID } from 'node:crypto';
import { absencesApi } from '@shiftline/shared/contracts/absences';
import {
  closuresApi,
  timetablesApi,
} from '@shiftline/shared/contracts/admin/timetables';
import { authApi } from '@shiftline/shared/contracts/auth';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import { problemsApi } from '@shiftline/shared/contracts/problems';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { adminShiftsApi } from '@shiftline/shared/contracts/shifts';
import { waitlistApi } from '@shiftline/shared/contracts/waitlist';
import { hashPassword } from '../../src/services/people/auth/passwords';
import { importingSite, shift } from '../sheets/importing';
import { berlin } from '../support/site';
import { START } from '../support/testServer';

/** Digits that occur nowhere else, so that a search can find a leak. */
const oddFraction = () => `0${randomInt(1e7, 1e8)}1`;

const password = randomUUID();

async function addPeople({ db }, site) {
  const { rider, driver, manager, admin, addUser } = site;
  const otherManager = await addUser('manager');
  const people = {
    rider,
    driver,
    manager,
    admin,
    otherRider: await addUser('rider', { managerId: otherManager.id }),
    otherDriver: await addUser('driver'),
    otherManager,
  };
  const passwordHash = await hashPassword(password);
  for (const person of Object.values(people)) {
    const secrets = {
      passwordHash,
      pushToken: randomUUID(),
      homeLat: Number(`52.${oddFraction()}`),
      homeLng: Number(`10.${oddFraction()}`),
    };
    await db.update('users', person.id, secrets);
    Object.assign(person, secrets);
  }
  return people;
}

export type World = Awaited<ReturnType<typeof createWorld>>;

export async function createWorld(server) {
  const { db, ok } = server;
  const site = await importingSite(server);
  const { admin, driver, manager, rider, toWork } = site;

  const people = await addPeople(server, site);
  const stop = toWork.stops[2];

  const pastTrip = await site.addTrip(berlin('2027-01-11 05:00'), {
    status: 'completed',
  });
  const noShow = await site.addBooking(pastTrip, rider, { status: 'no_show' });
  const running = await site.addTrip(berlin('2027-01-12 03:10'));
  const ride = await site.addBooking(running);
  await ok(driver, boardingApi.start, { params: running });
  const trip = await site.addTrip(berlin('2027-01-13 05:00'));
  const laterTrip = await site.addTrip(berlin('2027-01-13 13:00'));
  const emptyTrip = await site.addTrip(berlin('2027-01-14 05:00'));
  const fullTrip = await site.addTrip(berlin('2027-01-16 05:00'), {
    capacity: 1,
  });
  await site.addBooking(fullTrip, await site.addUser('rider'));

  const journey = {
    date: '2027-01-14',
    direction: 'to_work',
    desiredTime: '20:00',
    stopId: stop.id,
  };
  const ask = (desiredTime: string) =>
    ok(rider, requestsApi.create, {
      body: { ...journey, desiredTime, reason: 'Stocktaking' },
    });
  const waitingRequest = await ask('09:00');
  await ok(manager, requestsApi.approve, { params: waitingRequest });

  const crew = {
    routeId: toWork.id,
    vehicleId: site.vehicle.id,
    driverId: driver.id,
  };
  const dates = { fromDate: '2027-01-18', untilDate: '2027-01-18' };
  const schedule = { ...crew, ...dates, departTime: '05:00', weekdays: [1] };
  const holiday = { ...dates, name: 'Works holiday' };

  const oldRoute = await site.addRoute('Old line', 'to_work');
  const oldVehicle = await site.addVehicle(20);
  await db.update('routes', oldRoute.id, { archivedAt: START });
  await db.update('vehicles', oldVehicle.id, { archivedAt: START });

  const session = await ok(null, authApi.signIn, {
    body: { email: rider.email, password },
  });

  return {
    ...site,
    ...people,
    people,
    leaver: await site.addUser('admin', { active: false }),
    newcomers: await Promise.all(
      ['rider', 'manager', 'driver', 'admin'].map(role =>
        site.addUser(role, { mustChangePassword: true })
      )
    ),
    password,
    refreshToken: session.refreshToken,
    stop,
    pastTrip,
    noShow,
    running,
    ride,
    problem: await ok(rider, problemsApi.report, {
      params: running,
      body: { kind: 'safety', note: randomUUID() },
    }),
    code: await ok(driver, boardingApi.qr, { params: running }),
    trip,
    booking: await site.addBooking(trip),
    laterTrip,
    emptyTrip,
    freeSeat: {
      tripId: emptyTrip.id,
      stopId: stop.id,
      dropOffStopId: toWork.stops[3].id,
    },
    wait: await ok(rider, waitlistApi.join, {
      body: { tripId: fullTrip.id, stopId: stop.id },
    }),
    journey,
    request: await ask('05:30'),
    waitingRequest,
    notice: (await ok(rider, notificationsApi.list)).items[0],
    crew,
    schedule,
    timetable: await ok(admin, timetablesApi.create, { body: schedule }),
    holiday,
    shift: await ok(admin, adminShiftsApi.create, {
      body: { name: 'Early', startTime: '06:00', endTime: '14:00' },
    }),
    closure: await ok(admin, closuresApi.create, {
      body: { ...holiday, fromDate: '2027-01-20', untilDate: '2027-01-20' },
    }),
    stopClosure: await ok(admin, stopClosuresApi.create, {
      body: {
        stopId: toWork.stops[1].id,
        meetingPoint: 'By the mill',
        fromDate: '2027-03-01',
        untilDate: '2027-03-05',
      },
    }),
    sheet: await site.preview(
      shift(rider, '2027-01-14'),
      shift(manager, '2027-01-13'),
      shift({ email: 'unknown@example.test' }, '2027-01-13')
    ),
    daysAway: { fromDate: '2027-01-13', untilDate: '2027-01-15' },
    absence: await ok(rider, absencesApi.create, {
      body: { fromDate: '2027-03-01', untilDate: '2027-03-05' },
    }),
    loneRoute: await site.addRoute('South line', 'to_home'),
    oldRoute,
    spareVehicle: await site.addVehicle(20),
    oldVehicle,
  };
}
