// A rider's own reports on a trip. Without a signal, sending one fails at once.

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@shiftline/shared/client/apiClient';
import {
  problemsApi,
  type NewProblem,
  type Problem,
  type ProblemKind,
  type RiderProblemKind,
} from '@shiftline/shared/contracts/problems';
import { useApi } from '../../context/SessionContext';
import { i18n } from '../../i18n/i18n';
import { refresh } from '../../services/cacheUpdates';
import { KEPT_OFFLINE, queryKeys } from '../../services/queryKeys';
import { useConfirmedCall, type Change } from './confirmedCall';

export type RiderReport = Problem & { kind: RiderProblemKind };

const reportsKey = (tripId: string) => [...queryKeys.trips, tripId, 'problems'];

const readReports = async (api: ApiClient, id: string) =>
  (await api.call(problemsApi.list, { params: { id } })).items as RiderReport[];

export function useMyReports(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: reportsKey(id),
    queryFn: () => readReports(api, id),
    meta: KEPT_OFFLINE,
  });
}

function useReportChange<Input>(
  tripId: string,
  changeOf: (input: Input) => Change<unknown>
) {
  const client = useQueryClient();
  const confirmed = useConfirmedCall();
  return useMutation({
    mutationFn: (input: Input) => confirmed(changeOf(input)),
    onSettled: () => refresh(client, reportsKey(tripId)),
  });
}

const isOpen = (kind: ProblemKind) => (report: Problem) =>
  report.kind === kind && report.status === 'open';

export function useSendReport(id: string) {
  const api = useApi();
  return useReportChange(id, (body: NewProblem) => ({
    send: () => api.call(problemsApi.report, { params: { id }, body }),
    check: async () =>
      (await readReports(api, id))
        .filter(isOpen(body.kind))
        .find(({ note }) => note === (body.note || null)),
    describe: () => i18n.t('trouble.report.sent'),
  }));
}

export function useWithdrawReport(id: string) {
  const api = useApi();
  return useReportChange(id, (kind: ProblemKind) => ({
    send: () =>
      api.call(problemsApi.withdraw, { params: { id }, body: { kind } }),
    check: async () => !(await readReports(api, id)).some(isOpen(kind)),
  }));
}
