import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { waitlistApi } from '@shiftline/shared/contracts/waitlist';
import { expect, test } from 'vitest';
import { BookingEntity } from '../../src/db/entities/Booking';
import { inTransaction } from '../../src/services/context';
import { placeBooking } from '../../src/services/bookings/placeBookings';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { importingSite, shift } from './importing';

const server = await startTestServer();
const THURSDAY = '2027-01-14';

const riders = (site, length: number) =>
  Promise.all(Array.from({ length }, () => site.addUser('rider')));

test('the same 10 rows twice, with Confirm double-clicked, book 10 seats and tell each rider once', async () => {
  const site = await importingSite(server);
  const dates = [18, 19, 20, 21, 22].map(day => `2027-01-${day}`);
  for (const date of dates) await site.addTrip(berlin(`${date} 05:00`));
  const rows = [site.rider, site.manager].flatMap(who =>
    dates.map(date => shift(who, date))
  );

  const job = await site.preview(...rows);
  const [first, second] = await Promise.all([
    site.confirm(job),
    site.confirm(job),
  ]);
  expect(first).toMatchObject({
    status: 'applied',
    errors: [],
    counts: { new: 10 },
  });
  expect(second).toEqual(first);

  const again = await site.preview(...rows);
  expect(again.counts).toEqual({
    new: 0,
    changed: 0,
    unchanged: 10,
    released: 0,
    error: 0,
  });
  await site.confirm(again);

  expect((await site.bookings()).map(({ source }) => source)).toEqual(
    Array(10).fill('import')
  );
  const notices = await site.notices();
  expect(notices.map(({ kind }) => kind)).toEqual([
    'trip_assigned',
    'trip_assigned',
  ]);
  expect(notices[0].payload.laterPickups).toHaveLength(4);
  const discard = await server.call(site.admin, importsApi.discard, {
    params: { id: job.id },
  });
  expect(discard.body.code).toBe('already_applied');
});

test('Wednesday’s corrected sheet moves Thursday, and leaves the past and the rider’s own Friday', async () => {
  const site = await importingSite(server);
  const { rider } = site;
  const dates = [11, 12, 14, 15].map(day => `2027-01-${day}`);
  const early = [];
  for (const date of dates) {
    const status = date < '2027-01-13' ? 'completed' : 'scheduled';
    early.push(await site.addTrip(berlin(`${date} 05:00`), { status }));
    await site.addTrip(berlin(`${date} 13:00`), { status });
  }
  await site.addBooking(early[0], rider, {
    source: 'import',
    status: 'attended',
  });
  await site.addBooking(early[1], rider, {
    source: 'import',
    status: 'no_show',
  });
  await site.addBooking(early[2], rider, { source: 'import' });
  await site.addBooking(early[3], rider, { source: 'self' });
  const [monday, tuesday, thursday, friday] = await site.bookings();
  server.clock.set(berlin('2027-01-13 10:00'));

  const job = await site.apply(
    ...dates.map((date, at) => shift(rider, date, at === 1 ? '05:00' : '13:00'))
  );

  expect(await site.verdicts(job)).toEqual([
    'Too late to change',
    'unchanged',
    'changed',
    'The rider chose differently',
  ]);
  expect(await site.bookings()).toEqual([
    monday,
    tuesday,
    expect.objectContaining({
      id: thursday.id,
      pickupAt: berlin('2027-01-14 13:18'),
    }),
    friday,
  ]);
  expect(await site.notices()).toHaveLength(1);
});

test('a sheet neither revives a rider’s cancellation nor removes a seat that it leaves out', async () => {
  const site = await importingSite(server);
  await site.addTrip(berlin('2027-01-14 05:00'));
  await site.apply(
    shift(site.rider, THURSDAY, '', { stop: 'Mill Lane' }),
    shift(site.manager, THURSDAY)
  );
  const [{ id }] = await site.bookings();
  await server.ok(site.rider, bookingsApi.cancel, { params: { id } });

  const job = await site.apply(shift(site.rider, THURSDAY));

  expect(await site.verdicts(job)).toEqual(['The rider cancelled this trip']);
  expect(await site.bookings()).toMatchObject([
    { status: 'cancelled' },
    { status: 'booked' },
  ]);
});

test('two buses at one time fill in order', async () => {
  const site = await importingSite(server);
  const buses = [];
  for (const plate of ['AA 1', 'BB 2']) {
    const { id: vehicleId } = await site.addVehicle(2, plate);
    buses.push(
      (
        await site.addTrip(berlin('2027-01-14 05:00'), {
          capacity: 2,
          vehicleId,
          plate,
        })
      ).id
    );
  }
  const people = await riders(site, 5);

  const job = await site.apply(
    ...[...people, people[4]].map(who => shift(who, THURSDAY))
  );

  const bookings = await site.bookings();
  const busOf = ({ id }) =>
    bookings.find(({ riderId }) => riderId === id)?.tripId;
  expect(people.map(busOf)).toEqual([
    buses[0],
    buses[0],
    buses[1],
    buses[1],
    undefined,
  ]);
  expect(job.errors.map(({ row }) => row)).toEqual([6, 7]);
  expect(job.errors[0].message).toContain(
    'Trip full. All 4 seats on the 05:00 are taken'
  );
});

