// Server data about extra-trip requests.

import { adminRequestsApi } from '@shiftline/shared/contracts/admin/requests';
import { MAX_PAGE_SIZE } from '@shiftline/shared/contracts/paging';
import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { useApiQuery } from './api';

export const useRequestCounts = () =>
  useApiQuery(adminRequestsApi.counts, undefined);

/** Keeps a dialog's requests, which are all for one time, up to date. */
export function useLatestRequests<Opened extends ExtraRequest>(
  opened: Opened[]
) {
  const { date, desiredTime } = opened[0] ?? {};
  const { data } = useApiQuery(
    adminRequestsApi.list,
    { query: { date, desiredTime, pageSize: MAX_PAGE_SIZE } },
    { gcTime: 0 }
  );
  return opened.map(
    request => data?.items.find(({ id }) => id === request.id) ?? request
  );
}
