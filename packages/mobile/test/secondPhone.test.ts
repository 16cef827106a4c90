// A phone that stayed open while its rider changed a seat on another one.

import { screen } from '@testing-library/react-native';
import { openTab, tap } from './support/phone';
import { shows } from './support/runningPhones';
import { threeShiftPhone } from './support/threeShifts';

const REFUSAL = /^Nothing was done.*It is now: Tomorrow, pickup 13:18/;

async function bookedPhone() {
  const phone = threeShiftPhone({ days: [18] });
  const { site, busesOf } = phone;
  const booking = site.addBooking(busesOf(18, 'Early')[0]);
  await phone.open();
  const tripId = busesOf(18, 'Late')[0].id;
  const switchElsewhere = () =>
    Object.assign(booking, site.seatFacts({ ...booking, tripId }));
  return { ...phone, booking, switchElsewhere };
}

/** The taps that lead up to each last one. */
const PATHS = {
  async 'Yes, cancel it'() {
    await tap(/Next trip/);
    await tap('Cancel booking');
  },
  async 'Change stop'() {
    await tap(/Next trip/);
    await tap('Mill Lane', 'radio');
  },
  'Switch to 21:00, Mon 18 Jan': () => openTab('Trips'),
  async Undo() {
    await openTab('Trips');
    await tap(/^Switch to 21:00/);
  },
  async 'Yes, save my week'() {
    await openTab('Trips');
    await tap('My week');
    await tap('Mon 18 Jan', 'checkbox');
    await tap('Save 1 change');
  },
};

test.each(Object.entries(PATHS))(
  '“%s” leaves alone a seat that the screen didn’t show, and names it',
  async (lastTap, leadUp) => {
    const phone = await bookedPhone();
    await leadUp();
    phone.switchElsewhere();
    await tap(lastTap);
    await shows(REFUSAL);
    expect(phone.pickups()).toEqual(['Mon 13:18']);
  }
);

test('a rider who cancelled and booked again elsewhere isn’t told that it is cancelled', async () => {
  const { site, booking, busesOf } = await bookedPhone();
  await PATHS['Yes, cancel it']();
  booking.status = 'cancelled';
  site.addBooking(busesOf(18, 'Late')[0]);
  await tap('Yes, cancel it');
  await shows(REFUSAL);
  expect(screen.queryByText('Booking cancelled')).toBeNull();
});
