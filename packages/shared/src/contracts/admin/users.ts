// Accounts, as admins manage them. No reply here holds a home point.

import { z } from 'zod';
import { fault } from '../../words/fault';
import { ADMINS, endpoint } from '../endpoint';
import {
  directionSchema,
  emailSchema,
  idSchema,
  instantSchema,
  languageSchema,
  optionalText,
  requiredText,
  roleSchema,
} from '../fields';
import { personSchema } from '../me';
import { MAX_PAGE_SIZE, pageOf, pageQuery } from '../paging';
import { IDEMPOTENCY_KEY } from './idempotency';
import { fileFormatSchema } from './reports';

export const userInputSchema = z.object({
  fullName: requiredText(120),
  /** Without one, the server makes a sign-in name from the staff number. */
  email: emailSchema.nullish(),
  /** Unique in the organisation, whatever its case. */
  staffNumber: optionalText(40).nullish(),
  /** As people type it. Replies give it in E.164 form. */
  mobile: optionalText(40).nullish(),
  /** Null follows the organisation’s. */
  language: languageSchema.nullish(),
  role: roleSchema,
  /** The route, manager and home stop are kept for riders and managers only. */
  routeId: idSchema.nullish(),
  managerId: idSchema.nullish(),
  /** Left out with a new route, it is picked anew. */
  homeStopId: idSchema.nullish(),
  /** Sends this person no mail: they sign in with a temporary password. */
  noMailbox: z.boolean().optional(),
});
export type UserInput = z.infer<typeof userInputSchema>;

const userChangeSchema = userInputSchema
  .extend({ active: z.boolean() })
  .partial();
export type UserChange = z.infer<typeof userChangeSchema>;

const userFilterSchema = z.object({
  search: optionalText(100).optional(),
  /** `passenger` is anyone who can hold a seat: riders and managers. */
  role: z.enum([...roleSchema.options, 'passenger']).optional(),
  /** `invited` is active, and has never signed in. */
  status: z.enum(['active', 'invited', 'deactivated']).optional(),
  /** Either route of a pair finds the people of both. */
  routeId: z.union([idSchema, z.literal('none')]).optional(),
  managerId: idSchema.optional(),
  /** Those who have a route, but no stop on it. */
  homeStopId: z.literal('none').optional(),
  /** Those whom this import added. */
  importId: idSchema.optional(),
});
export type UserFilter = z.infer<typeof userFilterSchema>;

export const userSelectionSchema = z
  .object({
    userIds: z
      .array(idSchema)
      .min(1)
      .max(MAX_PAGE_SIZE, fault('tooManyPeople', { limit: MAX_PAGE_SIZE }))
      .optional(),
    /** Everyone that the list would find. A mistyped filter must not widen it. */
    matching: userFilterSchema.strict().optional(),
  })
  .refine(
    ({ userIds, matching }) => !userIds !== !matching,
    fault('idsOrFilter')
  );
export type UserSelection = z.infer<typeof userSelectionSchema>;

const assignmentSchema = userSelectionSchema.safeExtend(
  userInputSchema.pick({ routeId: true, managerId: true }).shape
);
export type Assignment = z.infer<typeof assignmentSchema>;

export const userSchema = personSchema.extend({
  staffNumber: z.string().nullable(),
  mobile: z.string().nullable(),
  /** Of a temporary password. */
  passwordExpiresAt: instantSchema.nullable(),
  routeName: z.string().nullable(),
  homeStopName: z.string().nullable(),
  noMailbox: z.boolean(),
  lastSignInAt: instantSchema.nullable(),
  /** When the mail server rejected their email, unless mail has reached it since. */
  bouncedAt: instantSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

const driverSchema = userSchema.extend({
  comingTrips: z.number().int(),
  nextDepartAt: instantSchema.nullable(),
  nextRouteName: z.string().nullable(),
  driving: z.boolean(),
});
export type Driver = z.infer<typeof driverSchema>;

const plannedTripSchema = z.object({
  tripId: idSchema,
  routeName: z.string(),
  direction: directionSchema,
  departAt: instantSchema,
});

const heldSeatSchema = plannedTripSchema.extend({
  bookingId: idSchema,
  riderName: z.string(),
  stopName: z.string(),
});
export type HeldSeat = z.infer<typeof heldSeatSchema>;

const commitmentsSchema = z.object({
  seats: z.array(heldSeatSchema),
  openRequests: z.number().int(),
  trips: z.array(
    plannedTripSchema.extend({
      plate: z.string(),
      seatsTaken: z.number().int(),
    })
  ),
  timetables: z.number().int(),
  team: z.array(z.object({ id: idSchema, fullName: z.string() })),
});
export type Commitments = z.infer<typeof commitmentsSchema>;

/** Future seats that people keep on a route which is no longer theirs. */
const seatsLeftBehind = z.array(heldSeatSchema);

export const usersApi = {
  list: endpoint({
    method: 'get',
    path: '/admin/users',
    summary: 'People, searched by name, email, staff number or mobile',
    roles: ADMINS,
    query: pageQuery([
      'fullName',
      'role',
      'routeName',
      'managerName',
      'lastSignInAt',
    ]).extend(userFilterSchema.shape),
    reply: pageOf(userSchema),
  }),
  export: endpoint({
    method: 'get',
    path: '/admin/exports/people',
    summary: 'The people that the list would find, as a spreadsheet',
    roles: ADMINS,
    query: userFilterSchema.extend({
      format: fileFormatSchema.default('xlsx'),
    }),
    download: true,
  }),
  drivers: endpoint({
    method: 'get',
    path: '/admin/drivers',
    summary: 'Drivers, with what they drive next',
    roles: ADMINS,
    query: pageQuery(['fullName', 'nextDepartAt', 'comingTrips']).extend({
      status: userFilterSchema.shape.status,
    }),
    reply: pageOf(driverSchema),
  }),
  get: endpoint({
    method: 'get',
    path: '/admin/users/:id',
    summary: 'One person',
    roles: ADMINS,
    reply: userSchema,
  }),
  commitments: endpoint({
    method: 'get',
    path: '/admin/users/:id/commitments',
    summary: 'Their future seats, open requests, trips to drive and team',
    roles: ADMINS,
    reply: commitmentsSchema,
  }),
  create: endpoint({
    method: 'post',
    path: '/admin/users',
    summary: 'Add a person and email their invitation',
    roles: ADMINS,
    body: userInputSchema.extend(IDEMPOTENCY_KEY),
    reply: userSchema,
    status: 201,
  }),
  update: endpoint({
    method: 'patch',
    path: '/admin/users/:id',
    summary:
      'Change a person. `active: false` signs them out, releases their future seats and withdraws their requests',
    roles: ADMINS,
    body: userChangeSchema,
    reply: userSchema.extend({ seatsLeftBehind }),
  }),
  assign: endpoint({
    method: 'patch',
    path: '/admin/users',
    summary: 'Give many people a route or a manager. Skips drivers and admins',
    roles: ADMINS,
    body: assignmentSchema,
    reply: z.object({ assigned: z.number().int(), seatsLeftBehind }),
  }),
  invite: endpoint({
    method: 'post',
    path: '/admin/users/:id/invitation',
    summary: 'Email the invitation again',
    roles: ADMINS,
    status: 202,
  }),
};
