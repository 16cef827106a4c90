// The stop whose riders a driver's screens show. It follows the bus, and a
// tapped one stays until the bus moves on.

import type { Passenger } from '@shiftline/shared/contracts/boarding';
import type { Stop } from '@shiftline/shared/contracts/routes';
import { busStopOf } from '@shiftline/shared/rules/passengers';
import { useDriverRun } from '../../context/DriverRunContext';

export function useChosenStop(
  tripId: string,
  stops: Stop[] = [],
  passengers: Passenger[] = []
) {
  const { running, tappedStop, setTappedStop, ...run } = useDriverRun();
  const progress = running?.id === tripId ? run.progress : undefined;
  const busStopId = busStopOf(progress)?.stopId;
  const isTapCurrent =
    tappedStop?.tripId === tripId &&
    (!busStopId || tappedStop.busStopId === busStopId);
  const chosenId = isTapCurrent ? tappedStop.stopId : busStopId;

  return {
    progress,
    chosen:
      stops.find(({ id }) => id === chosenId) ??
      stops.find(({ id }) => passengers.some(({ stopId }) => stopId === id)) ??
      stops[0],
    choose: ({ id }: Stop) => setTappedStop({ tripId, stopId: id, busStopId }),
  };
}
