// Reads a request's JSON body. A request without one counts as `{}`.

import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { badRequest } from '../lib/refusal';

const parseJson = promisify(express.json({ limit: '1mb' }));

async function readBody(request: Request, response: Response) {
  // The parser would skip such a body, and a change would seem to have worked.
  if (request.is('json') === false && request.get('content-length') !== '0')
    throw badRequest('invalid.notJson').with({ status: 415 });
  await parseJson(request, response);
  return request.body ?? {};
}

/** Asked again, it gives the same body or fault. */
export const readJson = (
  request: Request,
  response: Response
): Promise<unknown> => (response.locals.json ??= readBody(request, response));
