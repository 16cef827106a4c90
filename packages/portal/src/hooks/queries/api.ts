// Reads and changes server data through a contract's endpoint.

import { randomId } from '@mantine/hooks';
import type { CallOptions } from '@shiftline/shared/client/apiClient';
import { hasCode } from '@shiftline/shared/client/apiError';
import type {
  Endpoint,
  InputOf,
  ReplyOf,
} from '@shiftline/shared/contracts/endpoint';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';
import { toastError, toastSuccess } from '../../helpers/toast';
import { api } from '../../services/api';
import { refreshQueries } from '../../services/queryClient';

export type Input<E extends Endpoint> =
  unknown extends InputOf<E> ? undefined : InputOf<E>;

// TypeScript can't resolve the client's argument list for a generic E.
export const call = api.call as <E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options?: CallOptions
) => Promise<ReplyOf<E>>;

// A query by POST previews a change. It is fetched each time it is shown, and
// isn't refetched after that change is saved.
export const FETCH_ONCE = { staleTime: 'static', gcTime: 0 } as const;

export const apiQueryOptions = <E extends Endpoint>(
  endpoint: E,
  input: Input<E>
) => ({
  queryKey: [endpoint.method, endpoint.path, input],
  queryFn: () => call(endpoint, input),
  ...(endpoint.method === 'post' && FETCH_ONCE),
});

interface QueryOptions {
  refetchInterval?: number | false;
  /** Zero for a form's initial values, which mustn't come from the cache. */
  gcTime?: number;
  /** Keeps the previous data while a changed input loads. */
  keepPrevious?: boolean;
}

/** With a null input it reads nothing. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: Input<E> | null,
  { keepPrevious, ...options }: QueryOptions = {}
) {
  return useQuery<ReplyOf<E>>({
    ...apiQueryOptions(endpoint, input as Input<E>),
    enabled: input !== null,
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...options,
  });
}

/** For a call that is answered once its bulk work is done. */
export const LONG_TIMEOUT = { timeoutMs: 5 * MINUTE_MS };

interface MutationOptions<E extends Endpoint> extends Pick<
  CallOptions,
  'timeoutMs'
> {
  /** Shown on success. */
  toast?: string | ((reply: ReplyOf<E>) => string);
}

/** Removing something that is gone already succeeds. */
export const callToChange = <E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options?: CallOptions
) =>
  call(endpoint, input, options).catch(error => {
    // A colleague, or a first try whose reply was lost, has removed it.
    const isGone =
      endpoint.method === 'delete' &&
      !endpoint.reply &&
      hasCode(error, 'not_found');
    if (!isGone) throw error;
    return undefined as ReplyOf<E>;
  });

export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { toast, timeoutMs }: MutationOptions<E> = {}
) {
  const mutation = useMutation({
    mutationFn: (input: Input<E>) =>
      callToChange(endpoint, input, { timeoutMs }),
    onSuccess(reply) {
      if (toast) toastSuccess(typeof toast === 'string' ? toast : toast(reply));
    },
    // Also after an error, which often means that the page was out of date.
    onSettled: () => void refreshQueries(),
  });
  return {
    ...mutation,
    /** Shows an error as a toast, for a button outside any form or dialog. */
    run: (input: Input<E>, onDone?: (reply: ReplyOf<E>) => void) =>
      void mutation.mutateAsync(input).then(onDone, toastError),
  };
}

/** Sends one key for as long as it is mounted, so a retry creates no duplicate. */
export function useIdempotentCall<E extends Endpoint>(
  endpoint: E,
  options: MutationOptions<E>
) {
  const [idempotencyKey] = useState(randomId);
  const { mutateAsync } = useApiMutation(endpoint, options);
  return (body: z.input<E['body']> & object) =>
    mutateAsync({ body: { ...body, idempotencyKey } } as Input<E>);
}

/** Reads by id. Without an id it reads nothing. */
export const useRecord = <E extends Endpoint>(
  endpoint: E,
  id: string | null | undefined,
  options?: QueryOptions
) =>
  useApiQuery(endpoint, id ? ({ params: { id } } as Input<E>) : null, options);

/** Ignores cached data, because a form takes its initial values only once. */
export function useFreshRecord<E extends Endpoint>(endpoint: E, id: string) {
  const { data, error, refetch, isFetchedAfterMount } = useRecord(endpoint, id);
  return { data: isFetchedAfterMount ? data : undefined, error, refetch };
}
