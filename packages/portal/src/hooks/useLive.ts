// The socket, which brings other people's changes to the open page.

import { useThrottledCallback } from '@mantine/hooks';
import type {
  LiveEventName,
  LiveEvents,
} from '@shiftline/shared/contracts/live';
import { meApi } from '@shiftline/shared/contracts/me';
import { useEffect, useEffectEvent } from 'react';
import { live } from '../services/api';
import { refreshQueries } from '../services/queryClient';
import { sessionStore } from '../services/sessionStore';
import { useApiQuery } from './useApi';

/** A booking rush sends many events a second. */
const REFRESH_AT_MOST_EVERY_MS = 1500;

export function useLiveEvent<Name extends LiveEventName>(
  name: Name,
  handler: (data: LiveEvents[Name]) => void
) {
  const onEvent = useEffectEvent(handler);
  useEffect(() => live.on(name, data => onEvent(data)), [name]);
}

/** Holds the socket open while the shell is on screen. */
export function useLiveRefresh() {
  const refresh = useThrottledCallback(
    refreshQueries,
    REFRESH_AT_MOST_EVERY_MS
  );
  useLiveEvent('trips:changed', () => refresh());
  useLiveEvent('trip:attendance', () => refresh());
  useLiveEvent('requests:changed', () => refresh());
  useLiveEvent('account:changed', () => refresh());
  useEffect(() => live.onConnect(refresh), [refresh]);
  useEffect(() => {
    live.open();
    return () => live.close();
  }, []);

  const { data: account } = useApiQuery(meApi.get, undefined);
  useEffect(() => {
    if (account && account.id === sessionStore.read().account?.id)
      sessionStore.update({ account });
  }, [account]);
}
