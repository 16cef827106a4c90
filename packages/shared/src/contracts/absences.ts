// Days on which a rider is away. No reason is asked for or stored.

import { z } from 'zod';
import { bookingSchema } from './bookings';
import { adminEndpoint, endpoint, RIDERS } from './endpoint';
import { dateSchema, datesInOrder, idSchema, listOf } from './fields';

/** Shift dates, both included. */
export const awayDatesSchema = z
  .object({ fromDate: dateSchema, untilDate: dateSchema })
  .check(datesInOrder);
export type AwayDates = z.infer<typeof awayDatesSchema>;

const absenceSchema = z.object({
  id: idSchema,
  userId: idSchema,
  ...awayDatesSchema.shape,
});
export type Absence = z.infer<typeof absenceSchema>;

const addedAbsenceSchema = absenceSchema.extend({
  released: z.array(bookingSchema),
  /** Still booked on those days, because the rider's cut-off had passed. */
  kept: z.array(bookingSchema),
});
export type AddedAbsence = z.infer<typeof addedAbsenceSchema>;

export const absencesApi = {
  list: endpoint({
    method: 'get',
    path: '/me/absences',
    summary: 'Your current and coming absences, earliest first',
    roles: RIDERS,
    reply: listOf(absenceSchema),
  }),
  create: endpoint({
    method: 'post',
    path: '/me/absences',
    summary:
      'Be away on these shift dates. Releases the seats that you can still cancel, and no import books you. Safe to repeat',
    roles: RIDERS,
    body: awayDatesSchema,
    reply: addedAbsenceSchema,
    status: 201,
  }),
  end: endpoint({
    method: 'delete',
    path: '/me/absences/:id',
    summary: 'End an absence of yours',
    roles: RIDERS,
  }),
};

export const adminAbsencesApi = {
  list: adminEndpoint({
    method: 'get',
    path: '/admin/users/:id/absences',
    summary: 'A person’s current and coming absences, earliest first',
    reply: listOf(absenceSchema),
  }),
  create: adminEndpoint({
    method: 'post',
    path: '/admin/users/:id/absences',
    summary:
      'Mark a rider as away on these shift dates. Releases their seats with one notice, and no import books them. Safe to repeat',
    body: awayDatesSchema,
    reply: addedAbsenceSchema,
    status: 201,
  }),
  end: adminEndpoint({
    method: 'delete',
    path: '/admin/absences/:id',
    summary: 'End an absence',
  }),
};
