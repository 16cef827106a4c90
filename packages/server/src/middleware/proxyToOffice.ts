// Passes an admin's call to the office's own HTTP server, and its reply back.

import { Agent } from 'node:http';
import type { RequestHandler } from 'express';
import { createProxyServer } from 'httpxy';

export const OFFICE_HOST = '127.0.0.1';
/** Shorter than the office keeps an idle connection, so that no call meets a closing one. */
const IDLE_MS = 60_000;

export function proxyToOffice(port: number): RequestHandler {
  const proxy = createProxyServer({
    target: `http://${OFFICE_HOST}:${port}`,
    agent: new Agent({ keepAlive: true, timeout: IDLE_MS }),
  });
  return (request, response) =>
    proxy.web(request, response).catch((error: unknown) => {
      // Giving up on an upload is no fault of ours.
      if (!request.socket.destroyed) throw error;
    });
}
