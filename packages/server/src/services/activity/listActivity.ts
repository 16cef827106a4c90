// The record of admins' changes, a page at a time.

import type {
  Activity,
  ActivityQuery,
} from '@shiftline/shared/contracts/admin/activity';
import type { Page } from '@shiftline/shared/contracts/paging';
import { phrase } from '@shiftline/shared/words/phrase';
import { word } from '@shiftline/shared/words/word';
import { ActivityEntity } from '../../db/entities/Activity';
import { OrganisationEntity } from '../../db/entities/Organisation';
import { UserEntity } from '../../db/entities/User';
import { whereDatesAre, whereGiven } from '../../db/filters';
import { readPage } from '../../db/paging';
import type { Caller, Context, Sendable } from '../context';

const ACTOR_NAME = 'coalesce(actor.fullName, :system)';

export async function listActivity(
  ctx: Context,
  caller: Caller,
  query: ActivityQuery
): Promise<Page<Sendable<Activity>>> {
  const { timezone } = await ctx.db.findOneByOrFail(OrganisationEntity, {
    id: caller.orgId,
  });
  const { subject, subjectId } = query;
  const builder = ctx.db
    .createQueryBuilder(ActivityEntity, 'activity')
    .leftJoin(UserEntity, 'actor', 'actor.id = activity.actorId')
    .select('"activity".id, at, "actorId", subject, "subjectId", summary')
    .addSelect(ACTOR_NAME, 'actorName')
    .setParameter('system', word(phrase('common.system')));
  whereGiven(builder, { orgId: caller.orgId, subject, subjectId });
  whereDatesAre(builder, 'activity.at', query, timezone);

  return readPage(builder, query, {
    search: ['activity.summary', ACTOR_NAME],
    sort: {
      at: 'activity.at',
      actorName: [ACTOR_NAME, 'activity.at'],
      subject: ['activity.subject', 'activity.at'],
    },
  });
}
