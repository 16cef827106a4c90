// A form is filled once, so it must not start from a remembered copy.

import type { Endpoint } from '@shiftline/shared/contracts/endpoint';
import { useApiQuery, type Input } from './useApi';

export function useRecordToEdit<E extends Endpoint>(endpoint: E, id: string) {
  const { data, error, refetch, isFetchedAfterMount } = useApiQuery(endpoint, {
    params: { id },
  } as Input<E>);
  return { data: isFetchedAfterMount ? data : undefined, error, refetch };
}
