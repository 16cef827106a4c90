// A bus route and its stops.

import { z } from 'zod';
import { endpoint, EVERYONE } from './endpoint';
import { directionSchema, idSchema, latSchema, lngSchema } from './fields';

export const stopSchema = z.object({
  id: idSchema,
  routeId: idSchema,
  /** Counts from 1. */
  seq: z.number().int(),
  name: z.string(),
  lat: latSchema,
  lng: lngSchema,
  offsetMin: z.number().int(),
  meetingPoint: z.string().nullable(),
  atWorkplace: z.boolean(),
});
export type Stop = z.infer<typeof stopSchema>;

export const routeSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  direction: directionSchema,
  pairedRouteId: idSchema.nullable(),
  /** Encoded. Straight lines until finished trips have taught the road. */
  polyline: z.string(),
  stops: z.array(stopSchema),
});
export type Route = z.infer<typeof routeSchema>;

export const routesApi = {
  get: endpoint({
    method: 'get',
    path: '/routes/:id',
    summary: 'A route with its stops in order and its line',
    roles: EVERYONE,
    reply: routeSchema,
  }),
};
