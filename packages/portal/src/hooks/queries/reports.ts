// A range's figures, read once each time it is opened.

import {
  reportsApi,
  type ReportRange,
} from '@shiftline/shared/contracts/admin/reports';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';
import { FETCH_ONCE } from './api';

export const useReport = (range: ReportRange) =>
  useQuery({
    queryKey: [reportsApi.get.path, range],
    queryFn: () =>
      api.call(reportsApi.get, { query: range }, { timeoutMs: MINUTE_MS }),
    // Too slow to refetch after every booking, as the other pages do.
    ...FETCH_ONCE,
  });
