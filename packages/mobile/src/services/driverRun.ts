// Connects a driver's location sharing and outbox to the API and the cache.

import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@shiftline/shared/client/apiClient';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { problemsApi } from '@shiftline/shared/contracts/problems';
import type { Trip } from '@shiftline/shared/contracts/trips';
import type { Device } from '../device/types';
import { i18n } from '../i18n/i18n';
import { storeDriverTrip, storePassenger, storeProgress } from './cacheUpdates';
import {
  createDriverOutbox,
  tripAfter,
  type DriverAction,
} from './driverOutbox';
import { createLocationSharing } from './locationSharing';
import { createOfflineStopVisits } from './offlineStopVisits';
import { createPositionSender } from './positionSender';
import { queryKeys, tripKeys } from './queryKeys';

interface Options {
  driverId: string;
  api: ApiClient;
  client: QueryClient;
  device: Device;
  warn(message: string): void;
}

export type DriverRun = ReturnType<typeof createDriverRun>;

export function createDriverRun({
  driverId,
  api,
  client,
  device,
  warn,
}: Options) {
  const rereadTrips = () =>
    void client.invalidateQueries({ queryKey: queryKeys.trips });

  const visits = createOfflineStopVisits(client);
  const sender = createPositionSender({
    api,
    onProgress(progress) {
      storeProgress(client, progress);
      visits.onFixesSent();
    },
  });

  const sharing = createLocationSharing({
    device,
    sender,
    clock: api.clock,
    onUnsent: visits.recordFix,
    onRefused: rereadTrips,
  });

  async function send(action: DriverAction) {
    const { tripId: id, at } = action;
    if (action.kind === 'tick') {
      const passenger = await api.call(boardingApi.setAttendance, {
        params: { id, bookingId: action.bookingId },
        body: { onBoard: action.onBoard, at },
      });
      return storePassenger(client, id, passenger);
    }
    if (action.kind !== 'end') {
      const params = { id };
      const body = { kind: action.problem, minutes: action.minutes, at };
      await api.call(problemsApi[action.kind], { params, body });
      client.setQueryData<Trip[]>(tripKeys.driven, trips =>
        trips?.map(trip => tripAfter(trip, action))
      );
      return rereadTrips();
    }
    // The server takes no fixes for a trip that has ended.
    await sender.flush();
    const trip = await api.call(boardingApi.end, {
      params: { id },
      body: { at, cutShort: action.cutShort },
    });
    storeDriverTrip(client, trip);
  }

  const outbox = createDriverOutbox({
    driverId,
    send,
    onRefused(action, reason) {
      rereadTrips();
      warn(
        action.kind === 'tick'
          ? i18n.t('driver.passenger.tickRefused', {
              name: action.fullName,
              reason,
            })
          : i18n.t(
              action.kind === 'end'
                ? 'driver.end.refused'
                : 'driver.problem.refused',
              { reason }
            )
      );
    },
  });

  return { sharing, visits, outbox };
}
