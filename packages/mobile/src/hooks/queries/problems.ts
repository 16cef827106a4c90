// A rider's own reports on a trip. Without a signal, sending one fails at once.

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  problemsApi,
  type NewProblem,
  type Problem,
  type ProblemKind,
  type RiderProblemKind,
} from '@shiftline/shared/contracts/problems';
import { useApi } from '../../context/SessionContext';
import { refresh } from '../../services/cacheUpdates';
import { KEPT_OFFLINE, queryKeys } from '../../services/queryKeys';

export type RiderReport = Problem & { kind: RiderProblemKind };

const reportsKey = (tripId: string) => [...queryKeys.trips, tripId, 'problems'];

export function useMyReports(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: reportsKey(id),
    queryFn: async () =>
      (await api.call(problemsApi.list, { params: { id } }))
        .items as RiderReport[],
    meta: KEPT_OFFLINE,
  });
}

function useReportChange<Input>(
  tripId: string,
  mutationFn: (input: Input) => Promise<unknown>
) {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => refresh(client, reportsKey(tripId)),
  });
}

export function useSendReport(id: string) {
  const api = useApi();
  return useReportChange(id, (body: NewProblem) =>
    api.call(problemsApi.report, { params: { id }, body })
  );
}

export function useWithdrawReport(id: string) {
  const api = useApi();
  return useReportChange(id, (kind: ProblemKind) =>
    api.call(problemsApi.withdraw, { params: { id }, body: { kind } })
  );
}
