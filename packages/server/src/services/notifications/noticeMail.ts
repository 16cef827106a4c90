// Turns a notification into a mail, and says how long that is worth sending.

import type {
  Notice,
  RequestFacts,
  TripFacts,
} from '@shiftline/shared/contracts/notices';
import { dayAndTime } from '@shiftline/shared/words/noticePhrases';
import { describeNotice } from '@shiftline/shared/words/noticeText';
import {
  addMinutes,
  instantAt,
  millis,
  type Time,
} from '@shiftline/shared/rules/time';
import { OVERDUE_AFTER_MIN } from '@shiftline/shared/rules/trips';
import type { MailContent } from './mail/mailContent';
import type { OutgoingMail } from './mail/outbox';

const ANNOUNCEMENT_LASTS_MIN = 24 * 60;

export type UnacknowledgedNotice = Notice & {
  id: string;
  seq: number;
  userId: string;
  sentAt: Date;
  timezone: string;
  isForAdmin: boolean;
  /** When the trip that it names is due at its last stop. */
  finishAt: Date | null;
};

interface Relevance extends Pick<OutgoingMail, 'expiresAt' | 'tripId'> {
  /** The time of travel, for the subject line. */
  at?: string;
}

function ofTrip(
  { tripId, pickupAt }: TripFacts,
  finishAt: Date | null,
  laterPickups: Time[] = []
): Relevance {
  const lastMoment = Math.max(
    millis(finishAt ?? pickupAt),
    millis(laterPickups.at(-1) ?? pickupAt)
  );
  return {
    at: pickupAt,
    expiresAt: addMinutes(lastMoment, OVERDUE_AFTER_MIN),
    // News of several trips outlasts the first of them.
    tripId: laterPickups.length === 0 ? tripId : null,
  };
}

function ofRequest(
  { date, desiredTime }: RequestFacts,
  timezone: string
): Relevance {
  const desiredAt = instantAt(date, desiredTime, timezone);
  return {
    at: desiredAt.toISOString(),
    expiresAt: addMinutes(desiredAt, OVERDUE_AFTER_MIN),
  };
}

const ofAnnouncement = (sentAt: Date, finishAt: Date | null): Relevance => ({
  expiresAt: finishAt
    ? addMinutes(finishAt > sentAt ? finishAt : sentAt, OVERDUE_AFTER_MIN)
    : addMinutes(sentAt, ANNOUNCEMENT_LASTS_MIN),
});

function relevanceOf({
  kind,
  payload,
  sentAt,
  timezone,
  finishAt,
}: UnacknowledgedNotice): Relevance {
  switch (kind) {
    case 'trip_assigned':
    case 'trip_changed':
      return ofTrip(payload, finishAt, payload.laterPickups);
    // These two outlast End: a broken-down trip is ended while riders still wait.
    case 'trip_cancelled':
      return {
        ...ofTrip(payload, finishAt, payload.laterPickups),
        tripId: null,
      };
    case 'announcement':
      return ofAnnouncement(sentAt, finishAt);
    case 'request_approved':
      return payload.seat
        ? ofTrip(payload.seat, finishAt)
        : ofRequest(payload, timezone);
    case 'request_submitted':
    case 'request_declined':
      return ofRequest(payload, timezone);
  }
}

function contentOf(
  notice: UnacknowledgedNotice,
  at: string | undefined
): MailContent {
  const { kind, timezone, isForAdmin } = notice;
  const { title, body } = describeNotice(notice, timezone);
  const isList = kind !== 'announcement';
  const content = {
    subject: at ? `${title}: ${dayAndTime(at, timezone)}` : title,
    heading: title,
    paragraphs: isList ? body.split(/\n+/) : [body],
    isList,
  };
  // Admins have no phone app, and hear only of requests.
  if (isForAdmin)
    return {
      ...content,
      link: { label: 'Review requests', path: '/requests' },
    };

  if (kind === 'request_submitted')
    content.paragraphs.push('Decide it under Approvals in the app');
  return {
    ...content,
    footnote:
      'This comes by email because the app on your phone hasn’t shown it.',
  };
}

export function mailOf(notice: UnacknowledgedNotice): OutgoingMail {
  const { at, ...lifetime } = relevanceOf(notice);
  return {
    userId: notice.userId,
    notificationId: notice.id,
    turn: notice.seq,
    ...lifetime,
    content: contentOf(notice, at),
  };
}
