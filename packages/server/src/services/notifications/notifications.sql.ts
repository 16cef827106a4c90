// Notifications' statements.

import { idSchema } from '@shiftline/shared/contracts/fields';
import { noticeSchema } from '@shiftline/shared/contracts/notices';
import { MAX_UNREAD_COUNT } from '@shiftline/shared/contracts/notifications';
import { z } from 'zod';
import { statement } from '../../db/statement';

/** A write over a set: an import or an announcement notifies thousands. */
export const insertNotifications = statement({
  params: ['orgId', 'now', 'mailDueAt', 'notices'],
  text: `INSERT INTO notifications
      ("orgId", "sentAt", "mailDueAt", "userId", kind, payload)
    SELECT $orgId, $now, $mailDueAt, notice.* FROM json_to_recordset($notices)
      AS notice("userId" uuid, kind notification_kind, payload jsonb)`,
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

const dueNoticeSchema = noticeSchema.and(
  z.object({
    id: idSchema,
    seq: z.number(),
    userId: idSchema,
    sentAt: z.date(),
    timezone: z.string(),
    /** When the trip that it names is due at its last stop. */
    finishAt: z.date().nullable(),
    isForAdmin: z.boolean(),
    /** It asks for a decision that has since been made. */
    isSettled: z.boolean(),
  })
);
export type DueNotice = z.infer<typeof dueNoticeSchema>;

/** A write over a set, which skips what another server has locked. */
export const claimDueNotices = statement({
  params: ['now', 'limit'],
  row: dueNoticeSchema,
  text: `WITH due AS (
      SELECT id FROM notifications WHERE "mailDueAt" <= $now
      ORDER BY "mailDueAt" LIMIT $limit FOR UPDATE SKIP LOCKED
    ),
    claimed AS (
      UPDATE notifications notice SET "mailDueAt" = NULL
      FROM due WHERE notice.id = due.id RETURNING notice.*
    )
    SELECT notice.id, seq, "userId", kind, payload, "sentAt", timezone, "finishAt",
      users.role = 'admin' AS "isForAdmin",
      kind = 'request_submitted' AND EXISTS (
        SELECT FROM extra_requests
        WHERE id = (payload ->> 'requestId')::uuid AND status <> 'pending'
      ) AS "isSettled"
    FROM claimed notice
    JOIN users ON users.id = "userId"
    JOIN organisations ON organisations.id = notice."orgId"
    LEFT JOIN trips ON trips.id =
      coalesce(payload ->> 'tripId', payload #>> '{seat,tripId}')::uuid`,
});
