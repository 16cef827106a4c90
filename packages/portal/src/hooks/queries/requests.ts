// Server data about extra-trip requests.

import { adminRequestsApi } from '@shiftline/shared/contracts/admin/requests';
import { useApiQuery } from './api';

export const useRequestCounts = () =>
  useApiQuery(adminRequestsApi.counts, undefined);
