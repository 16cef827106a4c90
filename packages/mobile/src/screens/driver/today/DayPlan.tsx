// A driver's day: three figures, the trip in hand, and the rest in time order.

import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { driverDayOf } from '@shiftline/shared/rules/driverDay';
import { millis, MINUTE_MS } from '@shiftline/shared/rules/time';
import { EmptyState } from '../../../components/EmptyState';
import { Figures } from '../../../components/Figures';
import { useNow } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { SharingNotice } from '../SharingNotice';
import { UnsentNotice } from '../UnsentNotice';
import { FeaturedTripCard } from './FeaturedTripCard';
import { TripGroup } from './TripGroup';

export function DayPlan({ trips }: { trips: Trip[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const { today, tomorrow, featured } = driverDayOf(
    trips,
    now,
    useFormat().timezone
  );

  const open = (trip: Trip) =>
    navigation.navigate('DriverTrip', { tripId: trip.id });
  const isOther = (trip: Trip) => trip !== featured;
  const isEarlier = (trip: Trip) =>
    trip.status === 'completed' ||
    millis(trip.departAt) < Math.min(now, millis(featured?.departAt ?? now));
  const others = today.filter(isOther);
  const driven = today.filter(({ status }) => status !== 'cancelled');

  return (
    <>
      {driven.length > 0 && <DayFigures trips={driven} />}
      {featured ? (
        <FeaturedTripCard trip={featured} onPress={() => open(featured)} />
      ) : (
        <EmptyState
          icon={CalendarCheck}
          title={t(
            driven.length > 0
              ? 'driver.today.doneTitle'
              : 'driver.today.emptyTitle'
          )}
          message={t('driver.today.emptyMessage')}
        />
      )}
      <SharingNotice />
      <UnsentNotice />
      <TripGroup
        title={t('driver.today.later')}
        trips={others.filter(trip => !isEarlier(trip))}
        onOpen={open}
      />
      <TripGroup
        title={t('common.tomorrow')}
        trips={tomorrow.filter(isOther)}
        onOpen={open}
      />
      <TripGroup
        title={t('driver.today.earlier')}
        trips={others.filter(isEarlier)}
        onOpen={open}
      />
    </>
  );
}

function DayFigures({ trips }: { trips: Trip[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const count = trips.length;
  const booked = trips.reduce((sum, trip) => sum + trip.seatsTaken, 0);
  const finishAt = Math.max(...trips.map(trip => millis(trip.finishAt)));
  return (
    <Figures
      figures={[
        { value: count, label: t('driver.today.trips', { count }) },
        { value: booked, label: t('driver.today.booked') },
        { value: format.time(finishAt), label: t('driver.today.finish') },
      ]}
    />
  );
}
