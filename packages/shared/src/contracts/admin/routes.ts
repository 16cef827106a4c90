// Routes and their stops, as admins set them up.

import { z } from 'zod';
import { fault } from '../../words/fault';
import { adminEndpoint } from '../endpoint';
import {
  directionSchema,
  idSchema,
  latSchema,
  lngSchema,
  optionalText,
  requiredText,
} from '../fields';
import { pageOf, pageQuery } from '../paging';
import { routeSchema } from '../routes';
import { removalSchema, archiveStatusSchema } from './archive';
import { IDEMPOTENCY_KEY } from './idempotency';
import { reachSchema } from './reach';
import { reviewSchema } from './review';

export const MAX_STOPS = 60;
export const MAX_OFFSET_MIN = 360;

const stopInputSchema = z.object({
  /** Names a stop that the route already has. */
  id: idSchema.optional(),
  name: requiredText(100),
  lat: latSchema,
  lng: lngSchema,
  offsetMin: z
    .int(fault('minutes', { limit: MAX_OFFSET_MIN }))
    .min(0)
    .max(MAX_OFFSET_MIN),
  meetingPoint: optionalText(200).nullish(),
  /** Unless set, the workplace is where a route to work ends or one home begins. */
  atWorkplace: z.boolean().optional(),
  /** Stops that this edit removes, and whose riders move here. */
  replaces: z.array(idSchema).max(MAX_STOPS).optional(),
});
export type StopInput = z.infer<typeof stopInputSchema>;

const stopsSchema = z
  .array(stopInputSchema, fault('tooFewStops'))
  .min(2, fault('tooFewStops'))
  .max(MAX_STOPS, {
    error: fault('tooManyStops', { limit: MAX_STOPS }),
    abort: true,
  })
  .superRefine((stops, context) => {
    stops.forEach(({ id, name, offsetMin }, index) => {
      const earlier = stops.slice(0, index);
      const refuse = (field: keyof StopInput, message: string) =>
        context.addIssue({ code: 'custom', path: [index, field], message });
      if (offsetMin < (earlier.at(-1)?.offsetMin ?? 0))
        refuse('offsetMin', fault('stopTooEarly'));
      // A circular route ends where it began.
      const closesLoop = index > 1 && index === stops.length - 1;
      const rivals = closesLoop ? earlier.slice(1) : earlier;
      if (rivals.some(stop => stop.name.toLowerCase() === name.toLowerCase()))
        refuse('name', fault('stopNameTaken'));
      if (id && earlier.some(stop => stop.id === id))
        refuse('id', fault('stopRepeated'));
    });
  });

export const routeInputSchema = z.object({
  name: requiredText(100),
  direction: directionSchema,
  pairedRouteId: idSchema.nullish(),
  /** In driving order. */
  stops: stopsSchema,
});
export type RouteInput = z.infer<typeof routeInputSchema>;

const routeChangeSchema = routeInputSchema
  .omit({ direction: true })
  .extend({
    /** As last read. The change is refused if the stops have changed since. */
    stopsVersion: z.string().max(100),
  })
  .partial();
export type RouteChange = z.infer<typeof routeChangeSchema>;

const routeSummarySchema = routeSchema
  .pick({ id: true, name: true, direction: true, pairedRouteId: true })
  .extend({
    pairedRouteName: z.string().nullable(),
    stopNames: z.array(z.string()),
    durationMin: z.number().int(),
    /** Active people assigned to it or to its pair. */
    riderCount: z.number().int(),
    comingTrips: z.number().int(),
    archived: z.boolean(),
  });
export type RouteSummary = z.infer<typeof routeSummarySchema>;

const adminRouteSchema = routeSchema.extend({
  ...routeSummarySchema.shape,
  stopsVersion: z.string(),
  /** Who would have to move if a stop were removed. */
  stopUse: z.array(
    z.object({
      stopId: idSchema,
      seats: z.number().int(),
      homes: z.number().int(),
    })
  ),
});
export type AdminRoute = z.infer<typeof adminRouteSchema>;

const routePairSchema = routeSummarySchema.extend({
  returnRoute: routeSummarySchema.nullable(),
});
export type RoutePair = z.infer<typeof routePairSchema>;

