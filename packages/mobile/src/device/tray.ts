// The system's notification tray, through notifee. No call here rejects.

import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { lightPalette } from '@shiftline/shared/look/tokens';
import { i18n } from '../i18n/i18n';
import type { TimedNotice, Tray, TrayNotice } from './types';

type TapData = Record<string, string>;

/** On Android, a channel's importance decides whether a banner shows. */
const CHANNELS = {
  banner: {
    id: 'trips',
    name: 'inbox.trayChannel',
    importance: AndroidImportance.HIGH,
  },
  listed: {
    id: 'boarding',
    name: 'inbox.boardingChannel',
    importance: AndroidImportance.DEFAULT,
  },
} as const;
type Channel = (typeof CHANNELS)[keyof typeof CHANNELS];

/** iOS keeps 64. Later ones follow when the app is next opened. */
const MAX_SCHEDULED = 60;

const bannerHolds = new Set<symbol>();
const handlers = new Set<(data: TapData) => void>();
/** The tap that launches the app can be reported in two ways. */
const tappedIds = new Set<string>();
/** Holds a tap until the sign-in is restored and a handler subscribes. */
let pendingTap: TapData | null = null;

function deliverTap() {
  const tap = pendingTap;
  if (!tap || handlers.size === 0) return;
  pendingTap = null;
  handlers.forEach(handler => handler(tap));
}

function reportTap({ id, data = {} }: Notification = {}) {
  if (!id || tappedIds.has(id)) return;
  tappedIds.add(id);
  pendingTap = Object.fromEntries(
    Object.entries(data).map(([key, value]) => [key, String(value)])
  );
  deliverTap();
}

async function handleEvent({ type, detail }: Event) {
  if (type === EventType.PRESS) reportTap(detail.notification);
}

function warn(error: unknown) {
  console.warn('The notification tray failed', error);
  return false;
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);
notifee
  .getInitialNotification()
  .then(launch => reportTap(launch?.notification), warn);

const isAllowed = ({ authorizationStatus }: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

const createChannel = (channel: Channel = CHANNELS.banner) =>
  notifee.createChannel({
    ...channel,
    name: i18n.t(channel.name),
    sound: 'default',
  });

/** On Android the library reads a title and a body as HTML. */
function asPlainText(notice: TrayNotice): TrayNotice {
  if (Platform.OS !== 'android') return notice;
  const escape = (text: string) =>
    text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
  return { ...notice, title: escape(notice.title), body: escape(notice.body) };
}

function toNotification(
  text: TrayNotice,
  channel: Channel = CHANNELS.banner
): Notification {
  const notice = asPlainText(text);
  return {
    ...notice,
    ios: {
      sound: 'default',
      foregroundPresentationOptions: { banner: channel === CHANNELS.banner },
    },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: lightPalette.accentFill,
      showTimestamp: true,
      // Android 7 has no channels to take these two from.
      importance: channel.importance,
      sound: 'default',
      // Without it, a tap doesn't open the app.
      pressAction: { id: 'default' },
      ...(notice.body && {
        style: { type: AndroidStyle.BIGTEXT, text: notice.body },
      }),
    },
  };
}

async function show(notice: TrayNotice) {
  // Showing succeeds even when the system then hides the notice.
  if (!isAllowed(await notifee.getNotificationSettings())) return false;
  const channel = bannerHolds.size > 0 ? CHANNELS.listed : CHANNELS.banner;
  await createChannel(channel);
  if (await notifee.isChannelBlocked(channel.id)) return false;

  tappedIds.delete(notice.id);
  await notifee.displayNotification(toNotification(notice, channel));
  return true;
}

async function schedule(notices: TimedNotice[]) {
  await notifee.cancelTriggerNotifications();
  const coming = notices
    .filter(({ at }) => at > Date.now())
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_SCHEDULED);
  if (coming.length > 0) await createChannel();
  for (const { at, ...notice } of coming)
    // The library throws on a time that has passed meanwhile.
    if (at > Date.now())
      await notifee.createTriggerNotification(toNotification(notice), {
        type: TriggerType.TIMESTAMP,
        timestamp: at,
        // The one kind that wakes a dozing phone without the exact-alarm permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
}

/** One list at a time, so that the last one stands. */
let scheduling = Promise.resolve();

export const tray: Tray = {
  requestPermission: () => notifee.requestPermission().then(isAllowed, warn),
  show: notice => show(notice).catch(warn),
  holdBanners() {
    const hold = Symbol();
    bannerHolds.add(hold);
    return () => void bannerHolds.delete(hold);
  },
  schedule(notices) {
    scheduling = scheduling
      .then(() => schedule(notices))
      .catch(error => void warn(error));
    return scheduling;
  },
  async dismiss(id) {
    const removal = id
      ? notifee.cancelDisplayedNotification(id)
      : notifee.cancelDisplayedNotifications();
    await removal.catch(warn);
  },
  onTap(handler) {
    handlers.add(handler);
    // The navigator that mounts with the handler isn't ready yet.
    setTimeout(deliverTap);
    return () => void handlers.delete(handler);
  },
};
