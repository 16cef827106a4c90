// Reads server data again whenever it may have changed: on a live event, on
// coming to the front, and when the connection returns.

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
import { useLive, useLiveEvent } from '../context/LiveContext';
import { useSession } from '../context/SessionContext';
import { refresh } from '../services/freshness';
import { queryKeys } from '../services/queryKeys';
import { useForeground } from './useForeground';
import { useOffline } from './useOffline';

/** Where some calls fail and others pass, each round would start the next. */
const CATCH_UP_GAP_MS = 5 * SECOND_MS;

// Our own calls show whether the server answers, so no other host is asked.
NetInfo.configure({ reachabilityShouldRun: () => false });

const { bookings, notifications, requests, trips } = queryKeys;

/** What seldom changes isn't read twice in one start. */
function coverGap(client: QueryClient) {
  refresh(client, trips, bookings, requests, notifications);
  void client.invalidateQueries(
    {
      predicate: ({ state }) =>
        Date.now() - state.dataUpdatedAt > CATCH_UP_GAP_MS,
    },
    { cancelRefetch: false }
  );
}

function useRefreshOnEvents() {
  const client = useQueryClient();
  const live = useLive();

  useLiveEvent('trips:changed', () => refresh(client, trips, bookings));
  useLiveEvent('trip:attendance', () => refresh(client, bookings));
  useLiveEvent('requests:changed', () => refresh(client, requests));
  useLiveEvent('notifications:changed', () => refresh(client, notifications));
  useLiveEvent('account:changed', () =>
    refresh(client, ...Object.values(queryKeys))
  );
  useEffect(() => live.onConnect(() => coverGap(client)), [live, client]);
}

function useRefreshOnReturn() {
  const client = useQueryClient();
  const { reachable } = useSession();
  const inFront = useForeground();

  useEffect(() => focusManager.setFocused(inFront), [inFront]);

  useEffect(() => {
    let caughtUpAt = 0;
    function catchUp() {
      caughtUpAt = Date.now();
      void client.invalidateQueries(undefined, { cancelRefetch: false });
    }
    const stopWatchingServer = reachable.subscribe(() => {
      const isDue = Date.now() - caughtUpAt >= CATCH_UP_GAP_MS;
      if (reachable.get() && isDue) catchUp();
    });
    const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) reachable.set(false);
      else if (!reachable.get()) catchUp();
    });
    return () => {
      stopWatchingServer();
      stopWatchingNetwork();
    };
  }, [client, reachable]);
}

/** While offline this is also the call that notices the server is back. */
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

export function useFreshData() {
  useRefreshOnEvents();
  useRefreshOnReturn();
  useRefreshedAccount();
}