test('two full buses can swap riders, and a mover with no room keeps their seat', async () => {
  const site = await importingSite(server);
  await site.addTrip(berlin('2027-01-14 05:00'), { capacity: 2 });
  await site.addTrip(berlin('2027-01-14 13:00'), { capacity: 1 });
  const people = await riders(site, 4);
  const sheet = (...times: string[]) =>
    times.map((time, at) => shift(people[at], THURSDAY, time));
  await site.apply(...sheet('05:00', '05:00', '13:00'));

  const job = await site.apply(...sheet('13:00', '13:00', '05:00', '05:00'));

  expect(await site.verdicts(job)).toEqual([
    'changed',
    'Trip full',
    'changed',
    'Trip full',
  ]);
  expect(job.failedSincePreview).toBe(0);
  expect(
    (await site.bookings()).map(({ riderId }) => riderId).slice(2)
  ).toEqual([people[0].id]);
});

test('a seat that a sheet frees goes to the waiting list before a newcomer', async () => {
  const site = await importingSite(server);
  const full = await site.addTrip(berlin('2027-01-14 05:00'), { capacity: 1 });
  await site.addTrip(berlin('2027-01-14 13:00'));
  const [mover, waiter, newcomer] = await riders(site, 3);
  await site.apply(shift(mover, THURSDAY, '05:00'));
  await server.ok(waiter, waitlistApi.join, {
    body: { tripId: full.id, stopId: full.stops[2].id },
  });

  const job = await site.apply(
    shift(newcomer, THURSDAY, '05:00'),
    shift(mover, THURSDAY, '13:00')
  );

  expect(await site.verdicts(job)).toEqual(['Trip full', 'changed']);
  expect((await server.ok(waiter, bookingsApi.list)).items).toMatchObject([
    { tripId: full.id, status: 'booked' },
  ]);
});

test('Confirm reports what failed since the preview, and books nothing that it showed as skipped', async () => {
  const site = await importingSite(server);
  const { rider, manager } = site;
  const early = await site.addTrip(berlin('2027-01-14 05:00'));
  await site.addTrip(berlin('2027-01-14 13:00'));
  const held = await site.addBooking(early, rider, { source: 'import' });
  const rows = [
    shift(rider, THURSDAY, '13:00'),
    shift(manager, THURSDAY, '13:00'),
    shift(rider, '2027-01-15'),
  ];
  const [job, twin] = [
    await site.preview(...rows),
    await site.preview(...rows),
  ];

  await server.db.update(BookingEntity, held.id, { source: 'self' });
  await site.addTrip(berlin('2027-01-15 05:00'));

  expect(await site.confirm(job)).toMatchObject({
    failedSincePreview: 1,
    errors: [{ row: 2 }, { row: 4 }],
  });
  expect(await site.bookings()).toMatchObject([
    { tripId: early.id },
    { riderId: manager.id },
  ]);
  await site.on(importsApi.recheck, twin);
  expect(await site.verdicts(twin)).toEqual([
    'The rider chose differently',
    'unchanged',
    'new',
  ]);
});

test('with one seat left, 20 riders and an import make one booking between them', async () => {
  const site = await importingSite(server);
  const trip = await site.addTrip(berlin('2027-01-14 05:00'), { capacity: 2 });
  await site.addBooking(trip, site.manager);
  const job = await site.preview(shift(site.rider, THURSDAY));
  const body = { tripId: trip.id, stopId: trip.stops[0].id };
  const rivals = await riders(site, 20);

  const [applied, ...replies] = await Promise.all([
    site.confirm(job),
    ...rivals.map(who => server.call(who, bookingsApi.create, { body })),
  ]);

  const refusals = [
    ...applied.errors,
    ...replies.filter(({ status }) => status === 409).map(reply => reply.body),
  ];
  expect(
    refusals.filter(({ message }) => message.includes('Trip full'))
  ).toHaveLength(20);
  expect(await site.bookings()).toHaveLength(2);
});

test('a seat that the rider makes their own while Confirm runs is left alone', async () => {
  const site = await importingSite(server);
  const early = await site.addTrip(berlin('2027-01-14 05:00'));
  await site.addTrip(berlin('2027-01-14 13:00'));
  const held = await site.addBooking(early, site.rider, { source: 'import' });
  const job = await site.preview(shift(site.rider, THURSDAY, '13:00'));

  const { confirming } = await inTransaction(server.ctx, async tx => {
    const wish = {
      riderId: site.rider.id,
      tripId: early.id,
      stopId: early.stops[0].id,
      replaces: held.id,
    };
    await placeBooking(tx, site.rider, wish, { source: 'self' });
    const confirming = site.confirm(job);
    await expect.poll(server.countWaiting).toBe(1);
    return { confirming };
  });

  expect(await confirming).toMatchObject({ failedSincePreview: 1 });
  expect(await site.bookings()).toMatchObject([
    { tripId: early.id, source: 'self' },
  ]);
});
