// Serves the built portal, with a content policy that lets Google Maps draw.

import express, { type Router } from 'express';
import helmet from 'helmet';

const MAP_HOSTS = [
  'https://*.googleapis.com',
  'https://*.gstatic.com',
  'https://*.google.com',
];
const MAP_IMAGE_HOSTS = [
  'https://*.googleusercontent.com',
  'https://*.ggpht.com',
];

export function servePortal(directory: string, withMaps: boolean): Router {
  const forMaps = (...sources: string[]) =>
    withMaps ? [...MAP_HOSTS, ...sources] : [];
  return express
    .Router()
    .use(
      helmet({
        // Google checks a key's restrictions against the referring origin.
        referrerPolicy: { policy: 'strict-origin' },
        contentSecurityPolicy: {
          directives: {
            scriptSrc: ["'self'", ...forMaps("'unsafe-eval'", 'blob:')],
            connectSrc: ["'self'", ...forMaps('data:', 'blob:')],
            imgSrc: ["'self'", 'data:', ...forMaps(...MAP_IMAGE_HOSTS)],
            frameSrc: ["'self'", ...(withMaps ? ['https://*.google.com'] : [])],
            workerSrc: ["'self'", 'blob:'],
            // TLS ends at the proxy, and a first trial run may have none.
            upgradeInsecureRequests: null,
          },
        },
      })
    )
    .use(
      '/assets',
      express.static(`${directory}/assets`, {
        immutable: true,
        maxAge: '1y',
        fallthrough: false,
      })
    )
    .use(express.static(directory))
    .get('/*page', (_request, response) =>
      response.sendFile('index.html', { root: directory })
    );
}
