// Reads and changes server data through a contract's endpoint.

import type { CallOptions } from '@shiftline/shared/client/apiClient';
import type {
  Endpoint,
  InputOf,
  ReplyOf,
} from '@shiftline/shared/contracts/endpoint';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { toastError, toastSuccess } from '../helpers/toast';
import { api } from '../services/api';
import { refreshQueries } from '../services/queryClient';

export type Input<E extends Endpoint> =
  unknown extends InputOf<E> ? undefined : InputOf<E>;

// The client's argument list depends on E, which is still open here.
const call = api.call as <E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options?: CallOptions
) => Promise<ReplyOf<E>>;

// A read by POST previews a change. It is asked anew each time it is shown, and
// not again once that change has been made.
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
  enabled?: boolean;
  refetchInterval?: number | false;
  /** Shows the last answer while a changed input loads. */
  keepPrevious?: boolean;
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  { keepPrevious, ...options }: QueryOptions = {}
) {
  return useQuery<ReplyOf<E>>({
    ...apiQueryOptions(endpoint, input),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...options,
  });
}

interface MutationOptions<E extends Endpoint> extends Pick<
  CallOptions,
  'timeoutMs'
> {
  /** The toast that confirms it. */
  toast?: string | ((reply: ReplyOf<E>) => string);
}

export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  { toast, timeoutMs }: MutationOptions<E> = {}
) {
  const mutation = useMutation({
    mutationFn: (input: Input<E>) => call(endpoint, input, { timeoutMs }),
    onSuccess(reply) {
      if (toast) toastSuccess(typeof toast === 'string' ? toast : toast(reply));
    },
    // A refusal often means that the page was out of date.
    onSettled: () => void refreshQueries(),
  });
  return {
    ...mutation,
    /** For a button with no form or dialog to show a refusal in. */
    run: (input: Input<E>, onDone?: (reply: ReplyOf<E>) => void) =>
      void mutation.mutateAsync(input).then(onDone, toastError),
  };
}

/** Ignores cached data, because a form takes its initial values only once. */
export function useFreshRecord<E extends Endpoint>(endpoint: E, id: string) {
  const { data, error, refetch, isFetchedAfterMount } = useApiQuery(endpoint, {
    params: { id },
  } as Input<E>);
  return { data: isFetchedAfterMount ? data : undefined, error, refetch };
}
