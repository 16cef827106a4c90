// Server data about extra-trip requests.

import { adminRequestsApi } from '@shiftline/shared/contracts/admin/requests';
import { useApiQuery } from '../useApi';

export const useRequestCounts = () =>
  useApiQuery(adminRequestsApi.counts, undefined);
