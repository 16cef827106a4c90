// My week: where it starts from, what it says of each gap, and what it saves.

import { fireEvent, screen } from '@testing-library/react-native';
import { absencesApi } from '@shiftline/shared/contracts/absences';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { ownRosterApi } from '@shiftline/shared/contracts/roster';
import { waitlistApi } from '@shiftline/shared/contracts/waitlist';
import { berlin } from './support/fakeSite';
import { openTab, pass, tap } from './support/phone';
import { shows } from './support/runningPhones';
import { SHIFTS, threeShiftPhone } from './support/threeShifts';

const day = (name: string) =>
  screen.getByLabelText(new RegExp(`^Change ${name}`));

async function openWeek({ open }) {
  await open();
  await openTab('Trips');
  await tap('My week');
}

test('a new rider chooses a shift, and gets both ways from Monday to Friday', async () => {
  const phone = threeShiftPhone({ days: [21, 22, 23] });
  await openWeek(phone);
  await shows('Choose your shift or your bus above.');
  await tap('Night', 'tab');
  await tap('Book 4 trips');

  await shows('4 trips booked');
  expect(phone.pickups()).toEqual([
    'Thu 21:18',
    'Fri 06:15',
    'Fri 21:18',
    'Sat 06:15',
  ]);
});

test('with no home stop and no past ride, a week takes 4 taps from Home', async () => {
  const phone = threeShiftPhone({ days: [18], homeStopId: null });
  await phone.open();
  await tap('My week');
  await tap('Late', 'tab');
  await tap('Canal Bridge', 'radio');
  await tap('Book 2 trips');
  expect(phone.pickups()).toEqual(['Mon 13:27', 'Mon 22:15']);
});

test('a line with one bus each way and no shifts opens ready to book', async () => {
  const phone = threeShiftPhone({ days: [], shifts: [] });
  for (const date of [21, 22, 23]) phone.busesOf(date, 'Early');
  await openWeek(phone);
  await screen.findByRole('button', { name: 'Book 4 trips' });
  expect(screen.queryByRole('tab')).toBeNull();

  await tap('Sat 23 Jan', 'checkbox');
  await tap('Book 6 trips');
  expect(phone.pickups()).toHaveLength(6);
});

test('a wait begun late at night is short and says so, and leaving it cancels no trip', async () => {
  const phone = threeShiftPhone({ days: [18] });
  phone.busesOf(18, 'Early')[0].seatsLeft = 0;
  await openWeek(phone);
  await tap('Early', 'tab');
  expect(day('Mon')).toHaveTextContent(/05:18 is full.*Until 23:30, Sun 17/);
  await tap('Book 1 trip, wait for 1');
  expect(phone.server.callsTo(waitlistApi.join)).toMatchObject([
    { body: { until: berlin('2027-01-17 23:30').toISOString() } },
  ]);

  await tap('Back to my week');
  await tap('Late', 'tab');
  await tap('Save 3 changes');
  await tap('Yes, save my week');
  await shows('1 trip booked\n1 seat changed\nStopped waiting for 1 seat');
});

test('an alternating rider gets the other shift at their new stop, with each gap named', async () => {
  const phone = threeShiftPhone({ days: [18, 19, 20, 22] });
  const { site, busesOf, bookShift } = phone;
  for (const weekday of [0, 1, 2, 3, 4]) {
    bookShift(4 + weekday, 'Late', { status: 'attended' });
    bookShift(11 + weekday, 'Early', { status: 'attended' });
  }
  site.account.homeStopId = site.toWork.stops[1].id;
  site.closures.push({
    name: 'Works holiday',
    fromDate: '2027-01-21',
    untilDate: '2027-01-21',
  });
  busesOf(19, 'Late')[1].departAt = berlin('2027-01-19 22:20').toISOString();
  busesOf(20, 'Late')[1].seatsLeft = 0;
  busesOf(22, 'Late')[1].status = 'cancelled';
  await openWeek(phone);

  expect(screen.getByRole('tab', { name: 'Late' })).toBeSelected();
  expect(day('Tue')).toHaveTextContent(/13:09.*22:20 instead of 22:15/);
  expect(day('Wed')).toHaveTextContent(/22:15 is full: wait for a seat/);
  expect(day('Thu')).toHaveTextContent(/No buses: Works holiday/);
  expect(day('Fri')).toHaveTextContent(/22:15 is cancelled/);

  await tap('Book 6 trips, wait for 1');
  await shows('6 trips booked\nWaiting for 1 seat');
  await shows(/Fri 22 Jan, home: 22:15 is cancelled$/);
  await tap('Back to my week');
  expect(day('Wed')).toHaveTextContent(/13:09 booked.*22:15: 1st in line/);
});

