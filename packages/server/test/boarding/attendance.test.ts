// Attendance set by hand, by a driver or an admin.

import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { expect, test } from 'vitest';
import { BookingEntity } from '../../src/db/entities/Booking';
import { at, runningTrip } from '../support/runningTrip';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { clock, db } = server;
const ON = { onBoard: true };
const OFF = { onBoard: false };
const refusal = code => ({ status: 409, body: { code } });

test('a driver ticks a rider by hand, and can undo it', async () => {
  const { tick, driver, booking } = await runningTrip(server);
  const ticked = await tick(driver, ON);
  expect(await db.findOneBy(BookingEntity, { id: booking.id })).toMatchObject({
    status: 'attended',
    checkInMethod: 'driver',
    checkedInById: driver.id,
    checkedInAt: at('05:00'),
  });
  clock.advance(5000);
  expect((await tick(driver, ON)).body).toEqual(ticked.body);

  const undone = { status: 'booked', checkedInAt: null, checkInMethod: null };
  expect((await tick(driver, OFF)).body).toMatchObject(undone);
  expect((await tick(driver, OFF)).body).toMatchObject(undone);
});

test('a driver neither overwrites nor undoes a scan', async () => {
  const { tick, driver, scan, showCode } = await runningTrip(server);
  await scan(await showCode());

  expect((await tick(driver, ON)).body.checkInMethod).toBe('scan');
  expect(await tick(driver, OFF)).toMatchObject(refusal('scanned'));
});

test('a scan after a mistaken tick counts, so the driver’s undo makes no no-show', async () => {
  const { tick, driver, scan, showCode, end, passengers } =
    await runningTrip(server);
  await tick(driver, ON);
  expect(await scan(await showCode())).toMatchObject(
    refusal('already_checked_in')
  );
  expect(await tick(driver, OFF)).toMatchObject(refusal('scanned'));
  await end();
  expect(await passengers()).toMatchObject([
    { status: 'attended', checkInMethod: 'scan' },
  ]);
});

test('a rider can’t scan over an admin’s “not on board”', async () => {
  const { tick, admin, scan, showCode, passengers } = await runningTrip(server);
  await scan(await showCode());
  await tick(admin, OFF);
  expect((await scan(await showCode())).body).toMatchObject({
    message: 'Not booked on this bus',
    details: { cause: 'admin_decided' },
  });
  expect(await passengers()).toMatchObject([
    { status: 'booked', checkInMethod: 'admin' },
  ]);
});

test.each([
  [false, 'no_show'],
  [true, 'cancelled'],
])(
  'ticks count after an admin has ended the trip (cut short: %s)',
  async (cutShort, absent) => {
    const { tick, driver, admin, params } = await runningTrip(server);
    await server.ok(admin, boardingApi.end, { params, body: { cutShort } });
    clock.set(at('06:00'));

    expect((await tick(driver, { ...ON, at: at('05:28') })).body).toMatchObject(
      {
        status: 'attended',
        checkedInAt: at('05:28').toISOString(),
      }
    );
    expect((await tick(driver, { ...OFF, at: at('05:29') })).body.status).toBe(
      absent
    );
  }
);

test('only riders who share a name show part of their address', async () => {
  const { addUser, addBooking, trip, passengers } = await runningTrip(server);
  for (const mailbox of ['jweber', 'jweber2']) {
    const email = `${mailbox}@example.test`;
    await addBooking(
      trip,
      await addUser('rider', { fullName: 'Jonas Weber', email })
    );
  }
  const hints = (await passengers()).map(({ namesakeHint }) => namesakeHint);
  expect(hints.sort()).toEqual(['jweber', 'jweber2', null]);
});

test('a tick made in the trip’s six hours mends a no-show; any other is too late', async () => {
  const { tick, driver, end } = await runningTrip(server);
  clock.set(at('05:55'));
  await end();
  clock.set(at('12:00'));

  for (const when of [undefined, at('04:30'), at('11:01')])
    expect(await tick(driver, { ...ON, at: when })).toMatchObject(
      refusal('trip_over')
    );
  expect((await tick(driver, { ...ON, at: at('05:28') })).body).toMatchObject({
    status: 'attended',
    checkedInAt: at('05:28').toISOString(),
  });
  expect((await tick(driver, { ...OFF, at: at('05:29') })).body.status).toBe(
    'no_show'
  );
});

test('a no-show who took the next bus isn’t mended into a double booking', async () => {
  const ride = await runningTrip(server);
  await ride.end();
  await ride.addBooking(await ride.addTrip(at('06:10')));

  expect(await ride.tick(ride.admin, ON)).toMatchObject(
    refusal('double_booked')
  );
});

test.each([true, false])(
  'an admin’s word (on board: %s) is final',
  async onBoard => {
    const { tick, driver, admin, end, passengers } = await runningTrip(server);
    clock.set(at('05:55'));
    await end();
    await tick(admin, { onBoard });

    const queued = { onBoard: !onBoard, at: at('05:28') };
    expect(await tick(driver, queued)).toMatchObject(refusal('admin_decided'));
    expect(await passengers()).toMatchObject([
      { status: onBoard ? 'attended' : 'no_show', checkInMethod: 'admin' },
    ]);
  }
);

test('only a seat that is held on this trip can be ticked', async () => {
  const ride = await runningTrip(server);
  const later = await ride.addBooking(
    await ride.addTrip(at('13:10')),
    ride.manager
  );
  await db.update(BookingEntity, ride.booking.id, { status: 'cancelled' });

  expect((await ride.tick(ride.driver, ON, later.id)).status).toBe(404);
  expect(await ride.tick(ride.driver, ON)).toMatchObject(refusal('not_booked'));
});
