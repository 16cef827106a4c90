// One address for the pages and the API, since the server allows no other
// origin. What the pages don't answer goes on to the server.

import { request as send, type IncomingMessage, type Server } from 'node:http';
import { connect } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';
import express, {
  type ErrorRequestHandler,
  type RequestHandler,
} from 'express';
import { LOOPBACK } from '../listen';

/** Asked for each request, which waits while the server restarts. */
type ApiPort = () => Promise<number>;

/** The portal has one page, whatever the address says. */
const portalPage: RequestHandler = (request, _response, next) => {
  if (request.headers.accept?.includes('text/html'))
    request.url = '/portal/index.html';
  next();
};

const forwardTo =
  (apiPort: ApiPort): RequestHandler =>
  async (request, response) => {
    const { method, headers, originalUrl: path } = request;
    const upstream = send(
      { host: LOOPBACK, port: await apiPort(), method, path, headers },
      reply => {
        response.writeHead(reply.statusCode ?? 502, reply.headers);
        pipeline(reply, response, error => error && upstream.destroy());
      }
    );
    request.pipe(upstream).on('error', () => response.destroy());
  };

/** Logs nothing, so that the error that stopped the server stays in view. */
const badGateway: ErrorRequestHandler = (
  error: Error,
  _request,
  response,
  _next
) => response.status(502).type('text').send(error.message);

function forwardSocket(request: IncomingMessage, socket: Duplex, port: number) {
  const upstream = connect(port, LOOPBACK);
  const headers = Object.entries(request.headers).map(
    ([name, value]) => `${name}: ${value}\r\n`
  );
  upstream.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
  pipeline(socket, upstream, socket, () => upstream.destroy());
}

export function attachGateway(
  server: Server,
  pages: RequestHandler,
  apiPort: ApiPort
): void {
  server.on(
    'request',
    express()
      .get('/portal/{*page}', portalPage)
      .use(pages, forwardTo(apiPort), badGateway)
  );
  server.on('upgrade', (request, socket) => {
    // Vite's own socket for reloading shares the address.
    if (!request.url?.startsWith('/socket.io/')) return;
    socket.on('error', () => socket.destroy());
    apiPort().then(
      port => forwardSocket(request, socket, port),
      () => socket.destroy()
    );
  });
}
