// Timetables, which make ordinary trips ahead, and the dates that they skip.

import { z } from 'zod';
import { fault } from '../../words/fault';
import { adminEndpoint } from '../endpoint';
import {
  clockTimeSchema,
  dateSchema,
  datesInOrder,
  directionSchema,
  idSchema,
  instantSchema,
  listOf,
  requiredText,
} from '../fields';
import { pageOf, pageQuery } from '../paging';
import { IDEMPOTENCY_KEY } from './idempotency';
import { reviewSchema } from './review';
import { overlapSchema } from './trips';

export const timetableFieldsSchema = z
  .object({
    routeId: idSchema,
    vehicleId: idSchema,
    driverId: idSchema,
    departTime: clockTimeSchema,
    /** The days on which the bus leaves. Monday is 1. */
    weekdays: z
      .array(z.number().int().min(1).max(7))
      .min(1, fault('noWeekday'))
      .max(7)
      .overwrite(days => [...new Set(days)].sort()),
    fromDate: dateSchema,
    untilDate: dateSchema.nullable().default(null),
    /** The shift date less the date of departure. Null follows the settings. */
    shiftOffsetDays: z.number().int().min(-1).max(1).nullable().default(null),
  })
  .check(datesInOrder);
export type TimetableFields = z.infer<typeof timetableFieldsSchema>;

/** What can change from a date: all but the route. */
const termsSchema = z
  .object(timetableFieldsSchema.shape)
  .omit({ routeId: true });
export type TimetableTerms = z.infer<typeof termsSchema>;
export const TIMETABLE_TERMS = termsSchema.keyof().options;

const editScopeSchema = z
  .object({
    /** The first date of departure that changes. It is today if left out. */
    applyFrom: dateSchema,
    /** The last one. After it the timetable is as it was planned. */
    applyUntil: dateSchema,
    /** The fields to set. The rest keep the changes planned for them. */
    only: z.array(termsSchema.keyof()).max(TIMETABLE_TERMS.length),
  })
  .partial();
export type EditScope = z.infer<typeof editScopeSchema>;

export const timetableEditSchema = timetableFieldsSchema.safeExtend({
  ...editScopeSchema.shape,
  /** The `version` last read. The edit is refused if that has changed since. */
  versionRead: z.string().max(100).optional(),
});
export type TimetableEdit = z.infer<typeof timetableEditSchema>;

const namedTermsSchema = termsSchema.extend({
  plate: z.string(),
  capacity: z.number().int(),
  driverName: z.string(),
  driverActive: z.boolean(),
});
export type NamedTerms = z.infer<typeof namedTermsSchema>;

const timetableSchema = namedTermsSchema.extend({
  routeId: idSchema,
  id: idSchema,
  routeName: z.string(),
  direction: directionSchema,
  /** The whole timetable as it will be from each date, the soonest first. */
  changes: z.array(namedTermsSchema.extend({ applyFrom: dateSchema })),
  version: z.string(),
});
export type Timetable = z.infer<typeof timetableSchema>;

const timetableBatchSchema = z.object({
  items: z.array(timetableFieldsSchema).min(1).max(50),
  ...IDEMPOTENCY_KEY,
});
export type TimetableBatch = z.infer<typeof timetableBatchSchema>;

const lineRouteSchema = z.object({
  id: idSchema,
  direction: directionSchema,
  /** From the first stop to the last. */
  runMin: z.int(),
  /** One for each timetable, and one more for each change planned for it. */
  departures: z.array(
    termsSchema.pick({
      departTime: true,
      weekdays: true,
      fromDate: true,
      untilDate: true,
    })
  ),
});
export type LineRoute = z.infer<typeof lineRouteSchema>;

/** A route and its return, under the id and name of the first. */
const lineSchema = z.object({
  id: idSchema,
  name: z.string(),
  routes: z.array(lineRouteSchema),
});
export type Line = z.infer<typeof lineSchema>;

export const closureFieldsSchema = z
  .object({
    name: requiredText(80),
    /** Shift dates, both included. */
    fromDate: dateSchema,
    untilDate: dateSchema,
    /** Only these routes and their pairs. With none it is every line. */
    routeIds: z.array(idSchema).max(1000).optional(),
    /** Only the buses of these shifts, by the day on which the shift starts. */
    shiftIds: z.array(idSchema).max(100).optional(),
  })
  .check(datesInOrder);
