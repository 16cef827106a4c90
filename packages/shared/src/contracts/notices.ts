// What each kind of notification says. A payload holds every fact that its
// text needs, so it reads the same after the trip or request has changed.

import { z } from 'zod';
import { awayDatesSchema } from './absences';
import { closedStopSchema } from './closedStops';
import {
  clockTimeSchema,
  dateSchema,
  directionSchema,
  idSchema,
  instantSchema,
} from './fields';
import { rosterRunSchema } from './roster';
import { problemKindSchema, tripProblemSchema } from './problems';

export const tripFactsSchema = z.object({
  tripId: idSchema,
  /** Null for a driver, whose pickup is the first stop. */
  bookingId: idSchema.nullable(),
  routeName: z.string(),
  direction: directionSchema,
  departAt: instantSchema,
  plate: z.string(),
  pickupAt: instantSchema,
  stopName: z.string(),
  meetingPoint: z.string().nullable(),
  /** Those of the rider's stops or, for a driver, all of the trip's. */
  closures: z.array(closedStopSchema).optional(),
});
export type TripFacts = z.infer<typeof tripFactsSchema>;

const rideFactsSchema = tripFactsSchema.pick({
  bookingId: true,
  routeName: true,
  direction: true,
  pickupAt: true,
});
export type RideFacts = z.infer<typeof rideFactsSchema>;

const problemNewsSchema = rideFactsSchema.extend({
  ...tripProblemSchema.shape,
  withdrawn: z.boolean(),
});
export type ProblemNews = z.infer<typeof problemNewsSchema>;

const reportNewsSchema = rideFactsSchema.extend({
  id: idSchema,
  kind: problemKindSchema,
  answer: z.string().nullable(),
  closed: z.boolean(),
});

/** Its `bookingId` is the seat that the rider keeps on another bus. */
const waitedRidesSchema = rideFactsSchema.extend({
  laterPickups: z.array(instantSchema),
});
export type WaitedRides = z.infer<typeof waitedRidesSchema>;

const waitNewsSchema = waitedRidesSchema.extend({ tripRuns: z.boolean() });
export type WaitNews = z.infer<typeof waitNewsSchema>;

const tripChangeSchema = z.object({
  /** `departAt` and `pickupAt` hold instants. `place` has no values. */
  field: z.enum([
    'departAt',
    'pickupAt',
    'driver',
    'vehicle',
    'stop',
    'dropOff',
    'meetingPoint',
    'place',
  ]),
  from: z.string().nullable(),
  to: z.string().nullable(),
});
export type TripChange = z.infer<typeof tripChangeSchema>;

/** For a driver: the names of the stops that differ. */
const stopEditsSchema = z.object({
  added: z.array(z.string()),
  removed: z.array(z.string()),
  changed: z.array(z.string()),
});
export type StopEdits = z.infer<typeof stopEditsSchema>;

const onLineSchema = z.object({
  routeName: z.string(),
  /** Null for both. */
  direction: directionSchema.nullable(),
});

const homeStopNewsSchema = z.discriminatedUnion('change', [
  onLineSchema.extend({
    change: z.literal('closed'),
    closure: closedStopSchema,
  }),
  onLineSchema.extend({ change: z.literal('reopened'), stopName: z.string() }),
  onLineSchema.extend({
    change: z.literal('replaced'),
    stopName: z.string(),
    newStopName: z.string(),
  }),
]);
export type HomeStopNews = z.infer<typeof homeStopNewsSchema>;

/** One cause tells a person once: their earliest trip, and the later ones. */
const tripNoticeSchema = tripFactsSchema.extend({
  laterPickups: z.array(instantSchema),
});

const requestFactsSchema = z.object({
  requestId: idSchema,
  riderName: z.string(),
  date: dateSchema,
  desiredTime: clockTimeSchema,
  direction: directionSchema,
  stopName: z.string(),
  reason: z.string(),
  note: z.string().nullable(),
});
export type RequestFacts = z.infer<typeof requestFactsSchema>;

/** What became of a request that its reader was asked to decide. */
const requestOutcomeSchema = z.enum([
  'approved',
  'declined',
  'withdrawn',
  'expired',
  'passed_on',
]);
export type RequestOutcome = z.infer<typeof requestOutcomeSchema>;

const requestNewsSchema = requestFactsSchema.extend({
  event: z.enum(['taxi', 'own_seat', 'expired', 'unmet']),
  /** The seat that a taxi replaces, or else the one that the rider holds. */
  seatPickupAt: instantSchema.nullable(),
});
export type RequestNews = z.infer<typeof requestNewsSchema>;

/** The seat that a request’s rider gave up for the new one. */
const exchange = { releasedPickupAt: instantSchema.nullish() };

/** With this, the notice tells these days of the rider's roster instead. */
const rostered = { roster: z.array(rosterRunSchema).optional() };

/** With this, the notice says that an admin has marked the rider as away. */
const absent = { away: awayDatesSchema.optional() };

const notice = <Kind extends string, Payload extends z.ZodType>(
  kind: Kind,
  payload: Payload
) => z.object({ kind: z.literal(kind), payload });

export const noticeSchema = z.discriminatedUnion('kind', [
  notice(
    'trip_assigned',
    tripNoticeSchema.extend({
      ...exchange,
      ...rostered,
      /** The seat came from the waiting list. */
      waited: z.boolean().optional(),
    })
  ),
  notice(
    'trip_changed',
    tripNoticeSchema.extend({
      changes: z.array(tripChangeSchema),
      stops: stopEditsSchema.optional(),
    })
  ),
  notice(
    'trip_cancelled',
    // With `tripRuns` the bus still goes, but without this rider or driver.
    tripNoticeSchema.extend({
      ...rostered,
      tripRuns: z.boolean(),
      cutShort: z.boolean().optional(),
      ...absent,
    })
  ),
  notice(
    'request_submitted',
    requestFactsSchema.extend({ outcome: requestOutcomeSchema.optional() })
  ),
  notice(
    'request_approved',
    requestFactsSchema.extend({ seat: tripFactsSchema.nullable(), ...exchange })
  ),
  notice(
    'request_declined',
    requestFactsSchema.extend({ hadTaxi: z.boolean().optional() })
  ),
  notice(
    'announcement',
    z.object({
      ...rostered,
      message: z.string(),
      tripId: idSchema.nullable(),
      /** The message tells of the driver's report. */
      problem: problemNewsSchema.optional(),
      /** The message tells what became of the reader's own report. */
      report: reportNewsSchema.optional(),
      /** The message tells of the reader's usual stop. */
      homeStop: homeStopNewsSchema.optional(),
      /** The message tells what became of the reader's own request. */
      request: requestNewsSchema.optional(),
      /** The message tells that a wait has ended with no seat. */
      wait: waitNewsSchema.optional(),
      /** The message offers a new bus to someone who waits for a full one. */
      addedBus: waitedRidesSchema.optional(),
      ...absent,
    })
  ),
]);
export type Notice = z.infer<typeof noticeSchema>;
export type NoticeKind = Notice['kind'];

/** False for a newer server's kind, or for a newer value in the payload. */
export const isKnownNotice = (notice: Notice): boolean =>
  noticeSchema.safeParse(notice).success;

export const notificationSchema = z.intersection(
  noticeSchema,
  z.object({
    id: idSchema,
    sentAt: instantSchema,
    read: z.boolean(),
    /** The notice in words, for a client that doesn't know its kind. */
    title: z.string(),
    body: z.string(),
  })
);
export type NotificationRecord = z.infer<typeof notificationSchema>;
