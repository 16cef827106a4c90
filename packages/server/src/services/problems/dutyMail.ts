// Mails the transport desk at once about breakdowns, safety and overdue starts.

import {
  dueToStart,
  dueToStartSql,
  isBrokenDown,
  LATE_START_MIN,
} from '@shiftline/shared/rules/stranded';
import { minutesBehind } from '@shiftline/shared/rules/progress';
import { addMinutes, localTime } from '@shiftline/shared/rules/time';
import { isTripOverSql } from '@shiftline/shared/rules/trips';
import { phrase, type Wordable } from '@shiftline/shared/words/phrase';
import { BookingEntity } from '../../db/entities/Booking';
import type { ProblemEntity } from '../../db/entities/Problem';
import { TripEntity } from '../../db/entities/Trip';
import { UserEntity } from '../../db/entities/User';
import { idsOf } from '../../lib/collections';
import { nameTrips } from '../activity/names';
import { inTransaction, type Context, type Tenant, type Tx } from '../context';
import { queueMail } from '../notifications/mail/outbox';
import { readAdminSettings } from '../organisations/readOrganisation';
import { sweepEach } from '../sweep';

const WORTH_SENDING_MIN = 24 * 60;

async function readRecipients(tx: Tx, { orgId }: Tenant) {
  const { dutyEmails } = await readAdminSettings(tx, { orgId });
  if (dutyEmails.length > 0)
    return dutyEmails.map(address => ({ orgId, address }));
  const admins = await tx.db.findBy(UserEntity, { orgId, role: 'admin' });
  return admins.map(({ id }) => ({ userId: id }));
}

interface DutyMail {
  subject: Wordable;
  facts: (Wordable | null | false)[];
  path: string;
}

export async function mailDesk(tx: Tx, tenant: Tenant, mail: DutyMail) {
  const { subject, facts, path } = mail;
  const content = {
    subject,
    heading: subject,
    paragraphs: facts.flatMap(fact => fact || []),
    isList: true,
    link: { label: phrase('mail.duty.link'), path },
    footnote: phrase('mail.duty.footnote'),
  };
  const expiresAt = addMinutes(tx.clock.now(), WORTH_SENDING_MIN);
  const recipients = await readRecipients(tx, tenant);
  await queueMail(
    tx,
    recipients.map(to => ({ ...to, content, expiresAt, urgency: 'immediate' }))
  );
}

const readName = async ({ db }: Tx, id: string) =>
  (await db.findOneByOrFail(UserEntity, { id })).fullName;

async function describeTrip(tx: Tx, trip: TripEntity) {
  const { id: tripId, plate, seatsTaken } = trip;
  const waiting = await tx.db.countBy(BookingEntity, {
    tripId,
    status: 'booked',
  });
  return [
    phrase('mail.duty.riders', { waiting, onBoard: seatsTaken - waiting }),
    phrase('mail.duty.crew', {
      driver: await readName(tx, trip.driverId),
      plate,
    }),
  ];
}

/** A duty address may be a list that drivers read, so riders stay unnamed. */
export async function mailProblem(
  tx: Tx,
  trip: TripEntity,
  event: `${'broken_down' | 'safety'}${'' | '_withdrawn'}`,
  { note, reportedAt }: Pick<ProblemEntity, 'note' | 'reportedAt'>
): Promise<void> {
  const { timezone } = await readAdminSettings(tx, trip);
  const trips = await nameTrips(tx, trip, [trip.id]);
  const subject = phrase(`mail.duty.${event}`, { trips });
  const time = localTime(reportedAt, timezone);
  await mailDesk(
    tx,
    trip,
    event.startsWith('safety')
      ? {
          subject,
          facts: [phrase('mail.duty.byRider', { time })],
          path: `/problems?view=all&kind=safety`,
        }
      : {
          subject,
          path: `/trips/${trip.id}`,
          facts: [
            phrase('mail.duty.byDriver', { time }),
            note && phrase('notices.quoted', { text: note }),
            ...(await describeTrip(tx, trip)),
          ],
        }
  );
}

const selectLateStarts = ({ db }: Context, now: Date) =>
  db
    .createQueryBuilder(TripEntity, 't')
    .where(`t.status = 'scheduled' AND t.seatsTaken > 0`)
    .andWhere('t.departAt BETWEEN :since AND :dueBy', {
      since: addMinutes(now, -WORTH_SENDING_MIN),
      dueBy: addMinutes(now, -LATE_START_MIN.mailed),
    })
    .andWhere(`${dueToStartSql('t')} <= :dueBy`)
    .andWhere(`NOT ${isTripOverSql('t', ':now')}`, { now })
    .andWhere('t.lateStartMailedFor IS DISTINCT FROM t.departAt');

async function mailLateStart(tx: Tx, id: string) {
  const now = tx.clock.now();
  const trip = await selectLateStarts(tx, now)
    .andWhere({ id })
    .setLock('for_no_key_update')
    .setOnLocked('skip_locked')

    .getOne();
  if (!trip) return;

  await tx.db.update(TripEntity, trip.id, {
    lateStartMailedFor: trip.departAt,
  });
  // The desk has had a mail about the breakdown.
  if (isBrokenDown(trip)) return;
  const trips = await nameTrips(tx, trip, [trip.id]);
  await mailDesk(tx, trip, {
    subject: phrase('mail.duty.not_started', { trips }),
    path: `/trips/${trip.id}`,
    facts: [
      phrase('mail.duty.overdue', {
        minutes: minutesBehind(dueToStart(trip), now),
      }),
      trip.problem && phrase('mail.duty.delayReported'),
      ...(await describeTrip(tx, trip)),
    ],
  });
}

export async function mailLateStarts(ctx: Context): Promise<void> {
  const trips = await selectLateStarts(ctx, ctx.clock.now()).getMany();
  await sweepEach(ctx, 'mail late starts', idsOf(trips), id =>
    inTransaction(ctx, tx => mailLateStart(tx, id))
  );
}
