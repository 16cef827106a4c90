// The open stop's riders. Everyone else's follow on request, for finding a
// rider who turns up at another stop.

import Pointer from 'lucide-react-native/icons/pointer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stop } from '@shiftline/shared/contracts/routes';
import { boardingAt, leavingAt } from '@shiftline/shared/rules/passengers';
import { Button } from '../../../components/Button';
import { Footnote } from '../../../components/Footnote';
import { Notice } from '../../../components/Notice';
import type { Manifest } from './manifest';
import { BoardingList, LeavingList } from './StopPassengers';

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
