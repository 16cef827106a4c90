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
    'Releases their 14:15 seat',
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

test('a manager who comes second is told who decided', async () => {
  const { server, request } = await openApprovals({});
  const message = 'Petra Lindqvist has already declined this request';
  request.status = 'declined';
  server.on(requestsApi.approve, () => refuse(409, 'already_settled', message));

  await tap('Approve Amara Okafor’s request');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});
