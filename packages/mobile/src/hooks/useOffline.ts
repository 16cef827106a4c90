// Whether the server is out of reach, and when it was last heard from.

import { useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useApi, useSession } from '../context/SessionContext';
import { isKeptOffline } from '../services/userCache';

export function useOffline(): boolean {
  const { reachable } = useSession();
  return !useSyncExternalStore(reachable.subscribe, reachable.get);
}

/** On the server's clock: `updatedAt`, else when saved data last arrived. */
export function useLastSync(updatedAt?: number): number | null {
  const { clock } = useApi();
  const saved = useQueryClient().getQueryCache().getAll().filter(isKeptOffline);
  const latest =
    updatedAt ?? Math.max(0, ...saved.map(({ state }) => state.dataUpdatedAt));
  return latest > 0 ? latest + clock.offsetMs() : null;
}
