// One banner and one buzz, over any screen, when the rider's bus comes near.

import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { isBusNear } from '@shiftline/shared/rules/ride';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { TextGrowth } from '../../components/Text';
import { useDevice } from '../../context/DeviceContext';
import { ThemeScope } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBookings } from '../../hooks/useBookings';
import { useForeground } from '../../hooks/useForeground';
import { usePreference } from '../../hooks/usePreference';
import { useRideStatus, type Ride } from '../../hooks/useRideStatus';
import { createStyles } from '../../theme/createStyles';
import { space } from '../../theme/theme';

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
  const ride = useRideStatus(booking);
  const [stage, setStage] = useState<'far' | 'shown' | 'over'>('far');
  const [alerted, saveAlerted] = usePreference('alertedSeat');
  const seat = seatOf(booking);
  const isNews = alerted !== undefined && alerted !== seat;
  const isNear = ride !== null && isBusNear(ride);
  if (stage === 'far' && isNear && isNews && inFront) setStage('shown');

  useEffect(() => {
    if (stage !== 'shown') return;
    haptics.buzz('warning');
    saveAlerted(seat);
    const timer = setTimeout(() => setStage('over'), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [stage, haptics, saveAlerted, seat]);

  if (stage !== 'shown' || !isNear) return null;
  return (
    <ThemeScope name="feature">
      <TextGrowth value="limited">
        <Banner
          booking={booking}
          ride={ride}
          onDismiss={() => setStage('over')}
        />
      </TextGrowth>
    </ThemeScope>
  );
}

interface BannerProps {
  booking: Booking;
  ride: Ride;
  onDismiss: () => void;
}

function Banner({ booking, ride, onDismiss }: BannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const minutes = ride.phase === 'live' ? ride.estimate?.minutes : undefined;
  const title = minutes ? t('ride.alert.title', { minutes }) : ride.headline;
  useAnnouncement(title);

  function track() {
    onDismiss();
    navigation.navigate(
      'LiveTracking',
      { tripId: booking.tripId },
      { pop: true }
    );
  }

  return (
    <Card
      role="alert"
      padded={false}
      style={[styles.banner, { top: top + space.xs }]}
    >
      <ListRow
        leading={<IconTile icon={BusFront} tone="accent" />}
        title={title}
        subtitle={t('ride.alert.message', {
          plate: booking.plate,
          stop: booking.stopName,
        })}
        onPress={track}
        control={
          <IconButton
            icon={X}
            label={t('ride.alert.dismiss')}
            variant="inset"
            onPress={onDismiss}
          />
        }
      />
    </Card>
  );
}

const useStyles = createStyles(colours => ({
  banner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    boxShadow: `0 6px 20px ${colours.shadow}`,
  },
}));
