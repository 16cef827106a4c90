// The next trip: when and where to board, on which bus, and how near it is.

import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { Button, ButtonRow } from '../../../components/Button';
import { FeatureCard } from '../../../components/FeatureCard';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { plateText } from '../../../helpers/text';
import { useFormat } from '../../../hooks/useFormat';
import { useOpenInMaps } from '../../../hooks/useLinking';
import { useRideStatus } from '../../../hooks/useRideStatus';
import { flexRow, space } from '../../../theme/theme';

export function NextTripCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const openInMaps = useOpenInMaps();
  const ride = useRideStatus(booking);
  const { tripId, direction, pickupAt, stopLat, stopLng } = booking;

  return (
    <FeatureCard
      eyebrow={t('home.nextTrip', {
        day: format.dayOf(pickupAt),
        direction: format.direction(direction),
      })}
      status={
        <Pill
          label={ride?.label ?? t(`common.bookingStatus.${booking.status}`)}
          tone={ride?.tone}
          dot={Boolean(ride?.estimate)}
        />
      }
      time={format.time(pickupAt)}
      timeNote={
        ride?.trouble
          ? t('home.scheduledPickup')
          : t('home.pickupAndArrival', {
              time: format.time(booking.arriveAt),
            })
      }
      icon={MapPin}
      title={booking.stopName}
      subtitle={booking.meetingPoint}
      onPress={() => navigation.navigate('TripDetail', { tripId })}
    >
      <View style={styles.bus}>
        <Icon icon={BusFront} size={22} colour="accent" />
        <Text variant="secondary" style={styles.busText}>
          <Text variant="strong">{plateText(booking.plate)}</Text>
          {'\u00A0· '}
          {t(`home.destination.${direction}`, {
            stop: booking.destinationName,
          })}
        </Text>
      </View>
      <ButtonRow>
        <Button
          grow
          label={t('home.trackBus')}
          icon={Navigation}
          variant="inverse"
          onPress={() =>
            navigation.navigate('LiveTracking', {
              tripId,
              bookingId: booking.id,
            })
          }
        />
        <Button
          grow
          label={t('common.openInMaps')}
          icon={Footprints}
          variant="neutral"
          onPress={() => openInMaps({ lat: stopLat, lng: stopLng })}
        />
      </ButtonRow>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  bus: { ...flexRow, gap: space.md, marginBottom: space.xs },
  busText: { flex: 1, minWidth: 0 },
});
