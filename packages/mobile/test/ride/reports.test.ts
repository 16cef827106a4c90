// A past ride's facts, reporting a problem with it, and calling the desk.

import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { problemsApi } from '@shiftline/shared/contracts/problems';
import { berlin } from '../support/fakeSite';
import { createPhone, fillIn, openTab, tap } from '../support/phone';
import { riderPhone, shows } from '../support/runningPhones';

function phoneWithReports(time: string, trip?: object) {
  const phone = riderPhone(time, trip);
  const items = [];
  phone.server.on(problemsApi.list, () => ({ items }));
  phone.server.on(problemsApi.report, ({ params, body }) => {
    const unanswered = {
      status: 'open',
      minutes: null,
      answer: null,
      answeredAt: null,
    };
    return (items[0] ??= {
      ...body,
      ...unanswered,
      id: randomUUID(),
      tripId: params.id,
      reportedAt: body.at,
    });
  });
  phone.server.on(problemsApi.withdraw, () => (items[0].status = 'withdrawn'));
  return phone;
}

test('a no-show whose bus left early says so, and isn’t counted', async () => {
  const { open, booking } = phoneWithReports('09:00', { status: 'completed' });
  Object.assign(booking, {
    status: 'no_show',
    busLeftAt: berlin('2027-01-12 05:14'),
  });
  await open();
  await openTab('History');
  expect(screen.getByLabelText('No-show: 0')).toBeVisible();
  await tap(/The bus left early, so not counted/);
  await shows('05:14, 4 min early');
  await shows('North line · KT 4821');
});

test('a report from a current trip survives a lost reply, and can be taken back', async () => {
  const { open, server, device } = phoneWithReports('05:30');
  await open();
  await tap('Track bus');
  await tap('Report a problem');
  await tap('I felt unsafe');
  await shows('Call the emergency number');
  await fillIn('What happened? (optional)', 'The stop is unlit');
  await tap('Back');
  await tap('Keep editing');

  server.network = 'lossy';
  await tap('Send report');
  await shows('No connection');
  server.network = 'online';
  await tap('Send report');
  await shows('Your report');
  await shows('The stop is unlit');
  const [first, second] = server.callsTo(problemsApi.report);
  expect(second).toEqual(first);
  expect(Object.keys(first.body).sort()).toEqual(['at', 'kind', 'note']);
  expect(device.location.readOnce).not.toHaveBeenCalled();

  await tap('Take back');
  await tap('Yes, take back');
  await shows('Taken back');
});

test('Call works offline, and after signing out and restarting', async () => {
  const { open, quit, server } = createPhone();
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  server.network = 'offline';
  await open();
  await openTab('Profile');
  await tap(/Call the transport desk/);
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+49305550140');

  await tap('Sign out');
  await tap(/^Yes, sign out/);
  await quit();
  await open();
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No dialler'));
  await tap('Call the transport desk');
  await shows(/The number is \+49 \(0\)30 5550 140/);
});
