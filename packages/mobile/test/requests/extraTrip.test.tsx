// The extra-trip form and My requests.

import { act, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { ApiError } from '@shiftline/shared/client/apiError';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { berlin } from '../support/fakeSite';
import { createPhone, dialog, fillIn, pass, pick, tap } from '../support/phone';

async function openForm(phone = createPhone()) {
  await phone.open();
  await tap(/extra trip/i);
  return phone;
}

test('at 00:30 on 1 April the form sends 1 April and the home stop’s twin', async () => {
  const { server, site, device } = await openForm(
    createPhone({ at: '2027-04-01 00:30' })
  );
  await tap('Date: Thu 1 Apr');
  expect(dialog()).toMatchObject({
    minDate: '2027-04-01',
    timezone: 'Europe/Berlin',
  });
  await act(async () => dialog().onDismiss());
  await tap('To work', 'tab');
  await pick('Time', '04:00');
  await fillIn('Reason', 'Early call-out');
  expect(device.tray.requestPermission).not.toHaveBeenCalled();
  await tap('Submit');

  expect(server.callsTo(requestsApi.create).map(({ body }) => body)).toEqual([
    {
      date: '2027-04-01',
      direction: 'to_work',
      desiredTime: '04:00',
      stopId: site.toWork.stops[2].id,
      reason: 'Early call-out',
    },
  ]);
  expect(
    screen.getByRole('button', { name: /Today · 04:00/ })
  ).toHaveTextContent(/Pending/);
  expect(screen.getByText(/^Request sent/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('');
  expect(device.tray.requestPermission).toHaveBeenCalledTimes(1);
});

test('each missing field says so, and nothing is sent', async () => {
  const { server } = await openForm(createPhone({ homeStopId: null }));
  await tap('Submit');
  for (const message of ['Choose a time', 'Choose a stop', 'Fill this in'])
    expect(screen.getByText(message)).toBeOnTheScreen();
  expect(server.callsTo(requestsApi.create)).toEqual([]);

  server.on(requestsApi.preview, () => ({
    verdict: 'time_passed',
    seat: null,
  }));
  await tap(/^Drop-off stop/);
  await tap('Mill Lane', 'radio');
  await pick('Time', '02:00');
  expect(screen.queryByText('Choose a stop')).toBeNull();
  expect(screen.getByText('That time has passed')).toBeOnTheScreen();
});

test('a time refused as passed is in order again on a later date', async () => {
  const { server } = await openForm();
  const message = 'That time has passed';
  server.on(requestsApi.create, () => {
    const fields = { desiredTime: message };
    throw new ApiError(400, { code: 'invalid', message, fields });
  });
  await pick('Time', '02:00');
  await fillIn('Reason', 'Night call-out');
  await tap('Submit');
  expect(screen.getByText(message)).toBeOnTheScreen();

  await pick('Date', '2027-01-13');
  expect(screen.queryByText(message)).toBeNull();
});

test('on a night shift a morning time means tomorrow, unless a date was chosen', async () => {
  await openForm(createPhone({ at: '2027-01-12 22:30' }));
  await pick('Time', '08:00');
  expect(screen.getByLabelText('Date: Wed 13 Jan')).toBeOnTheScreen();
  await pick('Time', '23:30');
  expect(screen.getByLabelText('Date: Tue 12 Jan')).toBeOnTheScreen();
  await pick('Date', '2027-01-15');
  await pick('Time', '08:00');
  expect(screen.getByLabelText('Date: Fri 15 Jan')).toBeOnTheScreen();
});

test('Submit scrolls back up to a missing time', async () => {
  await openForm();
  await fillIn('Reason', 'Stock count');
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
  await tap('Submit');
  expect(scrollTo.mock.calls).toMatchObject([[{ y: 0 }]]);
});

test('the form names the seat that an approval would release', async () => {
  const { server, site } = await openForm();
  const { id: tripId, departAt } = site.addTrip('2027-01-12 18:15', {
    direction: 'to_home',
  });
  server.on(requestsApi.preview, () => ({
    verdict: 'seat',
    seat: {
      tripId,
      departAt,
      pickupAt: departAt,
      replacesPickupAt: berlin('2027-01-12 14:15'),
    },
  }));
  await pick('Time', '18:15');
  expect(
    screen.getByText(
      /pickup at 18:15 and give up your 14:15 seat on Tue 12 Jan/
    )
  ).toBeOnTheScreen();
});

test('typed text survives a failed submit, and leaving asks first', async () => {
  const { server } = await openForm();
  await pick('Time', '18:15');
  await fillIn('Reason', 'Stock count');
  server.network = 'offline';
  await tap('Submit');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  // The form's copy goes with an edit, and the toast in its own time.
  expect(screen.getAllByText(/couldn’t be confirmed/)).toHaveLength(2);
  await pick('Time', '18:30');
  expect(screen.getAllByText(/couldn’t be confirmed/)).toHaveLength(1);

  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Stock count');
  await tap('Back');
  await tap('Discard');
  expect(screen.queryByLabelText('Reason')).toBeNull();
});

test('My requests shows each status and note, and asks before withdrawing an approved one', async () => {
  const phone = createPhone();
  phone.addRequest({ date: '2027-01-04' });
  phone.addRequest({
    date: '2027-01-05',
    status: 'declined',
    note: 'Called off',
  });
  phone.addRequest({ date: '2027-01-14', status: 'approved' });
  phone.addRequest({ date: '2027-01-15' });
  await openForm(phone);
  for (const words of [
    'Expired',
    'Declined',
    '“Called off”',
    /Approved, waiting for a bus/,
  ])
    expect(screen.getByText(words)).toBeOnTheScreen();

  await tap(/Thu 14 Jan/);
  await tap('Withdraw request');
  expect(screen.getByText(/^No bus will be looked for/)).toBeOnTheScreen();
  await pass(1000);
  await tap('Withdraw request');
  expect(screen.getByRole('button', { name: /Thu 14 Jan/ })).toHaveTextContent(
    /Withdrawn/
  );
  await tap(/Fri 15 Jan/);
  await tap('Withdraw request');
  expect(screen.getByRole('button', { name: /Fri 15 Jan/ })).toHaveTextContent(
    /Withdrawn/
  );
});

test('with nothing saved, the lost connection is reported once', async () => {
  const phone = createPhone();
  phone.server.network = 'offline';
  await openForm(phone);
  expect(screen.getAllByText('No connection')).toHaveLength(1);
});
