// The organisation's settings, and how far its set-up has come.

import { z } from 'zod';
import { fault } from '../../words/fault';
import { timezoneNames } from '../../rules/time';
import { ADMINS, endpoint } from '../endpoint';
import { clockTimeSchema, requiredText } from '../fields';
import { organisationSchema } from '../me';

/** PostgreSQL would read a short name such as CET without its summer time. */
export const TIMEZONES = timezoneNames().filter(
  name => name.includes('/') || name === 'UTC'
);

const cutoffSchema = z
  .int(fault('minutes', { limit: 1440 }))
  .min(0)
  .max(1440);

export const settingsInputSchema = z.object({
  name: requiredText(120),
  timezone: z.enum(TIMEZONES, fault('timezone')),
  bookingCutoffMin: cutoffSchema,
  cancelCutoffMin: cutoffSchema,
  nightShiftEndsBy: clockTimeSchema,
  positionRetentionDays: z
    .int(fault('days', { limit: 365 }))
    .min(1)
    .max(365),
});
export type SettingsInput = z.infer<typeof settingsInputSchema>;

const checklistSchema = z.object({
  route: z.boolean(),
  returnRoute: z.boolean(),
  vehicle: z.boolean(),
  driver: z.boolean(),
  rider: z.boolean(),
  trip: z.boolean(),
});
export type Checklist = z.infer<typeof checklistSchema>;

export const settingsApi = {
  update: endpoint({
    method: 'patch',
    path: '/admin/settings',
    summary: 'Change the organisation’s settings, which `GET /me` returns',
    roles: ADMINS,
    body: settingsInputSchema.partial(),
    reply: organisationSchema,
  }),
  checklist: endpoint({
    method: 'get',
    path: '/admin/checklist',
    summary: 'Which steps towards a first bookable trip are done',
    roles: ADMINS,
    reply: checklistSchema,
  }),
};
