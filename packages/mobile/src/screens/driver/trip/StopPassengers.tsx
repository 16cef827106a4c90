// Who gets on, and who gets off, at one stop.

import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';
import type { Passenger } from '@shiftline/shared/contracts/boarding';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import type { Trip } from '@shiftline/shared/contracts/trips';
import {
  boardingAt,
  isCheckedIn,
  leavingAt,
} from '@shiftline/shared/rules/passengers';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { useQueuedActions } from '../../../hooks/useDriverActions';
import { useStalledActions } from '../../../hooks/useStalledActions';
import { PassengerRow } from './PassengerRow';

interface Props {
  trip: Trip;
  route: Route;
  passengers: Passenger[];
  stop: Stop;
}

export function StopPassengers({ trip, route, passengers, stop }: Props) {
  const { t } = useTranslation();
  const { tick } = useQueuedActions(trip.id);
  const unsentIds = useStalledActions().map(
    action => action.kind === 'tick' && action.bookingId
  );
  const boarding = boardingAt(stop.id, passengers);
  const leaving = leavingAt(stop.id, passengers, route);

  if (boarding.length + leaving.length === 0)
    return <Notice message={t('driver.trip.nobodyHere')} />;

  return (
    <>
      {boarding.length > 0 && (
        <>
          <SectionTitle>
            {t('driver.trip.boardingAt', { stop: stop.name })}
          </SectionTitle>
          <ListCard>
            {boarding.map(passenger => (
              <PassengerRow
                key={passenger.bookingId}
                passenger={passenger}
                tripStatus={trip.status}
                unsent={unsentIds.includes(passenger.bookingId)}
                onTick={onBoard => tick(passenger, onBoard)}
              />
            ))}
          </ListCard>
        </>
      )}
      {leaving.length > 0 && (
        <>
          <SectionTitle>
            {t('driver.trip.gettingOffAt', { stop: stop.name })}
          </SectionTitle>
          <ListCard>
            {leaving.map(passenger => (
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
          </ListCard>
        </>
      )}
    </>
  );
}
