// The driver reports a problem, takes it back, and cuts a trip short.

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { problemsApi } from '@shiftline/shared/contracts/problems';
import { pass, tap } from '../support/phone';
import { driverPhone, shows, STARTED } from '../support/runningPhones';

async function openPhone(time = '05:00', state = STARTED) {
  const phone = driverPhone(time, state);
  const { server, site, trip } = phone;
  phone.addPassenger(trip, 'Amara Okafor', { stopId: site.toWork.stops[2].id });
  server.on(problemsApi.report, ({ body: { kind, minutes = null, at } }) => {
    trip.problem = { kind, minutes, reportedAt: at };
    const unanswered = { note: null, answer: null, answeredAt: null };
    return {
      ...trip.problem,
      ...unanswered,
      id: trip.id,
      tripId: trip.id,
      status: 'open',
    };
  });
  server.on(problemsApi.withdraw, () => (trip.problem = null));
  await phone.open();
  return phone;
}

test('a delay is reported before Start, and taken back', async () => {
  const { trip } = await openPhone('04:50', {});
  await tap(/leaves in 10/);
  for (const step of ['Problem', /^Delayed/, '20 min']) await tap(step);
  await shows('You reported a delay of 20 min.');
  expect(trip.problem).toMatchObject({ kind: 'delayed', minutes: 20 });

  await tap('Take back');
  expect(trip.problem).toBeNull();
  expect(screen.queryByText(/You reported/)).toBeNull();
});

test('without signal a breakdown waits across a restart, and the desk can be called', async () => {
  const { trip, server, quit, open } = await openPhone();
  server.network = 'offline';
  await tap('Problem');
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
  await tap(/^Call the transport desk/);
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+49305550140');
  await tap(/^The bus can’t go on/);
  await tap('Report it');
  await quit();
  await open();
  await shows('Not sent yet: the bus can’t go on.');

  server.network = 'online';
  await pass(11_000);
  await shows('Reported: the bus can’t go on.');
  expect(trip.problem?.reportedAt).toMatch(/T04:00:0/);
});

test('with riders ahead End proposes cut short, which also waits for a signal', async () => {
  const { trip, server, moveBus } = await openPhone();
  await moveBus(trip);
  await tap(/Running now/);
  server.network = 'offline';
  await tap('End trip');
  expect(screen.getByRole('radio', { name: /^Cut short/ })).toBeChecked();
  await pass(11_000);
  await shows(/^No signal, so riders aren’t told/);
  await tap('End trip now');
  await shows('Cut short');
  expect(screen.queryByText('No-show')).toBeNull();

  server.network = 'online';
  await pass(11_000);
  expect(server.callsTo(boardingApi.end)).toMatchObject([
    { body: { cutShort: true } },
  ]);
});

test('End trip comes beside Show QR only at the last stop, where it offers no choice', async () => {
  const { trip, moveBus } = await openPhone();
  expect(screen.queryByText('End trip')).toBeNull();
  await moveBus(trip, { reached: 5, standing: true });
  await tap('Keep it running');
  await tap('End trip');
  await shows(/^1 rider hasn’t checked in/);
  expect(screen.queryByText('Cut short')).toBeNull();
});
