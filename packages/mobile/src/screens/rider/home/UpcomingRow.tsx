// A later booking, with its pickup time and meeting point.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { ListRow } from '../../../components/ListRow';
import { dotted } from '../../../helpers/words';
import { useFormat } from '../../../hooks/useFormat';
import { directionIcons } from '../../../theme/directionIcons';

export function UpcomingRow({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { tripId, direction, pickupAt } = booking;
  return (
    <ListRow
      chevron
      icon={directionIcons[direction]}
      title={dotted(
        format.dayOf(pickupAt),
        format.time(pickupAt),
        t(`common.direction.${direction}`)
      )}
      subtitle={t(`home.journey.${direction}`, {
        from: booking.stopName,
        to: booking.destinationName,
      })}
      note={booking.meetingPoint}
      onPress={() => navigation.navigate('TripDetail', { tripId })}
    />
  );
}
