// One ride on the map, with its sheet and the rider's next steps.

import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconButton } from '../../../components/IconButton';
import { MapSheet } from '../../../components/MapSheet';
import { useOpenInMaps } from '../../../hooks/useOpenInMaps';
import type { Ride } from '../../../hooks/useRideStatus';
import { useBusRoute } from '../../../hooks/useRoutes';
import { RideHeader } from './RideHeader';
import { RideStops } from './RideStops';
import { useRideScene } from './useRideScene';

interface Props {
  booking: Booking;
  ride: Ride;
  onFindTrip: () => void;
}

/** The main one comes first. */
function nextSteps({ status }: Booking, { phase }: Ride) {
  if (status === 'attended')
    return phase === 'arrived' || phase === 'ended' ? (['done'] as const) : [];
  if (phase === 'cancelled' || phase === 'ended') return ['findTrip'] as const;
  if (phase === 'passed' || phase === 'arrived')
    return ['scan', 'findTrip'] as const;
  return ['scan', 'walk'] as const;
}

export function RideMap({ booking, ride, onFindTrip }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openInMaps = useOpenInMaps();
  const route = useBusRoute(booking.routeId).data;
  const [following, setFollowing] = useState(true);

  const walkToStop = () =>
    openInMaps({ lat: booking.stopLat, lng: booking.stopLng });
  const scene = useRideScene({ booking, ride, route, onPressPin: walkToStop });

  const steps = nextSteps(booking, ride);
  const buttons = {
    scan: {
      label: t('common.scanToBoard'),
      icon: ScanLine,
      onPress: () => navigation.navigate('Scan'),
    },
    walk: {
      label: t('common.openInMaps'),
      icon: Footprints,
      onPress: walkToStop,
    },
    findTrip: {
      label: t('ride.tracking.findTrip'),
      icon: CalendarDays,
      onPress: onFindTrip,
    },
    done: { label: t('common.done'), onPress: navigation.goBack },
  };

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
        steps.length > 0 && (
          <ButtonRow>
            {steps.map((step, index) => (
              <Button
                key={step}
                {...buttons[step]}
                variant={index === 0 ? 'primary' : 'tinted'}
                grow
              />
            ))}
          </ButtonRow>
        )
      }
    >
      {route && ride.phase !== 'cancelled' && ride.phase !== 'ended' && (
        <RideStops booking={booking} route={route} ride={ride} />
      )}
    </MapSheet>
  );
}
