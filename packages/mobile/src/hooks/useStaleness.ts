// Whether a screen's data may be stale, why, and when it was last fetched.

import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { MINUTE_MS, SECOND_MS } from '@shiftline/shared/rules/time';
import { useApi, useOffline } from '../context/SessionContext';
import { isKeptOffline } from '../services/userCache';
import { useHasReached } from './useClock';

const SLOW_AFTER_MS = 2 * SECOND_MS;
/** Longer than the poll interval, so that one slow poll shows no banner. */
const OLD_AFTER_MS = 2 * MINUTE_MS;

function useIsFetchSlow(): boolean {
  const isFetching = useIsFetching() > 0;
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (!isFetching) return;
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [isFetching]);
  return isSlow;
}

/** On the server's clock: `updatedAt`, else when saved data last arrived. */
function useLastSync(updatedAt?: number): number | null {
  const { clock } = useApi();
  const saved = useQueryClient().getQueryCache().getAll().filter(isKeptOffline);
  const latest =
    updatedAt ?? Math.max(0, ...saved.map(({ state }) => state.dataUpdatedAt));
  return latest > 0 ? latest + clock.offsetMs() : null;
}

/** A call times out after 15 s. Until then a slow server is `connecting`. */
export function useStaleness(updatedAt?: number) {
  const offline = useOffline();
  const isSlow = useIsFetchSlow();
  const syncedAt = useLastSync(updatedAt);
  const isOld = useHasReached((syncedAt ?? 0) + OLD_AFTER_MS);
  if (offline) return { cause: 'offline', syncedAt } as const;
  return syncedAt && isOld && isSlow
    ? ({ cause: 'connecting', syncedAt } as const)
    : null;
}
