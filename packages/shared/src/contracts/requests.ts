// Extra trips: a rider asks, and their manager or an admin decides.

import { z } from 'zod';
import { bookingSchema } from './bookings';
import { closedStopSchema } from './closedStops';
import { endpoint, RIDERS } from './endpoint';
import {
  clockTimeSchema,
  dateSchema,
  directionSchema,
  idSchema,
  instantSchema,
  listOf,
  optionalText,
  requiredText,
} from './fields';

export const MAX_REASON_LENGTH = 200;
export const MAX_NOTE_LENGTH = 200;
export const MAX_REQUEST_DAYS_AHEAD = 90;

export const MAX_TEAM_REQUESTS = 100;

export const requestStatusSchema = z.enum([
  'pending',
  'approved',
  'declined',
  'withdrawn',
]);
export type RequestStatus = z.infer<typeof requestStatusSchema>;

export const journeySchema = z.object({
  /** The real date of travel, not a shift date. */
  date: dateSchema,
  direction: directionSchema,
  desiredTime: clockTimeSchema,
  /** The pickup, or on the way home perhaps the drop-off: see `stopsFromOne`. */
  stopId: idSchema,
});
export type Journey = z.infer<typeof journeySchema>;

export const newRequestSchema = journeySchema.extend({
  reason: requiredText(MAX_REASON_LENGTH),
});
export type NewRequest = z.infer<typeof newRequestSchema>;

const teamJourneySchema = journeySchema.omit({ stopId: true }).extend({
  /** Earlier ones get the last seats. */
  riderIds: z.array(idSchema).min(1).max(MAX_TEAM_REQUESTS),
});
export type TeamJourney = z.infer<typeof teamJourneySchema>;

export const teamRequestSchema = teamJourneySchema.extend({
  reason: newRequestSchema.shape.reason,
});
export type TeamRequest = z.infer<typeof teamRequestSchema>;

const teamMemberSchema = z.object({
  id: idSchema,
  fullName: z.string(),
  staffNumber: z.string().nullable(),
  routeName: z.string().nullable(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const decisionSchema = z.object({
  note: optionalText(MAX_NOTE_LENGTH).nullish(),
});
export type Decision = z.infer<typeof decisionSchema>;

export const extraRequestSchema = journeySchema.extend({
  id: idSchema,
  riderId: idSchema,
  riderName: z.string(),
  /** Null when it went to the admins. */
  managerId: idSchema.nullable(),
  managerName: z.string().nullable(),
  desiredAt: instantSchema,
  stopName: z.string(),
  routeId: idSchema,
  routeName: z.string(),
  reason: z.string(),
  status: requestStatusSchema,
  note: z.string().nullable(),
  createdAt: instantSchema,
  decidedAt: instantSchema.nullable(),
  decidedByName: z.string().nullable(),
  /** Set when an admin has arranged a taxi in place of a bus. */
  taxiNote: z.string().nullish(),
  /** An approved request without one, or a taxi, is waiting for a bus. */
  tripId: idSchema.nullable(),
  booking: bookingSchema
    .pick({
      id: true,
      status: true,
      pickupAt: true,
      stopName: true,
      meetingPoint: true,
    })
    .nullable(),
});
export type ExtraRequest = z.infer<typeof extraRequestSchema>;

export const seatOfferSchema = z.object({
  tripId: idSchema,
  departAt: instantSchema,
  pickupAt: instantSchema,
  /** The pickup time of the seat that the rider gives up for this one. */
  replacesPickupAt: instantSchema.nullable(),
});
export type SeatOffer = z.infer<typeof seatOfferSchema>;

/** What approving would do now. Only `seat` and `no_trip` can be approved. */
const outlookSchema = z.object({
  verdict: z.enum(['seat', 'no_trip', 'already_rode', 'time_passed']),
  seat: seatOfferSchema.nullable(),
  /** With `no_trip`: a bus runs then, but has no seat to give now. */
  unavailable: z
    .object({
      cause: z.enum(['full', 'not_open_yet', 'other_shift']),
      pickupAt: instantSchema,
    })
    .optional(),
});
export type Outlook = z.infer<typeof outlookSchema>;

export const requestToReviewSchema = extraRequestSchema.extend({
  /** Null once there is nothing left to decide or schedule. */
  outlook: outlookSchema.nullable(),
});
export type RequestToReview = z.infer<typeof requestToReviewSchema>;

const teamPreviewSchema = z.object({
  riderId: idSchema,
  outlook: outlookSchema,
  /** One that is already approved for that time. */
  request: extraRequestSchema.nullable(),
});
export type TeamPreview = z.infer<typeof teamPreviewSchema>;

const DECIDERS = ['manager', 'admin'] as const;

export const requestsApi = {
  list: endpoint({
    method: 'get',
    path: '/extra-requests',
    summary: 'Your latest 50 requests, newest first',
    roles: RIDERS,
    reply: listOf(extraRequestSchema),
  }),
  preview: endpoint({
    method: 'get',
    path: '/extra-requests/preview',
    summary: 'What the approval of such a request would do now',
    roles: RIDERS,
    query: journeySchema,
    reply: outlookSchema.extend({
      /** Those of the journey's two stops on that date. */
      closures: z.array(closedStopSchema).optional(),
    }),
  }),
  create: endpoint({
    method: 'post',
    path: '/extra-requests',
    summary:
      'Ask for an extra trip. Repeating the call returns the same request',
    roles: RIDERS,
    body: newRequestSchema,
    reply: extraRequestSchema,
    status: 201,
  }),
  withdraw: endpoint({
    method: 'post',
    path: '/extra-requests/:id/withdraw',
    summary: 'Withdraw a request of yours that has no seat. Safe to repeat',
    roles: RIDERS,
    reply: extraRequestSchema,
  }),
  toReview: endpoint({
    method: 'get',
    path: '/extra-requests/to-review',
    summary:
      'Your team’s pending requests that can still be met, soonest first',
    roles: ['manager'],
    reply: listOf(requestToReviewSchema),
  }),
  team: endpoint({
    method: 'get',
    path: '/extra-requests/team',
    summary: 'The people whose requests you decide, by name',
    roles: ['manager'],
    reply: listOf(teamMemberSchema),
  }),
  previewTeam: endpoint({
    method: 'post',
    path: '/extra-requests/team/preview',
    summary: 'Which bus each of these riders would get now',
    roles: DECIDERS,
    body: teamJourneySchema,
    reply: listOf(teamPreviewSchema),
  }),
  approveTeam: endpoint({
    method: 'post',
    path: '/extra-requests/team',
    summary:
      'Make an approved request for each of these riders, all or none. Safe to repeat',
    roles: DECIDERS,
    body: teamRequestSchema,
    reply: listOf(extraRequestSchema),
    status: 201,
  }),
  get: endpoint({
    method: 'get',
    path: '/extra-requests/:id',
    summary: 'A request that is yours, or yours to decide',
    roles: [...RIDERS, 'admin'],
    reply: extraRequestSchema,
  }),
  approve: endpoint({
    method: 'post',
    path: '/extra-requests/:id/approve',
    summary:
      'Approve a request: book the matching trip, or leave it for an admin to schedule',
    roles: DECIDERS,
    body: decisionSchema,
    reply: extraRequestSchema,
  }),
  decline: endpoint({
    method: 'post',
    path: '/extra-requests/:id/decline',
    summary:
      'Decline a pending request. An admin can also decline one that is waiting for a bus',
    roles: DECIDERS,
    body: decisionSchema,
    reply: extraRequestSchema,
  }),
};
