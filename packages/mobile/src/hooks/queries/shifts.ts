// The organisation's shifts.

import { useQuery } from '@tanstack/react-query';
import { shiftsApi } from '@shiftline/shared/contracts/shifts';
import { useApi } from '../../context/SessionContext';
import { KEPT_OFFLINE, queryKeys } from '../../services/queryKeys';

export function useShifts() {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.routes, 'shifts'],
    queryFn: async () => (await api.call(shiftsApi.list)).items,
    meta: KEPT_OFFLINE,
  });
}
