// Home: the next trip first, then what a rider does most, then later trips.

import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import {
  lostSeats,
  seatCutShort,
} from '@shiftline/shared/rules/bookingOptions';
import { daysBetween, HOUR_MS, MINUTE_MS } from '@shiftline/shared/rules/time';
import type { LucideIcon } from 'lucide-react-native';
import BusFront from 'lucide-react-native/icons/bus-front';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Action } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { truncate } from '../../../helpers/text';
import {
  useBookings,
  useHasUnconfirmedChange,
} from '../../../hooks/queries/bookings';
import { useOfflinePrefetch } from '../../../hooks/queries/prefetch';
import { useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useOpenTrips } from '../../../hooks/useOpenTrips';
import { createStyles } from '../../../theme/createStyles';
import { radius, space } from '../../../theme/theme';
import { InboxBell } from '../../inbox/InboxBell';
import { NextTripCard } from './NextTripCard';
import { TroubleCard } from './TroubleCard';
import { UpcomingDays } from './UpcomingDays';
import { useComingDays } from './useComingDays';

const SHIFT_IS_NEAR_MS = 12 * HOUR_MS;
const LONGEST_HEADLINE = 30;
const MAX_LOST_ABOVE = 2;

export function RiderHomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const styles = useStyles();
  const now = useNow(MINUTE_MS);
  const query = useBookings();
  const { data: bookings = [], dataUpdatedAt } = query;
  const { next, later, days } = useComingDays(query.data, now, dataUpdatedAt);
  const isUnconfirmed = useHasUnconfirmedChange(dataUpdatedAt);
  const openTrips = () => navigation.navigate('Tabs', { screen: 'Trips' });
  useOfflinePrefetch();

  const isEmpty = !next && !days.some(day => day.taxi ?? day.rides.length);
  const lost = lostSeats(bookings, now);
  // A long list of later losses mustn't push the next trip out of sight.
  const lostLeads =
    lost.length <= MAX_LOST_ABOVE ||
    lost.some(({ pickupAt }) => !next || pickupAt < next.pickupAt);

  /** The shift that is under way or near, or else when the rider next travels. */
  function headline() {
    const { shift } =
      days.find(
        ({ span, to_home }) =>
          now >= span.startAt - SHIFT_IS_NEAR_MS &&
          (now < span.endAt || (next && to_home === next))
      ) ?? {};
    if (shift) return truncate(format.shift(shift), LONGEST_HEADLINE);
    if (!next)
      return t(`home.headline.${query.data && isEmpty ? 'none' : 'unknown'}`);
    if (format.isTonight(next.pickupAt)) return t('home.tonight');

    const daysTo = ({ pickupAt }: Booking) =>
      Math.max(0, daysBetween(format.today, format.dateOf(pickupAt)));
    const inDays = daysTo(next);
    if (inDays > 1) return t('home.headline.later', { count: inDays });
    return t(`home.headline.${inDays === 0 ? 'today' : 'tomorrow'}`, {
      count: 1 + later.filter(seat => daysTo(seat) === inDays).length,
    });
  }

  /** The empty state has its own Book. No tile may change under a finger. */
  function firstShortcut() {
    if (query.isPending)
      return (
        <View style={styles.shortcut}>
          <View style={styles.blankIcon} />
        </View>
      );
    return query.data && isEmpty ? (
      <Shortcut
        icon={Repeat}
        label={t('week.title')}
        onPress={() => navigation.navigate('MyWeek')}
      />
    ) : (
      <Shortcut
        icon={CalendarPlus}
        label={t('booking.book')}
        onPress={openTrips}
      />
    );
  }

  return (
    <Screen
      eyebrow={format.longDay(format.dateOf(now))}
      title={headline()}
      action={<InboxBell />}
      onRefresh={query.refetch}
      updatedAt={dataUpdatedAt}
    >
      <TroubleCard booking={seatCutShort(bookings, now)} />
      <TroubleCard booking={next} />
      {isUnconfirmed && (
        <Notice tone="warning" message={t('home.unconfirmed')} />
      )}
      {lostLeads && <LostSeatsNotice seats={lost} />}
      <QueryView query={query}>
        {() =>
          next ? (
            <NextTripCard booking={next} />
          ) : (
            isEmpty && (
              <EmptyState
                icon={BusFront}
                title={t('home.empty.title')}
                message={t('home.empty.message')}
                action={{ label: t('booking.book'), onPress: openTrips }}
              />
            )
          )
        }
      </QueryView>
      {!lostLeads && <LostSeatsNotice seats={lost} />}
      <Shortcuts>{firstShortcut()}</Shortcuts>
      <UpcomingDays days={days} />
    </Screen>
  );
}

/** Names each trip or seat that an admin cancelled, until the rider rebooks. */
function LostSeatsNotice({ seats }: { seats: Booking[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const openTrips = useOpenTrips();
  const [first] = seats;
  if (!first) return null;

  const lines = seats.map(({ direction, pickupAt, cancelCause }) => {
    const textKey = cancelCause === 'trip' ? 'tripCancelled' : 'seatCancelled';
    return t(`home.${textKey}.${direction}`, {
      day: format.dayOf(pickupAt),
      time: format.time(pickupAt),
    });
  });
  return (
    <Notice
      tone="warning"
      message={lines.join('\n')}
      action={{
        label: t('home.rebook'),
        onPress: () => openTrips(first.direction, first.departAt),
      }}
    />
  );
}

function Shortcuts({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {children}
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
  blankIcon: {
    width: 40,
    height: 40,
    borderRadius: radius.md,
    backgroundColor: colours.inset,
  },
  shortcut: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colours.card,
  },
}));
