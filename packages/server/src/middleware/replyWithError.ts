// Gives every failure the one error shape.

import { SERVER_TIME_HEADER } from '@shiftline/shared/contracts/refusal';
import {
  isLanguage,
  LANGUAGE_CODES,
  type Language,
} from '@shiftline/shared/words/languages';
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
import { selectLanguage } from '../services/organisations/language.sql';

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;

  // Express and its body parser mark the caller's faults with a 4xx status.
  const { status = 500, type } = error as { status?: number; type?: string };
  if (status === 413) return tooLarge('too_large.request');
  if (type === 'entity.parse.failed') return badRequest('invalid.brokenJson');
  if (status < 500) return badRequest('invalid.unreadable').with({ status });
  return isDatabaseOutage(error) ? unavailable() : serverError();
}

/** The caller's own, or else the one that the request asks for. */
async function languageOf(
  { db }: Context,
  request: Request,
  status: number
): Promise<Language> {
  const userId: unknown = request.res?.locals.userId;
  // A flood of calls or an outage must not lead to more queries.
  const [caller] =
    userId && status !== 429 && status < 500
      ? await selectLanguage(db, { userId }).catch(() => [])
      : [];
  const language = caller?.language ?? request.acceptsLanguages(LANGUAGE_CODES);
  return isLanguage(language) ? language : 'en';
}

/** The reply's status and body. The server's own faults are logged. */
export async function describeFailure(
  ctx: Context,
  request: Request,
  error: unknown
) {
  const refusal = toRefusal(error);
  const { status } = refusal.parts;
  if (status >= 500)
    ctx.log.error({ err: error, path: request.path }, 'request failed');
  const language = await languageOf(ctx, request, status);
  return { status, body: refusal.toBody(language) };
}

export const replyWithError =
  (ctx: Context): ErrorRequestHandler =>
  async (error: unknown, request, response, _next) => {
    const { status, body } = await describeFailure(ctx, request, error);
    if (response.headersSent) return void response.destroy();
    response.setHeader(SERVER_TIME_HEADER, ctx.clock.now().getTime());
    response.status(status).json(body);
  };
