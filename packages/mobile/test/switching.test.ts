// Switching buses: when it asks first, the day's other leg, and lost replies.

import { screen } from '@testing-library/react-native';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { openTab, pass, tap } from './support/phone';
import { shows } from './support/runningPhones';
import { SHIFTS, threeShiftPhone } from './support/threeShifts';

async function openTrips({ open }) {
  await open();
  await openTab('Trips');
}

test.each([
  ['with', SHIFTS],
  ['without', []],
])(
  '%s shifts, one leg’s switch offers the other’s, and Undo takes back both',
  async (_, shifts) => {
    const phone = threeShiftPhone({ days: [18], shifts });
    phone.bookShift(18, 'Early');
    await openTrips(phone);
    await tap(/^Switch to 21:00/);
    await shows(/^You are still on the 14:15, Mon 18 Jan/);
    await tap('Switch to the Tue 06:15');
    expect(phone.pickups()).toEqual(['Mon 21:18', 'Tue 06:15']);

    await tap('Undo');
    expect(phone.pickups()).toEqual(['Mon 05:18', 'Mon 14:15']);
  }
);

test('a trip home that can’t follow is warned of, there and on Home', async () => {
  const phone = threeShiftPhone({ days: [18] });
  phone.bookShift(18, 'Early');
  phone.busesOf(18, 'Night')[1].seatsLeft = 0;
  await openTrips(phone);
  await tap(/^Switch to 21:00/);
  await shows('Switched, but your 14:15 home on Mon 18 Jan no longer fits.');
  await openTab('Home');
  await shows('The trip home is before the trip to work');
});

test('a seat on another day than the one on screen is named, and asked about', async () => {
  const phone = threeShiftPhone({ days: [19] });
  for (const day of [18, 19])
    phone.site.addBooking(phone.busesOf(day, 'Night')[1]);
  await openTrips(phone);
  await tap('To home', 'tab');
  await tap(/^Switch to 14:15/);
  await shows('You give up your seat on the 06:15, Wed 20 Jan.');
  await tap('Keep my seat');
  expect(phone.pickups()).toEqual(['Tue 06:15', 'Wed 06:15']);

  await tap('14:15');
  await shows('Replaces your seat on the 06:15, Wed 20 Jan.');
});

test.each([
  ['has closed for booking', '2027-01-18 04:31', 0],
  ['has a waiting list', '2027-01-17 23:00', 1],
])(
  'leaving a bus that %s asks first, and offers no Undo',
  async (_, at, waiting) => {
    const phone = threeShiftPhone({ days: [18], at });
    const [trip] = phone.busesOf(18, 'Early');
    phone.site.addBooking(Object.assign(trip, { waiting }));
    await openTrips(phone);
    await tap(/^Switch to 13:00/);
    await shows(/05:00, Mon 18 Jan, and can’t switch back/);
    await tap('Yes, switch');
    await shows(/^Switched\./);
    expect(screen.queryByText('Undo')).toBeNull();
  }
);

test('both ways count as booked when only the second reply is lost', async () => {
  const phone = threeShiftPhone({ days: [18] });
  await openTrips(phone);
  await tap('Pickup 05:18');
  await tap(/Add the trip home/, 'switch');
  phone.server.loseNextReply(bookingsApi.create, { after: 1 });
  await tap('Book 2 trips');
  await shows(/^Booked both ways/);
  expect(phone.server.callsTo(bookingsApi.create)).toHaveLength(2);
});

test('Home doubts its seat until a lost switch has been looked into', async () => {
  const phone = threeShiftPhone({ days: [18] });
  phone.site.addBooking(phone.busesOf(18, 'Early')[0]);
  await openTrips(phone);
  phone.server.loseNextReply(bookingsApi.change, { andSignal: true });
  await tap(/^Switch to 13:00/);
  await shows(/couldn’t be confirmed/);
  await openTab('Home');
  await shows(/^Your last change may have gone through/);

  phone.server.network = 'online';
  await pass(10_000);
  await shows(/^Switched\. Tomorrow, pickup 13:18/);
  expect(screen.queryByText(/may have gone through/)).toBeNull();
});