test('it books what stays ticked, and no trip home for a day whose way in is lost', async () => {
  const phone = threeShiftPhone({ days: [18, 19, 20] });
  for (const past of [11, 12, 13])
    phone.bookShift(past, 'Early', { status: 'attended' });
  await openWeek(phone);
  await tap('Tue 19 Jan', 'checkbox');
  phone.busesOf(18, 'Early')[0].status = 'completed';
  phone.busesOf(20, 'Early')[0].seatsLeft = 0;
  await tap('Book 4 trips');

  await shows('1 trip booked\nWaiting for 1 seat\n2 changes not made');
  await shows(/Mon 18 Jan, to work: Booking has closed/);
  expect(phone.pickups()).toEqual(['Wed 14:15']);
  expect(phone.server.callsTo(waitlistApi.join)).toMatchObject([
    { body: { until: berlin('2027-01-19 21:18').toISOString() } },
  ]);
});

test('the roster outranks the habit, and a day that the rider cancelled stays off', async () => {
  const phone = threeShiftPhone({ days: [18, 19, 20] });
  for (const past of [11, 12, 13])
    phone.bookShift(past, 'Early', { status: 'attended' });
  phone.bookShift(20, 'Late', { status: 'cancelled', cancelCause: 'rider' });
  const late = { kind: 'shift', shiftId: SHIFTS[1].id };
  phone.server.on(ownRosterApi.get, () => ({
    booksRosteredShifts: false,
    days: [late, { kind: 'off' }, late].map((duty, index) => ({
      date: `2027-01-${18 + index}`,
      duty,
      legs: [],
    })),
  }));
  await openWeek(phone);

  expect(day('Tue')).toHaveTextContent(/Off$/);
  expect(day('Wed')).toHaveTextContent(/You cancelled$/);
  await tap('Book 2 trips');
  expect(phone.pickups()).toEqual(['Mon 13:18', 'Mon 22:15']);
});

test('a booked week changes its shift, one day and its stop, after naming the seats given up', async () => {
  const phone = threeShiftPhone({ days: [18, 19, 20] });
  for (const date of [18, 19, 20]) phone.bookShift(date, 'Early');
  await openWeek(phone);
  await tap('Late', 'tab');
  await tap(/^Change Tue/);
  fireEvent.press(screen.getAllByRole('tab', { name: 'Early' }).at(-1)!);
  await tap('Done');
  await tap('Wed 20 Jan', 'checkbox');
  await tap(/^Market Square/);
  await tap('Mill Lane', 'radio');
  await tap('Save 6 changes');

  await shows('Give up these 4 seats?');
  await shows(/^Mon 18 Jan: 05:18 becomes 13:09.*14:15 is given up$/s);
  await tap('Yes, save my week');
  await shows('4 seats changed\n2 trips cancelled');
  expect(phone.pickups()).toEqual([
    'Mon 13:09',
    'Mon 22:15',
    'Tue 05:09',
    'Tue 14:15',
  ]);
});

