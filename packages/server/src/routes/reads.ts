// Answers several reads in one request, through the routes that serve them alone.

import { parse as parseQuery } from 'node:querystring';
import { canJoinReads, readsApi } from '@shiftline/shared/contracts/reads';
import { forbidden, notFound, unavailable } from '../lib/refusal';
import { describeFailure } from '../middleware/replyWithError';
import { handle, type Call, type HttpRoute } from './handle';

export function readsRoute(routes: HttpRoute[]): HttpRoute {
  const readable = routes
    .filter(({ endpoint }) => canJoinReads(endpoint))
    .map(route => ({
      ...route,
      pattern: new RegExp(
        `^${route.endpoint.path.replace(/:(\w+)/g, '(?<$1>[\\w-]{36})')}(?:\\?(?<search>.*))?$`
      ),
    }));

  async function read(call: Call<typeof readsApi.many>, path: string) {
    const route = readable.find(({ pattern }) => pattern.test(path));
    if (!route) throw notFound('address');
    if (!route.endpoint.roles.includes(call.caller.role))
      throw forbidden('forbidden');
    const { search = '', ...params } = route.pattern.exec(path)?.groups ?? {};
    const query = parseQuery(search);
    return route.answer({ ...call, params, query, body: undefined });
  }

  return handle(readsApi.many, async call => {
    const { ctx, body, response } = call;
    response.locals.countCalls?.(body.paths.length - 1);
    const items = [];
    // One after another, so that the request uses one connection.
    for (const path of body.paths) {
      if (ctx.call?.isAbandoned()) throw unavailable();
      items.push(
        await read(call, path).then(
          reply => ({ status: 200, body: reply }),
          (error: unknown) => describeFailure(ctx, call.request, error)
        )
      );
    }
    return { items };
  });
}
