// The organisation's vehicles.

import { z } from 'zod';
import { fault } from '../../words/fault';
import { adminEndpoint } from '../endpoint';
import { idSchema, instantSchema, optionalText, requiredText } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { removalSchema, archiveStatusSchema } from './archive';
import { IDEMPOTENCY_KEY } from './idempotency';

export const MAX_SEATS = 80;
export const MAX_OPERATOR_LENGTH = 80;

export const vehicleInputSchema = z.object({
  plate: requiredText(40),
  capacity: z
    .int(fault('seats', { limit: MAX_SEATS }))
    .min(1)
    .max(MAX_SEATS),
  /** The company that runs it. A first one also goes to its past trips. */
  operator: optionalText(MAX_OPERATOR_LENGTH)
    .nullable()
    .overwrite(name => name || null)
    .optional(),
});
export type VehicleInput = z.infer<typeof vehicleInputSchema>;

const vehicleSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  plate: z.string(),
  capacity: z.number().int(),
  operator: z.string().nullable(),
  archived: z.boolean(),
  comingTrips: z.number().int(),
  nextDepartAt: instantSchema.nullable(),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const vehiclesApi = {
  list: adminEndpoint({
    method: 'get',
    path: '/admin/vehicles',
    summary: 'Vehicles, searched by plate or operator',
    query: pageQuery(['plate', 'capacity', 'comingTrips', 'operator']).extend({
      status: archiveStatusSchema,
    }),
    reply: pageOf(vehicleSchema),
  }),
  get: adminEndpoint({
    method: 'get',
    path: '/admin/vehicles/:id',
    summary: 'One vehicle',
    reply: vehicleSchema,
  }),
  create: adminEndpoint({
    method: 'post',
    path: '/admin/vehicles',
    summary: 'Add a vehicle',
    body: vehicleInputSchema.extend(IDEMPOTENCY_KEY),
    reply: vehicleSchema,
    status: 201,
  }),
  update: adminEndpoint({
    method: 'patch',
    path: '/admin/vehicles/:id',
    summary:
      'Change a vehicle and its coming trips. Refused if one has more riders than seats',
    body: vehicleInputSchema.partial(),
    reply: vehicleSchema,
  }),
  remove: adminEndpoint({
    method: 'delete',
    path: '/admin/vehicles/:id',
    summary: 'Delete a vehicle, or archive it if it has been used',
    reply: removalSchema,
  }),
  restore: adminEndpoint({
    method: 'post',
    path: '/admin/vehicles/:id/restore',
    summary: 'Bring an archived vehicle back',
    reply: vehicleSchema,
  }),
};
