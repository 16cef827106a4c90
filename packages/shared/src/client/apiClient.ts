// The one HTTP client of the phone and the portal: typed calls, token renewal,
// the time limit and the server's clock.

import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import {
  fillPath,
  type Endpoint,
  type InputOf,
  type ReplyOf,
} from '../contracts/endpoint';
import { canJoinReads, readsApi } from '../contracts/reads';
import { SERVER_TIME_HEADER } from '../contracts/refusal';
import {
  isNoConnection,
  isUnauthorised,
  noConnection,
  toApiError,
} from './apiError';
import { joinReads } from './joinReads';
import { createServerClock, type ServerClock } from './serverClock';

export const CALL_TIMEOUT_MS = 15_000;

interface TokenSource {
  current(): string | null;
  /** Gets and keeps a new access token. Rejects with the call's ApiError. */
  renew(): Promise<void>;
  /** The server refused the renewal: the sign-in is over. */
  onRefused(): void;
}

export interface CallOptions extends Pick<
  AxiosRequestConfig,
  'onUploadProgress' | 'responseType'
> {
  timeoutMs?: number;
  /** The multipart body of an upload. */
  form?: FormData;
}

type CallArguments<E extends Endpoint> =
  unknown extends InputOf<E>
    ? [input?: undefined, options?: CallOptions]
    : [input: InputOf<E>, options?: CallOptions];

export interface ApiClient {
  baseUrl: string;
  clock: ServerClock;
  call<E extends Endpoint>(
    endpoint: E,
    ...rest: CallArguments<E>
  ): Promise<ReplyOf<E>>;
  download<E extends Endpoint>(
    endpoint: E,
    ...rest: CallArguments<E>
  ): Promise<{ file: Blob; disposition: string }>;
  accessToken(): string | null;
  /** Concurrent callers share one renewal. */
  renewToken(): Promise<void>;
}

interface ClientOptions {
  baseUrl: string;
  tokens: TokenSource;
  clock?: ServerClock;
  /** Called after each request with whether our server answered. */
  onReachable?: (reachable: boolean) => void;
  /** Reads that start together go as one request. */
  joinsReads?: boolean;
  /** The one on screen, for refusals to a caller whom the server doesn't know. */
  language?: () => string;
}

interface Input {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

export function createApiClient({
  baseUrl,
  tokens,
  clock = createServerClock(),
  onReachable,
  joinsReads,
  language = () => 'en',
}: ClientOptions): ApiClient {
  const http = axios.create({ baseURL: baseUrl });
  let renewal: Promise<void> | null = null;

  function renewToken() {
    renewal ??= tokens
      .renew()
      .catch((error: unknown) => {
        if (isUnauthorised(error)) tokens.onRefused();
        throw error;
      })
      .finally(() => {
        renewal = null;
      });
    return renewal;
  }

  async function send(request: AxiosRequestConfig, token: string | null) {
    const sentAt = Date.now();
    try {
      const headers = {
        'Accept-Language': language(),
        ...(token && { Authorization: `Bearer ${token}` }),
      };
      const response = await http.request({ ...request, headers });
      const serverTime = Number(response.headers[SERVER_TIME_HEADER]);
      if (!serverTime) throw noConnection();
      clock.observe(serverTime, sentAt);
      onReachable?.(true);
      return response;
    } catch (cause) {
      const error = await toApiError(cause);
      onReachable?.(!isNoConnection(error));
      throw error;
    }
  }

  async function sendSignedIn(request: AxiosRequestConfig) {
    if (!tokens.current()) await renewToken();
    const token = tokens.current();
    try {
      return await send(request, token);
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
      if (tokens.current() === token) await renewToken();
      return send(request, tokens.current());
    }
  }

  /** One time limit covers the call, a renewal and the retry. */
  function perform(
    endpoint: Endpoint,
    input: unknown = {},
    options: CallOptions = {}
  ) {
    const { params, query, body } = input as Input;
    const { timeoutMs = CALL_TIMEOUT_MS, form, ...transfer } = options;
    const abort = new AbortController();
    const request = {
      ...transfer,
      method: endpoint.method,
      url: fillPath(endpoint.path, params),
      params: query,
      data: form ?? body,
      signal: abort.signal,
    } as AxiosRequestConfig;

    return new Promise<AxiosResponse>((resolve, reject) => {
      const timer = setTimeout(() => {
        abort.abort();
        reject(noConnection());
      }, timeoutMs);
      const reply =
        endpoint.roles === 'public'
          ? send(request, null)
          : sendSignedIn(request);
      reply.finally(() => clearTimeout(timer)).then(resolve, reject);
    });
  }

  const read = joinReads(
    async paths => (await perform(readsApi.many, { body: { paths } })).data
  );

  return {
    baseUrl,
    clock,
    renewToken,
    accessToken: () => tokens.current(),
    async call(endpoint, ...[input, options]) {
      async function callAlone() {
        const { data } = await perform(endpoint, input, options);
        return endpoint.reply ? data : undefined;
      }
      if (!joinsReads || options || !canJoinReads(endpoint)) return callAlone();
      const { params, query } = (input ?? {}) as Input;
      const url = fillPath(endpoint.path, params);
      return read(axios.getUri({ url, params: query }), callAlone);
    },
    async download(endpoint, ...[input, options]) {
      const { data, headers } = await perform(endpoint, input, {
        ...options,
        responseType: 'blob',
      });
      return {
        file: data,
        disposition: String(headers['content-disposition']),
      };
    },
  };
}
