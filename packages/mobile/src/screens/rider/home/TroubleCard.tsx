// Heads Home while a ride isn't going to plan, with what the rider can do.

import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { CallButton } from '../../../components/CallButton';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useRideStatus } from '../../../hooks/useRideStatus';
import { flexRow, space } from '../../../theme/theme';
import { CancelSeatButton } from '../CancelSeatButton';
import { NextBusRow } from '../NextBusRow';

export function TroubleCard({ booking }: { booking: Booking | undefined }) {
  const { t } = useTranslation();
  const ride = useRideStatus(booking);
  if (!booking || !ride?.trouble) return null;

  const { title, detail, tone } = ride.trouble;
  return (
    <Card style={styles.card}>
      <View role="status" style={styles.heading}>
        <IconTile
          icon={ride.hasStopped ? TriangleAlert : Clock}
          tone={tone}
          size={44}
        />
        <View style={styles.text}>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          <Text variant="secondary">{detail}</Text>
        </View>
      </View>
      {ride.isStranded && <NextBusRow booking={booking} />}
      {(ride.isStranded || ride.hasStopped) && <CallButton />}
      {ride.isStranded && booking.status === 'booked' && (
        <View style={styles.giveUp}>
          <CancelSeatButton
            booking={booking}
            label={t('trouble.giveUp')}
            variant="plain"
            size="compact"
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  heading: { ...flexRow, gap: space.md },
  text: { flex: 1 },
  giveUp: { marginVertical: -space.sm },
});
