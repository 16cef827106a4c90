// A trip's count, stops and passengers. The open stop follows the bus; one
// that the driver taps stays open until the bus moves on.

import { useState } from 'react';
import type { TripProgress } from '@shiftline/shared/contracts/tracking';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { currentStop } from '@shiftline/shared/rules/progress';
import { Loaded } from '../../../components/Loaded';
import { useDriverRun } from '../../../context/DriverRunContext';
import { usePassengers } from '../../../hooks/usePassengers';
import { useBusRoute } from '../../../hooks/useRoutes';
import { SharingNotice } from '../SharingNotice';
import { UnsentNotice } from '../UnsentNotice';
import { HeadcountCard } from './HeadcountCard';
import { PassengerLists } from './PassengerLists';
import { StopsCard } from './StopsCard';

const hasBeenSeen = ({ position, stops }: TripProgress) =>
  position !== null || stops.some(({ arrivedAt }) => arrivedAt);

export function TripManifest({ trip }: { trip: Trip }) {
  const run = useDriverRun();
  const routeQuery = useBusRoute(trip.routeId);
  const passengersQuery = usePassengers(trip.id);
  const [tap, setTap] = useState<{ stopId: string; busStopId?: string }>();

  const route = routeQuery.data;
  const passengers = passengersQuery.data;
  if (!route) return <Loaded query={routeQuery} />;
  if (!passengers) return <Loaded query={passengersQuery} />;

  const isRunning = run.running?.id === trip.id;
  const progress = isRunning ? run.progress : undefined;
  const busStopId =
    progress && hasBeenSeen(progress)
      ? currentStop(progress)?.stopId
      : undefined;
  const chosenId =
    tap && (!busStopId || tap.busStopId === busStopId) ? tap.stopId : busStopId;
  const chosen =
    route.stops.find(({ id }) => id === chosenId) ??
    route.stops.find(({ id }) =>
      passengers.some(({ stopId }) => stopId === id)
    ) ??
    route.stops[0];
  const manifest = { trip, route, passengers };

  return (
    <>
      <HeadcountCard trip={trip} passengers={passengers} />
      {/* A signal that comes and goes mustn't push the list about. */}
      {isRunning && run.sharingStatus !== 'no_signal' && <SharingNotice />}
      {chosen && (
        <>
          <StopsCard
            {...manifest}
            progress={progress}
            chosen={chosen}
            onChoose={stop => setTap({ stopId: stop.id, busStopId })}
          />
          <PassengerLists {...manifest} chosen={chosen} />
        </>
      )}
      <UnsentNotice />
    </>
  );
}
