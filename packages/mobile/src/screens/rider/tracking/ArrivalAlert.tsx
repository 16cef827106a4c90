// Vibrates and shows a banner once when the rider's bus is near. Live tracking
// already shows that, so there it only vibrates.

import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { isBusNear } from '@shiftline/shared/rules/ride';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text, TextScaling } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDevice } from '../../../context/DeviceContext';
import { ThemeScope } from '../../../context/ThemeContext';
import { plateText } from '../../../helpers/text';
import { useBookings } from '../../../hooks/queries/bookings';
import { useForeground } from '../../../hooks/useForeground';
import { usePreference } from '../../../hooks/usePreference';
import { useRideStatus, type Ride } from '../../../hooks/useRideStatus';
import { useScreenReaderAlert } from '../../../hooks/useScreenReaderAlert';
import { createStyles } from '../../../theme/createStyles';
import { flexRow, heights, space } from '../../../theme/theme';

const SHOWN_FOR_MS = 15_000;

const seatKey = ({ id, tripId, stopId }: Booking) =>
  `${id} ${tripId} ${stopId}`;

export function ArrivalAlert() {
  return useBookings()
    .data?.filter(
      ({ status, tripStatus }) =>
        status === 'booked' && tripStatus === 'started'
    )
    .map(booking => <BookingAlert key={seatKey(booking)} booking={booking} />);
}

/** The stage never goes back, so a fluctuating estimate alerts only once. */
function BookingAlert({ booking }: { booking: Booking }) {
  const { haptics } = useDevice();
  const isForeground = useForeground();
  const screen = useTopScreen();
  const ride = useRideStatus(booking);
  const [stage, setStage] = useState<'far' | 'shown' | 'over'>('far');
  const [alerted, saveAlerted] = usePreference('alertedSeat');
  const seat = seatKey(booking);
  const isUnalerted = alerted !== undefined && alerted !== seat;
  const isNear = ride !== null && isBusNear(ride);
  if (stage === 'far' && isNear && isUnalerted && isForeground)
    setStage('shown');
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
      <TextScaling value="limited">
        <ArrivalBanner
          booking={booking}
          ride={ride}
          besideBack={screen !== 'Tabs'}
          onDismiss={() => setStage('over')}
        />
      </TextScaling>
    </ThemeScope>
  );
}

function useTopScreen() {
  const navigation = useNavigation();
  // The library's own useNavigationState works only inside a navigator.
  return useSyncExternalStore(
    useCallback(
      (onChange: () => void) => navigation.addListener('state', onChange),
      [navigation]
    ),
    () => navigation.getState()?.routes.at(-1)?.name ?? 'Tabs'
  );
}

interface ArrivalBannerProps {
  booking: Booking;
  ride: Ride;
  /** Leaves the screen's Back or Close button uncovered. */
  besideBack: boolean;
  onDismiss: () => void;
}

function ArrivalBanner({
  booking,
  ride,
  besideBack,
  onDismiss,
}: ArrivalBannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { tripId, plate } = booking;
  const minutes =
    ride.phase === 'live' && !ride.mayBeLater
      ? ride.estimate?.minutes
      : undefined;
  const title = minutes ? t('ride.alert.title', { minutes }) : ride.headline;
  const lookFor = t('ride.lookFor', { plate: plateText(plate) });
  useScreenReaderAlert(`${title}. ${lookFor}`);

  return (
    <Card
      role="alert"
      padded={false}
      style={[styles.banner, besideBack && styles.besideBack, { top }]}
    >
      <Touchable
        onPress={() =>
          navigation.navigate(
            'LiveTracking',
            { tripId, bookingId: booking.id },
            { pop: true }
          )
        }
        style={styles.message}
      >
        {!besideBack && <Icon icon={BusFront} size={24} colour="onFill" />}
        <View style={styles.text}>
          <Text variant="strong" colour="onFill">
            {title}
          </Text>
          <Text variant="secondary" colour="onFill">
            {lookFor}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={X}
        label={t('ride.alert.dismiss')}
        variant="plain"
        onPress={onDismiss}
      />
    </Card>
  );
}

const useStyles = createStyles(colours => ({
  banner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    ...flexRow,
    paddingRight: space.sm,
    backgroundColor: colours.accentFill,
    boxShadow: `0 6px 20px ${colours.shadow}`,
  },
  besideBack: { left: space.lg + heights.compact + space.sm },
  message: {
    flex: 1,
    ...flexRow,
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
}));
