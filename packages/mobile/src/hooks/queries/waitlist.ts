// The rider's places on waiting lists, and joining and leaving one.

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Direction } from '@shiftline/shared/contracts/fields';
import {
  waitlistApi,
  type Wait,
  type WaitChoice,
} from '@shiftline/shared/contracts/waitlist';
import { millis, MINUTE_MS, type Time } from '@shiftline/shared/rules/time';
import { hasReached } from '@shiftline/shared/rules/trips';
import { defaultWaitEnd } from '@shiftline/shared/rules/waitlist';
import { useApi } from '../../context/SessionContext';
import { refresh } from '../../services/cacheUpdates';
import { KEPT_OFFLINE, queryKeys } from '../../services/queryKeys';
import { useNotificationPrompt } from '../useNotificationPrompt';

const WAITS_KEY = [...queryKeys.bookings, 'waits'];

/** Someone who joins after the usual end is awake, and waits until booking closes. */
export function usualUntil(direction: Direction, pickupAt: Time, now: Time) {
  const end = defaultWaitEnd(direction, pickupAt);
  return end && !hasReached(now, end) ? end.toISOString() : null;
}

export function useWaits() {
  const api = useApi();
  return useQuery({
    queryKey: WAITS_KEY,
    queryFn: async () => (await api.call(waitlistApi.list)).items,
    // A wait that someone else starts comes with a notification.
    refetchInterval: ({ state }) => (state.data?.length ? MINUTE_MS : false),
    meta: KEPT_OFFLINE,
  });
}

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
  const askForNotifications = useNotificationPrompt();
  return useWaitMutation(
    async (body: WaitChoice) => {
      const wait = await api.call(waitlistApi.join, { body });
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

export function useLeaveWaitlist() {
  const api = useApi();
  return useWaitMutation(
    (id: string) => api.call(waitlistApi.leave, { params: { id } }),
    (waits, _, id) => waits.filter(wait => wait.id !== id)
  );
}