const routeReviewSchema = reviewSchema.extend({
  ...reachSchema.shape,
  /** The riders who could no longer book in `direction`, by their route. */
  withoutReturn: z.array(
    z.object({
      routeName: z.string(),
      direction: directionSchema,
      riders: z.number().int(),
    })
  ),
});
export type RouteReview = z.infer<typeof routeReviewSchema>;

const measuredStopSchema = z.object({
  stopId: idSchema,
  /** The time to print. Unless measured, the typed one, kept in order. */
  offsetMin: z.number().int(),
  isMeasured: z.boolean(),
  runs: z.number().int(),
  /** Those that came to a pickup over a minute before its present time. */
  earlyRuns: z.number().int(),
  /** The people with a seat from or to it, from four weeks ago on. */
  riders: z.number().int(),
});

const measuredDepartureSchema = z.object({
  departTime: z.string(),
  runs: z.number().int(),
  /** Where it is furthest behind the route's other departures, or ahead. */
  differs: z
    .object({ stopName: z.string(), minutes: z.number().int() })
    .nullable(),
  /** The one that it brings people to. */
  shift: z
    .object({
      name: z.string(),
      startTime: z.string(),
      startsAfterMin: z.number().int(),
      lateRuns: z.number().int(),
      isOftenLate: z.boolean(),
    })
    .nullable(),
});

const measuredTimesSchema = z.object({
  stops: z.array(measuredStopSchema),
  departures: z.array(measuredDepartureSchema),
});
export type MeasuredTimes = z.infer<typeof measuredTimesSchema>;

const routeListQuery = pageQuery([
  'name',
  'durationMin',
  'riderCount',
  'comingTrips',
]).extend({ status: archiveStatusSchema });

export const adminRoutesApi = {
  list: adminEndpoint({
    method: 'get',
    path: '/admin/routes',
    summary: 'Routes, searched by their name or a stop’s',
    query: routeListQuery.extend({ direction: directionSchema.optional() }),
    reply: pageOf(routeSummarySchema),
  }),
  pairs: adminEndpoint({
    method: 'get',
    path: '/admin/route-pairs',
    summary: 'The same routes, with each pair as one item',
    query: routeListQuery,
    reply: pageOf(routePairSchema),
  }),
  measuredTimes: adminEndpoint({
    method: 'get',
    path: '/admin/routes/:id/measured-times',
    summary:
      'When its buses really reach its stops, and how each departure does',
    reply: measuredTimesSchema,
  }),
  get: adminEndpoint({
    method: 'get',
    path: '/admin/routes/:id',
    summary: 'A route with its stops, and who relies on them',
    reply: adminRouteSchema,
  }),
  create: adminEndpoint({
    method: 'post',
    path: '/admin/routes',
    summary: 'Add a route with its stops',
    body: routeInputSchema.extend(IDEMPOTENCY_KEY),
    reply: adminRouteSchema,
    status: 201,
  }),
  createReturn: adminEndpoint({
    method: 'post',
    path: '/admin/routes/:id/return',
    summary: 'Add this route’s pair: the same stops the other way round',
    reply: adminRouteSchema,
    status: 201,
  }),
  update: adminEndpoint({
    method: 'patch',
    path: '/admin/routes/:id',
    summary:
      'Change a route. `stops` replaces the list. Coming trips follow, and their riders are told',
    body: routeChangeSchema,
    reply: adminRouteSchema,
  }),
  previewUpdate: adminEndpoint({
    method: 'post',
    path: '/admin/routes/:id/preview',
    summary: 'What a change would do to seats, and whom it would notify',
    body: routeChangeSchema,
    reply: routeReviewSchema,
  }),
  remove: adminEndpoint({
    method: 'delete',
    path: '/admin/routes/:id',
    summary: 'Delete a route, or archive it if it has been used',
    reply: removalSchema,
  }),
  restore: adminEndpoint({
    method: 'post',
    path: '/admin/routes/:id/restore',
    summary: 'Bring an archived route back',
    reply: adminRouteSchema,
  }),
};
