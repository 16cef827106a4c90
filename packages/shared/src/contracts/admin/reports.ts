// Figures and spreadsheets for a range of dates.

import { z } from 'zod';
import { fault } from '../../words/fault';
import { daysBetween } from '../../rules/time';
import { adminEndpoint } from '../endpoint';
import {
  clockTimeSchema,
  dateSchema,
  directionSchema,
  idSchema,
} from '../fields';

/** Ten years. */
const MAX_REPORT_DAYS = 3660;
/** A trip that reaches its last stop at most this late counts as punctual. */
export const PUNCTUAL_WITHIN_MIN = 5;

/** Local dates of departure, inclusive. */
export const reportRangeSchema = z
  .object({ from: dateSchema, to: dateSchema, routeId: idSchema.optional() })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: fault('endTooEarly'),
  })
  .refine(({ from, to }) => !(daysBetween(from, to) >= MAX_REPORT_DAYS), {
    path: ['to'],
    error: fault('rangeTooLong'),
  });
export type ReportRange = z.infer<typeof reportRangeSchema>;

export const fileFormatSchema = z.enum(['xlsx', 'csv']);
export type FileFormat = z.infer<typeof fileFormatSchema>;

const count = z.number().int();

export const figuresSchema = z.object({
  /** These two leave cancelled trips out. */
  trips: count,
  seats: count,
  cancelledTrips: count,
  cutShortTrips: count,
  /** Bookings that weren't cancelled, whatever became of them. */
  booked: count,
  attended: count,
  noShows: count,
  /** Those among them that don't count against their riders. */
  excusedNoShows: count,
  cancelled: count,
  /** Trips whose arrival at the last stop was recorded. */
  timedTrips: count,
  punctualTrips: count,
});
export type Figures = z.infer<typeof figuresSchema>;

const reportSchema = z.object({
  totals: figuresSchema,
  /** Only dates with a trip. */
  days: z.array(figuresSchema.extend({ date: dateSchema })),
  departures: z.array(
    figuresSchema.extend({
      routeId: idSchema,
      routeName: z.string(),
      direction: directionSchema,
      time: clockTimeSchema,
    })
  ),
});
export type Report = z.infer<typeof reportSchema>;

const exportOf = <Name extends string>(name: Name, summary: string) =>
  adminEndpoint({
    method: 'get',
    path: `/admin/exports/${name}`,
    summary,
    query: reportRangeSchema.safeExtend({
      format: fileFormatSchema.default('xlsx'),
    }),
    download: true,
  });

export const exportsApi = {
  bookings: exportOf('bookings', 'Every booking, as a spreadsheet'),
  attendance: exportOf(
    'attendance',
    'Who rode and who didn’t, as a spreadsheet'
  ),
  trips: exportOf('trips', 'Every trip with its counts, as a spreadsheet'),
};
export type ExportName = keyof typeof exportsApi;

export const reportsApi = {
  get: adminEndpoint({
    method: 'get',
    path: '/admin/reports',
    summary: 'Ridership, seat use, no-shows and punctuality',
    query: reportRangeSchema,
    reply: reportSchema,
  }),
};
