// The organisation's shifts.

import { queryOptions, useQuery } from '@tanstack/react-query';
import type { ApiClient } from '@shiftline/shared/client/apiClient';
import { shiftsApi } from '@shiftline/shared/contracts/shifts';
import { useApi } from '../../context/SessionContext';
import { queryKeys } from '../../services/queryKeys';
import { SELDOM_CHANGES } from './routes';

export const shiftsQuery = (api: ApiClient) =>
  queryOptions({
    queryKey: [...queryKeys.routes, 'shifts'],
    queryFn: async () => (await api.call(shiftsApi.list)).items,
    ...SELDOM_CHANGES,
  });

export const useShifts = () => useQuery(shiftsQuery(useApi()));
