// A range's figures, read once each time it is opened.

import type {
  ReportRange,
  reportsApi,
} from '@shiftline/shared/contracts/admin/reports';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { usePrefetchQuery, useQuery } from '@tanstack/react-query';
import { call, FETCH_ONCE, type Input } from './api';

type ReportEndpoint = (typeof reportsApi)['get' | 'stops' | 'noShows'];

export function useReport<E extends ReportEndpoint>(
  endpoint: E,
  range: ReportRange
) {
  const options = {
    queryKey: [endpoint.path, range],
    queryFn: () =>
      call(endpoint, { query: range } as Input<E>, { timeoutMs: MINUTE_MS }),
    // Too slow to refetch after every booking, as the other pages do.
    ...FETCH_ONCE,
  };
  // Asks at once, where useQuery alone would wait until the page is drawn.
  usePrefetchQuery(options);
  return useQuery(options);
}
