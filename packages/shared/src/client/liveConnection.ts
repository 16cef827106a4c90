// The socket that brings events sooner than polling would.

import { io, type Socket } from 'socket.io-client';
import type { LiveEventName, LiveEvents } from '../contracts/live';
import type { ApiClient } from './apiClient';
import { isUnauthorised } from './apiError';

/** Each wait is random, so that a site's apps don't return at once. */
const RECONNECT_WITHIN_MS = 4000;
const RETRY_AFTER_MS = 3000;
/** One change can send several `:changed` events. They are handled together. */
export const GATHER_CHANGES_MS = 40;

export interface LiveConnection {
  open(): void;
  close(): void;
  on<Name extends LiveEventName>(
    name: Name,
    handler: (data: LiveEvents[Name]) => void
  ): () => void;
  /** Events may have been missed while disconnected, so callers refetch here. */
  onConnect(handler: () => void): () => void;
}

export function createLiveConnection(api: ApiClient): LiveConnection {
  const socket: Socket = io(api.baseUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: RECONNECT_WITHIN_MS / 2,
    reconnectionDelayMax: RECONNECT_WITHIN_MS,
    randomizationFactor: 1,
    auth: send => send({ token: api.accessToken() }),
  });
  let shouldConnect = false;
  let attempts = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  // socket.io reconnects after a network failure, but not after the server
  // rejects the connection, as it does for an expired token.
  function renewAndReconnect() {
    if (!shouldConnect || socket.active) return;
    clearTimeout(retry);
    retry = setTimeout(
      () =>
        api.renewToken().then(
          () => shouldConnect && socket.connect(),
          (error: unknown) => isUnauthorised(error) || renewAndReconnect()
        ),
      attempts++ === 0 ? 0 : RETRY_AFTER_MS * (0.5 + Math.random())
    );
  }
  socket.on('connect_error', renewAndReconnect);
  socket.on('disconnect', renewAndReconnect);
  socket.on('connect', () => {
    attempts = 0;
  });

  const reconnectWithin = (ms: number) =>
    socket.io.reconnectionDelay(ms / 2).reconnectionDelayMax(ms);
  socket.on(
    'server:stopping',
    ({ spreadMs }: LiveEvents['server:stopping']) => {
      reconnectWithin(Math.max(spreadMs, RECONNECT_WITHIN_MS));
      socket.io.once('reconnect_attempt', () =>
        reconnectWithin(RECONNECT_WITHIN_MS)
      );
    }
  );

  const due = new Set<() => void>();
  function handleChanges() {
    const handlers = [...due];
    due.clear();
    for (const handler of handlers) handler();
  }

  function listen<Data>(name: string, handler: (data: Data) => void) {
    const onChange = () => handler(null as Data);
    function hear(data: Data) {
      if (!name.endsWith(':changed')) return handler(data);
      if (due.size === 0) setTimeout(handleChanges, GATHER_CHANGES_MS);
      due.add(onChange);
    }
    socket.on(name, hear);
    return () => {
      socket.off(name, hear);
      due.delete(onChange);
    };
  }

  return {
    open() {
      shouldConnect = true;
      attempts = 0;
      if (api.accessToken()) socket.connect();
      else renewAndReconnect();
    },
    close() {
      shouldConnect = false;
      clearTimeout(retry);
      socket.disconnect();
    },
    on: listen,
    onConnect: handler => listen('connect', handler),
  };
}
