// Several reads in one request. Any GET route outside /admin/ can be among them.

import { z } from 'zod';
import { endpoint, EVERYONE, type Endpoint } from './endpoint';

export const MAX_READS = 50;
const MAX_PATH_LENGTH = 500;

export const isOfficeRoute = ({ path }: Endpoint) => path.startsWith('/admin/');

export const canJoinReads = (route: Endpoint) =>
  route.method === 'get' &&
  route.roles !== 'public' &&
  !route.download &&
  !isOfficeRoute(route);

export const readsApi = {
  many: endpoint({
    method: 'post',
    path: '/reads',
    summary: 'Answers several GET paths, each as it would be answered alone',
    roles: EVERYONE,
    body: z.object({
      paths: z.array(z.string().max(MAX_PATH_LENGTH)).min(1).max(MAX_READS),
    }),
    reply: z.object({
      items: z.array(z.object({ status: z.int(), body: z.unknown() })),
    }),
  }),
};
