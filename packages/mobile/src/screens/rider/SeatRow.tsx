// A seat in a list: its day and pickup time, its stops and the meeting point.

import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { ListRow } from '../../components/ListRow';
import { dotJoin } from '../../helpers/text';
import { useFormat } from '../../hooks/useFormat';

type ListedSeat = Pick<
  Booking,
  'direction' | 'pickupAt' | 'stopName' | 'meetingPoint' | 'destinationName'
>;

interface Props extends Omit<ComponentProps<typeof ListRow>, 'title'> {
  seat: ListedSeat;
}

export function SeatRow({ seat, ...row }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      title={dotJoin(
        format.dayOf(seat.pickupAt),
        format.time(seat.pickupAt),
        format.direction(seat.direction)
      )}
      subtitle={t(`home.journey.${seat.direction}`, {
        from: seat.stopName,
        to: seat.destinationName,
      })}
      note={seat.meetingPoint}
      {...row}
    />
  );
}
