// An organisation's closures, and the lock under which its timetables change.

import type {
  Closure,
  ClosureListQuery,
} from '@shiftline/shared/contracts/admin/timetables';
import type { Page } from '@shiftline/shared/contracts/paging';
import { ClosureEntity } from '../../db/entities/Closure';
import { OrganisationEntity } from '../../db/entities/Organisation';
import { readPage } from '../../db/paging';
import type { Caller, Context, Tx } from '../context';
import type { Calendar } from './departures';

/**
 * Edits, closures and the sweep take turns under the organisation's row, so
 * that no trip is made for a date that is being closed.
 */
export async function lockCalendar(
  { db, clock }: Tx,
  { orgId }: Pick<Caller, 'orgId'>
): Promise<Calendar> {
  const { timezone, nightShiftEndsBy } = await db.findOneOrFail(
    OrganisationEntity,
    {
      where: { id: orgId },
      lock: { mode: 'for_no_key_update' },
    }
  );
  const closures = await db.findBy(ClosureEntity, { orgId });
  return { timezone, nightShiftEndsBy, closures, now: clock.now() };
}

export const listClosures = (
  { db }: Context,
  { orgId }: Caller,
  query: ClosureListQuery
): Promise<Page<Closure>> =>
  readPage(
    db
      .createQueryBuilder(ClosureEntity, 'closure')
      .select('id, name, "fromDate", "untilDate"')
      .where({ orgId }),
    query,
    {
      search: ['closure.name'],
      sort: { fromDate: 'closure.fromDate', name: 'closure.name' },
    }
  );
