// Trips: the coming week on the rider's route, bookable from the list.

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Route } from '@shiftline/shared/contracts/routes';
import type { Trip } from '@shiftline/shared/contracts/trips';
import {
  bookingOptionFor,
  seatInShift,
} from '@shiftline/shared/rules/bookingOptions';
import { isActive, upcomingBookings } from '@shiftline/shared/rules/bookings';
import { shiftServedBy } from '@shiftline/shared/rules/shifts';
import { addDays, MINUTE_MS } from '@shiftline/shared/rules/time';
import {
  bookableDates,
  BOOKING_WINDOW_DAYS,
  hasReached,
} from '@shiftline/shared/rules/trips';
import { Button } from '../../../components/Button';
import { DirectionTabs } from '../../../components/DirectionTabs';
import { EmptyState } from '../../../components/EmptyState';
import { ListSection } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { combineQueries, QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useAccount, useApi } from '../../../context/SessionContext';
import { homeOf, startingStops } from '../../../helpers/stopChoice';
import { dotJoin } from '../../../helpers/text';
import { useBookings } from '../../../hooks/queries/bookings';
import { useMyRoutes } from '../../../hooks/queries/routes';
import { useShifts } from '../../../hooks/queries/shifts';
import { useTrips } from '../../../hooks/queries/trips';
import { useOpenWaits } from '../../../hooks/queries/waitlist';
import { useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useTripHome } from '../../../hooks/useTripHome';
import type { TabParams } from '../../../navigation/types';
import { space } from '../../../theme/theme';
import { NoRouteState } from '../NoRouteState';
import { DayStrip } from './DayStrip';
import { HomeStopCard } from './HomeStopCard';
import { TripRow } from './TripRow';
import { useSectionScroll } from './useSectionScroll';

type Props = BottomTabScreenProps<TabParams, 'Trips'>;

export function TripsScreen({ navigation, route }: Props) {
  const { t } = useTranslation();
  const account = useAccount();
  const { clock } = useApi();
  const format = useFormat();
  const trips = useTrips(useIsFocused());
  const routes = useMyRoutes();
  const bookings = useBookings();
  const week = combineQueries({ trips, routes, bookings });

  const direction = route.params?.direction ?? 'to_work';
  const dates = bookableDates(format.today);
  const sections = useSectionScroll(dates);
  const hasRoute = routes.data?.length !== 0;
  const bookedDates = (bookings.data ?? [])
    .filter(booking => isActive(booking) && booking.direction === direction)
    .map(({ departAt }) => format.dateOf(departAt));
  const fetchedOn = format.dateOf(trips.dataUpdatedAt + clock.offsetMs());

  const wantedDate = route.params?.date;
  const showDate = useEffectEvent((date: string) => {
    if (dates.includes(date)) sections.jumpTo(date, true);
    navigation.setParams({ date: undefined });
  });
  const isLoaded = week.data !== undefined;
  useEffect(() => {
    if (wantedDate && isLoaded) showDate(wantedDate);
  }, [wantedDate, isLoaded]);

  return (
    <Screen
      eyebrow={dotJoin(
        routes.data?.[0]?.name,
        homeOf(account, routes.data ?? []).stop?.name
      )}
      title={t('common.tabs.Trips')}
      action={hasRoute && <MyWeekButton />}
      pinned={
        hasRoute && (
          <>
            <DirectionTabs
              value={direction}
              onChange={chosen => {
                sections.hold();
                navigation.setParams({ direction: chosen });
              }}
            />
            <DayStrip
              dates={dates}
              bookedDates={bookedDates}
              current={sections.current}
              onChoose={sections.jumpTo}
            />
          </>
        )
      }
      scroll={sections.scroll}
      onRefresh={week.refetch}
      updatedAt={trips.dataUpdatedAt}
    >
      {hasRoute ? (
        <QueryView query={week}>
          {data => (
            <WeekList
              {...data}
              dates={dates}
              knownUntil={addDays(fetchedOn, BOOKING_WINDOW_DAYS)}
              direction={direction}
              measureDay={sections.measure}
            />
          )}
        </QueryView>
      ) : (
        <NoRouteState />
      )}
    </Screen>
  );
}

function MyWeekButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('week.title')}
      size="compact"
      onPress={() => navigation.navigate('MyWeek')}
    />
  );
}

interface WeekListProps {
  trips: Trip[];
  routes: Route[];
  bookings: Booking[];
  dates: string[];
  /** A saved list says nothing of later days. */
  knownUntil: string;
  direction: Direction;
  measureDay: (date: string, event: LayoutChangeEvent) => void;
}

function WeekList({
  trips,
  routes,
  bookings,
  dates,
  knownUntil,
  direction,
  measureDay,
}: WeekListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const findTripHome = useTripHome(trips);
  const waits = useOpenWaits();
  const { data: shifts } = useShifts();
  const { timezone } = format;
  const shiftOf = useMemo(
    () =>
      new Map(
        trips
          .filter(trip => trip.direction === direction)
          .map(trip => [
            trip,
            shifts && shiftServedBy(trip, shifts, timezone)?.shift,
          ])
      ),
    [trips, direction, shifts, timezone]
  );

  const home = homeOf(account, routes);
  const route = routes.find(candidate => candidate.direction === direction);
  const riding = upcomingBookings(bookings, now).map(({ tripId }) => tripId);
  const coming = trips.filter(
    trip =>
      trip.routeId === route?.id &&
      (!hasReached(now, trip.departAt) || riding.includes(trip.id))
  );

  const isKnown = (date: string) => date <= knownUntil;
  if (!route || (coming.length === 0 && dates.every(isKnown)))
    return (
      <EmptyState
        icon={CalendarX}
        title={t('booking.noTrips.title')}
        message={t('booking.noTrips.message')}
        action={{
          label: t('home.requestExtra'),
          onPress: () => navigation.navigate('ExtraTrip'),
        }}
      />
    );

  const days = dates.map((date, index) => {
    const names = new Set([format.relativeDay(date), format.day(date)]);
    const ofDay = coming.filter(trip => format.dateOf(trip.departAt) === date);
    const none = index === 0 ? 'booking.noMoreTrips' : 'booking.noTripsThatDay';
    return (
      <View
        key={date}
        style={styles.day}
        onLayout={event => measureDay(date, event)}
      >
        {index === 0 && !home.stop && !home.point && <HomeStopCard />}
        <ListSection title={[...names].join(', ')}>
          {ofDay.length === 0 && (
            <ListRow
              plain
              colour="muted"
              title={t(isKnown(date) ? none : 'booking.notLoaded')}
            />
          )}
          {ofDay.map(trip => (
            <TripRow
              key={trip.id}
              trip={trip}
              option={bookingOptionFor(
                trip,
                bookings,
                account.organisation,
                now
              )}
              stops={startingStops(route, home, seatInShift(trip, bookings))}
              shift={shiftOf.get(trip)}
              place={waits.find(({ tripId }) => tripId === trip.id)?.place}
              hasTwin={ofDay.some(
                other => other !== trip && other.departAt === trip.departAt
              )}
              findTripHome={findTripHome}
            />
          ))}
        </ListSection>
      </View>
    );
  });
  return <View>{days}</View>;
}

const styles = StyleSheet.create({
  day: { gap: space.md, paddingBottom: space.md },
});
