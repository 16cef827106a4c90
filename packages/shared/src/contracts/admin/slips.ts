// Sign-in slips: temporary passwords, to be printed and handed over.

import { z } from 'zod';
import { ADMINS, endpoint } from '../endpoint';
import { idSchema, instantSchema, listOf } from '../fields';
import { userSchema, userSelectionSchema } from './users';

export const SLIP_LIFETIME_DAYS = 14;
/** About a second of hashing. */
export const MAX_SLIPS_PER_CALL = 50;

const slipSchema = userSchema
  .pick({
    id: true,
    fullName: true,
    email: true,
    staffNumber: true,
    routeName: true,
    role: true,
    language: true,
  })
  .extend({ password: z.string(), expiresAt: instantSchema });
export type Slip = z.infer<typeof slipSchema>;

const recipientSchema = userSchema.pick({ id: true, noMailbox: true }).extend({
  /** They have signed in, and a slip would sign them out. */
  isSetUp: z.boolean(),
});

export const slipsApi = {
  preview: endpoint({
    method: 'post',
    path: '/admin/sign-in-slips/preview',
    summary: 'Who among these people can be given a slip, by name',
    roles: ADMINS,
    body: userSelectionSchema,
    reply: listOf(recipientSchema).extend({
      /** Deactivated people, and the caller. */
      skipped: z.number().int(),
    }),
  }),
  issue: endpoint({
    method: 'post',
    path: '/admin/sign-in-slips',
    summary:
      'Issue temporary passwords to several people. Skips the deactivated, and you',
    roles: ADMINS,
    body: z.object({
      userIds: z.array(idSchema).min(1).max(MAX_SLIPS_PER_CALL),
    }),
    reply: listOf(slipSchema),
  }),
  issueOne: endpoint({
    method: 'post',
    path: '/admin/users/:id/temporary-password',
    summary: 'Issue a password that must be changed, and end their sign-ins',
    roles: ADMINS,
    reply: slipSchema,
  }),
};
