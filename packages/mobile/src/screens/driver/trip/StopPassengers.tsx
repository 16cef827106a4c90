// Who gets on, and who gets off, at one stop. An empty list shows nothing.

import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';
import type { Passenger } from '@shiftline/shared/contracts/boarding';
import type { Stop } from '@shiftline/shared/contracts/routes';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { isCheckedIn } from '@shiftline/shared/rules/passengers';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Text } from '../../../components/Text';
import { useQueuedActions } from '../../../hooks/useDriverActions';
import { useStalledActions } from '../../../hooks/useStalledActions';
import { PassengerRow } from './PassengerRow';

interface Props {
  trip: Trip;
  stop: Stop;
  passengers: Passenger[];
}

export function BoardingList({ trip, stop, passengers }: Props) {
  const { t } = useTranslation();
  const { tick } = useQueuedActions(trip.id);
  const unsentIds = useStalledActions().map(
    action => action.kind === 'tick' && action.bookingId
  );

  return (
    <ListSection title={t('driver.trip.boardingAt', { stop: stop.name })}>
      {passengers.map(passenger => (
        <PassengerRow
          key={passenger.bookingId}
          passenger={passenger}
          tripStatus={trip.status}
          unsent={unsentIds.includes(passenger.bookingId)}
          onTick={onBoard => tick(passenger, onBoard)}
        />
      ))}
    </ListSection>
  );
}

export function LeavingList({ trip, stop, passengers }: Props) {
  const { t } = useTranslation();
  return (
    <ListSection title={t('driver.trip.gettingOffAt', { stop: stop.name })}>
      {passengers.map(passenger => (
        <ListRow
          key={passenger.bookingId}
          plain
          icon={DoorOpen}
          title={passenger.fullName}
          trailing={
            trip.status === 'started' && (
              <Text variant="secondary" colour="muted">
                {t(
                  isCheckedIn(passenger)
                    ? 'driver.passenger.onBoard'
                    : 'driver.passenger.absent'
                )}
              </Text>
            )
          }
        />
      ))}
    </ListSection>
  );
}
