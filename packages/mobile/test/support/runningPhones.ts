// A rider's phone and a driver's, each with a 05:00 trip to work.

import { screen } from '@testing-library/react-native';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { serveRuns } from './fakeRunRoutes';
import { berlin } from './fakeSite';
import { createPhone, pass } from './phone';

export const STARTED: Partial<Trip> = {
  status: 'started',
  sharing: 'this_phone',
  startedAt: berlin('2027-01-12 04:55').toISOString(),
};

/** What the app has handed to the map or the scanner. */
export const givenTo = (testID: 'map' | 'scanner') =>
  screen.getByTestId(testID).props.given;

export const shows = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

function phoneWithTrip(
  role: 'rider' | 'driver',
  time: string,
  more: Partial<Trip>
) {
  const phone = createPhone({ role, at: `2027-01-12 ${time}` });
  const trip = phone.site.addTrip('2027-01-12 05:00', more);
  return { ...phone, ...serveRuns(phone.server, phone.site), trip };
}

/** Booked from Market Square, at 05:18. */
export function riderPhone(time: string, trip = STARTED) {
  const phone = phoneWithTrip('rider', time, trip);
  return { ...phone, booking: phone.site.addBooking(phone.trip) };
}

export function driverPhone(time: string, trip = STARTED) {
  const phone = phoneWithTrip('driver', time, trip);
  async function receiveFix(lat = 52, takenAt = Date.now()) {
    await phone.sendReading({ lat, lng: 10, heading: 0, speed: 0, takenAt });
    await pass(50);
  }
  /** The receiver is there until the next beat, `minutes` from now. */
  async function driveTo({ lat, lng }, minutes = 0) {
    jest.setSystemTime(Date.now() + minutes * 60_000);
    const takenAt = Date.now();
    await phone.sendReading({ lat, lng, heading: 0, speed: 0, takenAt });
    await pass(10_000);
  }
  return { ...phone, receiveFix, driveTo };
}
