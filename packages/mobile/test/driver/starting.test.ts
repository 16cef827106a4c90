// Starting the right trip, taking one over, and finding the way.

import { Linking } from 'react-native';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { pass, tap } from '../support/phone';
import { driverPhone, givenTo, shows, STARTED } from '../support/runningPhones';

test.each([
  ['awaits_take_over', /This trip is now yours/, 'Take over'],
  ['other_phone', /Another phone is sharing/, 'Share from this phone'],
  ['no_phone', /This phone isn’t sharing/, 'Share from this phone'],
] as const)(
  '%s: no location is read before a tap, however late',
  async (sharing, notice, button) => {
    const phone = driverPhone('06:30', { ...STARTED, sharing });
    const { location } = phone.device;
    await phone.open();
    await shows(notice);
    await pass(30_000);
    expect(location.requestPermission).not.toHaveBeenCalled();
    expect(location.watch).not.toHaveBeenCalled();

    await tap(button);
    await phone.receiveFix();
    await shows('Sharing location');
  }
);

test('a start whose reply is lost is found out, and shares its position', async () => {
  const phone = driverPhone('04:50', {});
  await phone.open();
  phone.server.loseNextReply(boardingApi.start);
  await tap('Start trip');
  await shows('Your last change went through.');
  await phone.receiveFix();
  await shows('Sharing location');
});

test('a relief bus without signal reaches no later stop on its way', async () => {
  const phone = driverPhone('05:09');
  await phone.open();
  phone.bus.relief = 'on_its_way';
  await phone.moveBus(phone.trip, { reached: 2 });
  await tap(/Running now/);
  await tap('Route map');
  phone.server.network = 'offline';
  const { stops } = phone.site.toWork;
  await phone.driveTo(stops[4], 30);
  await shows(/Next stop, 3 of 5/);
  await phone.driveTo(stops[2], 9);
  await phone.driveTo(stops[3], 9);
  await shows(/Next stop, 4 of 5/);
});

test('the map opens the next stop for driving, after a word on sharing', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  const phone = driverPhone('05:10');
  await phone.open();
  await phone.moveBus(phone.trip, { reached: 2 });
  await tap(/Running now/);
  await tap('Route map');
  expect(
    givenTo('map')
      .markers.map(({ kind }) => kind)
      .join()
  ).toBe('stop,stop,pin,stop,stop,bus');
  await tap('Open in maps');
  await shows('This pauses location sharing');
  expect(Linking.openURL).not.toHaveBeenCalled();
  await tap('Pause and open maps');
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining('52.036%2C10.018&travelmode=driving')
  );
});

test('Start belongs to the trip that is due, and a missed one asks first', async () => {
  const { site, trip: missed, open } = driverPhone('06:12', {});
  const due = site.addTrip('2027-01-12 06:15');
  await open();
  await tap(/Not started/);
  await tap('Start trip');
  await shows('Your next trip is the 06:15, not this one.');
  await tap('Cancel');
  await tap('Back');
  await tap('Start trip');
  expect([missed.status, due.status]).toEqual(['scheduled', 'started']);
});

test('a later trip has its stops and passengers after a restart without signal', async () => {
  const phone = driverPhone('04:00', {});
  const later = phone.site.addTrip('2027-01-12 14:15', {
    direction: 'to_home',
  });
  phone.addPassenger(later, 'Luis Ortega');
  await phone.open();
  await phone.quit();
  phone.server.network = 'offline';
  await phone.open();
  await tap(/14:15/);
  await shows('Luis Ortega');
  await shows(/Canal Bridge/);
});

test('a phone that has fallen silent is no longer said to be sharing', async () => {
  const phone = driverPhone('05:10', { ...STARTED, sharing: 'other_phone' });
  await phone.open();
  await phone.moveBus(phone.trip);
  await shows(/Another phone is sharing/);
  await pass(62_000);
  await shows(/This phone isn’t sharing/);
});
