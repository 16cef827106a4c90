// Follows the bus of one of the rider's trips. It never reads their location.

import BusFront from 'lucide-react-native/icons/bus-front';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { MapSheet } from '../../../components/MapSheet';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useBookings } from '../../../hooks/queries/bookings';
import { useBusRoute } from '../../../hooks/queries/routes';
import { useOpenInMaps } from '../../../hooks/useLinking';
import { useRideStatus, type Ride } from '../../../hooks/useRideStatus';
import type { StackProps } from '../../../navigation/types';
import { BoardingPass } from '../scan/BoardingPass';
import { RideButtons } from './RideButtons';
import { RideHeader } from './RideHeader';
import { PickupStop, RideStops } from './RideStops';
import { useRideScene } from './useRideScene';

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
      <QueryView query={bookings}>
        {() => (
          <EmptyState
            icon={BusFront}
            title={t('ride.tracking.noSeatTitle')}
            message={t('ride.tracking.noSeatMessage')}
            action={{ label: t('ride.tracking.findTrip'), onPress: findTrip }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

interface RideMapProps {
  booking: Booking;
  ride: Ride;
  onFindTrip: () => void;
}

/** The camera follows the bus until the rider pans. */
function RideMap({ booking, ride, onFindTrip }: RideMapProps) {
  const { t } = useTranslation();
  const openInMaps = useOpenInMaps();
  const route = useBusRoute(booking.routeId).data;
  const [following, setFollowing] = useState(true);
  const [showsPass, setShowsPass] = useState(false);

  const walkToStop = () =>
    openInMaps({ lat: booking.stopLat, lng: booking.stopLng });
  const scene = useRideScene({ booking, ride, route, onPressPin: walkToStop });

  if (showsPass)
    return (
      <BoardingPass booking={booking} onDone={() => setShowsPass(false)} />
    );

  return (
    <MapSheet
      scene={{
        ...scene,
        focus: following ? scene.focus : null,
        onUserPan: () => setFollowing(false),
      }}
      mapAction={
        !following && (
          <IconButton
            icon={LocateFixed}
            label={t('ride.tracking.follow')}
            variant="floating"
            onPress={() => setFollowing(true)}
          />
        )
      }
      header={<RideHeader booking={booking} ride={ride} />}
      footer={
        <RideButtons
          booking={booking}
          phase={ride.phase}
          onWalk={walkToStop}
          onFindTrip={onFindTrip}
          onShowPass={() => setShowsPass(true)}
        />
      }
    >
      {route && !ride.isOver && (
        <RideStops booking={booking} route={route} ride={ride} />
      )}
      {!route && booking.status === 'booked' && (
        <PickupStop booking={booking} />
      )}
    </MapSheet>
  );
}
