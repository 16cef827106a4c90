// One direction's trips, day by day.

import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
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
import { upcomingBookings } from '@shiftline/shared/rules/bookings';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { hasReached } from '@shiftline/shared/rules/trips';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { useAccount } from '../../../context/SessionContext';
import { homeOf, startingStops } from '../../../helpers/stopChoice';
import { useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useTripHome } from '../../../hooks/useTripHome';
import { space } from '../../../theme/theme';
import { HomeStopCard, UsualWeekCard } from './SuggestionCards';
import { TripRow } from './TripRow';

interface Props {
  trips: Trip[];
  routes: Route[];
  bookings: Booking[];
  dates: string[];
  direction: Direction;
  measureDay: (date: string, event: LayoutChangeEvent) => void;
}

export function WeekList({
  trips,
  routes,
  bookings,
  dates,
  direction,
  measureDay,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const findTripHome = useTripHome(trips);

  const home = homeOf(account, routes);
  const route = routes.find(candidate => candidate.direction === direction);
  const riding = upcomingBookings(bookings, now).map(({ tripId }) => tripId);
  const coming = trips.filter(
    trip =>
      trip.routeId === route?.id &&
      (!hasReached(now, trip.departAt) || riding.includes(trip.id))
  );

  if (!route || coming.length === 0)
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
        {index === 0 && <UsualWeekCard />}
        <ListSection title={[...names].join(', ')}>
          {ofDay.length === 0 && (
            <ListRow plain colour="muted" title={t(none)} />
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
