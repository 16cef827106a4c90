// One trip as its driver sees and changes it. Start needs a connection; ticks,
// reports and End go through the outbox.

import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { hasCode, noConnection } from '@shiftline/shared/client/apiError';
import {
  boardingApi,
  type Passenger,
} from '@shiftline/shared/contracts/boarding';
import type { DriverProblemKind } from '@shiftline/shared/contracts/problems';
import { tripsApi } from '@shiftline/shared/contracts/trips';
import { millis, SECOND_MS } from '@shiftline/shared/rules/time';
import { useDriverRun } from '../../context/DriverRunContext';
import { useApi, useOffline } from '../../context/SessionContext';
import { useErrorToast } from '../../context/ToastContext';
import { storeDriverTrip } from '../../services/cacheUpdates';
import { queryKeys, tripKeys } from '../../services/queryKeys';
import { useClockValue } from '../useClock';
import { useNotificationPrompt } from '../useNotificationPrompt';
import { useTrip } from './trips';
import { useConfirmedCall } from './confirmedCall';

const DELAYED_AFTER_MS = 3 * SECOND_MS;

/** Also finds a trip outside the days of the driver's list. */
export function useDriverTrip(tripId: string) {
  const client = useQueryClient();
  const listed = useDriverRun().trips.data?.find(({ id }) => id === tripId);
  const { data, error } = useTrip(tripId);
  const isReassigned = hasCode(error, 'not_found');
  return {
    data: isReassigned ? undefined : (listed ?? data),
    error,
    /** Its passengers and progress too. */
    refetch: () => client.invalidateQueries({ queryKey: queryKeys.trips }),
    isReassigned,
  };
}

/** Also takes over a running trip. Then opens it, unless told to `stay`. */
export function useStartTrip({ stay = false } = {}) {
  const api = useApi();
  const client = useQueryClient();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const confirmed = useConfirmedCall();
  const askForNotifications = useNotificationPrompt();
  const { outbox, askForLocation, resumeSharing } = useDriverRun();

  return useMutation({
    async mutationFn(id: string) {
      // The server allows one running trip, so an unsent End must go first.
      if (!(await outbox.flush())) throw noConnection();
      resumeSharing();
      return confirmed({
        send: () => api.call(boardingApi.start, { params: { id } }),
        async check() {
          const trip = await api.call(tripsApi.get, { params: { id } });
          const isOurs =
            trip.status === 'started' && trip.sharing === 'this_phone';
          return isOurs ? trip : undefined;
        },
      });
    },
    onSuccess(trip) {
      // A phone shows one permission prompt at a time.
      void askForLocation().then(() => askForNotifications());
      storeDriverTrip(client, trip);
      if (!stay) navigation.navigate('DriverTrip', { tripId: trip.id });
    },
    onError(error) {
      showError(error);
      void client.invalidateQueries({ queryKey: tripKeys.driven });
    },
  });
}

export function useOutboxActions(tripId: string) {
  const { clock } = useApi();
  const { outbox } = useDriverRun();
  const tapped = () => ({ tripId, at: new Date(clock.now()).toISOString() });

  return {
    end: (cutShort: boolean) =>
      outbox.add({ kind: 'end', ...tapped(), cutShort: cutShort || undefined }),
    report: (problem: DriverProblemKind, minutes?: number) =>
      outbox.add({ kind: 'report', ...tapped(), problem, minutes }),
    withdraw: (problem: DriverProblemKind) =>
      outbox.add({ kind: 'withdraw', ...tapped(), problem }),
    tick: ({ bookingId, fullName }: Passenger, onBoard: boolean) =>
      outbox.add({ kind: 'tick', ...tapped(), bookingId, fullName, onBoard }),
  };
}

/** The unsent actions, once they have waited long enough to mention. */
export function useDelayedActions() {
  const { unsent } = useDriverRun();
  const offline = useOffline();
  const isSlow = useClockValue(now =>
    unsent.some(({ at }) => now - millis(at) > DELAYED_AFTER_MS)
  );
  return offline || isSlow ? unsent : [];
}
