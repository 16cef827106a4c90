// Marks a notification as read and goes to what it is about.

import { useNavigation } from '@react-navigation/native';
import {
  isKnownNotice,
  type NotificationRecord,
} from '@shiftline/shared/contracts/notices';
import { useAccount } from '../../context/SessionContext';
import { useMarkRead } from '../../hooks/queries/notifications';

// Goes back to a screen that is open already, in place of stacking another.
const REUSE = { pop: true };

export function useOpenNotification(from: 'tray' | 'inbox') {
  const navigation = useNavigation();
  const { role } = useAccount();
  const markRead = useMarkRead();
  const openInbox = () => navigation.navigate('Inbox', undefined, REUSE);

  return (record: NotificationRecord) => {
    const { id, read, kind, payload } = record;
    if (!read) markRead.mutate({ id });

    // The inbox is the only place that shows all of these.
    const isOnlyText = kind === 'announcement' || !isKnownNotice(record);
    if (isOnlyText && from === 'tray') return openInbox();
    if (kind === 'request_submitted')
      return role === 'manager'
        ? navigation.navigate('Tabs', { screen: 'Approvals' }, REUSE)
        : openInbox();
    if ('requestId' in payload)
      return role === 'driver'
        ? openInbox()
        : navigation.navigate(
            'ExtraTrip',
            { requestId: payload.requestId },
            REUSE
          );

    if (!payload.tripId) return;
    const trip = { tripId: payload.tripId };
    if (role !== 'driver') return navigation.navigate('TripDetail', trip);
    const isAnothersNow = kind === 'trip_cancelled' && payload.tripRuns;
    return isAnothersNow
      ? openInbox()
      : navigation.navigate('DriverTrip', trip);
  };
}
