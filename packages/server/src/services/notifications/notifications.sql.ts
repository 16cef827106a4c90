// Notifications' statements.

import { idSchema } from '@shiftline/shared/contracts/fields';
import { noticeSchema } from '@shiftline/shared/contracts/notices';
import {
  INBOX_PAGE_SIZE,
  MAX_UNREAD_COUNT,
} from '@shiftline/shared/contracts/notifications';
import { LANGUAGE_CODES } from '@shiftline/shared/words/languages';
import { z } from 'zod';
import { statement } from '../../db/statement';
import { READERS_LANGUAGE } from '../organisations/language.sql';

/** A write over a set: an import or an announcement notifies thousands. */
export const insertNotifications = statement({
  name: 'insert-notifications',
  params: ['orgId', 'now', 'mailDueAt', 'notices'],
  text: `INSERT INTO notifications
      ("orgId", "sentAt", "mailDueAt", "userId", kind, payload, "laterTripIds")
    SELECT $orgId, $now, $mailDueAt, notice.* FROM json_to_recordset($notices)
      AS notice("userId" uuid, kind notification_kind, payload jsonb,
        "laterTripIds" uuid[])`,
});

/** Prepared: every opening of the app reads it. */
export const selectUnreadCount = statement({
  name: 'unread-count',
  params: ['orgId', 'id'],
  row: z.object({ count: z.number() }),
  text: `SELECT count(*) FROM (
    SELECT FROM notifications WHERE "orgId" = $orgId AND "userId" = $id AND NOT read
    LIMIT ${MAX_UNREAD_COUNT}) unread`,
});

/**
 * Prepared: every app asks on reconnecting and on each notice. `since` is compared
 * as a row, or the plan may go by the age index through everyone's new notices.
 */
export const selectInboxPage = statement({
  name: 'inbox-page',
  params: ['orgId', 'userId', 'since', 'before', 'withAcknowledged'],
  row: noticeSchema.and(
    z.object({
      id: idSchema,
      sentAt: z.date(),
      read: z.boolean(),
      timezone: z.string(),
      language: z.enum(LANGUAGE_CODES),
    })
  ),
  text: `SELECT notice.id, kind, payload, "sentAt", read, timezone,
      ${READERS_LANGUAGE} AS language
    FROM notifications notice
    JOIN organisations org ON org.id = notice."orgId"
    JOIN users person ON person.id = "userId"
    WHERE org.id = $orgId AND "userId" = $userId
      AND ("userId", "sentAt") > ($userId, $since)
      AND ($withAcknowledged OR NOT acknowledged)
      AND ($before::uuid IS NULL OR ("sentAt", seq) < (
        SELECT "sentAt", seq FROM notifications WHERE id = $before AND "userId" = $userId))
    ORDER BY "sentAt" DESC, seq DESC LIMIT ${INBOX_PAGE_SIZE}`,
});

const dueNoticeSchema = noticeSchema.and(
  z.object({
    id: idSchema,
    seq: z.number(),
    userId: idSchema,
    sentAt: z.date(),
    laterTripIds: z.array(idSchema).nullable(),
    timezone: z.string(),
    /** When the trip that it names is due at its last stop. */
    finishAt: z.date().nullable(),
    isForAdmin: z.boolean(),
    /** The mobile of someone without a mailbox. */
    textTo: z.string().nullable(),
    /** It asks for a decision that has since been made. */
    isSettled: z.boolean(),
  })
);
export type DueNotice = z.infer<typeof dueNoticeSchema>;

const selectDueNotices = (source: string, moreColumns = '') => `
  SELECT notice.id, seq, "userId", kind, payload, "sentAt", "laterTripIds",
    timezone, "finishAt", users.role = 'admin' AS "isForAdmin",
    CASE WHEN users."noMailbox" THEN users.mobile END AS "textTo",
    kind = 'request_submitted' AND EXISTS (
      SELECT FROM extra_requests
      WHERE id = (payload ->> 'requestId')::uuid AND status <> 'pending'
    ) AS "isSettled" ${moreColumns}
  FROM ${source} notice
  JOIN users ON users.id = "userId"
  JOIN organisations ON organisations.id = notice."orgId"
  LEFT JOIN trips ON trips.id =
    coalesce(payload ->> 'tripId', payload #>> '{seat,tripId}')::uuid`;

/** Servers take turns, so that each sees all mail that came before its own. */
export const lockMailOrder = statement({
  params: [],
  text: `SELECT FROM pg_advisory_xact_lock(hashtext('mail order'))`,
});

/** A write over a set. It skips what a phone is acknowledging just now. */
export const claimDueNotices = statement({
  params: ['ids'],
  row: dueNoticeSchema,
  text: `WITH due AS (
      SELECT id FROM notifications WHERE id = ANY($ids) AND "mailDueAt" IS NOT NULL
      FOR UPDATE SKIP LOCKED
    ),
    claimed AS (
      UPDATE notifications notice SET "mailDueAt" = NULL
      FROM due WHERE notice.id = due.id RETURNING notice.*
    )
    ${selectDueNotices('claimed')}`,
});

/**
 * A write over a set: waiting mails that share a topic with these new ones. A
 * cancellation takes the topic from them, and those are returned. Other news
 * builds on them, so they become as urgent as it is and still go first.
 */
export const outdateEarlierMails = statement({
  params: ['ids'],
  row: dueNoticeSchema.and(
    z.object({ mailId: idSchema, topics: z.array(z.string()) })
  ),
  text: `WITH shared AS (
      SELECT earlier.id,
        min(later.urgency) FILTER (WHERE kind <> 'trip_cancelled') AS urgency,
        array_agg(topic) FILTER (WHERE kind = 'trip_cancelled') AS cancelled
      FROM queued_mails later
      JOIN notifications notice ON notice.id = later."notificationId"
      JOIN queued_mails earlier
        ON earlier."userId" = later."userId" AND earlier.turn < later.turn
      JOIN unnest(later.topics) topic ON topic = ANY(earlier.topics)
      WHERE later.id = ANY($ids) GROUP BY earlier.id
    ),
    outdated AS (
      UPDATE queued_mails mail SET urgency = least(mail.urgency, shared.urgency),
        topics = ARRAY(SELECT unnest(topics) EXCEPT SELECT unnest(cancelled))
      FROM shared, notifications notice
      WHERE mail.id = shared.id AND notice.id = mail."notificationId"
      RETURNING notice.*, mail.id AS "mailId", topics, cancelled
    )
    ${selectDueNotices('outdated', ', "mailId", topics')}
    WHERE notice.cancelled IS NOT NULL`,
});
