// Gives every failure the one error shape.

import { SERVER_TIME_HEADER } from '@shiftline/shared/contracts/refusal';
import type { ErrorRequestHandler, Request } from 'express';
import { isDatabaseOutage } from '../db/errors';
import {
  badRequest,
  Refusal,
  serverError,
  tooLarge,
  unavailable,
} from '../lib/refusal';
import type { Context } from '../services/context';

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;

  // Express and its body parser mark the caller's faults with a 4xx status.
  const { status = 500, type } = error as { status?: number; type?: string };
  if (status === 413) return tooLarge('too_large.request');
  if (type === 'entity.parse.failed') return badRequest('invalid.brokenJson');
  if (status < 500) return badRequest('invalid.unreadable').with({ status });
  return isDatabaseOutage(error) ? unavailable() : serverError();
}

/** The reply's status and body. The server's own faults are logged. */
export function describeFailure(
  { log }: Context,
  request: Request,
  error: unknown
) {
  const refusal = toRefusal(error);
  const { status } = refusal.parts;
  if (status >= 500)
    log.error({ err: error, path: request.path }, 'request failed');
  return { status, body: refusal.toBody() };
}

export const replyWithError =
  (ctx: Context): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    const { status, body } = describeFailure(ctx, request, error);
    if (response.headersSent) return void response.destroy();
    response.setHeader(SERVER_TIME_HEADER, ctx.clock.now().getTime());
    response.status(status).json(body);
  };
