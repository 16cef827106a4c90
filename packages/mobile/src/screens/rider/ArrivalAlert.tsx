// One buzz and one banner when the rider's bus comes near. Live tracking says
// as much itself, so it gets only the buzz.

import { useEffect, useState } from 'react';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { isBusNear } from '@shiftline/shared/rules/ride';
import { TextGrowth } from '../../components/Text';
import { useDevice } from '../../context/DeviceContext';
import { ThemeScope } from '../../context/ThemeContext';
import { useBookings } from '../../hooks/useBookings';
import { useForeground } from '../../hooks/useForeground';
import { usePreference } from '../../hooks/usePreference';
import { useRideStatus } from '../../hooks/useRideStatus';
import { useTopScreen } from '../../hooks/useTopScreen';
import { ArrivalBanner } from './tracking/ArrivalBanner';

const SHOWN_FOR_MS = 15_000;

const seatOf = ({ id, tripId, stopId }: Booking) => `${id} ${tripId} ${stopId}`;

export function ArrivalAlert() {
  return useBookings()
    .data?.filter(
      ({ status, tripStatus }) =>
        status === 'booked' && tripStatus === 'started'
    )
    .map(booking => <BusWatch key={seatOf(booking)} booking={booking} />);
}

/** The stage only moves on, so an estimate that wavers alerts once. */
function BusWatch({ booking }: { booking: Booking }) {
  const { haptics } = useDevice();
  const inFront = useForeground();
  const screen = useTopScreen();
  const ride = useRideStatus(booking);
  const [stage, setStage] = useState<'far' | 'shown' | 'over'>('far');
  const [alerted, saveAlerted] = usePreference('alertedSeat');
  const seat = seatOf(booking);
  const isNews = alerted !== undefined && alerted !== seat;
  const isNear = ride !== null && isBusNear(ride);
  if (stage === 'far' && isNear && isNews && inFront) setStage('shown');
  if (stage === 'shown' && screen === 'LiveTracking') setStage('over');
  const hasComeNear = stage !== 'far';

  useEffect(() => {
    if (!hasComeNear) return;
    haptics.buzz('warning');
    saveAlerted(seat);
    const timer = setTimeout(() => setStage('over'), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [hasComeNear, haptics, saveAlerted, seat]);

  if (stage !== 'shown' || !isNear) return null;
  return (
    <ThemeScope name="feature">
      <TextGrowth value="limited">
        <ArrivalBanner
          booking={booking}
          ride={ride}
          besideBack={screen !== 'Tabs'}
          onDismiss={() => setStage('over')}
        />
      </TextGrowth>
    </ThemeScope>
  );
}
