// The dispatcher's board: running trips, overdue ones and the next to leave.

import {
  NEVER_RAN_WITHIN_DAYS,
  type Today,
} from '@shiftline/shared/contracts/admin/today';
import type { AdminTrip } from '@shiftline/shared/contracts/admin/trips';
import { isActiveSql } from '@shiftline/shared/rules/bookings';
import {
  addMinutes,
  daysBefore,
  localDate,
  spanOfDates,
} from '@shiftline/shared/rules/time';
import { isTripOverSql, overdueIfDueBy } from '@shiftline/shared/rules/trips';
import {
  And,
  Between,
  LessThan,
  LessThanOrEqual,
  MoreThan,
  MoreThanOrEqual,
  Not,
} from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { TripEntity } from '../../db/entities/Trip';
import { idsOf } from '../../lib/collections';
import type { Caller, Context, Sendable } from '../context';
import { readRoutes } from '../network/readRoutes';
import { readStuckMail } from '../notifications/mail/stuckMail';
import { readOrganisation } from '../organisations/readOrganisation';
import { readProgressOfTrips } from '../tracking/readProgress';
import { selectAdminTrips } from './adminTrips';

const NEXT_TRIPS_SHOWN = 40;
/** Late in the evening, the board looks past midnight. */
const LOOKS_AHEAD_HOURS = 8;

/** After this long its riders have found their own way. */
const CUT_SHORT_SHOWN_MIN = 3 * 60;

function readCutShortTrips({ db, clock }: Context, { orgId }: Caller) {
  const since = addMinutes(clock.now(), -CUT_SHORT_SHOWN_MIN);
  return db
    .createQueryBuilder(TripEntity, 't')
    .innerJoin(
      BookingEntity,
      'lost',
      `lost.tripId = t.id AND lost.cancelCause = 'trip' AND lost.status = 'cancelled'`
    )
    .leftJoin(
      BookingEntity,
      'other',
      `other.riderId = lost.riderId AND other.direction = lost.direction
        AND other.shiftDate = lost.shiftDate AND ${isActiveSql('other')}`
    )
    .select('t.id, t."routeName", t."departAt"')
    .addSelect('count(*)', 'riders')
    .where({
      orgId,
      cutShort: true,
      endedAt: MoreThan(since),
      departAt: Between(daysBefore(since, 1), daysBefore(since, -1)),
    })
    .andWhere('other.id IS NULL')
    .groupBy('t.id')
    .orderBy('t.departAt')
    .getRawMany<Today['cutShort'][number]>();
}

export async function readToday(
  ctx: Context,
  caller: Caller
): Promise<Sendable<Today>> {
  const { orgId } = caller;
  const { timezone } = await readOrganisation(ctx, caller);
  const now = ctx.clock.now();
  const date = localDate(now, timezone);
  const { start, end } = spanOfDates(date, date, timezone);

  const lookAhead = addMinutes(now, LOOKS_AHEAD_HOURS * 60);
  const next = await ctx.db.find(TripEntity, {
    select: { id: true },
    where: {
      orgId,
      status: 'scheduled',
      departAt: And(MoreThan(now), LessThan(end > lookAhead ? end : lookAhead)),
    },
    order: { departAt: 'ASC', id: 'ASC' },
    take: NEXT_TRIPS_SHOWN,
  });
  const trips = await selectAdminTrips(ctx, caller)
    .andWhere(`NOT ${isTripOverSql('t', ':now')}`, { now })
    .andWhere(
      `(t.status = 'started' OR t.departAt <= :now OR t.id = ANY(:next))`,
      { next: idsOf(next) }
    )
    .getRawMany<AdminTrip>();
  const running = trips.filter(({ status }) => status === 'started');
  const [progress, routes, tripsToday, neverRan, cutShort] = await Promise.all([
    readProgressOfTrips(ctx, caller, idsOf(running)),
    readRoutes(
      ctx,
      caller,
      trips.map(({ routeId }) => routeId)
    ),
    ctx.db.countBy(TripEntity, {
      orgId,
      status: Not('cancelled'),
      departAt: And(MoreThanOrEqual(start), LessThan(end)),
    }),
    ctx.db.countBy(TripEntity, {
      orgId,
      status: 'scheduled',
      departAt: Between(daysBefore(now, NEVER_RAN_WITHIN_DAYS), now),
      finishAt: LessThanOrEqual(overdueIfDueBy(now)),
    }),
    readCutShortTrips(ctx, caller),
  ]);
  const lines = routes.map(({ id, polyline }) => ({ id, polyline }));
  const stuckMail = await readStuckMail(ctx, caller);
  return { trips, progress, lines, tripsToday, neverRan, cutShort, stuckMail };
}
