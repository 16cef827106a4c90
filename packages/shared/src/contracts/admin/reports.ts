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
  instantSchema,
  listOf,
  requiredText,
} from '../fields';
import { pageOf, pageQuery } from '../paging';
import { MAX_OPERATOR_LENGTH } from './vehicles';

/** Ten years. */
const MAX_REPORT_DAYS = 3660;
/** A trip that reaches its last stop a second later than this is late. */
export const PUNCTUAL_WITHIN_MIN = 5;
export const MAX_NO_SHOW_RIDERS = 50;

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

const figuresSchema = z.object({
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

/** planned + extra = run + cancelled + neverStarted + toRun */
const tallySchema = z.object({
  /** Made by a timetable. */
  planned: count,
  /** Added by hand. */
  extra: count,
  run: count,
  cancelled: count,
  neverStarted: count,
  toRun: count,
  /** The rest are among those run. */
  extraRun: count,
  cutShort: count,
  late: count,
  /** From the first stop, or from one where somebody was booked. */
  leftEarly: count,
});
export type Tally = z.infer<typeof tallySchema>;

const tallyNameSchema = tallySchema.keyof();
export const TALLY_NAMES = tallyNameSchema.options;

export const operatorLineSchema = tallySchema.extend({
  operator: z.string().nullable(),
  /** The name that the line has today. Its trips keep the one that they had. */
  routeName: z.string(),
});
export type OperatorLine = z.infer<typeof operatorLineSchema>;

const ROUTE = {
  routeId: idSchema,
  routeName: z.string(),
  direction: directionSchema,
};

/** Buses that leave on one route at the same time count as one. */
const departureSchema = figuresSchema.extend({
  ...ROUTE,
  time: clockTimeSchema,
  /** The part of `seats` and `booked` whose shift date is a Saturday or Sunday. */
  weekendSeats: count,
  weekendBooked: count,
  /** On its busiest day. */
  peakBooked: count,
  peakSeats: count,
  days: count,
  daysFull: count,
  /** Waits for a seat that go on, or ended without it. */
  leftWaiting: count,
});
export type DepartureFigures = z.infer<typeof departureSchema>;

export const reportSchema = z.object({
  totals: figuresSchema,
  /** Only dates with a trip. */
  days: z.array(figuresSchema.extend({ date: dateSchema })),
  departures: z.array(departureSchema),
  /** By the operator and the route name that each trip has kept. */
  operators: z.array(operatorLineSchema),
});
export type Report = z.infer<typeof reportSchema>;

/** Picks the trips behind one figure of a report. */
export const tripChoiceSchema = z
  .object({
    countedAs: z.enum([...TALLY_NAMES, 'leftWaiting']),
    operator: requiredText(MAX_OPERATOR_LENGTH),
    withoutOperator: z.enum(['true']),
    routeName: requiredText(200),
    routeId: idSchema,
    time: clockTimeSchema,
  })
  .partial();
export type TripChoice = z.infer<typeof tripChoiceSchema>;

const reportTripsQuery = reportRangeSchema.safeExtend({
  ...tripChoiceSchema.omit({ routeId: true }).shape,
  ...pageQuery(['departAt']).pick({ page: true, pageSize: true }).shape,
});
export type ReportTripsQuery = z.infer<typeof reportTripsQuery>;

export const reportTripSchema = z.object({
  id: idSchema,
  ...ROUTE,
  departAt: instantSchema,
  plate: z.string(),
  operator: z.string().nullable(),
  driverId: idSchema,
  driverName: z.string(),
  /** None on a cancelled trip. */
  seats: count,
  booked: count,
  leftWaiting: count,
  countedAs: z.array(tallyNameSchema),
  /** At its last stop. Negative when early, and null when unknown. */
  secondsLate: count.nullable(),
});
export type ReportTrip = z.infer<typeof reportTripSchema>;

export const stopBoardingsSchema = z.object({
  stopId: idSchema,
  stopName: z.string(),
  ...ROUTE,
  boardings: count,
  /** Of its route, that ran. */
  trips: count,
});
export type StopBoardings = z.infer<typeof stopBoardingsSchema>;

export const noShowRiderSchema = z.object({
  riderId: idSchema,
  fullName: z.string(),
  staffNumber: z.string().nullable(),
  /** Without the excused. */
  noShows: count,
  attended: count,
});
export type NoShowRider = z.infer<typeof noShowRiderSchema>;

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
  operators: exportOf(
    'operators',
    'Trips counted for each operator and line, as a spreadsheet'
  ),
};
export type ExportName = keyof typeof exportsApi;

export const reportsApi = {
  get: adminEndpoint({
    method: 'get',
    path: '/admin/reports',
    summary:
      'Ridership, seat use, no-shows, punctuality and each operator’s trips',
    query: reportRangeSchema,
    reply: reportSchema,
  }),
  trips: adminEndpoint({
    method: 'get',
    path: '/admin/reports/trips',
    summary: 'The trips behind a figure of the report, earliest first',
    query: reportTripsQuery,
    reply: pageOf(reportTripSchema),
  }),
  stops: adminEndpoint({
    method: 'get',
    path: '/admin/reports/stops',
    summary:
      'Boardings at each stop, most first. Unused pickup stops are listed too',
    query: reportRangeSchema,
    reply: listOf(stopBoardingsSchema),
  }),
  noShows: adminEndpoint({
    method: 'get',
    path: '/admin/reports/no-shows',
    summary: `The ${MAX_NO_SHOW_RIDERS} people with most no-shows that weren’t excused`,
    query: reportRangeSchema,
    reply: listOf(noShowRiderSchema),
  }),
};
