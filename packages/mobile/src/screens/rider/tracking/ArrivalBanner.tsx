// Floats over a screen to say that the bus is near. A tap opens Live tracking.

import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { plateText } from '../../../helpers/plateText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { Ride } from '../../../hooks/useRideStatus';
import { createStyles } from '../../../theme/createStyles';
import { heights, space } from '../../../theme/theme';

interface Props {
  booking: Booking;
  ride: Ride;
  /** Leaves the screen's Back or Close button uncovered. */
  besideBack: boolean;
  onDismiss: () => void;
}

export function ArrivalBanner({ booking, ride, besideBack, onDismiss }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { tripId, plate } = booking;
  const minutes = ride.phase === 'live' ? ride.estimate?.minutes : undefined;
  const title = minutes ? t('ride.alert.title', { minutes }) : ride.headline;
  const lookFor = t('ride.lookFor', { plate: plateText(plate) });
  useAnnouncement(`${title}. ${lookFor}`);

  return (
    <Card
      role="alert"
      padded={false}
      style={[styles.banner, besideBack && styles.besideBack, { top }]}
    >
      <Touchable
        onPress={() =>
          navigation.navigate('LiveTracking', { tripId }, { pop: true })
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
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
    backgroundColor: colours.accentFill,
    boxShadow: `0 6px 20px ${colours.shadow}`,
  },
  besideBack: { left: space.lg + heights.compact + space.sm },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
}));
