// Reminds the rider which bus is theirs.

import BusFront from 'lucide-react-native/icons/bus-front';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { plateText } from '../../../helpers/plateText';
import { useToday } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { useTripName } from '../../../hooks/useTripName';

export function SeatCard({ seat }: { seat: Booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const nameOf = useTripName();
  const date = format.dateOf(seat.departAt);

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={BusFront} tone="accent" />}
        title={nameOf(seat)}
        subtitle={t(date > today ? 'ride.lookForOn' : 'ride.lookFor', {
          plate: plateText(seat.plate),
          day: format.relativeDay(date),
        })}
      />
    </ListCard>
  );
}
