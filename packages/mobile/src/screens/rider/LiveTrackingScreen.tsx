// Follows the bus of one of the rider's trips. It never reads their location.

import BusFront from 'lucide-react-native/icons/bus-front';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useBookings } from '../../hooks/useBookings';
import { useRideStatus } from '../../hooks/useRideStatus';
import type { StackProps } from '../../navigation/types';
import { RideMap } from './tracking/RideMap';

export function LiveTrackingScreen({
  route,
  navigation,
}: StackProps<'LiveTracking'>) {
  const { t } = useTranslation();
  const bookings = useBookings();
  const seats = bookings.data?.filter(
    ({ tripId }) => tripId === route.params.tripId
  );
  const booking =
    seats?.find(({ status }) => status !== 'cancelled') ?? seats?.[0];
  const ride = useRideStatus(booking);
  const findTrip = () =>
    navigation.navigate('Tabs', { screen: 'Trips' }, { pop: true });

  if (booking && ride)
    return <RideMap booking={booking} ride={ride} onFindTrip={findTrip} />;

  return (
    <Screen back title={t('ride.tracking.title')}>
      <Loaded query={bookings}>
        {() => (
          <EmptyState
            icon={BusFront}
            title={t('ride.tracking.noSeatTitle')}
            message={t('ride.tracking.noSeatMessage')}
            action={{ label: t('ride.tracking.findTrip'), onPress: findTrip }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
