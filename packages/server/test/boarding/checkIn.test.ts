// Checking in by QR code.

import { randomUUID } from 'node:crypto';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BookingEntity } from '../../src/db/entities/Booking';
import { TripEntity } from '../../src/db/entities/Trip';
import { isCodeGood, signCode } from '../../src/services/boarding/qrCodes';
import { endTrip } from '../../src/services/boarding/endTrip';
import { at, runningTrip } from '../support/runningTrip';
import { createSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { clock, db } = server;
const refusal = message => ({ status: 409, body: { message } });

test('a scan checks the rider in and ticks the driver’s list', async () => {
  const ride = await runningTrip(server);
  const [other] = await ride.addPassengers(1);
  const driver = await server.listen(ride.driver);
  const bystander = await server.listen(other);
  const ticks = ({ events }) =>
    events.filter(({ name }) => name === 'trip:attendance');
  const code = await ride.showCode();
  expect(Object.keys(code)).toEqual(['tripId', 'qrVersion', 'issuedAt', 'sig']);

  clock.set(at('05:00:20'));
  expect(await ride.scan(code)).toMatchObject({
    status: 200,
    body: {
      status: 'attended',
      checkInMethod: 'scan',
      checkedInAt: at('05:00:20').toISOString(),
      routeName: 'North line',
    },
  });

  const passenger = (await ride.passengers()).find(
    ({ riderId }) => riderId === ride.rider.id
  );
  await expect
    .poll(() => ticks(driver))
    .toEqual([
      { name: 'trip:attendance', data: { tripId: ride.trip.id, passenger } },
    ]);
  expect(ticks(bystander)).toEqual([]);
  expect(await ride.scan(code)).toMatchObject(refusal('Already checked in'));
});

test('one code reported 30 times in a second checks in once', async () => {
  const ride = await runningTrip(server);
  const code = await ride.showCode();
  const replies = await Promise.all(
    Array.from({ length: 30 }, () => ride.scan(code))
  );

  const messages = replies.map(({ body }) => body.message ?? 'ok').sort();
  expect(messages).toEqual([...Array(29).fill('Already checked in'), 'ok']);
  expect(await ride.passengers()).toMatchObject([{ status: 'attended' }]);
});

test('a Wi-Fi QR and a 3-minute-old code are refused, then the current one works', async () => {
  const ride = await runningTrip(server);
  const old = await ride.showCode();
  clock.set(at('05:03'));

  expect((await ride.scan({ text: 'WIFI:S:Canteen;;' })).status).toBe(400);
  expect(await ride.scan(old)).toMatchObject(refusal('Code expired, rescan'));
  expect((await ride.scan(await ride.showCode())).status).toBe(200);
});

test('a code outlives its rotation until it is 120 seconds old', async () => {
  const ride = await runningTrip(server);
  const [other] = await ride.addPassengers(1);
  const first = await ride.showCode();
  clock.set(at('05:01'));
  expect((await ride.showCode()).sig).not.toBe(first.sig);

  clock.set(at('05:01:59'));
  expect((await ride.scan(first)).status).toBe(200);
  clock.set(at('05:02'));
  expect(await ride.scan(first, other)).toMatchObject(
    refusal('Code expired, rescan')
  );
});

test('a change of driver withdraws the old driver’s code', async () => {
  const ride = await runningTrip(server);
  const code = await ride.showCode();
  await db.increment(TripEntity, { id: ride.trip.id }, 'qrVersion', 1);

  for (const qrVersion of [1, 2])
    expect(await ride.scan({ ...code, qrVersion })).toMatchObject(
      refusal('Code expired, rescan')
    );
});

test('the first check to fail gives the message', async () => {
  const ride = await runningTrip(server);
  const good = await ride.showCode();
  const forged = { ...good, sig: 'forged' };
  const scheduled = await ride.addTrip(at('13:10'));
  const outsider = (await createSite(server)).rider;
  const [leaver] = await ride.addPassengers(1);
  await db.update(BookingEntity, leaver.booking.id, { status: 'cancelled' });
  await ride.scan(good);

  for (const [code, who, message] of [
    [{ ...forged, tripId: randomUUID() }, ride.rider, 'Not booked on this bus'],
    [{ ...forged, tripId: scheduled.id }, outsider, 'Not booked on this bus'],
    [good, outsider, 'Not booked on this bus'],
    [{ ...forged, tripId: scheduled.id }, ride.rider, 'Trip not started'],
    [forged, ride.manager, 'Code expired, rescan'],
    [forged, ride.rider, 'Code expired, rescan'],
    [good, ride.manager, 'Not booked on this bus'],
    [good, leaver, 'Not booked on this bus'],
  ])
    expect(await ride.scan(code, who)).toMatchObject(refusal(message));

  await ride.end();
  expect(await ride.scan(good)).toMatchObject(refusal('Trip not started'));
  expect((await ride.scan(good)).body.details).toEqual({ cause: 'trip_over' });
});

test('a scan that read a running trip, but writes after End, is refused', async () => {
  const ride = await runningTrip(server);
  const code = await ride.showCode();

  let scan;
  await db.transaction(async uncommitted => {
    await endTrip(
      { ...server.ctx, db: uncommitted },
      ride.driver,
      ride.trip.id
    );
    scan = ride.scan(code);
    await expect.poll(server.countWaiting).toBe(1);
  });

  expect(await scan).toMatchObject(refusal('Trip not started'));
  expect(await ride.passengers()).toMatchObject([{ status: 'no_show' }]);
});

test('each of many scans racing End is told what was recorded', async () => {
  const ride = await runningTrip(server);
  const riders = await ride.addPassengers(20);
  const code = await ride.showCode();
  const [, ...replies] = await Promise.all([
    ride.end(),
    ...riders.map(rider => ride.scan(code, rider)),
  ]);

  const recorded = new Map(
    (await ride.passengers()).map(({ riderId, status }) => [riderId, status])
  );
  expect(riders.map(({ id }) => recorded.get(id))).toEqual(
    replies.map(({ status }) => (status === 200 ? 'attended' : 'no_show'))
  );
});

test('14 book, 2 cancel and 7 scan: 7 attended, 5 no-shows, 2 cancelled', async () => {
  const ride = await runningTrip(server);
  const riders = [...(await ride.addPassengers(13)), ride.rider];
  for (const { booking } of riders.slice(0, 2))
    await db.update(BookingEntity, booking.id, { status: 'cancelled' });
  const code = await ride.showCode();
  await Promise.all(riders.slice(2, 9).map(rider => ride.scan(code, rider)));
  expect(await ride.end()).toMatchObject({ seatsTaken: 12 });

  const histories = await Promise.all(
    riders.map(rider => server.ok(rider, bookingsApi.history))
  );
  expect(histories.map(({ items }) => items[0].status)).toEqual([
    ...Array(2).fill('cancelled'),
    ...Array(7).fill('attended'),
    ...Array(5).fill('no_show'),
  ]);
  const list = await ride.passengers();
  expect(list).toHaveLength(12);
  expect(list.filter(({ status }) => status === 'attended')).toHaveLength(7);
});

test('a code with any part changed is no good', () => {
  const now = at('05:00');
  const keys = fc.record({
    id: fc.uuid(),
    qrVersion: fc.nat(),
    qrSecret: fc.uuid(),
  });
  fc.assert(
    fc.property(
      keys,
      fc.string({ unit: 'binary' }),
      fc.integer({ min: 1, max: 20 }),
      (key, sig, step) => {
        const code = signCode(key, now);
        expect(isCodeGood(key, code, now)).toBe(true);
        for (const change of [
          { sig },
          { sig: `${code.sig}=` },
          { issuedAt: code.issuedAt + step },
          { qrVersion: code.qrVersion + step },
        ])
          expect(isCodeGood(key, { ...code, ...change }, now)).toBe(false);
        for (const change of [{ id: 'another' }, { qrSecret: 'another' }])
          expect(isCodeGood({ ...key, ...change }, code, now)).toBe(false);
      }
    ),
    { seed: 1 }
  );
});
