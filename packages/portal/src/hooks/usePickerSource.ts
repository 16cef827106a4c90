// What a picker shows: the records that match its search, and the chosen one.

import type { Endpoint } from '@shiftline/shared/contracts/endpoint';
import { useState } from 'react';
import type { z } from 'zod';
import { useApiQuery, type Input } from './useApi';

const PAGE_SIZE = 30;

export function usePickerSource<List extends Endpoint, Get extends Endpoint>(
  { list, get }: { list: List; get: Get },
  id: string | null | undefined,
  filters?: z.input<List['query']> & object
) {
  const [search, onSearch] = useState('');
  const matches = useApiQuery(
    list,
    { query: { ...filters, search, pageSize: PAGE_SIZE } } as Input<List>,
    { keepPrevious: true }
  );
  const { data: chosen } = useApiQuery(get, { params: { id } } as Input<Get>, {
    enabled: Boolean(id),
  });
  return { matches, chosen, onSearch };
}
