// A manager's Approvals screen.

import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { refuse } from '../support/fakeServer';
import { berlin } from '../support/fakeSite';
import { createPhone, fillIn, openTab, pass, tap } from '../support/phone';

async function openApprovals(...requests: object[]) {
  const phone = createPhone({ role: 'manager' });
  const addTeamRequest = (fields = {}) =>
    phone.addRequest({
      riderId: randomUUID(),
      riderName: 'Amara Okafor',
      managerId: phone.site.account.id,
      ...fields,
    });
  const [request] = requests.map(addTeamRequest);
  phone.server.on(requestsApi.get, () => request);
  await phone.open();
  await openTab('Approvals');
  return { ...phone, request, addTeamRequest };
}

test('a request appears by itself, says what approving does, and leaves once approved', async () => {
  const { server, addTeamRequest } = await openApprovals();
  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();

  const pickupAt = berlin('2027-01-15 18:15');
  const seat = {
    tripId: randomUUID(),
    departAt: pickupAt,
    pickupAt,
    replacesPickupAt: berlin('2027-01-15 14:15'),
  };
  const request = addTeamRequest({ outlook: { verdict: 'seat', seat } });
  await server.emit('requests:changed');
  await pass(50);
  for (const words of [
    '1 waiting',
    'Fri 15 Jan · 18:15 · To home',
    'Stock count',
    'Seat free on the 18:15',
    'Releases their 14:15 seat on Fri 15 Jan',
  ])
    expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Approvals, tab.* 1 waiting/)).toBeVisible();

  await tap('Approve Amara Okafor’s request');
  expect(request.status).toBe('approved');
  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});

test('a decline’s note outlasts a lost connection', async () => {
  const { server, request } = await openApprovals({});
  await tap('Decline Amara Okafor’s request');
  await fillIn('Note (optional)', 'Called off');
  server.network = 'offline';
  await tap('Decline request');
  expect(screen.getByText('No connection')).toBeOnTheScreen();

  server.network = 'online';
  await tap('Decline request');
  expect(request).toMatchObject({ status: 'declined', note: 'Called off' });
});

test.each([
  ['full', /^The 18:15 is full/],
  ['not_open_yet', 'The 18:15 is booked nearer the day'],
])('a bus that is %s is named', async (cause, words) => {
  const unavailable = { cause, pickupAt: berlin('2027-01-15 18:15') };
  await openApprovals({
    outlook: { verdict: 'no_trip', seat: null, unavailable },
  });
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('an approval whose reply was lost is checked, and reported as made', async () => {
  const { server, request } = await openApprovals({});
  server.network = 'lossy';
  server.on(requestsApi.approve, () => {
    server.network = 'online';
    return Object.assign(request, { status: 'approved' });
  });
  await tap('Approve Amara Okafor’s request');
  expect(screen.getByText(/^Approved\./)).toBeOnTheScreen();
  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});

test.each([
  ['lossy', /^Approved\./],
  ['offline', /didn’t go through/],
])(
  'on a %s network an approval is unconfirmed until it can be checked',
  async (network, outcome) => {
    const { server } = await openApprovals({});
    server.network = network;
    await tap('Approve Amara Okafor’s request');
    expect(screen.getByText(/couldn’t be confirmed/)).toBeOnTheScreen();

    server.network = 'online';
    await server.emit('connect');
    await pass(50);
    expect(screen.getByText(outcome)).toBeOnTheScreen();
  }
);

test('a manager who comes second is told who decided', async () => {
  const { server, request } = await openApprovals({});
  const message = 'Petra Lindqvist has already declined this request';
  request.status = 'declined';
  server.on(requestsApi.approve, () => refuse(409, 'already_settled', message));

  await tap('Approve Amara Okafor’s request');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});
