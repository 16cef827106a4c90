// The signed-in person's own account.

import { z } from 'zod';
import { fault } from '../words/fault';
import { endpoint, EVERYONE, RIDERS } from './endpoint';
import {
  clockTimeSchema,
  idSchema,
  instantSchema,
  languageSchema,
  latSchema,
  listOf,
  lngSchema,
  roleSchema,
} from './fields';
import { routeSchema } from './routes';

/** Whom to call. A phone keeps these after sign-out, as they name no person. */
export const helpNumbersSchema = z.object({
  deskPhone: z.string().nullable(),
  emergencyPhone: z.string().nullable(),
});
export type HelpNumbers = z.infer<typeof helpNumbersSchema>;

export const organisationSchema = z.object({
  id: idSchema,
  name: z.string(),
  timezone: z.string(),
  /** For people who have none of their own. */
  language: languageSchema,
  bookingCutoffMin: z.number().int(),
  cancelCutoffMin: z.number().int(),
  /** Whether a driver may seat a rider who hasn't booked that bus. */
  allowWalkOns: z.boolean(),
  /** A trip home that leaves before this time ends the previous day's shift. */
  nightShiftEndsBy: clockTimeSchema,
  positionRetentionDays: z.number().int(),
  ...helpNumbersSchema.shape,
});
export type Organisation = z.infer<typeof organisationSchema>;

/** What both a person and their admins see of an account. */
export const personSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  role: roleSchema,
  fullName: z.string(),
  email: z.string(),
  /** Null follows the organisation’s. Admins are always answered in English. */
  language: languageSchema.nullable(),
  routeId: idSchema.nullable(),
  managerId: idSchema.nullable(),
  managerName: z.string().nullable(),
  homeStopId: idSchema.nullable(),
  active: z.boolean(),
  mustChangePassword: z.boolean(),
});

export const accountSchema = personSchema.extend({
  homeLat: latSchema.nullable(),
  homeLng: lngSchema.nullable(),
  hasPassword: z.boolean(),
  /** When this phone or browser signed in, if that is known. */
  signedInAt: instantSchema.nullish(),
  organisation: organisationSchema,
  /** Whom to ask for a route or for help. */
  transportAdmin: z
    .object({ fullName: z.string(), email: z.string() })
    .nullable(),
});
export type Account = z.infer<typeof accountSchema>;

const COORDINATES = ['homeLat', 'homeLng'] as const;

const homeSchema = z
  .object({
    homeLat: latSchema.optional(),
    homeLng: lngSchema.optional(),
    homeStopId: idSchema.nullish(),
  })
  .superRefine((home, check) => {
    const missing = COORDINATES.filter(name => home[name] === undefined);
    if (home.homeStopId && missing.length === COORDINATES.length) return;
    for (const name of missing)
      check.addIssue({
        code: 'custom',
        path: [name],
        message: fault('coordinates'),
      });
  });
export type Home = z.infer<typeof homeSchema>;

export const meApi = {
  get: endpoint({
    method: 'get',
    path: '/me',
    summary: 'Your account and your organisation’s settings',
    roles: EVERYONE,
    reply: accountSchema,
  }),
  update: endpoint({
    method: 'patch',
    path: '/me',
    summary: 'Choose the language of your refusals, notifications and mail',
    roles: EVERYONE,
    body: personSchema.pick({ language: true }),
    reply: accountSchema,
  }),
  routes: endpoint({
    method: 'get',
    path: '/me/routes',
    summary: 'Your assigned route and its pair, the one to work first',
    roles: RIDERS,
    reply: listOf(routeSchema),
  }),
  saveHome: endpoint({
    method: 'put',
    path: '/me/home',
    summary:
      'Save your home point and home stop. A point alone takes the nearest stop, and a stop alone leaves the point as it is',
    roles: RIDERS,
    body: homeSchema,
    reply: accountSchema,
  }),
  removeHome: endpoint({
    method: 'delete',
    path: '/me/home',
    summary: 'Remove your home point. The home stop stays',
    roles: RIDERS,
    reply: accountSchema,
  }),
};
