// Searches, sorts and pages a query that selects raw columns.

import type { Page, PageQuery } from '@shiftline/shared/contracts/paging';
import { searchPatterns } from '@shiftline/shared/rules/search';
import { Any, type ObjectLiteral, type SelectQueryBuilder } from 'typeorm';

type Builder = SelectQueryBuilder<ObjectLiteral>;

interface Columns<Sort extends string> {
  /** Each typed word has to occur in one of these. */
  search: string[];
  /** Expressions, never aliases. Of several, the later ones break ties. */
  sort: Record<Sort, string | string[]>;
}

export function whereWordsOccur(
  builder: Builder,
  search: string,
  columns: string[]
) {
  const patterns = searchPatterns(search);
  if (patterns.length === 0) return;
  // The patterns spell out each letter, and a name's collation only slows them.
  builder.andWhere(
    `concat_ws(' ', ${columns.join(', ')}) COLLATE "C" ~ ALL (:searchPatterns)`,
    { searchPatterns: patterns }
  );
}

/**
 * Finds the page's ids first, so that the rows which are sorted and skipped
 * carry no other column, and PostgreSQL drops the left joins for those.
 */
async function readRows<Row>(
  sorted: Builder,
  { page, pageSize }: PageQuery
): Promise<Row[]> {
  const keys = await sorted
    .clone()
    .select(`"${sorted.alias}"."id"`, 'pageKey')
    .offset((page - 1) * pageSize)
    .limit(pageSize)
    .getRawMany<{ pageKey: unknown }>();
  return sorted
    .andWhere({ id: Any(keys.map(({ pageKey }) => pageKey)) })
    .getRawMany<Row>();
}

export async function readPage<Row, Sort extends string>(
  builder: Builder,
  query: PageQuery<Sort>,
  columns: Columns<Sort>
): Promise<Page<Row>> {
  const { search = '', sort, order } = query;
  whereWordsOccur(builder, search, columns.search);
  const counter = builder.clone().select('count(*)', 'total');
  for (const column of [columns.sort[sort], `${builder.alias}.id`].flat())
    builder.addOrderBy(column, order === 'asc' ? 'ASC' : 'DESC');

  const [counted, items] = await Promise.all([
    counter.getRawOne<{ total: number }>(),
    readRows<Row>(builder, query),
  ]);
  return { items, total: counted?.total ?? 0 };
}
