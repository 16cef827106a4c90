// A rider who boards at a stop. While the trip runs, a tap ticks them by hand.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import type { Passenger } from '@shiftline/shared/contracts/boarding';
import type { TripStatus } from '@shiftline/shared/contracts/trips';
import {
  canDriverChange,
  isCheckedIn,
} from '@shiftline/shared/rules/passengers';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';

interface Props {
  passenger: Passenger;
  tripStatus: TripStatus;
  unsent: boolean;
  onTick: (onBoard: boolean) => void;
}

export function PassengerRow({ passenger, tripStatus, unsent, onTick }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const checkedIn = isCheckedIn(passenger);
  const canTick = tripStatus === 'started' && canDriverChange(passenger);

  function standing() {
    const { status, checkedInAt, checkInMethod } = passenger;
    if (unsent) return t('driver.passenger.unsent');
    if (checkedInAt) {
      const time = format.time(checkedInAt);
      return checkInMethod === 'scan'
        ? time
        : t('driver.passenger.byHand', { time });
    }
    if (status !== 'booked' || tripStatus === 'scheduled')
      return t(`common.bookingStatus.${status}`);
    return t(
      tripStatus === 'started'
        ? 'driver.passenger.waiting'
        : 'common.bookingStatus.no_show'
    );
  }

  return (
    <ListRow
      plain
      accessible
      role="checkbox"
      aria-checked={checkedIn}
      aria-disabled={!canTick}
      leading={
        <Icon
          icon={checkedIn ? CircleCheck : CircleDashed}
          size={26}
          colour={checkedIn ? 'good' : 'muted'}
        />
      }
      title={passenger.fullName}
      trailing={
        <Text variant="secondary" colour={unsent ? 'warning' : 'muted'}>
          {standing()}
        </Text>
      }
      onPress={canTick ? () => onTick(!checkedIn) : undefined}
    />
  );
}
