// Who changed what, and when.

import { z } from 'zod';
import { adminEndpoint } from '../endpoint';
import { idSchema, instantSchema } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { DATE_FILTER, filterDatesInOrder } from './dateFilter';

const activitySubjectSchema = z.enum([
  'trip',
  'booking',
  'request',
  'route',
  'vehicle',
  'user',
  'timetable',
  'import',
  'announcement',
  'settings',
]);
export type ActivitySubject = z.infer<typeof activitySubjectSchema>;

const activitySchema = z.object({
  id: idSchema,
  at: instantSchema,
  /** Null for the server's own work. */
  actorId: idSchema.nullable(),
  actorName: z.string(),
  subject: activitySubjectSchema,
  /** For a booking, its trip's. */
  subjectId: idSchema.nullable(),
  summary: z.string(),
});
export type Activity = z.infer<typeof activitySchema>;

const activityQuery = pageQuery(['at', 'actorName', 'subject'], 'desc').extend({
  subject: activitySubjectSchema.optional(),
  subjectId: idSchema.optional(),
  ...DATE_FILTER,
});
export type ActivityQuery = z.infer<typeof activityQuery>;

export const activityApi = {
  list: adminEndpoint({
    method: 'get',
    path: '/admin/activity',
    summary: 'Admins’ changes, newest first',
    query: activityQuery.check(filterDatesInOrder),
    reply: pageOf(activitySchema),
  }),
};
