// Who gets on and off at the chosen stop. The list expands to all riders, for
// one who turns up at another stop.

import type { Passenger } from '@shiftline/shared/contracts/boarding';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import type { Trip } from '@shiftline/shared/contracts/trips';
import {
  boardingAt,
  isCheckedIn,
  leavingAt,
} from '@shiftline/shared/rules/passengers';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListSection, SectionTitle } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { PassengerRows } from '../PassengerRows';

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
  const otherStops = showsAll
    ? route.stops.filter(stop => stop !== chosen)
    : [];

  return (
    <>
      {boarding.length + leaving.length === 0 && (
        <Notice message={t('driver.trip.nobodyHere', { stop: chosen.name })} />
      )}
      <BoardingList trip={trip} stop={chosen} passengers={boarding} />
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
  if (passengers.length === 0) return null;
  return (
    <>
      <SectionTitle>
        {t('driver.trip.boardingAt', { stop: stop.name })}
      </SectionTitle>
      <PassengerRows trip={trip} passengers={passengers} />
    </>
  );
}

export function LeavingList({ trip, stop, passengers }: StopPassengersProps) {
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
