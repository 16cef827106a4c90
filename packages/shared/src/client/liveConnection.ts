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
  /** Every connection may follow a gap, so this is the moment to read again. */
  onConnect(handler: () => void): () => void;
}

export function createLiveConnection(api: ApiClient): LiveConnection {
  const socket: Socket = io(api.baseUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    auth: send => send({ token: api.accessToken() }),
  });
  let wanted = false;
  let attempts = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  // socket.io retries a lost link by itself, but not one that the server
  // turned away, which it does when the token has run out.
  function renewAndRejoin() {
    if (!wanted || socket.active) return;
    clearTimeout(retry);
    retry = setTimeout(
      () =>
        api.renewToken().then(
          () => wanted && socket.connect(),
          (error: unknown) => isUnauthorised(error) || renewAndRejoin()
        ),
      attempts++ === 0 ? 0 : RETRY_AFTER_MS
    );
  }
  socket.on('connect_error', renewAndRejoin);
  socket.on('disconnect', renewAndRejoin);
  socket.on('connect', () => {
    attempts = 0;
  });

  function listen<Data>(name: string, handler: (data: Data) => void) {
    socket.on(name, handler);
    return () => void socket.off(name, handler);
  }

  return {
    open() {
      wanted = true;
      attempts = 0;
      if (api.accessToken()) socket.connect();
      else renewAndRejoin();
    },
    close() {
      wanted = false;
      clearTimeout(retry);
      socket.disconnect();
    },
    on: listen,
    onConnect: handler => listen('connect', handler),
  };
}
