// Closing a stop for some days. It opens again by itself.

import { z } from 'zod';
import { fault } from '../../words/fault';
import { closedStopSchema } from '../closedStops';
import { adminEndpoint } from '../endpoint';
import {
  dateSchema,
  datesInOrder,
  directionSchema,
  idSchema,
  latSchema,
  listOf,
  lngSchema,
  optionalText,
} from '../fields';
import { IDEMPOTENCY_KEY } from './idempotency';
import { reviewSchema } from './review';

export const stopClosureInputSchema = z
  .object({
    stopId: idSchema,
    /** Another stop of that route. Give this or a meeting point. */
    replacementStopId: idSchema.nullish(),
    meetingPoint: optionalText(200).nullish(),
    /** Moves the pin to the meeting point. */
    lat: latSchema.nullish(),
    lng: lngSchema.nullish(),
    /** Riders and drivers read it. */
    reason: optionalText(100).nullish(),
    /** Unless false, the same stop of the return route closes too. */
    bothDirections: z.boolean().optional(),
    /** Dates of departure, both included. */
    fromDate: dateSchema,
    untilDate: dateSchema,
  })
  .check(datesInOrder)
  .refine(input => !input.replacementStopId !== !input.meetingPoint, {
    path: ['replacementStopId'],
    error: fault('replacementOrMeetingPoint'),
  })
  .refine(
    ({ lat, lng, meetingPoint }) =>
      lat == null ? lng == null : lng != null && Boolean(meetingPoint),
    { path: ['lat'], error: fault('meetingPointPlace') }
  );
export type StopClosureInput = z.infer<typeof stopClosureInputSchema>;

export const closedSideSchema = closedStopSchema
  .pick({ stopName: true, replacementStopId: true, replacementName: true })
  .extend({
    stopId: idSchema,
    routeId: idSchema,
    routeName: z.string(),
    direction: directionSchema,
  });
export type ClosedSide = z.infer<typeof closedSideSchema>;

const stopClosureSchema = closedStopSchema.extend({
  id: idSchema,
  ...closedSideSchema.shape,
  /** The same stop of the return route, if that is closed too. */
  returnStop: closedSideSchema.nullable(),
});
export type StopClosure = z.infer<typeof stopClosureSchema>;

const stopClosureReviewSchema = reviewSchema.extend({
  /** One for each direction. */
  stops: z.array(closedSideSchema),
  /** Buses on the road that keep the stops they have. */
  busesUnchanged: z.number().int(),
});
export type StopClosureReview = z.infer<typeof stopClosureReviewSchema>;

export const stopClosuresApi = {
  list: adminEndpoint({
    method: 'get',
    path: '/admin/stop-closures',
    summary: 'Stop closures that haven’t ended, the earliest first',
    reply: listOf(stopClosureSchema),
  }),
  create: adminEndpoint({
    method: 'post',
    path: '/admin/stop-closures',
    summary:
      'Close a stop for trips that leave on these dates, with a replacement or a temporary meeting point. Seats follow, and riders and drivers are told',
    body: stopClosureInputSchema.safeExtend(IDEMPOTENCY_KEY),
    reply: stopClosureSchema,
    status: 201,
  }),
  preview: adminEndpoint({
    method: 'post',
    path: '/admin/stop-closures/preview',
    summary: 'What closing this stop would do',
    body: stopClosureInputSchema,
    reply: stopClosureReviewSchema,
  }),
  update: adminEndpoint({
    method: 'patch',
    path: '/admin/stop-closures/:id',
    summary: 'End a stop closure sooner or later',
    body: z.object({ untilDate: dateSchema }),
    reply: stopClosureSchema,
  }),
  remove: adminEndpoint({
    method: 'delete',
    path: '/admin/stop-closures/:id',
    summary: 'Open the stop again now. The seats that it moved go back',
  }),
  previewChange: adminEndpoint({
    method: 'post',
    path: '/admin/stop-closures/:id/preview',
    summary: 'What another last day would do or, without one, removing it',
    body: z.object({ untilDate: dateSchema.optional() }),
    reply: stopClosureReviewSchema,
  }),
};
