// The stop closures that haven't ended.

import { stopClosuresApi } from '@shiftline/shared/contracts/admin/stopClosures';
import { useApiQuery } from './api';

export function useStopClosures(...routeIds: (string | null | undefined)[]) {
  const { data } = useApiQuery(stopClosuresApi.list, undefined);
  return (data?.items ?? []).filter(closure =>
    [closure, closure.returnStop].some(
      side => side && routeIds.includes(side.routeId)
    )
  );
}
