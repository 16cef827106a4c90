// A short message from the transport admin to many people at once.

import { z } from 'zod';
import { ADMINS, endpoint } from '../endpoint';
import { idSchema, requiredText } from '../fields';
import { reachSchema } from './reach';
import { REPEATABLE } from './repeatable';

export const MAX_ANNOUNCEMENT_LENGTH = 300;

const listenersSchema = z.discriminatedUnion('to', [
  z.object({ to: z.literal('trip'), tripId: idSchema }),
  /** Riders assigned to the route or its pair, or with a seat coming up there. */
  z.object({ to: z.literal('route'), routeId: idSchema }),
  /** Every rider, manager and driver. */
  z.object({ to: z.literal('everyone') }),
]);
export type Listeners = z.infer<typeof listenersSchema>;

export const announcementSchema = listenersSchema.and(
  z.object({ message: requiredText(MAX_ANNOUNCEMENT_LENGTH), ...REPEATABLE })
);
export type Announcement = z.infer<typeof announcementSchema>;

export const announcementsApi = {
  send: endpoint({
    method: 'post',
    path: '/admin/announcements',
    summary: 'Tell the riders of a trip or a route, or everyone',
    roles: ADMINS,
    body: announcementSchema,
    reply: reachSchema,
    status: 201,
  }),
  reach: endpoint({
    method: 'post',
    path: '/admin/announcements/reach',
    summary: 'Whom an announcement would reach',
    roles: ADMINS,
    body: listenersSchema,
    reply: reachSchema,
  }),
};
