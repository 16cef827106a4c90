// The shifts that a site works. rules/shifts.ts says which trips serve them.

import { z } from 'zod';
import { fault } from '../words/fault';
import { IDEMPOTENCY_KEY } from './admin/idempotency';
import { adminEndpoint, endpoint, EVERYONE } from './endpoint';
import { clockTimeSchema, idSchema, listOf, requiredText } from './fields';

export const MAX_SHIFTS = 100;
const MAX_CODES = 50;

/** An end at or before the start is on the next day. */
export const hoursSchema = z.object({
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
});
export type Hours = z.infer<typeof hoursSchema>;

export const shiftFieldsSchema = hoursSchema.extend({
  name: requiredText(40),
  /** What rosters call it. Letter case makes no difference. */
  codes: z
    .array(requiredText(40))
    .max(MAX_CODES, fault('tooManyCodes', { limit: MAX_CODES }))
    .default([]),
});
export type ShiftFields = z.infer<typeof shiftFieldsSchema>;

const shiftSchema = hoursSchema.extend({
  id: idSchema,
  name: z.string(),
  codes: z.array(z.string()),
});
export type Shift = z.infer<typeof shiftSchema>;

export const shiftsApi = {
  list: endpoint({
    method: 'get',
    path: '/shifts',
    summary: 'Your organisation’s shifts, by start time',
    roles: EVERYONE,
    reply: listOf(shiftSchema),
  }),
};

export const adminShiftsApi = {
  list: adminEndpoint({
    method: 'get',
    path: '/admin/shifts',
    summary: 'All shifts, by start time',
    reply: listOf(shiftSchema).extend({
      /** It has a shift, or a roster of plain hours. */
      usesRoster: z.boolean(),
    }),
  }),
  create: adminEndpoint({
    method: 'post',
    path: '/admin/shifts',
    summary: 'Add a shift. No other shift may have its name or codes',
    body: shiftFieldsSchema.extend(IDEMPOTENCY_KEY),
    reply: shiftSchema,
    status: 201,
  }),
  update: adminEndpoint({
    method: 'put',
    path: '/admin/shifts/:id',
    summary: 'Change a shift. Rostered seats follow its new hours',
    body: shiftFieldsSchema,
    reply: shiftSchema,
  }),
  remove: adminEndpoint({
    method: 'delete',
    path: '/admin/shifts/:id',
    summary: 'Remove a shift. Its roster days keep their hours and seats',
  }),
};
