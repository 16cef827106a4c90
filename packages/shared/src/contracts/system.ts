// Routes about the server itself.

import { z } from 'zod';
import { ADMINS, endpoint } from './endpoint';

export const systemApi = {
  health: endpoint({
    method: 'get',
    path: '/health',
    summary: '200 once the database answers',
    roles: 'public',
    reply: z.object({ status: z.literal('ok') }),
  }),
  texts: endpoint({
    method: 'get',
    path: '/admin/texts',
    summary: 'Whether this server can send text messages',
    roles: ADMINS,
    reply: z.object({ enabled: z.boolean() }),
  }),
  mapsKey: endpoint({
    method: 'get',
    path: '/admin/maps-key',
    summary: 'The Google Maps key for the portal, if one is set',
    roles: ADMINS,
    reply: z.object({ key: z.string().nullable() }),
  }),
};
