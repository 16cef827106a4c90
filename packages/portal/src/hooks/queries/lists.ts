// A list that the server searches, sorts and pages by the query in the URL.

import type { Endpoint, ParamsOf } from '@shiftline/shared/contracts/endpoint';
import type { z } from 'zod';
import { useUrlQuery } from '../useUrlQuery';
import { useApiQuery, type Input } from './api';

const PAGE_SIZE = 25;

type ListEndpoint = Endpoint & { query: z.ZodObject };

interface ListOptions<E extends ListEndpoint> {
  defaults?: Partial<z.input<E['query']>>;
  params?: ParamsOf<E>;
}

export function usePagedList<E extends ListEndpoint>(
  endpoint: E,
  { defaults = {}, params }: ListOptions<E> = {}
) {
  const { query, set, bind } = useUrlQuery<E['query']>(endpoint.query, {
    pageSize: PAGE_SIZE,
    ...defaults,
  });
  const input: unknown = { query, params };
  const result = useApiQuery(endpoint, input as Input<E>, {
    keepPrevious: true,
  });
  return { query, set, bind, result };
}
