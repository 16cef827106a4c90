// Home: the next trip first, then what a rider does most, then later trips.

import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { lostSeat } from '@shiftline/shared/rules/bookingOptions';
import { isActive, upcomingBookings } from '@shiftline/shared/rules/bookings';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { EmptyState } from '../../../components/EmptyState';
import { ListSection } from '../../../components/ListSection';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useBookings } from '../../../hooks/queries/bookings';
import { useOfflinePrefetch } from '../../../hooks/queries/prefetch';
import { useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useRideStatus } from '../../../hooks/useRideStatus';
import { directionIcons } from '../../../theme/directionIcons';
import { InboxBell } from '../../inbox/InboxBell';
import { SeatRow } from '../SeatRow';
import { NextTripCard } from './NextTripCard';
import { Shortcuts } from './Shortcuts';

function partOfDay(clockTime: string) {
  if (clockTime < '03:00' || clockTime >= '18:00') return 'evening';
  return clockTime < '12:00' ? 'morning' : 'afternoon';
}

/**
 * A ride gives way as soon as the bus reaches the rider's own destination. One
 * that is long overdue still leads while its bus is seen on the way.
 */
function useTripsAhead(bookings: Booking[], now: number) {
  const upcoming = upcomingBookings(bookings, now);
  const first = useRideStatus(upcoming[0]);
  const ahead = upcoming.slice(first?.isOver || first?.hasArrived ? 1 : 0);
  const overdue = bookings
    .filter(isActive)
    .find(seat => seat.tripStatus === 'started' && !upcoming.includes(seat));
  const isComing = Boolean(useRideStatus(overdue)?.estimate);
  return overdue && isComing ? [overdue, ...ahead] : ahead;
}

export function RiderHomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const query = useBookings();
  const bookings = query.data ?? [];
  const [next, ...later] = useTripsAhead(bookings, now);
  const openTrips = () => navigation.navigate('Tabs', { screen: 'Trips' });
  useOfflinePrefetch();

  return (
    <Screen
      eyebrow={format.longDay(format.dateOf(now))}
      title={t(`home.greeting.${partOfDay(format.time(now))}`)}
      action={<InboxBell />}
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
    >
      <CancelledTripNotice bookings={bookings} now={now} />
      <QueryView query={query}>
        {() =>
          next ? (
            <NextTripCard booking={next} />
          ) : (
            <EmptyState
              icon={BusFront}
              title={t('home.empty.title')}
              message={t('home.empty.message')}
              action={{ label: t('booking.book'), onPress: openTrips }}
            />
          )
        }
      </QueryView>
      <Shortcuts onBook={query.data && !next ? undefined : openTrips} />
      <ListSection title={t('home.upcoming')}>
        {later.map(booking => (
          <SeatRow
            key={booking.id}
            seat={booking}
            icon={directionIcons[booking.direction]}
            chevron
            onPress={() =>
              navigation.navigate('TripDetail', { tripId: booking.tripId })
            }
          />
        ))}
      </ListSection>
    </Screen>
  );
}

interface CancelledTripNoticeProps {
  bookings: Booking[];
  now: number;
}

/** Warns of a trip or seat that an admin cancelled, until the rider rebooks. */
function CancelledTripNotice({ bookings, now }: CancelledTripNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const lost = lostSeat(bookings, now);
  if (!lost) return null;

  const { direction, pickupAt, cancelCause } = lost;
  const textKey = cancelCause === 'trip' ? 'tripCancelled' : 'seatCancelled';
  return (
    <Notice
      tone="warning"
      message={t(`home.${textKey}.${direction}`, {
        day: format.dayOf(pickupAt),
        time: format.time(pickupAt),
      })}
      action={{
        label: t('home.rebook'),
        onPress: () =>
          navigation.navigate('Tabs', {
            screen: 'Trips',
            params: { direction },
          }),
      }}
    />
  );
}
