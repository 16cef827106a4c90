// The socket that brings events sooner than polling would.

import { io, type Socket } from 'socket.io-client';
import type { LiveEventName, LiveEvents } from '../contracts/live';
import type { ApiClient } from './apiClient';
import { isUnauthorised } from './apiError';

const RETRY_AFTER_MS = 3000;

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
      attempts++ === 0 ? 0 : RETRY_AFTER_MS
    );
  }
  socket.on('connect_error', renewAndReconnect);
  socket.on('disconnect', renewAndReconnect);
  socket.on('connect', () => {
    attempts = 0;
  });

  function listen<Data>(name: string, handler: (data: Data) => void) {
    socket.on(name, handler);
    return () => void socket.off(name, handler);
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
