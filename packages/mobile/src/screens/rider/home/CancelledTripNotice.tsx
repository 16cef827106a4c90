// Warns of a trip or seat that was cancelled under the rider, until they book
// that shift again. Nobody should wait for a bus that isn't coming for them.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { lostSeat } from '@shiftline/shared/rules/offers';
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
  const lost = lostSeat(bookings, now);
  if (!lost) return null;

  const { direction, pickupAt, cancelCause } = lost;
  const loss = cancelCause === 'trip' ? 'tripCancelled' : 'seatCancelled';
  return (
    <Notice
      tone="warning"
      message={t(`home.${loss}.${direction}`, {
        day: format.dayOf(pickupAt),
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
