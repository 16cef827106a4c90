// One ride on the map. The camera follows the bus until the rider pans.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { IconButton } from '../../../components/IconButton';
import { MapSheet } from '../../../components/MapSheet';
import { useOpenInMaps } from '../../../hooks/useOpenInMaps';
import type { Ride } from '../../../hooks/useRideStatus';
import { useBusRoute } from '../../../hooks/useRoutes';
import { BoardingPass } from '../scan/BoardingPass';
import { RideButtons } from './RideButtons';
import { RideHeader } from './RideHeader';
import { PickupStop, RideStops } from './RideStops';
import { useRideScene } from './useRideScene';

interface Props {
  booking: Booking;
  ride: Ride;
  onFindTrip: () => void;
}

export function RideMap({ booking, ride, onFindTrip }: Props) {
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
