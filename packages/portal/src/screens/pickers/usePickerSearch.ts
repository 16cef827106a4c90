// What a picker shows: the records that match its search, and the chosen one.

import { useDebouncedValue } from '@mantine/hooks';
import type { Endpoint } from '@shiftline/shared/contracts/endpoint';
import { useState } from 'react';
import type { z } from 'zod';
import { useApiQuery, useRecord, type Input } from '../../hooks/queries/api';

const PAGE_SIZE = 30;
const DEBOUNCE_MS = 100;

export function usePickerSearch<List extends Endpoint, Get extends Endpoint>(
  { list, get }: { list: List; get: Get },
  id: string | null | undefined,
  filters?: z.input<List['query']> & object,
  { needsText = false } = {}
) {
  const [typed, onType] = useState<string | null>(null);
  const text = typed ?? '';
  const [search] = useDebouncedValue(text, DEBOUNCE_MS);
  const query = { ...filters, search, pageSize: PAGE_SIZE };
  const isIdle = needsText && !search.trim();
  const { data, error: searchError } = useApiQuery(
    list,
    isIdle ? null : ({ query } as Input<List>)
  );
  const { data: chosen, isError: chosenFailed } = useRecord(get, id);
  // Hides an earlier search's matches, or a quick Enter would pick the wrong one.
  const found = isIdle ? { items: [], total: 0 } : data;
  const matches = search === text ? found : undefined;
  return { typed, onType, matches, searchError, chosen, chosenFailed };
}
