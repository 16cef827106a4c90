// Joins a contract to the service that answers it.

import type {
  BodyOf,
  Endpoint,
  ParamsOf,
  QueryOf,
  ReplyOf,
} from '@shiftline/shared/contracts/endpoint';
import { SERVER_TIME_HEADER } from '@shiftline/shared/contracts/refusal';
import type { Request, Response } from 'express';
import { JsonText } from '../lib/jsonText';
import { Refusal } from '../lib/refusal';
import { authorise } from '../middleware/authorise';
import { readJson } from '../middleware/readJson';
import { validate, validateIds } from '../middleware/validate';
import { requireActiveSession } from '../services/activeSession';
import type { Caller, Context, Sendable } from '../services/context';

export interface Call<E extends Endpoint> {
  ctx: Context;
  caller: E['roles'] extends 'public' ? undefined : Caller;
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  /** For cookies, uploads and downloads. A download sends its own reply. */
  request: Request;
  response: Response;
}

interface UncheckedCall extends Pick<
  Call<Endpoint>,
  'ctx' | 'request' | 'response'
> {
  caller?: Caller;
  params: Record<string, unknown>;
  query: unknown;
  body: unknown;
}

export interface HttpRoute {
  endpoint: Endpoint;
  /** Checks the input of a caller who is authorised, and gives the reply. */
  answer(call: UncheckedCall): Promise<unknown>;
  serve(ctx: Context, request: Request, response: Response): Promise<void>;
}

type Answer<E> = Promise<
  E extends { reply: unknown }
    ? Sendable<ReplyOf<E>> | JsonText<ReplyOf<E>>
    : unknown
>;

/** Express's `json` would parse and rebuild the content type on every call. */
function sendJson(response: Response, status: number, value: unknown) {
  response
    .status(status)
    .setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(value instanceof JsonText ? value.text : JSON.stringify(value));
}

export interface RouteOptions {
  /** The service's first statement checks the sign-in, and refuses if it has ended. */
  checksSignIn?: boolean;
}

export function handle<E extends Endpoint>(
  endpoint: E,
  service: (call: Call<E>) => Answer<E>,
  { checksSignIn = false }: RouteOptions = {}
): HttpRoute {
  const {
    roles,
    query,
    body,
    reply,
    download,
    status = reply ? 200 : 204,
  } = endpoint;
  const answer: HttpRoute['answer'] = call =>
    service({
      ...call,
      params: validateIds(call.params),
      query: query && validate(query, call.query),
      body: body && validate(body, call.body),
    } as Call<E>);

  return {
    endpoint,
    answer,
    async serve(ctx, request, response) {
      const caller =
        roles === 'public'
          ? undefined
          : await authorise(ctx, request, roles, checksSignIn);
      try {
        const json = body && (await readJson(request, response));

        response.setHeader('Cache-Control', 'no-store');
        response.setHeader(SERVER_TIME_HEADER, ctx.clock.now().getTime());
        const result = await answer({
          // An office's changes would wait for each other's locks anyway.
          ctx: ctx.call ? ctx : { ...ctx, queueKey: caller?.orgId },
          caller,
          params: request.params,
          query: query && request.query,
          body: json,
          request,
          response,
        });

        if (reply) sendJson(response, status, result);
        else if (!download) response.status(status).end();
      } catch (error) {
        // An ended sign-in comes before any other fault of the caller's.
        const isRefused = error instanceof Refusal && error.parts.status < 500;
        if (checksSignIn && caller && isRefused)
          await requireActiveSession(ctx, caller);
        throw error;
      }
    },
  };
}

export const asList = async <Item>(items: Promise<Item[]>) => ({
  items: await items,
});
