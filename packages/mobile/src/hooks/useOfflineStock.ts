// Keeps the week's trips and this month's history on the phone, so that they
// are there without signal even if the rider never opened their tabs.

import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { useApi } from '../context/SessionContext';
import { historyQuery, useThisMonth } from './useHistory';
import { useMyRoutes } from './useRoutes';
import { weekTripsQuery } from './useTrips';

const RESTOCK_AFTER_MS = 10 * MINUTE_MS;

// Nobody is looking, so an event doesn't replace a copy that is still recent.
const UNWATCHED = {
  enabled: ({ state }: { state: { dataUpdatedAt: number } }) =>
    Math.abs(Date.now() - state.dataUpdatedAt) > RESTOCK_AFTER_MS,
  refetchInterval: false as const,
  notifyOnChangeProps: [],
};

export function useOfflineStock() {
  const api = useApi();
  useMyRoutes();
  useQuery({ ...weekTripsQuery(api), ...UNWATCHED });
  useQuery({ ...historyQuery(api, useThisMonth()), ...UNWATCHED });
}
