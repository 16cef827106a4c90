// Turns a notification into a mail, and says how long that is worth sending.

import type {
  RequestFacts,
  TripFacts,
} from '@shiftline/shared/contracts/notices';
import {
  addDays,
  addMinutes,
  instantAt,
  localDate,
  millis,
  type Time,
} from '@shiftline/shared/rules/time';
import { hasReached, OVERDUE_AFTER_MIN } from '@shiftline/shared/rules/trips';
import { dateAndTime, noticePhrases } from '@shiftline/shared/words/noticeText';
import { joined, phrase } from '@shiftline/shared/words/phrase';
import type { Context } from '../context';
import type { MailContent, PlainText } from './mail/mailContent';
import type { OutgoingMail } from './mail/outbox';
import { gatewayAddress } from './mail/sms';
import type { DueNotice } from './notifications.sql';

const ANNOUNCEMENT_LASTS_MIN = 24 * 60;
/** Any news of travel this soon is urgent. */
const URGENT_WITHIN_MIN = 3 * 60;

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
}: DueNotice): Relevance {
  switch (kind) {
    case 'trip_assigned':
    case 'trip_changed':
      return ofTrip(payload, finishAt, payload.laterPickups);
    // This outlasts End: a broken-down trip is ended while riders still wait.
    case 'trip_cancelled':
      return {
        ...ofTrip(payload, finishAt, payload.laterPickups),
        ...(payload.cutShort && ofAnnouncement(sentAt, finishAt)),
        tripId: null,
      };
    case 'request_approved':
      return payload.seat
        ? ofTrip(payload.seat, finishAt)
        : ofRequest(payload, timezone);
    case 'request_submitted':
    case 'request_declined':
      return ofRequest(payload, timezone);
    default:
      return {
        ...(payload.request && ofRequest(payload.request, timezone)),
        ...ofAnnouncement(sentAt, finishAt),
      };
  }
}

function contentOf(
  notice: DueNotice,
  at: string | undefined,
  { title, body } = noticePhrases(notice, notice.timezone)
): MailContent | PlainText {
  if (notice.textTo)
    return {
      text: phrase('mail.notice.text', { title, body }),
      endingIfCut: phrase('mail.notice.textEnding'),
    };

  const { kind, timezone, isForAdmin } = notice;
  const isOfAbsence = 'away' in notice.payload;
  const when = !isOfAbsence && at && dateAndTime(at, timezone);
  const content = {
    subject: when ? phrase('mail.notice.subject', { title, when }) : title,
    heading: title,
    paragraphs: [body],
    isList: kind !== 'announcement',
  };
  // Admins have no phone app, and hear only of requests.
  const label = phrase('mail.notice.reviewRequests');
  if (isForAdmin) return { ...content, link: { label, path: '/requests' } };

  if (kind === 'request_submitted')
    content.paragraphs.push(phrase('mail.notice.decideInApp'));
  return { ...content, footnote: phrase('mail.notice.footnote') };
}

function isUrgent({ kind, payload, sentAt }: DueNotice, at?: string) {
  if (kind === 'trip_cancelled' || kind === 'trip_changed') return true;
  if (kind === 'announcement' && !payload.request)
    return payload.tripId !== null;
  return at && hasReached(addMinutes(sentAt, URGENT_WITHIN_MIN), at);
}

/** The ids of the trips and the request whose state it tells. */
function topicsOf({ payload, laterTripIds }: DueNotice): string[] {
  if ('laterPickups' in payload)
    return [payload.tripId, ...(laterTripIds ?? [])];
  if ('request' in payload && payload.request)
    return [payload.request.requestId];
  if (!('requestId' in payload)) return [];
  const seat = 'seat' in payload && payload.seat;
  return seat ? [payload.requestId, seat.tripId] : [payload.requestId];
}

/** Urgent news of a trip today or tomorrow. */
function isWorthAText(notice: DueNotice, at?: string) {
  const { sentAt, finishAt, timezone } = notice;
  const tomorrow = addDays(localDate(sentAt, timezone), 1);
  const date = localDate(at ?? finishAt ?? sentAt, timezone);
  return isUrgent(notice, at) && date <= tomorrow;
}

export function mailOf(ctx: Context, notice: DueNotice): OutgoingMail {
  const { at, ...lifetime } = relevanceOf(notice);
  const address = gatewayAddress(ctx, notice.textTo);
  return {
    userId: notice.userId,
    ...(address && isWorthAText(notice, at) && { address }),
    notificationId: notice.id,
    urgency: isUrgent(notice, at) ? 'urgent' : 'normal',
    turn: notice.seq,
    topics: topicsOf(notice),
    ...lifetime,
    content: contentOf(notice, at),
  };
}

/** A waiting mail without the trips that have since been cancelled, if any remain. */
export function contentStillTrue(notice: DueNotice, tripsLeft: string[]) {
  const { payload, laterTripIds, timezone } = notice;
  if (!('laterPickups' in payload)) return null;
  const laterPickups = payload.laterPickups.filter((_, index) => {
    const tripId = laterTripIds?.[index];
    return !tripId || tripsLeft.includes(tripId);
  });
  if (tripsLeft.includes(payload.tripId)) {
    const shorter = {
      ...notice,
      payload: { ...payload, laterPickups, roster: undefined },
    };
    return contentOf(shorter as DueNotice, payload.pickupAt);
  }
  if (laterPickups.length === 0) return null;

  // Of its later trips, a notice holds only the times.
  const times = laterPickups.map(pickupAt => dateAndTime(pickupAt, timezone));
  return contentOf(notice, laterPickups[0], {
    title: noticePhrases(notice, timezone).title,
    body: joined([...times, phrase('mail.notice.detailsInApp')], '\n'),
  });
}
