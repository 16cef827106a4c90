// Stands in for socket.io-client. Nothing connects until a test says so.

import { EventEmitter } from 'node:events';

export const openSockets = new Set<EventEmitter>();

export function io() {
  const socket = new EventEmitter().setMaxListeners(0);
  return Object.assign(socket, {
    connect: () => openSockets.add(socket),
    disconnect: () => openSockets.delete(socket),
  });
}