export type ClosureFields = z.infer<typeof closureFieldsSchema>;

const closureSchema = z.object({
  ...closureFieldsSchema.shape,
  id: idSchema,
  routeIds: z.array(idSchema),
  shiftIds: z.array(idSchema),
  lineNames: z.array(z.string()),
  shiftNames: z.array(z.string()),
});
export type Closure = z.infer<typeof closureSchema>;

/** What saving would do to future trips. */
export const scheduleEffectSchema = reviewSchema.extend({
  added: z.number().int(),
  changed: z.number().int(),
  cancelled: z.number().int(),
  /** Trips that don't follow, because of what was set by hand. */
  untouched: z.number().int(),
  /** Trips of a closed shift that keep running for another. */
  shared: z.number().int(),
  /** Departures that stay, because the old time or the new one has gone by. */
  tooLate: z.array(instantSchema),
  /** The dates of the planned changes that it overrules. */
  replaced: z.array(dateSchema),
  overlaps: z.array(overlapSchema),
});
export type ScheduleEffect = z.infer<typeof scheduleEffectSchema>;

const timetablePreviewSchema = editScopeSchema.extend({
  id: idSchema.optional(),
  fields: timetableFieldsSchema.optional(),
});
export type TimetablePreview = z.infer<typeof timetablePreviewSchema>;

const timetableListQuery = pageQuery([
  'departTime',
  'routeName',
  'driverName',
  'plate',
  'fromDate',
]).extend({ routeId: idSchema.optional() });
export type TimetableListQuery = z.infer<typeof timetableListQuery>;

const closureListQuery = pageQuery(['fromDate', 'name'], 'desc');
export type ClosureListQuery = z.infer<typeof closureListQuery>;

export const timetablesApi = {
  list: adminEndpoint({
    method: 'get',
    path: '/admin/timetables',
    summary: 'Timetables, searched by route, driver, plate or time',
    query: timetableListQuery,
    reply: pageOf(timetableSchema),
  }),
  create: adminEndpoint({
    method: 'post',
    path: '/admin/timetables',
    summary: 'Add a timetable, and its trips for the next 28 days',
    body: timetableFieldsSchema.safeExtend(IDEMPOTENCY_KEY),
    reply: timetableSchema,
    status: 201,
  }),
  createMany: adminEndpoint({
    method: 'post',
    path: '/admin/timetables/batch',
    summary: 'Add several timetables, all or none',
    body: timetableBatchSchema,
  }),
  lines: adminEndpoint({
    method: 'get',
    path: '/admin/timetables/lines',
    summary:
      'Each pair of routes, with the departures of its timetables that haven’t ended',
    reply: listOf(lineSchema),
  }),
  update: adminEndpoint({
    method: 'put',
    path: '/admin/timetables/:id',
    summary:
      'Change a timetable and its trips from `applyFrom` or today, and tell their riders. Its route stays',
    body: timetableEditSchema,
    reply: timetableSchema,
  }),
  remove: adminEndpoint({
    method: 'delete',
    path: '/admin/timetables/:id',
    summary: 'Remove a timetable and cancel its future trips',
  }),
  preview: adminEndpoint({
    method: 'post',
    path: '/admin/timetables/preview',
    summary:
      'What adding (`fields`), changing (both) or removing (`id`) a timetable would do',
    body: timetablePreviewSchema,
    reply: scheduleEffectSchema,
  }),
};

export const closuresApi = {
  list: adminEndpoint({
    method: 'get',
    path: '/admin/closures',
    summary: 'The shift dates that timetables skip',
    query: closureListQuery,
    reply: pageOf(closureSchema),
  }),
  create: adminEndpoint({
    method: 'post',
    path: '/admin/closures',
    summary:
      'Close shift dates, for all or some lines and shifts. Their timetable trips are cancelled and riders told',
    body: closureFieldsSchema.safeExtend(IDEMPOTENCY_KEY),
    reply: closureSchema,
    status: 201,
  }),
  remove: adminEndpoint({
    method: 'delete',
    path: '/admin/closures/:id',
    summary: 'Remove a closure. Its trips come back, without their bookings',
  }),
  preview: adminEndpoint({
    method: 'post',
    path: '/admin/closures/preview',
    summary: 'What adding this closure would do',
    body: closureFieldsSchema,
    reply: scheduleEffectSchema,
  }),
};
