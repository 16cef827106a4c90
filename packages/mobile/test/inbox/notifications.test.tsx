// Notifications on the phone: delivery, taps and the inbox.

import { screen } from '@testing-library/react-native';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import { createPollingPushChannel } from '../../../../dev/device/pollingPushChannel';
import { createSocketPushChannel } from '../../src/services/socketPushChannel';
import { createPhone, pass, tap } from '../support/phone';

const announcement = (message: string) =>
  ({ kind: 'announcement', payload: { message, tripId: null } }) as const;
const aboutRequest = (kind, request) => ({
  kind,
  payload: { ...request, requestId: request.id },
});

function phoneOn(createPushChannel = createSocketPushChannel) {
  const phone = createPhone();
  Object.assign(phone.device, { createPushChannel });
  return {
    ...phone,
    shown: () => phone.device.tray.show.mock.calls.map(([{ body }]) => body),
    async hear(event = 'notifications:changed') {
      await phone.server.emit(event);
      await pass(50);
    },
  };
}

describe('delivery', () => {
  test('the socket channel shows each once, in order, and catches up after a gap', async () => {
    const phone = phoneOn();
    const records = ['First', 'Second'].map(announcement).map(phone.addNotice);
    await phone.open();
    records.push(phone.addNotice(announcement('Live')));
    await phone.hear();
    records.push(phone.addNotice(announcement('Missed')));
    await phone.hear('connect');

    expect(phone.shown()).toEqual(['First', 'Second', 'Live', 'Missed']);
    expect(records).toMatchObject(
      Array(4).fill({ acknowledged: true, read: false })
    );
    expect(
      phone.server.callsTo(notificationsApi.registerPushToken)
    ).toHaveLength(1);
    expect(phone.device.tray.requestPermission).not.toHaveBeenCalled();
  });

  test('what the tray wouldn’t show stays unacknowledged, so that it is mailed', async () => {
    const phone = phoneOn();
    phone.device.tray.show.mockResolvedValue(false);
    const record = phone.addNotice(announcement('Unseen'));
    await phone.open();
    expect(phone.shown()).toContain('Unseen');
    expect(record.acknowledged).toBe(false);
    expect(screen.getByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  });

  test('a lost acknowledgement is sent again without a second notice', async () => {
    const phone = phoneOn();
    await phone.open();
    phone.device.tray.show.mockImplementationOnce(async () => {
      phone.server.network = 'offline';
      return true;
    });
    const record = phone.addNotice(announcement('Once'));
    await phone.hear();
    expect(record.acknowledged).toBe(false);

    phone.server.network = 'online';
    await pass(15_000);
    expect(record.acknowledged).toBe(true);
    expect(phone.shown()).toEqual(['Once']);
  });

  test('the polling channel looks every 30 seconds, and open screens follow', async () => {
    const phone = phoneOn(createPollingPushChannel);
    await phone.open();
    phone.addNotice(announcement('Polled'));
    await pass(29_000);
    expect(phone.shown()).toEqual([]);
    await pass(1100);
    expect(phone.shown()).toEqual(['Polled']);
    expect(screen.getByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
  });

  test('the end of a sign-in empties the tray, but closing the app doesn’t', async () => {
    const phone = phoneOn();
    await phone.open();
    await phone.quit();
    expect(phone.device.tray.dismiss).not.toHaveBeenCalled();

    phone.site.account.active = false;
    await phone.open();
    expect(phone.device.tray.dismiss).toHaveBeenCalledWith();
  });
});

describe('a tap', () => {
  test('that launches the app opens its request and marks it read', async () => {
    const phone = phoneOn();
    const request = phone.addRequest({
      status: 'declined',
      decidedByName: 'Nadia Haddad',
    });
    const record = phone.addNotice(aboutRequest('request_declined', request));
    await phone.open();
    await phone.quit();

    const [[{ data }]] = phone.device.tray.show.mock.calls;
    phone.device.tray.onTap = handler => {
      handler(data);
      return () => {};
    };
    await phone.open();
    expect(
      await screen.findByText('Declined by Nadia Haddad.')
    ).toBeOnTheScreen();
    expect(record.read).toBe(true);
  });

  test('on a new request opens Approvals', async () => {
    const phone = createPhone({ role: 'manager' });
    const request = phone.addRequest({ managerId: phone.site.account.id });
    await phone.open();
    await phone.openRecord(
      phone.addNotice(aboutRequest('request_submitted', request))
    );
    expect(await screen.findByText('1 waiting')).toBeOnTheScreen();
  });

  test('on a trip that a driver has lost opens the inbox', async () => {
    const phone = createPhone({ role: 'driver' });
    const { id: tripId } = phone.site.addTrip('2027-01-20 05:00');
    const facts = phone.site.seatFacts({
      tripId,
      stopId: phone.site.toWork.stops[0].id,
    });
    const payload = {
      ...facts,
      bookingId: null,
      laterPickups: [],
      tripRuns: true,
    };
    await phone.open();
    await phone.openRecord(
      phone.addNotice({ kind: 'trip_cancelled', payload })
    );
    expect(
      await screen.findByText('You no longer drive this trip')
    ).toBeOnTheScreen();
  });
});

test('the inbox keeps read and unread, and pages back', async () => {
  const phone = createPhone();
  for (let index = 0; index < 49; index++)
    phone.addNotice(announcement(`Old ${index}`)).read = true;
  const { id } = phone.addNotice(announcement('Road closed'));
  phone.addNotice(announcement('Snow'));
  await phone.open();
  await tap('Notifications, 2 unread');

  await tap(/Road closed/);
  expect(screen.getAllByLabelText(/^Unread/)).toHaveLength(1);
  expect(phone.device.tray.dismiss).toHaveBeenCalledWith(id);
  await tap('Mark all read');
  expect(screen.queryByLabelText(/^Unread/)).toBeNull();

  expect(screen.queryByText('Old 0')).toBeNull();
  await tap('Show older');
  expect(screen.getByText('Old 0')).toBeOnTheScreen();
});
