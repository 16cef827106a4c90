// The record of admins' changes, a page at a time.

import type {
  Activity,
  ActivityQuery,
} from '@shiftline/shared/contracts/admin/activity';
import type { Page } from '@shiftline/shared/contracts/paging';
import { ActivityEntity } from '../../db/entities/Activity';
import { UserEntity } from '../../db/entities/User';
import { whereDatesAre, whereGiven } from '../../db/filters';
import { readPage } from '../../db/paging';
import type { Caller, Context, Sendable } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';

export async function listActivity(
  ctx: Context,
  caller: Caller,
  query: ActivityQuery
): Promise<Page<Sendable<Activity>>> {
  const { timezone } = await readOrganisation(ctx, caller);
  const { subject, subjectId } = query;
  const builder = ctx.db
    .createQueryBuilder(ActivityEntity, 'activity')
    .leftJoin(UserEntity, 'actor', 'actor.id = activity.actorId')
    .select('activity.id', 'id')
    .addSelect('activity.at', 'at')
    .addSelect('actor.fullName', 'actorName')
    .addSelect('activity.subject', 'subject')
    .addSelect('activity.subjectId', 'subjectId')
    .addSelect('activity.summary', 'summary');
  whereGiven(builder, { orgId: caller.orgId, subject, subjectId });
  whereDatesAre(builder, 'activity.at', query, timezone);

  return readPage(builder, query, {
    search: ['activity.summary', 'actor.fullName'],
    sort: {
      at: 'activity.at',
      actorName: ['actor.fullName', 'activity.at'],
      subject: ['activity.subject', 'activity.at'],
    },
  });
}
