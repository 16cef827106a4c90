// State shared by a driver's screens: trips, location sharing and the outbox.

import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useDriverTrips } from '../hooks/queries/trips';
import { useLocationSharing } from '../hooks/useLocationSharing';
import { useStore } from '../hooks/useStore';
import type { DriverAction } from '../services/driverOutbox';
import { createDriverRun } from '../services/driverRun';
import { useDevice } from './DeviceContext';
import { requiredContext } from './requiredContext';
import { useAccount, useApi, useOffline } from './SessionContext';
import { useToast } from './ToastContext';

const NO_ACTIONS: readonly DriverAction[] = [];

/** Why the driver is being asked whether to end a trip. */
export type EndPrompt = { tripId: string } & (
  | { cause: 'tapped' | 'last_stop' }
  | { cause: 'starting_another'; nextTripId: string }
);

/** A stop that the driver opened, and where the bus was at the time. */
interface TappedStop {
  tripId: string;
  stopId: string;
  busStopId?: string;
}

function useRunState() {
  const api = useApi();
  const client = useQueryClient();
  const device = useDevice();
  const toast = useToast();
  const offline = useOffline();
  const driverId = useAccount().id;
  const [endPrompt, setEndPrompt] = useState<EndPrompt | null>(null);
  const [problemTripId, setProblemTripId] = useState<string | null>(null);
  const [tappedStop, setTappedStop] = useState<TappedStop>();
  const [run] = useState(() =>
    createDriverRun({
      driverId,
      api,
      client,
      device,
      warn: message => toast({ tone: 'bad', message }),
    })
  );

  const { sharing, outbox } = run;

  useEffect(() => outbox.open(), [outbox]);
  useEffect(() => {
    if (!offline) void outbox.flush();
  }, [outbox, offline]);

  const restored = useStore(outbox.unsent);
  const unsent = restored ?? NO_ACTIONS;
  const trips = useDriverTrips(unsent);
  // Until the outbox is read, a trip that looks started may have been ended.
  const running = restored
    ? trips.data?.find(({ status }) => status === 'started')
    : undefined;
  const { progress, status, resume } = useLocationSharing(run, running);

  return {
    trips,
    running,
    progress,
    sharingStatus: status,
    isDriving: sharing.isDriving,
    resumeSharing: resume,
    askForLocation: sharing.askPermission,
    outbox,
    unsent,
    endPrompt,
    setEndPrompt,
    problemTripId,
    setProblemTripId,
    tappedStop,
    setTappedStop,
  };
}

const [DriverRunContext, useDriverRun] =
  requiredContext<ReturnType<typeof useRunState>>('driver run');

export { useDriverRun };

export function DriverRunProvider({ children }: PropsWithChildren) {
  return <DriverRunContext value={useRunState()}>{children}</DriverRunContext>;
}
