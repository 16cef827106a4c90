// What a rider's page in the portal shows, and booking several days from it.

import { z } from 'zod';
import { fault } from '../../words/fault';
import { bookingSchema, seatChoiceSchema } from '../bookings';
import { adminEndpoint } from '../endpoint';
import {
  clockTimeSchema,
  dateSchema,
  directionSchema,
  idSchema,
} from '../fields';
import { refusalSchema } from '../refusal';
import { requestToReviewSchema } from '../requests';
import { adminProblemSchema } from './problems';

export const RECENT_RIDE_DAYS = 90;
const MAX_DAYS_AT_ONCE = 31;

const riderRecordSchema = z.object({
  /** On trips that aren't over, earliest first. */
  seats: z.array(bookingSchema),
  /** Attended or missed in the last 90 days, newest first. */
  rides: z.array(bookingSchema),
  /** The latest 50 of each, newest first. */
  requests: z.array(requestToReviewSchema),
  reports: z.array(adminProblemSchema),
});
export type RiderRecord = z.infer<typeof riderRecordSchema>;

const journeySchema = seatChoiceSchema
  .omit({ tripId: true })
  .extend({ routeId: idSchema, departTime: clockTimeSchema });
export type DailyJourney = z.infer<typeof journeySchema>;

export const daysToBookSchema = z.object({
  /** Shift dates. */
  dates: z
    .array(dateSchema)
    .min(1, fault('noWeekday'))
    .max(MAX_DAYS_AT_ONCE, fault('days', { limit: MAX_DAYS_AT_ONCE }))
    .overwrite(dates => [...new Set(dates)].sort()),
  /** Each is booked on every date. */
  journeys: z.array(journeySchema).min(1, fault('noJourney')).max(2),
});
export type DaysToBook = z.infer<typeof daysToBookSchema>;

const bookedDaysSchema = z.object({
  /** With those of the seats that they held already. */
  booked: z.array(bookingSchema),
  refused: z.array(
    z.object({
      shiftDate: dateSchema,
      direction: directionSchema,
      departTime: clockTimeSchema,
      refusal: refusalSchema,
    })
  ),
});
export type BookedDays = z.infer<typeof bookedDaysSchema>;

export const ridersApi = {
  record: adminEndpoint({
    method: 'get',
    path: '/admin/users/:id/record',
    summary: 'A person’s coming seats, recent rides, requests and reports',
    reply: riderRecordSchema,
  }),
  bookDays: adminEndpoint({
    method: 'post',
    path: '/admin/users/:id/bookings',
    summary:
      'Book a rider on several days, with one notice. Each seat is booked or refused on its own. Safe to repeat',
    body: daysToBookSchema,
    reply: bookedDaysSchema,
  }),
};
