// The History screen.

import { screen } from '@testing-library/react-native';
import { createPhone, openTab, tap } from './support/phone';

test('History counts by the organisation’s months', async () => {
  const { open, site } = createPhone({ at: '2027-04-30 23:00' });
  const ride = (departure: string, booking: object, status = 'completed') =>
    site.addBooking(site.addTrip(departure, { status }), booking);
  ride('2027-03-31 05:00', { status: 'no_show' });
  ride('2027-04-01 00:12', {
    status: 'attended',
    checkedInAt: '2027-03-31T22:30:00Z',
  });
  ride('2027-04-02 05:00', { status: 'cancelled' });
  ride('2027-04-03 05:00', { status: 'booked' }, 'scheduled');
  await open();
  await openTab('History');

  for (const text of ['Thu 1 Apr', /Checked in 00:30/, 'Did not run'])
    expect(screen.getByText(text)).toBeVisible();
  for (const total of ['Attended: 1', 'No-show: 0', 'Cancelled: 1'])
    expect(screen.getByLabelText(total)).toBeVisible();
  expect(screen.getByLabelText('Next month')).toBeDisabled();

  await tap('Previous month');
  expect(screen.getByLabelText('No-show: 1')).toBeVisible();
  await tap('March 2027');
  await tap('December 2026', 'radio');
  expect(screen.getByText('No trips in December 2026')).toBeVisible();
});

test('it leaves out coming trips that were cancelled, and says who released a seat', async () => {
  const { open, site } = createPhone();
  for (const [day, cancelCause] of [
    ['11', 'admin'],
    ['14', 'rider'],
  ])
    site.addBooking(site.addTrip(`2027-01-${day} 05:00`), {
      status: 'cancelled',
      cancelCause,
    });
  await open();
  await openTab('History');

  expect(screen.getByText(/Released by the transport admin/)).toBeVisible();
  expect(screen.queryByText('Thu 14 Jan')).toBeNull();
});
