// The stop closures that haven't ended.

import { stopClosuresApi } from '@shiftline/shared/contracts/admin/stopClosures';
import { includesDate } from '@shiftline/shared/rules/time';
import { useOrgTime } from '../useOrgTime';
import { useApiQuery } from './api';

export function useStopClosures(...routeIds: (string | null | undefined)[]) {
  const { data } = useApiQuery(stopClosuresApi.list, undefined);
  return (data?.items ?? []).filter(closure =>
    [closure, closure.returnStop].some(
      side => side && routeIds.includes(side.routeId)
    )
  );
}

/** The ids of a line's stops that are closed today. */
export function useClosedStopIds(routeId: string | undefined) {
  const { today } = useOrgTime();
  return useStopClosures(routeId)
    .filter(closure => includesDate(closure, today))
    .flatMap(({ stopId, returnStop }) =>
      returnStop ? [stopId, returnStop.stopId] : stopId
    );
}
