// The rider's places on waiting lists, and joining and leaving one.

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@shiftline/shared/client/apiClient';
import { hasCode } from '@shiftline/shared/client/apiError';
import type { Organisation } from '@shiftline/shared/contracts/me';
import {
  waitlistApi,
  type Wait,
  type WaitChoice,
} from '@shiftline/shared/contracts/waitlist';
import { isChoice } from '@shiftline/shared/rules/bookings';
import { millis, MINUTE_MS } from '@shiftline/shared/rules/time';
import { bookingClosesAt, hasReached } from '@shiftline/shared/rules/trips';
import { useAccount, useApi } from '../../context/SessionContext';
import { placeText } from '../../helpers/text';
import { i18n } from '../../i18n/i18n';
import { refresh } from '../../services/cacheUpdates';
import { KEPT_OFFLINE, queryKeys } from '../../services/queryKeys';
import { useNow } from '../useClock';
import { useNotificationPrompt } from '../useNotificationPrompt';
import { useConfirmedCall } from './confirmedCall';

const WAITS_KEY = [...queryKeys.bookings, 'waits'];

const readWaits = async (api: ApiClient) =>
  (await api.call(waitlistApi.list)).items;

export function useWaits() {
  const api = useApi();
  return useQuery({
    queryKey: WAITS_KEY,
    queryFn: () => readWaits(api),
    // A wait that someone else starts comes with a notification.
    refetchInterval: ({ state }) => (state.data?.length ? MINUTE_MS : false),
    meta: KEPT_OFFLINE,
  });
}

/** Without those that have run out since they were fetched. */
export function useOpenWaits(): Wait[] {
  const now = useNow(MINUTE_MS);
  const { data: waits = [] } = useWaits();
  return waits.filter(({ until }) => !hasReached(now, until));
}

export const useWaitFor = (tripId: string) =>
  useOpenWaits().find(wait => wait.tripId === tripId);

const isAsChosen = (wait: Wait, choice: WaitChoice, settings: Organisation) =>
  isChoice(wait, choice) &&
  millis(wait.until) ===
    Math.min(
      millis(choice.until ?? wait.departAt),
      millis(bookingClosesAt(wait.departAt, settings))
    );

export const joinedText = ({ place }: Wait) =>
  i18n.t('waitlist.joined', { place: placeText(place) });

function useWaitMutation<Input, Reply>(
  mutationFn: (input: Input) => Promise<Reply>,
  update: (waits: Wait[], reply: Reply, input: Input) => Wait[]
) {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (reply, input) =>
      void client.setQueryData<Wait[]>(WAITS_KEY, (waits = []) =>
        update(waits, reply, input)
      ),
    onSettled: () => refresh(client, queryKeys.trips, queryKeys.bookings),
  });
}

/** Safe to repeat. It is refused with `trip_not_full` if a seat is free. */
export function useJoinWaitlist() {
  const api = useApi();
  const confirmed = useConfirmedCall();
  const { organisation } = useAccount();
  const askForNotifications = useNotificationPrompt();
  return useWaitMutation(
    async (body: WaitChoice) => {
      const wait = await confirmed({
        send: () => api.call(waitlistApi.join, { body }),
        check: async () =>
          (await readWaits(api)).find(one =>
            isAsChosen(one, body, organisation)
          ),
        describe: joinedText,
      });
      void askForNotifications();
      return wait;
    },
    (waits, wait) =>
      waits
        .filter(({ id }) => id !== wait.id)
        .concat(wait)
        .sort((a, b) => millis(a.pickupAt) - millis(b.pickupAt))
  );
}

function unlessSeated(error: unknown): undefined {
  if (!hasCode(error, 'already_seated')) throw error;
}

export function useLeaveWaitlist() {
  const api = useApi();
  const confirmed = useConfirmedCall();
  async function leave(id: string) {
    await api.call(waitlistApi.leave, { params: { id } });
    return id;
  }
  return useWaitMutation(
    (id: string) =>
      confirmed({
        send: () => leave(id),
        // Once the wait is gone, a repeat changes nothing and tells if it won a seat.
        check: async () =>
          (await readWaits(api)).some(wait => wait.id === id)
            ? undefined
            : leave(id).catch(unlessSeated),
        describe: () => i18n.t('waitlist.left'),
      }),
    (waits, _, id) => waits.filter(wait => wait.id !== id)
  );
}
