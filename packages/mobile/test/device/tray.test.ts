// The tray adapter, over notifee's own JavaScript, which validates each notice.

const PRESS = 1;
const DISMISSED = 0;
const notice = {
  id: 'n1',
  title: 'Trip changed',
  body: 'Meet at <b> & B\nNow 05:20',
  data: { record: '{"id":"n1"}' },
};

function loadTray(os: 'ios' | 'android', overrides = {}) {
  jest.resetModules();
  const {
    AppRegistry,
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = os;
  const native = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getInitialNotification: async () => null,
    getNotificationSettings: async () => ({ authorizationStatus: 1 }),
    requestPermission: async () => ({ authorizationStatus: 1 }),
    isChannelBlocked: async () => false,
    createChannel: jest.fn().mockResolvedValue(null),
    displayNotification: jest.fn().mockResolvedValue(null),
    cancelAllNotificationsWithIds: jest.fn().mockResolvedValue(null),
    cancelDisplayedNotification: jest.fn().mockResolvedValue(null),
    cancelDisplayedNotifications: jest.fn().mockResolvedValue(null),
    ...overrides,
  };
  NativeModules.NotifeeApiModule = native;
  const tasks = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const { tray } = require('../../src/device/tray');

  const eventName = 'app.notifee.notification-event';
  const eventOf = (type: number) => ({
    type,
    detail: { notification: notice },
  });
  return {
    tray,
    native,
    inFront: (type: number) =>
      DeviceEventEmitter.emit(eventName, eventOf(type)),
    behind: (type: number) =>
      tasks.mock.calls.find(([name]) => name === eventName)![1]()(
        eventOf(type)
      ),
  };
}

test('Android gets a channel, our icon, and every line as plain text', async () => {
  const { tray, native } = loadTray('android');
  expect(await tray.show(notice)).toBe(true);

  const [channel] = native.createChannel.mock.lastCall;
  const body = 'Meet at &lt;b> &amp; B<br>Now 05:20';
  expect(channel).toMatchObject({ name: 'Trip updates', importance: 4 });
  expect(native.displayNotification.mock.lastCall[0]).toMatchObject({
    ...notice,
    body,
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { launchActivity: 'default' },
      style: { text: body },
    },
  });
});

test('iOS gets the words as they are, and removes one notice or all', async () => {
  const { tray, native } = loadTray('ios');
  expect(await tray.requestPermission()).toBe(true);
  expect(await tray.show(notice)).toBe(true);
  expect(native.displayNotification.mock.lastCall[0]).toMatchObject(notice);

  await tray.dismiss('n1');
  expect(native.cancelDisplayedNotification).toHaveBeenCalledWith('n1');
  expect(native.cancelDisplayedNotifications).not.toHaveBeenCalled();
  await tray.dismiss();
  expect(native.cancelDisplayedNotifications).toHaveBeenCalled();
});

test.each([
  [
    'not yet asked',
    { getNotificationSettings: async () => ({ authorizationStatus: -1 }) },
  ],
  [
    'refused',
    { getNotificationSettings: async () => ({ authorizationStatus: 0 }) },
  ],
  ['channel blocked', { isChannelBlocked: async () => true }],
])(
  'a notice that would stay hidden is not called shown: %s',
  async (_case, phone) => {
    const { tray, native } = loadTray('android', phone);
    expect(await tray.show(notice)).toBe(false);
    expect(native.displayNotification).not.toHaveBeenCalled();
  }
);

test('a failing tray rejects nothing', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const fail = () => Promise.reject(new Error('No activity'));
  const { tray } = loadTray('android', {
    displayNotification: fail,
    requestPermission: fail,
    cancelDisplayedNotifications: fail,
  });
  expect(await tray.show(notice)).toBe(false);
  expect(await tray.requestPermission()).toBe(false);
  await tray.dismiss();
  expect(warn).toHaveBeenCalledTimes(3);
  warn.mockRestore();
});

test('a tap is heard in front and from behind, until the handler leaves', async () => {
  const { tray, inFront, behind } = loadTray('android');
  const handler = jest.fn();
  const leave = tray.onTap(handler);

  inFront(DISMISSED);
  expect(handler).not.toHaveBeenCalled();
  inFront(PRESS);
  await tray.show(notice);
  await behind(PRESS);
  await tray.show(notice);
  leave();
  inFront(PRESS);
  expect(handler.mock.calls).toEqual([[notice.data], [notice.data]]);
});

test('the tap that launched the app waits for the first handler, and comes once', async () => {
  const { tray, inFront } = loadTray('ios', {
    getInitialNotification: async () => ({ notification: notice }),
  });
  const [first, second] = [jest.fn(), jest.fn()];
  await jest.advanceTimersByTimeAsync(500);
  tray.onTap(first);
  await jest.advanceTimersByTimeAsync(500);
  tray.onTap(second);
  inFront(PRESS);
  await jest.advanceTimersByTimeAsync(500);

  expect(first.mock.calls).toEqual([[notice.data]]);
  expect(second).not.toHaveBeenCalled();
});

test.each(['android', 'ios'] as const)(
  'on %s the last list of reminders stands, as inexact alarms, without past ones',
  async os => {
    const SET_AND_ALLOW_WHILE_IDLE = 1;
    const waiting = new Map();
    const { tray } = loadTray(os, {
      cancelTriggerNotifications: async () => waiting.clear(),
      createTriggerNotification: async ({ id }, trigger) =>
        waiting.set(id, trigger),
    });
    const inMinutes = (minutes: number) => ({
      ...notice,
      id: String(minutes),
      at: Date.now() + minutes * 60_000,
    });
    void tray.schedule([inMinutes(500)]);
    await tray.schedule(
      Array.from({ length: 70 }, (_, n) => inMinutes(69 - n))
    );

    expect([...waiting.keys()]).toEqual(
      Array.from({ length: 60 }, (_, n) => String(n + 1))
    );
    expect(waiting.get('1')).toMatchObject({
      timestamp: Date.now() + 60_000,
      alarmManager: { type: SET_AND_ALLOW_WHILE_IDLE },
    });
  }
);

test.each([
  ['android', { channelId: 'boarding', importance: 3 }, { importance: 4 }],
  [
    'ios',
    { foregroundPresentationOptions: { banner: false, list: true } },
    { foregroundPresentationOptions: { banner: true } },
  ],
] as const)(
  '%s shows no banner while they are held',
  async (os, held, free) => {
    const { tray, native } = loadTray(os);
    const release = tray.holdBanners();
    expect(await tray.show(notice)).toBe(true);
    release();
    await tray.show(notice);
    expect(
      native.displayNotification.mock.calls.map(([shown]) => shown[os])
    ).toMatchObject([held, free]);
  }
);
