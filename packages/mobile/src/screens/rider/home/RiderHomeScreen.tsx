// Home: the next trip first, then what a rider does most, then later trips.

import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { lostSeat, seatCutShort } from '@shiftline/shared/rules/bookingOptions';
import { upcomingBookings } from '@shiftline/shared/rules/bookings';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import type { LucideIcon } from 'lucide-react-native';
import BusFront from 'lucide-react-native/icons/bus-front';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Action } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/Icon';
import { ListSection } from '../../../components/ListCard';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useBookings } from '../../../hooks/queries/bookings';
import { useOfflinePrefetch } from '../../../hooks/queries/prefetch';
import { useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useRideStatus } from '../../../hooks/useRideStatus';
import { createStyles } from '../../../theme/createStyles';
import { directionIcons } from '../../../theme/directionIcons';
import { radius, space } from '../../../theme/theme';
import { InboxBell } from '../../inbox/InboxBell';
import { SeatRow } from '../SeatRow';
import { NextTripCard } from './NextTripCard';
import { TroubleCard } from './TroubleCard';
import { WaitingList } from './WaitingList';

function partOfDay(clockTime: string) {
  if (clockTime < '03:00' || clockTime >= '18:00') return 'evening';
  return clockTime < '12:00' ? 'morning' : 'afternoon';
}

/** Drops a ride once the bus reaches the rider's destination. */
function useTripsAhead(bookings: Booking[], now: number) {
  const upcoming = upcomingBookings(bookings, now);
  const first = useRideStatus(upcoming[0]);
  return upcoming.slice(first?.isOver || first?.hasArrived ? 1 : 0);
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
      <TroubleCard booking={seatCutShort(bookings, now)} />
      <TroubleCard booking={next} />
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
      <WaitingList />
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

/** Without `onBook` there is no Book, since the empty state has its own. */
function Shortcuts({ onBook }: { onBook: (() => void) | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {onBook && (
        <Shortcut
          icon={CalendarPlus}
          label={t('booking.book')}
          onPress={onBook}
        />
      )}
      <Shortcut
        icon={ScanLine}
        label={t('common.scanToBoard')}
        onPress={() => navigation.navigate('Scan')}
      />
      <Shortcut
        icon={ClockPlus}
        label={t('home.requestExtra')}
        onPress={() => navigation.navigate('ExtraTrip')}
      />
    </View>
  );
}

function Shortcut({ icon, label, onPress }: Action & { icon: LucideIcon }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.shortcut}>
      <IconTile icon={icon} tone="accent" />
      <Text variant="caption" centred maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colours => ({
  row: { flexDirection: 'row', gap: space.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 2,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colours.card,
  },
}));
