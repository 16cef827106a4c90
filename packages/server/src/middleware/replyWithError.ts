// Gives every failure the one error shape.

import { SERVER_TIME_HEADER } from '@shiftline/shared/contracts/refusal';
import type { ErrorRequestHandler } from 'express';
import { isDatabaseOutage } from '../db/errors';
import type { Context } from '../services/context';
import { Refusal, unavailable } from '../lib/refusal';

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;

  // Express and its body parser mark the caller's faults with a 4xx status.
  const { status = 500, type } = error as { status?: number; type?: string };
  if (status === 413)
    return new Refusal(413, {
      code: 'too_large',
      message: 'The request is larger than 1 MB',
    });
  if (status < 500) {
    const message =
      type === 'entity.parse.failed'
        ? 'The request body isn’t valid JSON'
        : 'The request couldn’t be read';
    return new Refusal(status, { code: 'invalid', message });
  }
  return isDatabaseOutage(error)
    ? unavailable()
    : new Refusal(500, {
        code: 'server_error',
        message: 'Something went wrong on our side. Try again',
      });
}

export const replyWithError =
  ({ log, clock }: Context): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    const { status, body } = toRefusal(error);
    if (status >= 500)
      log.error({ err: error, path: request.path }, 'request failed');
    if (response.headersSent) return void response.destroy();
    response.setHeader(SERVER_TIME_HEADER, clock.now().getTime());
    response.status(status).json(body);
  };
