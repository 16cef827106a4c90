// The socket, which brings other people's changes to the open page.

import { useInterval, useThrottledCallback } from '@mantine/hooks';
import type {
  LiveEventName,
  LiveEvents,
} from '@shiftline/shared/contracts/live';
import { meApi } from '@shiftline/shared/contracts/me';
import type { TripProgress } from '@shiftline/shared/contracts/tracking';
import { newerProgress } from '@shiftline/shared/rules/progress';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import {
  startTransition,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { live } from '../../services/api';
import { refreshThrottled } from '../../services/queryClient';
import { sessionStore } from '../../services/sessionStore';
import { useApiQuery } from './api';

function useLiveEvent<Name extends LiveEventName>(
  name: Name,
  handler: (data: LiveEvents[Name]) => void
) {
  const onEvent = useEffectEvent(handler);
  useEffect(() => live.on(name, data => onEvent(data)), [name]);
}

/** Holds the socket open while the shell is on screen. */
export function useLiveRefresh() {
  useLiveEvent('trips:changed', refreshThrottled);
  useLiveEvent('trip:attendance', refreshThrottled);
  useLiveEvent('requests:changed', refreshThrottled);
  useLiveEvent('account:changed', refreshThrottled);
  useEffect(() => live.onConnect(refreshThrottled), []);
  useEffect(() => {
    live.open();
    return () => live.close();
  }, []);
  // Also polls, because some networks block WebSockets.
  useInterval(() => document.hidden || refreshThrottled(), MINUTE_MS, {
    autoInvoke: true,
  });

  const { data: account } = useApiQuery(meApi.get, undefined);
  useEffect(() => {
    if (account && account.id === sessionStore.read().account?.id)
      sessionStore.update({ account });
  }, [account]);
}

/** A fleet of 200 buses sends 20 positions a second, too many to render each. */
const THROTTLE_MS = 2000;

/** Often enough that no bus shows "No signal" when the socket is down. */
export const LIVE_POLL = { refetchInterval: 20_000 };

/** Each trip's newest progress, fetched or from the socket, by trip id. */
export function useLiveProgress(
  fetched: readonly TripProgress[]
): Map<string, TripProgress> {
  const received = useRef(new Map<string, TripProgress>());
  const [rendered, setRendered] = useState(new Map<string, TripProgress>());
  // A transition, so that rendering a long board doesn't block typing or clicks.
  const render = useThrottledCallback(
    () => startTransition(() => setRendered(new Map(received.current))),
    THROTTLE_MS
  );
  const tripIds = new Set(fetched.map(({ tripId }) => tripId));

  useLiveEvent('trip:position', progress => {
    for (const tripId of received.current.keys())
      if (!tripIds.has(tripId)) received.current.delete(tripId);
    if (!tripIds.has(progress.tripId)) return;
    received.current.set(progress.tripId, progress);
    render();
  });

  return new Map(
    fetched.map(progress => [
      progress.tripId,
      newerProgress(rendered.get(progress.tripId), progress),
    ])
  );
}
