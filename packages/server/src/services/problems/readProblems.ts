// Reports as those who made them and as admins see them.

import type {
  AdminProblem,
  ProblemListQuery,
  ProblemRecord,
} from '@shiftline/shared/contracts/admin/problems';
import {
  driverProblemKindSchema,
  riderProblemKindSchema,
  type Problem,
} from '@shiftline/shared/contracts/problems';
import { In } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { ProblemEntity } from '../../db/entities/Problem';
import { TripEntity } from '../../db/entities/Trip';
import { UserEntity } from '../../db/entities/User';
import { whereGiven } from '../../db/filters';
import { readPage } from '../../db/paging';
import { isoText } from '../../db/statement';
import { byId } from '../../lib/collections';
import { found } from '../../lib/refusal';
import { readBooking } from '../bookings/readBookings';
import type { Caller, Context, Sendable, Tenant } from '../context';

export const toProblem = ({
  orgId,
  reporterId,
  tappedAt,
  answeredById,
  ...problem
}: ProblemEntity): Sendable<Problem> => problem;

/** A driver inherits the reports of the trip's earlier drivers. */
export const readOwnProblems = (
  { db }: Context,
  caller: Caller,
  tripId: string
) =>
  db.find(ProblemEntity, {
    where:
      caller.role === 'driver'
        ? { tripId, kind: In(driverProblemKindSchema.options) }
        : { tripId, reporterId: caller.id },
    order: { reportedAt: 'DESC' },
  });

export async function listOwnProblems(
  ctx: Context,
  caller: Caller,
  id: string
) {
  found(await ctx.db.existsBy(TripEntity, { id, orgId: caller.orgId }), 'trip');
  return (await readOwnProblems(ctx, caller, id)).map(toProblem);
}

const selectProblems = ({ db }: Context, { orgId }: Tenant) =>
  db
    .createQueryBuilder(ProblemEntity, 'p')
    .innerJoin(TripEntity, 't', 't.id = p.tripId')
    .innerJoin(UserEntity, 'reporter', 'reporter.id = p.reporterId')
    .leftJoin(UserEntity, 'admin', 'admin.id = p.answeredById')
    .select(
      `p.id, p."tripId", p.kind, p.minutes, p.note, p.status, p.answer, p."reporterId",
       ${isoText('p', 'reportedAt', 'answeredAt')},
       t."routeName", t.direction, t.plate, ${isoText('t', 'departAt')}`
    )
    .addSelect('reporter.fullName', 'reporterName')
    .addSelect('admin.fullName', 'answeredByName')
    .where({ orgId });

export const listProblemsBy = (
  ctx: Context,
  reporter: Caller,
  latest: number
) =>
  selectProblems(ctx, reporter)
    .andWhere({ reporterId: reporter.id })
    .orderBy('p.reportedAt', 'DESC')
    .limit(latest)
    .getRawMany<AdminProblem>();

export function listProblems(
  ctx: Context,
  caller: Caller,
  query: ProblemListQuery
) {
  const { status, kind, tripId, view } = query;
  const selection = selectProblems(ctx, caller);
  whereGiven(selection, { status, kind, tripId });
  if (view === 'to_answer')
    selection.andWhere({
      status: 'open',
      kind: In(riderProblemKindSchema.options),
    });
  return readPage<AdminProblem, ProblemListQuery['sort']>(selection, query, {
    search: ['reporter.fullName', 't.routeName', 't.plate', 'p.note'],
    sort: {
      reportedAt: 'p.reportedAt',
      kind: ['p.kind', 'p.reportedAt'],
      reporterName: 'reporter.fullName',
      departAt: 't.departAt',
    },
  });
}

/** Of a rider who cancelled and booked again, the latest. */
export const findReportersSeat = (
  { db }: Context,
  { tripId, reporterId }: Pick<ProblemEntity, 'tripId' | 'reporterId'>
) =>
  db.findOne(BookingEntity, {
    where: { tripId, riderId: reporterId },
    order: { cancelledAt: { direction: 'DESC', nulls: 'FIRST' } },
  });

async function readDriverNames({ db }: Context, id: string) {
  const { driverId, relievedAt } = await db.findOneByOrFail(TripEntity, { id });
  const earlier = Object.entries(relievedAt)
    .sort(([, a], [, b]) => a.localeCompare(b))
    .map(([driver]) => driver);
  const ids = [...new Set([...earlier, driverId])];
  const drivers = byId(await db.findBy(UserEntity, { id: In(ids) }));
  return ids.flatMap(driver => drivers.get(driver)?.fullName ?? []);
}

export async function readProblem(
  ctx: Context,
  caller: Caller,
  id: string
): Promise<ProblemRecord> {
  const problem = found(
    await selectProblems(ctx, caller)
      .andWhere({ id })
      .getRawOne<AdminProblem>(),
    'problem'
  );
  const seat = await findReportersSeat(ctx, problem);
  return {
    ...problem,
    booking: seat && (await readBooking(ctx, caller, seat.id)),
    driverNames: await readDriverNames(ctx, problem.tripId),
  };
}
