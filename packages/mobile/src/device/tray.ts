// The system's notification tray, through notifee. No call here rejects.

import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { lightPalette } from '@shiftline/shared/look/tokens';
import { i18n } from '../i18n/i18n';
import type { Tray, TrayNotice } from './types';

type TapData = Record<string, string>;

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

async function show(notice: TrayNotice) {
  // Showing succeeds even when the system then hides the notice.
  if (!isAllowed(await notifee.getNotificationSettings())) return false;
  const channelId = 'trips';
  await notifee.createChannel({
    id: channelId,
    name: i18n.t('inbox.trayChannel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  if (await notifee.isChannelBlocked(channelId)) return false;

  tappedIds.delete(notice.id);
  await notifee.displayNotification({
    ...notice,
    ios: { sound: 'default' },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: lightPalette.accentFill,
      showTimestamp: true,
      // Android 7 has no channels to take these two from.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      // Without it, a tap doesn't open the app.
      pressAction: { id: 'default' },
      ...(notice.body && {
        style: { type: AndroidStyle.BIGTEXT, text: notice.body },
      }),
    },
  });
  return true;
}

/** On Android the library reads a title and a body as HTML. */
function asPlainText(notice: TrayNotice): TrayNotice {
  if (Platform.OS !== 'android') return notice;
  const escape = (text: string) =>
    text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
  return { ...notice, title: escape(notice.title), body: escape(notice.body) };
}

export const tray: Tray = {
  requestPermission: () => notifee.requestPermission().then(isAllowed, warn),
  show: notice => show(asPlainText(notice)).catch(warn),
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
