// The socket, which brings other people's changes to the open page.

import { useInterval } from '@mantine/hooks';
import type {
  LiveEventName,
  LiveEvents,
} from '@shiftline/shared/contracts/live';
import { meApi } from '@shiftline/shared/contracts/me';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { useEffect, useEffectEvent } from 'react';
import { live } from '../services/api';
import { refreshSoon } from '../services/queryClient';
import { sessionStore } from '../services/sessionStore';
import { useApiQuery } from './useApi';

export function useLiveEvent<Name extends LiveEventName>(
  name: Name,
  handler: (data: LiveEvents[Name]) => void
) {
  const onEvent = useEffectEvent(handler);
  useEffect(() => live.on(name, data => onEvent(data)), [name]);
}

/** Holds the socket open while the shell is on screen. */
export function useLiveRefresh() {
  useLiveEvent('trips:changed', refreshSoon);
  useLiveEvent('trip:attendance', refreshSoon);
  useLiveEvent('requests:changed', refreshSoon);
  useLiveEvent('account:changed', refreshSoon);
  useEffect(() => live.onConnect(refreshSoon), []);
  useEffect(() => {
    live.open();
    return () => live.close();
  }, []);
  // Some networks let no socket through.
  useInterval(() => document.hidden || refreshSoon(), MINUTE_MS, {
    autoInvoke: true,
  });

  const { data: account } = useApiQuery(meApi.get, undefined);
  useEffect(() => {
    if (account && account.id === sessionStore.read().account?.id)
      sessionStore.update({ account });
  }, [account]);
}
