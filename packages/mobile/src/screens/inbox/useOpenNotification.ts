// Marks a notification as read and goes to what it is about.

import { useNavigation } from '@react-navigation/native';
import {
  isKnownNotice,
  type NotificationRecord,
} from '@shiftline/shared/contracts/notices';
import { DAY_MS, millis } from '@shiftline/shared/rules/time';
import { closeSheets } from '../../components/ModalSheet';
import { useAccount, useApi } from '../../context/SessionContext';
import { useMarkRead } from '../../hooks/queries/notifications';

// Goes back to a screen that is open already, in place of stacking another.
const REUSE = { pop: true };

/** The ride of a driver's report, a trip cut short or the desk's answer. */
function rideNewsIn({ kind, payload }: NotificationRecord) {
  const isAnswer = kind === 'announcement' && payload.report;
  const facts =
    kind === 'announcement'
      ? (payload.report ?? payload.problem)
      : kind === 'trip_cancelled' && payload.cutShort && payload;
  if (!facts || !('tripId' in payload) || !payload.tripId) return undefined;
  const { bookingId, pickupAt } = facts;
  return { tripId: payload.tripId, bookingId, pickupAt, isLive: !isAnswer };
}

export function useOpenNotification(from: 'tray' | 'inbox') {
  const navigation = useNavigation();
  const { role } = useAccount();
  const { clock } = useApi();
  const markRead = useMarkRead();
  const openInbox = () => navigation.navigate('Inbox', undefined, REUSE);

  return (record: NotificationRecord) => {
    const { id, read, kind, payload } = record;
    if (!read) markRead.mutate({ id });
    closeSheets();

    const news = role === 'driver' ? undefined : rideNewsIn(record);
    if (news) {
      const { isLive, ...ride } = news;
      // Live tracking knows the seats of the last day.
      return isLive && clock.now() - millis(ride.pickupAt) < DAY_MS
        ? navigation.navigate('LiveTracking', ride, REUSE)
        : navigation.navigate('Ride', ride);
    }

    const request =
      kind === 'announcement'
        ? payload.request
        : 'requestId' in payload && payload;
    if (
      request &&
      kind !== 'request_submitted' &&
      role !== 'driver' &&
      (from === 'inbox' || isKnownNotice(record))
    )
      return navigation.navigate(
        'ExtraTrip',
        { requestId: request.requestId },
        REUSE
      );

    // The inbox is the only place that shows all of these.
    const isOnlyText =
      (kind === 'announcement' && !payload.addedBus) || !isKnownNotice(record);
    if (isOnlyText && from === 'tray') return openInbox();
    if (kind === 'request_submitted')
      return role === 'manager'
        ? navigation.navigate('Tabs', { screen: 'Approvals' }, REUSE)
        : openInbox();
    if ('requestId' in payload) return openInbox();

    if (!payload.tripId) return;
    const trip = { tripId: payload.tripId };
    if (role !== 'driver') return navigation.navigate('TripDetail', trip);
    const isAnothersNow = kind === 'trip_cancelled' && payload.tripRuns;
    return isAnothersNow
      ? openInbox()
      : navigation.navigate('DriverTrip', trip);
  };
}
