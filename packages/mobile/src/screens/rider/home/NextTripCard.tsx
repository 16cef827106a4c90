// The next trip: when and where to board, on which bus, and how near it is.

import { useNavigation } from '@react-navigation/native';
import BusFront from 'lucide-react-native/icons/bus-front';
import Construction from 'lucide-react-native/icons/construction';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { closuresAt } from '@shiftline/shared/rules/closedStops';
import { Button, ButtonRow } from '../../../components/Button';
import { FeatureCard } from '../../../components/FeatureCard';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { askedSeat } from '../../../helpers/stopChoice';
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
  const runsPastMidnight = format.dateOf(pickupAt) < format.today;
  // A regular reads only the time, and would walk to their usual stop.
  const [closure] = closuresAt(booking, [askedSeat(booking).stopId]);

  return (
    <FeatureCard
      eyebrow={t('home.nextTrip', {
        day: runsPastMidnight ? t('home.tonight') : format.dayOf(pickupAt),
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
        ride?.arriveAt
          ? t('home.pickupAndArrival', { time: format.time(ride.arriveAt) })
          : t('home.scheduledPickup')
      }
      icon={MapPin}
      title={booking.stopName}
      subtitle={booking.meetingPoint}
      onPress={() => navigation.navigate('TripDetail', { tripId })}
    >
      {closure && (
        <View style={styles.row}>
          <Icon icon={Construction} size={22} colour="warning" />
          <Text variant="secondary" colour="warning" style={styles.text}>
            {closure.replacementStopId
              ? t('booking.stopClosed', { stop: closure.stopName })
              : t('home.temporaryPlace')}
          </Text>
        </View>
      )}
      <View style={[styles.row, styles.last]}>
        <Icon icon={BusFront} size={22} colour="accent" />
        <Text variant="secondary" style={styles.text}>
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
  row: { ...flexRow, gap: space.md },
  last: { marginBottom: space.xs },
  text: { flex: 1, minWidth: 0 },
});
