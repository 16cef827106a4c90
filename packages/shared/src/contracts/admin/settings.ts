// The organisation's settings, and how far its set-up has come.

import { z } from 'zod';
import { fault } from '../../words/fault';
import { timezoneNames } from '../../rules/time';
import { adminEndpoint } from '../endpoint';
import {
  clockTimeSchema,
  emailSchema,
  languageSchema,
  optionalText,
  requiredText,
} from '../fields';
import { organisationSchema } from '../me';

/** PostgreSQL would read a short name such as CET without its summer time. */
export const TIMEZONES = timezoneNames().filter(
  name => name.includes('/') || name === 'UTC'
);

const cutoffSchema = z
  .int(fault('minutes', { limit: 1440 }))
  .min(0)
  .max(1440);

const MAX_DUTY_EMAILS = 20;

/** As it is dialled on site, so short numbers such as 112 are valid. */
const dialledNumberSchema = optionalText(30)
  // The zero of "+49 (0)30" isn't dialled.
  .overwrite(text => text.replace(/^((?:\+|00)\d+)\s*\(0\)\s*/, '$1 '))
  .regex(/^\(?\+?([\s()./–-]*\d){3,17}$/, fault('dialledNumber'));

export const settingsInputSchema = z.object({
  name: requiredText(120),
  timezone: z.enum(TIMEZONES, fault('timezone')),
  language: languageSchema,
  bookingCutoffMin: cutoffSchema,
  cancelCutoffMin: cutoffSchema,
  allowWalkOns: z.boolean(),
  nightShiftEndsBy: clockTimeSchema,
  positionRetentionDays: z
    .int(fault('days', { limit: 365 }))
    .min(1)
    .max(365),
  deskPhone: dialledNumberSchema.nullable(),
  emergencyPhone: dialledNumberSchema.nullable(),
  /** Where urgent problems are mailed. None means every admin. */
  dutyEmails: z
    .array(emailSchema)
    .max(MAX_DUTY_EMAILS, fault('tooManyEmails', { limit: MAX_DUTY_EMAILS }))
    .overwrite(emails => [...new Set(emails)]),
});
export type SettingsInput = z.infer<typeof settingsInputSchema>;

const settingsSchema = organisationSchema.extend({
  dutyEmails: z.array(z.string()),
});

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
  get: adminEndpoint({
    method: 'get',
    path: '/admin/settings',
    summary: 'The organisation’s settings, with its duty email addresses',
    reply: settingsSchema,
  }),
  update: adminEndpoint({
    method: 'patch',
    path: '/admin/settings',
    summary: 'Change the organisation’s settings',
    body: settingsInputSchema.partial(),
    reply: settingsSchema,
  }),
  checklist: adminEndpoint({
    method: 'get',
    path: '/admin/checklist',
    summary: 'Which steps towards a first bookable trip are done',
    reply: checklistSchema,
  }),
};
