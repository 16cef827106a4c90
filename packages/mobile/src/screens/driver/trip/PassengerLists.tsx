// Who gets on and off at the chosen stop. The list expands to all riders, for
// one who turns up at another stop.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Pointer from 'lucide-react-native/icons/pointer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Passenger } from '@shiftline/shared/contracts/boarding';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import type { Trip, TripStatus } from '@shiftline/shared/contracts/trips';
import {
  boardingAt,
  canDriverChange,
  isCheckedIn,
  leavingAt,
} from '@shiftline/shared/rules/passengers';
import { Button } from '../../../components/Button';
import { Footnote } from '../../../components/Footnote';
import { Icon } from '../../../components/Icon';
import { ListSection } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import {
  useDelayedActions,
  useOutboxActions,
} from '../../../hooks/queries/driverTrip';
import { useFormat } from '../../../hooks/useFormat';

export interface Manifest {
  trip: Trip;
  route: Route;
  passengers: Passenger[];
}

interface Props extends Manifest {
  chosen: Stop;
}

export function PassengerLists({ trip, route, passengers, chosen }: Props) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const boarding = boardingAt(chosen.id, passengers);
  const leaving = leavingAt(chosen.id, passengers, route);
  const isAnyoneWaiting =
    trip.status === 'started' &&
    boarding.some(({ status }) => status === 'booked');
  const otherStops = showsAll
    ? route.stops.filter(stop => stop !== chosen)
    : [];

  return (
    <>
      {boarding.length + leaving.length === 0 && (
        <Notice message={t('driver.trip.nobodyHere', { stop: chosen.name })} />
      )}
      <BoardingList trip={trip} stop={chosen} passengers={boarding} />
      {isAnyoneWaiting && (
        <Footnote icon={Pointer} text={t('driver.trip.tickHint')} />
      )}
      <LeavingList trip={trip} stop={chosen} passengers={leaving} />
      {otherStops.map(stop => (
        <BoardingList
          key={stop.id}
          trip={trip}
          stop={stop}
          passengers={boardingAt(stop.id, passengers)}
        />
      ))}
      {passengers.length > boarding.length && (
        <Button
          label={t(
            showsAll ? 'driver.trip.fewerRiders' : 'driver.trip.allRiders'
          )}
          variant="plain"
          size="compact"
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </>
  );
}

interface StopPassengersProps {
  trip: Trip;
  stop: Stop;
  passengers: Passenger[];
}

function BoardingList({ trip, stop, passengers }: StopPassengersProps) {
  const { t } = useTranslation();
  const { tick } = useOutboxActions(trip.id);
  const unsentIds = useDelayedActions().map(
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

function LeavingList({ trip, stop, passengers }: StopPassengersProps) {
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
              <Text variant="secondary">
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

interface PassengerRowProps {
  passenger: Passenger;
  tripStatus: TripStatus;
  unsent: boolean;
  onTick: (onBoard: boolean) => void;
}

function PassengerRow({
  passenger,
  tripStatus,
  unsent,
  onTick,
}: PassengerRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const checkedIn = isCheckedIn(passenger);
  const canTick = tripStatus === 'started' && canDriverChange(passenger);

  function statusText() {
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
          {statusText()}
        </Text>
      }
      onPress={canTick ? () => onTick(!checkedIn) : undefined}
    />
  );
}
