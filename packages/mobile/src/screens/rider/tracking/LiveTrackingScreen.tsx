// Follows the bus of one of the rider's trips. It never reads their location.

import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { followSeat } from '@shiftline/shared/rules/bookingOptions';
import BusFront from 'lucide-react-native/icons/bus-front';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Footprints from 'lucide-react-native/icons/footprints';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/Button';
import { CallButton } from '../../../components/CallButton';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { MapSheet } from '../../../components/MapSheet';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useBookings } from '../../../hooks/queries/bookings';
import { useTripRoute } from '../../../hooks/queries/routes';
import { useCall } from '../../../hooks/useCall';
import { useFormat } from '../../../hooks/useFormat';
import { useOpenInMaps } from '../../../hooks/useLinking';
import { useRideStatus, type Ride } from '../../../hooks/useRideStatus';
import type { StackProps } from '../../../navigation/types';
import { BoardingPass } from '../scan/BoardingPass';
import { RideDetails } from './RideDetails';
import { RideHeader } from './RideHeader';
import { useRideScene } from './useRideScene';

export function LiveTrackingScreen({
  route,
  navigation,
}: StackProps<'LiveTracking'>) {
  const { t } = useTranslation();
  const bookings = useBookings();
  const booking = followSeat(bookings.data ?? [], route.params);
  const ride = useRideStatus(booking);
  const findTrip = () =>
    navigation.navigate('Tabs', { screen: 'Trips' }, { pop: true });

  if (booking && ride)
    return (
      <RideMap
        key={booking.tripId}
        booking={booking}
        ride={ride}
        hasMoved={booking.tripId !== route.params.tripId}
        onFindTrip={findTrip}
      />
    );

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
  /** The seat is on another trip than the one that the rider opened. */
  hasMoved: boolean;
  onFindTrip: () => void;
}

/** The camera follows the bus until the rider pans. */
function RideMap({ booking, ride, hasMoved, onFindTrip }: RideMapProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const openInMaps = useOpenInMaps();
  const route = useTripRoute(booking).data;
  const [following, setFollowing] = useState(true);
  const [showsPass, setShowsPass] = useState(false);

  const walkToStop = () =>
    openInMaps({ lat: booking.stopLat, lng: booking.stopLng });
  const scene = useRideScene({ booking, ride, route, onPressPin: walkToStop });

  if (showsPass && booking.status === 'attended')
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
          ride={ride}
          onWalk={walkToStop}
          onFindTrip={onFindTrip}
          onShowPass={() => setShowsPass(true)}
        />
      }
    >
      {hasMoved && booking.status === 'booked' && (
        <Notice
          tone="accent"
          message={t('trouble.moved', { time: format.time(booking.pickupAt) })}
        />
      )}
      <RideDetails booking={booking} ride={ride} route={route} />
    </MapSheet>
  );
}

type Step = 'call' | 'scan' | 'walk' | 'pass' | 'request' | 'findTrip' | 'done';

interface RideButtonsProps {
  booking: Booking;
  ride: Ride;
  onWalk: () => void;
  onFindTrip: () => void;
  onShowPass: () => void;
}

/** The primary action comes first. */
function nextSteps({ status }: Booking, ride: Ride, canCall: boolean): Step[] {
  const { phase, isOver } = ride;
  if (
    canCall &&
    (ride.hasStopped || (ride.isStranded && phase === 'before_start'))
  )
    return ['call'];
  if (status === 'attended')
    return [phase === 'arrived' || isOver ? 'done' : 'pass'];
  if (isOver || ride.hasStopped) return ['findTrip'];
  // A missed seat blocks booking another, but an approved request releases it.
  if (phase === 'passed') return ['scan', 'request'];
  return ['scan', 'walk'];
}

function RideButtons({
  booking,
  ride,
  onWalk,
  onFindTrip,
  onShowPass,
}: RideButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canCall = useCall() !== undefined;
  const buttons = {
    scan: {
      label: t('common.scanToBoard'),
      icon: ScanLine,
      onPress: () => navigation.navigate('Scan'),
    },
    walk: { label: t('common.openInMaps'), icon: Footprints, onPress: onWalk },
    pass: {
      label: t('ride.scan.showPass'),
      icon: CircleCheck,
      onPress: onShowPass,
    },
    request: {
      label: t('ride.tracking.requestTrip'),
      icon: ClockPlus,
      onPress: () => navigation.navigate('ExtraTrip'),
    },
    findTrip: {
      label: t('ride.tracking.findTrip'),
      icon: CalendarDays,
      onPress: onFindTrip,
    },
    done: { label: t('common.done'), onPress: navigation.goBack },
  };

  return (
    <ButtonRow>
      {nextSteps(booking, ride, canCall).map((step, index) =>
        step === 'call' ? (
          <CallButton key={step} variant="primary" grow />
        ) : (
          <Button
            key={step}
            {...buttons[step]}
            variant={index === 0 ? 'primary' : 'tinted'}
            grow
          />
        )
      )}
    </ButtonRow>
  );
}
