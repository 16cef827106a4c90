// Joins a contract to a service that takes the call just as it comes.

import type {
  BodyOf,
  Endpoint,
  ParamsOf,
  QueryOf,
  ReplyOf,
} from '@shiftline/shared/contracts/endpoint';
import type { Caller, Context, Sendable } from '../services/context';
import { asList, handle, type RouteOptions } from './handle';

/** After the caller come the path's id, then the body or the query, if any. */
type Service<E extends Endpoint, Result> = (
  ctx: Context,
  caller: Caller,
  ...input: [
    ...(ParamsOf<E> extends { id: string } ? [string] : []),
    E extends { body: unknown } ? BodyOf<E> : QueryOf<E>,
  ]
) => Promise<Result>;

export const forward = <E extends Endpoint>(
  endpoint: E,
  service: Service<
    E,
    E extends { reply: unknown } ? Sendable<ReplyOf<E>> : unknown
  >,
  options?: RouteOptions
) =>
  handle<Endpoint>(
    endpoint,
    ({ ctx, caller, params, body, query }) => {
      const input = [ctx, caller, ...Object.values(params), body ?? query];
      return service(...(input as Parameters<typeof service>));
    },
    options
  );

/** For a service that returns the reply's `items`. */
export const forwardList = <E extends Endpoint>(
  endpoint: E,
  service: Service<
    E,
    ReplyOf<E> extends { items: infer Items } ? Sendable<Items> : never
  >
) =>
  forward(endpoint, (...input) => asList(service(...input) as never) as never);
