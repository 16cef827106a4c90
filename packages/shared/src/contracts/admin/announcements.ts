// A short message from the transport admin to many people at once.

import { z } from 'zod';
import { adminEndpoint } from '../endpoint';
import { idSchema, requiredText } from '../fields';
import { reachSchema } from './reach';
import { IDEMPOTENCY_KEY } from './idempotency';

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
  z.object({
    message: requiredText(MAX_ANNOUNCEMENT_LENGTH),
    ...IDEMPOTENCY_KEY,
  })
);
export type Announcement = z.infer<typeof announcementSchema>;

export const announcementsApi = {
  send: adminEndpoint({
    method: 'post',
    path: '/admin/announcements',
    summary: 'Tell the riders of a trip or a route, or everyone',
    body: announcementSchema,
    reply: reachSchema,
    status: 201,
  }),
  reach: adminEndpoint({
    method: 'post',
    path: '/admin/announcements/reach',
    summary: 'Whom an announcement would reach',
    body: listenersSchema,
    reply: reachSchema,
  }),
};
