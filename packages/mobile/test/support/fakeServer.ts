// An in-memory server behind axios. It holds requests and replies to the
// shared contracts, so that it can't drift from the real one.

import { parse as parseQuery } from 'node:querystring';
import { act } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';
import { ApiError } from '@shiftline/shared/client/apiError';
import { GATHER_CHANGES_MS } from '@shiftline/shared/client/liveConnection';
import type {
  BodyOf,
  Endpoint,
  ParamsOf,
  QueryOf,
} from '@shiftline/shared/contracts/endpoint';
import { readsApi } from '@shiftline/shared/contracts/reads';
import { SERVER_TIME_HEADER } from '@shiftline/shared/contracts/refusal';
import { openSockets } from './fakeSocket';

interface Input<E extends Endpoint> {
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
}

export type FakeServer = ReturnType<typeof createFakeServer>;

export function refuse(
  status: number,
  code: string,
  message: string,
  details?: object
): never {
  throw new ApiError(status, { code, message, details });
}

const patternOf = ({ path }: Endpoint) =>
  new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[0-9a-f-]{36})')}$`);

export function createFakeServer() {
  const handlers = new Map<Endpoint, (input: never) => unknown>();
  const calls: { endpoint: Endpoint; input: unknown }[] = [];

  let losing:
    { endpoint: Endpoint; atCall: number; andSignal: boolean } | undefined;

  const server = {
    /** A newer server's replies needn't fit today's contracts. */
    isNewer: false,
    /** `silent` never answers. `lossy` does the work and loses the reply. */
    network: 'online' as 'online' | 'offline' | 'silent' | 'lossy',
    /** How far its clock is ahead of the phone's. */
    aheadMs: 0,
    accessTokens: new Set<string>(),
    /** The path of each request. One may hold several calls. */
    requests: [] as string[],
    now: () => Date.now() + server.aheadMs,

    /** Serves a route, in place of any earlier handler. */
    on<E extends Endpoint>(endpoint: E, handler: (input: Input<E>) => unknown) {
      handlers.set(endpoint, handler);
    },

    callsTo: <E extends Endpoint>(endpoint: E) =>
      calls
        .filter(call => call.endpoint === endpoint)
        .map(({ input }) => input as Input<E>),

    /** Does the work of one coming call to a route, and loses its reply. */
    loseNextReply(endpoint: Endpoint, { after = 0, andSignal = false } = {}) {
      losing = {
        endpoint,
        andSignal,
        atCall: server.callsTo(endpoint).length + after + 1,
      };
    },

    /** Sends a live event, or `connect`, to the open sockets. */
    emit: (name: string, data: unknown = null) =>
      act(async () => {
        openSockets.forEach(socket => socket.emit(name, data));
        if (name.endsWith(':changed'))
          await jest.advanceTimersByTimeAsync(GATHER_CHANGES_MS);
      }),
  };

  async function answerReads({ data, headers }) {
    const items = await Promise.all(
      JSON.parse(data).paths.map(async (path: string) => {
        const [url, search] = path.split('?');
        const params = parseQuery(search);
        const reply = await replyTo({ method: 'get', url, params, headers });
        return { status: reply.status, body: reply.data };
      })
    );
    if (items.some(({ status }) => status === 401))
      refuse(401, 'unauthorised', 'Sign in again');
    return { items };
  }

  async function answer({ method, url, params, data, headers }) {
    const endpoint = [...handlers.keys()].find(
      known => known.method === method && patternOf(known).test(url)
    );
    if (!endpoint) refuse(404, 'not_found', `No fake for ${method} ${url}`);
    const token = String(headers.Authorization).replace('Bearer ', '');
    if (endpoint.roles !== 'public' && !server.accessTokens.has(token))
      refuse(401, 'unauthorised', 'Sign in again');

    const input = {
      params: { ...patternOf(endpoint).exec(url)!.groups },
      query: endpoint.query?.parse(params),
      body: endpoint.body?.parse(JSON.parse(data)),
    };
    calls.push({ endpoint, input });
    const reply = await handlers.get(endpoint)!(input as never);
    if (server.isNewer) return reply;
    return endpoint.reply?.parse(JSON.parse(JSON.stringify(reply)));
  }

  const replyTo = request =>
    (request.url === readsApi.many.path ? answerReads : answer)(request).then(
      data => ({ status: 200, data }),
      error => {
        if (!(error instanceof ApiError)) console.error(error);
        const { status = 500, code, message, fields, details } = error;
        return { status, data: { code, message, fields, details } };
      }
    );

  axios.defaults.adapter = async config => {
    const { network } = server;
    if (network === 'silent') return new Promise(() => {});
    if (network === 'offline') throw new AxiosError('Network Error');
    server.requests.push(config.url);
    const { status, data } = await replyTo(config);
    const isLost =
      losing && server.callsTo(losing.endpoint).length === losing.atCall;
    if (isLost && losing?.andSignal) server.network = 'offline';
    if (isLost) losing = undefined;
    if (isLost || network === 'lossy') throw new AxiosError('Network Error');

    const headers = { [SERVER_TIME_HEADER]: String(server.now()) };
    const response = { status, statusText: '', data, headers, config };
    if (status === 200) return response;
    throw new AxiosError('Refused', undefined, config, null, response);
  };

  return server;
}
