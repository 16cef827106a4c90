// An organisation's closures, a page at a time.

import type {
  Closure,
  ClosureListQuery,
} from '@shiftline/shared/contracts/admin/timetables';
import type { Page } from '@shiftline/shared/contracts/paging';
import { ClosureEntity } from '../../db/entities/Closure';
import { readPage } from '../../db/paging';
import type { Caller, Context } from '../context';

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
