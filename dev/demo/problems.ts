// The transport desk's numbers, and riders' reports about their last rides.

import { BookingEntity } from '../../packages/server/src/db/entities/Booking';
import { OrganisationEntity } from '../../packages/server/src/db/entities/Organisation';
import { ProblemEntity } from '../../packages/server/src/db/entities/Problem';
import type { Context } from '../../packages/server/src/services/context';
import { answerProblem } from '../../packages/server/src/services/problems/answerProblems';
import { reportProblem } from '../../packages/server/src/services/problems/reportProblems';
import { LessThan, Not } from 'typeorm';
import { daysAgo } from './asOf';
import { DEMO_ORG_ID as orgId, LOGINS } from './logins';

// prettier-ignore
const REPORTS = [
  { riderId: LOGINS.rider.id, status: 'attended', kind: 'lost_item', note: 'A blue lunch bag, second row on the left.',
    answer: 'We have it. Collect it at the gatehouse.' },
  { riderId: Not(LOGINS.rider.id), status: 'no_show', kind: 'was_on_board', note: 'My phone was flat, so I couldn’t scan.',
    answer: null },
] as const;

export async function reportProblems(ctx: Context): Promise<void> {
  if (await ctx.db.existsBy(ProblemEntity, { orgId })) return;
  // Numbers from 030 23125 are reserved for fiction.
  await ctx.db.update(OrganisationEntity, orgId, {
    deskPhone: '030 23125 140',
    emergencyPhone: '030 23125 112',
  });

  const earlier = daysAgo(ctx, 0.5);
  for (const { riderId, status, answer, ...report } of REPORTS) {
    const seat = await ctx.db.findOne(BookingEntity, {
      where: {
        orgId,
        riderId,
        status,
        arriveAt: LessThan(earlier.clock.now()),
      },
      order: { pickupAt: 'DESC' },
    });
    if (!seat) continue;
    const rider = { id: seat.riderId, orgId, role: 'rider' } as const;
    const { id } = await reportProblem(earlier, rider, seat.tripId, report);
    if (answer)
      await answerProblem(daysAgo(ctx, 0.4), LOGINS.admin, id, {
        answer,
        close: true,
      });
  }
}
