// What a driver does to a trip. Start needs a signal; ticks and End wait for one.

import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { noConnection } from '@shiftline/shared/client/apiError';
import {
  boardingApi,
  type Passenger,
} from '@shiftline/shared/contracts/boarding';
import { useDriverRun } from '../context/DriverRunContext';
import { useApi } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { errorText } from '../helpers/errorText';
import { storeDrivenTrip, tripKeys } from '../services/tripCache';
import { useNotificationPrompt } from './useNotificationPrompt';

export function useStartTrip() {
  const api = useApi();
  const client = useQueryClient();
  const navigation = useNavigation();
  const toast = useToast();
  const askForNotifications = useNotificationPrompt();
  const { outbox, askForLocation } = useDriverRun();

  return useMutation({
    async mutationFn(id: string) {
      // The server allows one running trip, so an unsent End must go first.
      if (!(await outbox.flush())) throw noConnection();
      return api.call(boardingApi.start, { params: { id } });
    },
    onSuccess(trip) {
      // A phone shows one permission prompt at a time.
      void askForLocation().then(() => askForNotifications());
      storeDrivenTrip(client, trip);
      navigation.navigate('DriverTrip', { tripId: trip.id });
    },
    onError(error) {
      toast({ tone: 'bad', message: errorText(error) });
      void client.invalidateQueries({ queryKey: tripKeys.driven });
    },
  });
}

export function useQueuedActions(tripId: string) {
  const { clock } = useApi();
  const { outbox } = useDriverRun();
  const tapped = () => ({ tripId, at: new Date(clock.now()).toISOString() });

  return {
    end: () => outbox.add({ kind: 'end', ...tapped() }),
    tick: ({ bookingId, fullName }: Passenger, onBoard: boolean) =>
      outbox.add({ kind: 'tick', ...tapped(), bookingId, fullName, onBoard }),
  };
}