test('with no shifts and no home stop, it works from departures and asks for a stop', async () => {
  const phone = threeShiftPhone({ days: [18], shifts: [], homeStopId: null });
  phone.site.addTrip('2027-01-18 17:15', { direction: 'to_home' });
  await openWeek(phone);
  await tap('05:00', 'tab');
  await tap('Cancel');
  expect(screen.getByRole('tab', { name: '14:15' })).toBeSelected();
  await tap('17:15', 'tab');
  await tap('Choose a stop to continue');
  await tap('Canal Bridge', 'radio');
  await tap('Book 2 trips');
  expect(phone.pickups()).toEqual(['Mon 05:27', 'Mon 17:15']);
});

test('after a lost reply it finds out which trips were booked', async () => {
  const phone = threeShiftPhone({ days: [18] });
  await openWeek(phone);
  await tap('Early', 'tab');
  phone.server.loseNextReply(bookingsApi.createMany);
  await tap('Book 2 trips');
  await pass(50);

  await shows(/Mon 18 Jan, home: It didn’t go through/);
  await tap('Back to my week');
  await tap('Book 1 trip');
  expect(phone.pickups()).toEqual(['Mon 05:18', 'Mon 14:15']);
});

test('today comes back with a later shift, and days away stay off', async () => {
  const phone = threeShiftPhone({ days: [18, 19, 20], at: '2027-01-18 09:00' });
  const away = { fromDate: '2027-01-20', untilDate: '2027-01-20' };
  const { id } = phone.site.account;
  phone.server.on(absencesApi.list, () => ({
    items: [{ ...away, id, userId: id }],
  }));
  await openWeek(phone);
  await tap('Early', 'tab');
  expect(day('Mon')).toHaveTextContent(/Too late to book 05:18$/);
  expect(day('Wed')).toHaveTextContent(/Away$/);

  await tap('Late', 'tab');
  await tap('Book 4 trips');
  expect(phone.pickups()[0]).toBe('Mon 13:18');
});

test('a taxi counts as the way home, on Home and in My week', async () => {
  const phone = threeShiftPhone({ days: [18, 19] });
  for (const night of [18, 19])
    phone.site.addBooking(phone.busesOf(night, 'Night')[0]);
  phone.addRequest({
    date: '2027-01-19',
    desiredTime: '09:00',
    status: 'approved',
    taxiNote: 'City Cabs',
  });
  await phone.open();
  await shows('City Cabs');
  expect(screen.root).toHaveTextContent(
    /TomorrowNightTue 09:00 Taxi arrangedCity CabsTue 19Night.*No way home/
  );

  await openTab('Trips');
  await tap('My week');
  expect(day('Mon')).toHaveTextContent(/21:18 bookedTaxi arranged$/);
  await tap('Book 1 trip');
  expect(phone.pickups()).toEqual(['Mon 21:18', 'Tue 21:18', 'Wed 06:15']);
});

test('a taxi on a day with no seat shows on Home, and no bus is booked beside it', async () => {
  const phone = threeShiftPhone({ days: [18] });
  phone.addRequest({
    date: '2027-01-18',
    direction: 'to_work',
    desiredTime: '03:30',
    status: 'approved',
    taxiNote: 'City Cabs',
  });
  await phone.open();
  await shows('City Cabs');
  expect(screen.queryByText(/Nothing booked|No upcoming/)).toBeNull();

  await openTab('Trips');
  await tap('My week');
  await tap('Early', 'tab');
  expect(day('Mon')).toHaveTextContent(/Taxi arranged14:15$/);
  await tap('Book 1 trip');
  expect(phone.pickups()).toEqual(['Mon 14:15']);
});

test('the last night isn’t booked until its bus home can be', async () => {
  const phone = threeShiftPhone({ days: [23] });
  for (const past of [16, 17])
    phone.bookShift(past, 'Night', { status: 'attended' });
  phone.site.addTrip('2027-01-24 21:00');
  await openWeek(phone);
  expect(day('Sun 24')).toHaveTextContent(/Booking opens Mon 06:15$/);
  await tap('Book 2 trips');
  expect(phone.pickups()).toEqual(['Sat 21:18', 'Sun 06:15']);
});
