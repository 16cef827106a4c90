// A tap that starts a closed Android app, through notifee's own JavaScript.

import { AppRegistry, NativeModules, Platform } from 'react-native';
import { createSocketPushChannel } from '../../src/services/socketPushChannel';
import { createPhone, pass } from '../support/phone';
import { shows } from '../support/runningPhones';

test('a tap that arrives before any screen exists opens its subject', async () => {
  const phone = createPhone();
  const request = phone.addRequest({
    status: 'declined',
    decidedByName: 'Nadia Haddad',
  });
  const record = phone.addNotice({
    kind: 'request_declined',
    payload: { ...request, requestId: request.id },
  });
  const notification = {
    id: record.id,
    data: { record: JSON.stringify(record) },
  };

  const replies = {
    getInitialNotification: null,
    getNotificationSettings: { authorizationStatus: 1 },
    isChannelBlocked: false,
  };
  NativeModules.NotifeeApiModule = new Proxy(replies, {
    get: (_, name) => async () => (name in replies ? replies[name] : []),
  });
  const tasks = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const onAndroid = jest.replaceProperty(Platform, 'OS', 'android');
  const { tray } = require('../../src/device/tray');
  onAndroid.restore();
  const [, loadTask] = tasks.mock.calls.find(
    ([name]) => name === 'app.notifee.notification-event'
  )!;
  const PRESS = 1;
  await loadTask()({ type: PRESS, detail: { notification } });

  Object.assign(phone.device, {
    tray,
    createPushChannel: createSocketPushChannel,
  });
  await phone.open();
  await pass(500);
  await shows('Declined by Nadia Haddad.');
  expect(record.read).toBe(true);
});
