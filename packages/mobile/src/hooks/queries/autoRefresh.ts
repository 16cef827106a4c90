// Refetches server data on live events, on foreground and on reconnecting.

import NetInfo from '@react-native-community/netinfo';
import {
  focusManager,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { meApi } from '@shiftline/shared/contracts/me';
import { MINUTE_MS, SECOND_MS } from '@shiftline/shared/rules/time';
import { useLive, useLiveEvent } from '../../context/LiveContext';
import { useOffline, useSession } from '../../context/SessionContext';
import { refresh } from '../../services/cacheUpdates';
import { liveKeys, queryKeys } from '../../services/queryKeys';
import { useForeground } from '../useForeground';

/** Prevents a refetch loop when some calls fail and others succeed. */
const MIN_REFRESH_GAP_MS = 5 * SECOND_MS;

// API calls show whether the server is reachable, so skip NetInfo's own probe.
NetInfo.configure({ reachabilityShouldRun: () => false });

const { bookings, requests, roster, trips } = queryKeys;

/** Events may have been missed. Skips rarely changing data that just loaded. */
function refreshAfterConnect(client: QueryClient) {
  refresh(client, ...liveKeys);
  void client.invalidateQueries(
    {
      predicate: ({ state }) =>
        Date.now() - state.dataUpdatedAt > MIN_REFRESH_GAP_MS,
    },
    { cancelRefetch: false }
  );
}

function useRefreshOnEvents() {
  const client = useQueryClient();
  const live = useLive();

  useLiveEvent('trips:changed', () => refresh(client, trips, bookings, roster));
  useLiveEvent('trip:attendance', () => refresh(client, bookings));
  useLiveEvent('requests:changed', () => refresh(client, requests));
  // What a notice reports is read in the same request as the notice.
  useLiveEvent('notifications:changed', () => refresh(client, ...liveKeys));
  useLiveEvent('account:changed', () =>
    refresh(client, ...Object.values(queryKeys))
  );
  useEffect(
    () => live.onConnect(() => refreshAfterConnect(client)),
    [live, client]
  );
}

function useRefreshOnReturn() {
  const client = useQueryClient();
  const { reachable } = useSession();
  const isForeground = useForeground();

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  useEffect(() => {
    let refreshedAt = 0;
    function refreshAll() {
      refreshedAt = Date.now();
      void client.invalidateQueries(undefined, { cancelRefetch: false });
    }
    const stopWatchingServer = reachable.subscribe(() => {
      const isDue = Date.now() - refreshedAt >= MIN_REFRESH_GAP_MS;
      if (reachable.get() && isDue) refreshAll();
    });
    const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) reachable.set(false);
      else if (!reachable.get()) refreshAll();
    });
    return () => {
      stopWatchingServer();
      stopWatchingNetwork();
    };
  }, [client, reachable]);
}

/** While offline, this poll also detects that the server is back. */
function useRefreshedAccount() {
  const session = useSession();
  const offline = useOffline();
  useQuery({
    queryKey: queryKeys.account,
    async queryFn({ signal }) {
      const account = await session.api.call(meApi.get);
      if (!signal.aborted) session.updateAccount(account);
      return account;
    },
    refetchInterval: offline ? 10 * SECOND_MS : 10 * MINUTE_MS,
    notifyOnChangeProps: [],
  });
}

export function useAutoRefresh() {
  useRefreshOnEvents();
  useRefreshOnReturn();
  useRefreshedAccount();
}
