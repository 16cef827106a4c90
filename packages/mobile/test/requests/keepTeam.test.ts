// Keep team late, from a manager's Approvals.

import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { refuse } from '../support/fakeServer';
import { berlin } from '../support/fakeSite';
import {
  createPhone,
  fillIn,
  openTab,
  pass,
  pick,
  tap,
} from '../support/phone';

const pickupAt = berlin('2027-01-12 18:15').toISOString();
const FREE_SEAT = {
  verdict: 'seat',
  seat: {
    tripId: randomUUID(),
    departAt: pickupAt,
    pickupAt,
    replacesPickupAt: berlin('2027-01-12 14:15').toISOString(),
  },
} as const;
const FULL_BUS = {
  verdict: 'no_trip',
  seat: null,
  unavailable: { cause: 'full', pickupAt },
} as const;

function managerPhone() {
  const phone = createPhone({ role: 'manager', at: '2027-01-12 12:00' });
  const { addTeamMember, server } = phone;
  return {
    ...phone,
    amara: addTeamMember('Amara Okafor', { outlook: FREE_SEAT }),
    bruno: addTeamMember('Bruno Müller', { outlook: FULL_BUS }),
    approvals: () =>
      server.callsTo(requestsApi.approveTeam).map(({ body }) => body),
  };
}

async function openTeam<Phone extends { open: () => unknown }>(phone: Phone) {
  await phone.open();
  await openTab('Approvals');
  await tap(/^Keep team late/);
  return phone;
}

const tick = (name: string) => tap(new RegExp(name), 'checkbox');
const rowOf = (name: string) =>
  screen.getByRole('checkbox', { name: new RegExp(name) });
const approveButton = () =>
  screen.getByRole('button', { name: /^Approve($| for)/ });

test('shows each person’s bus before and after, and leaves out someone with no route', async () => {
  const phone = managerPhone();
  phone.addTeamMember('Chen Wei', { routeName: null });
  const { amara, bruno, approvals } = await openTeam(phone);
  await pick('Time', '18:00');
  await tick('Everyone');

  expect(rowOf('Amara')).toHaveTextContent(
    /Seat free on the 18:15.*Releases their 14:15 seat/
  );
  expect(rowOf('Bruno')).toHaveTextContent(/The 18:15 is full/);
  expect(rowOf('Chen')).toHaveTextContent(/Has no route/);
  expect(rowOf('Chen')).toBeDisabled();
  expect(screen.getByText('No seat yet for 1 of 2')).toBeVisible();
  expect(approvals()).toEqual([]);

  await tap('Approve for 2 people');
  expect(approvals()).toEqual([
    {
      riderIds: [amara.id, bruno.id],
      direction: 'to_home',
      date: '2027-01-12',
      desiredTime: '18:00',
      reason: 'Overtime',
    },
  ]);
  expect(screen.getByText(/^1 person has no bus yet/)).toBeVisible();
  expect(screen.root).toHaveTextContent(
    /Waiting for a bus.*Bruno.*No bus yet.*With a ride.*Amara.*On the 18:15/i
  );

  await tap('Done');
  expect(screen.getByText('Nothing to review')).toBeVisible();
});

test('sends nothing without a name, without a time, or for a time that has passed', async () => {
  const { amara, approvals } = await openTeam(managerPhone());
  expect(approveButton()).toBeDisabled();
  expect(screen.getByText('Tick at least one name')).toBeVisible();

  await tick('Amara');
  await tap('Approve for 1 person');
  expect(screen.getByText('Choose a time')).toBeVisible();

  amara.outlook = { verdict: 'time_passed', seat: null };
  await pick('Time', '11:00');
  expect(screen.getByText('That time has passed')).toBeVisible();
  expect(approveButton()).toBeDisabled();
  expect(approvals()).toEqual([]);
});

test('ticks outlast a slip on Back, and a lost reply approves once', async () => {
  const { server, approvals } = await openTeam(managerPhone());
  await pick('Time', '18:00');
  await tick('Amara');
  await tap('Back');
  await tap('Keep editing');
  await pass(1000);
  expect(rowOf('Amara')).toBeChecked();

  server.loseNextReply(requestsApi.approveTeam);
  await tap('Approve for 1 person');
  expect(
    await screen.findByText('Everyone has a ride, and is being told.')
  ).toBeVisible();
  expect(approvals()).toHaveLength(1);
});

test('ticks keep their order through a search and a refusal', async () => {
  const phone = managerPhone();
  for (let number = 100; number < 111; number++)
    phone.addTeamMember('Sam Weber', { staffNumber: String(number) });
  const { server, amara, bruno, approvals } = await openTeam(phone);
  await pick('Time', '18:00');
  for (const [search, name] of [
    ['muller', 'Bruno'],
    ['okafor', 'Amara'],
  ]) {
    await fillIn('Find a name', search);
    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
    await tick(name);
  }

  server.on(requestsApi.approveTeam, () =>
    refuse(404, 'not_found', 'Bruno Müller has left your team')
  );
  await tap('Approve for 2 people');
  expect(approvals()).toMatchObject([{ riderIds: [bruno.id, amara.id] }]);
  expect(screen.getByText('Bruno Müller has left your team')).toBeVisible();
  expect(rowOf('Amara')).toBeChecked();
  expect(approveButton()).toBeEnabled();
});

test('a manager with no team is told who chooses it', async () => {
  await openTeam(createPhone({ role: 'manager' }));
  expect(screen.getByText(/^Your transport admin chooses/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});
