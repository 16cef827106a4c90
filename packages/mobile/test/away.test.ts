// Days away, from Profile.

import { screen } from '@testing-library/react-native';
import { absencesApi } from '@shiftline/shared/contracts/absences';
import { createPhone, openTab, pick, tap } from './support/phone';
import { threeShiftPhone } from './support/threeShifts';

test('says which seat the cut-off keeps, before and after, and can be ended', async () => {
  const phone = createPhone({ at: '2027-01-12 04:50' });
  const { site, server } = phone;
  for (const day of [12, 13, 14])
    site.addBooking(site.addTrip(`2027-01-${day} 05:00`));
  await phone.open();
  await openTab('Profile');
  await tap(/Days away/);
  await pick('Last day', '2027-01-13');
  expect(screen.queryByText(/night shift/)).toBeNull();

  const keptSeat = () => [
    screen.getByText('Too late to release 1 seat'),
    screen.getByText(/Today.*05:18.*To\swork/),
  ];
  expect(screen.getByText('1 seat will be released.')).toBeOnTheScreen();
  keptSeat().forEach(text => expect(text).toBeOnTheScreen());

  await tap('Mark as away');
  expect(server.callsTo(absencesApi.create)).toMatchObject([
    { body: { fromDate: '2027-01-12', untilDate: '2027-01-13' } },
  ]);
  expect(screen.getByText('1 seat was released.')).toBeOnTheScreen();
  keptSeat().forEach(text => expect(text).toBeOnTheScreen());

  await tap('End: Tue 12 Jan to Wed 13 Jan');
  await tap('End absence');
  expect(screen.queryByText(/Tue 12 Jan to Wed 13 Jan/)).toBeNull();
});

test('someone who is at work starts from tomorrow, and sees which seats go', async () => {
  const phone = threeShiftPhone({ at: '2027-01-18 22:30', days: [] });
  phone.bookShift(18, 'Night')[0].status = 'attended';
  phone.bookShift(19, 'Night');
  await phone.open();
  await openTab('Profile');
  await tap(/Days away/);
  expect(screen.getByText(/^A night shift counts/)).toBeOnTheScreen();
  expect(screen.getByText(/^Tomorrow.*21:18.*To\swork/)).toBeOnTheScreen();
  expect(screen.getByText(/^Wed 20 Jan.*06:15.*To\shome/)).toBeOnTheScreen();

  await tap('Mark as away');
  expect(phone.pickups()).toEqual(['Tue 06:15']);
});
