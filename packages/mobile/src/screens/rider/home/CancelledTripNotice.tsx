// Warns of the next trip that was cancelled under the rider, until they have
// another seat for that shift. Nobody should wait for a bus that isn't coming.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { seatInShift } from '@shiftline/shared/rules/offers';
import { hasReached } from '@shiftline/shared/rules/trips';
import { Notice } from '../../../components/Notice';
import { useFormat } from '../../../hooks/useFormat';

interface Props {
  bookings: Booking[];
  now: number;
}

export function CancelledTripNotice({ bookings, now }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const lost = bookings.find(
    booking =>
      booking.tripStatus === 'cancelled' &&
      !hasReached(now, booking.finishAt) &&
      !seatInShift(booking, bookings)
  );
  if (!lost) return null;

  const { direction, pickupAt } = lost;
  return (
    <Notice
      tone="warning"
      message={t(`home.tripCancelled.${direction}`, {
        day: format.relativeDay(format.dateOf(pickupAt)),
        time: format.time(pickupAt),
      })}
      action={{
        label: t('home.rebook'),
        onPress: () =>
          navigation.navigate('Tabs', {
            screen: 'Trips',
            params: { direction },
          }),
      }}
    />
  );
}
