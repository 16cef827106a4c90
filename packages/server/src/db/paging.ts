// Searches, sorts and pages a query that selects raw columns.

import type { Page, PageQuery } from '@shiftline/shared/contracts/paging';
import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';

interface Columns<Sort extends string> {
  /** Each typed word has to occur in one of these. */
  search: string[];
  sort: Record<Sort, string>;
}

const containing = (word: string) => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

export async function readPage<Row, Sort extends string>(
  builder: SelectQueryBuilder<ObjectLiteral>,
  { search = '', sort, order, page, pageSize }: PageQuery<Sort>,
  columns: Columns<Sort>
): Promise<Page<Row>> {
  search
    .split(/\s+/)
    .filter(Boolean)
    .forEach((word, index) => {
      const matches = columns.search.map(
        column => `${column} ILIKE :word${index}`
      );
      builder.andWhere(`(${matches.join(' OR ')})`, {
        [`word${index}`]: containing(word),
      });
    });
  const direction = order === 'asc' ? 'ASC' : 'DESC';
  const [counted, items] = await Promise.all([
    builder.clone().select('count(*)', 'total').getRawOne<{ total: number }>(),
    builder
      .orderBy(columns.sort[sort], direction)
      .addOrderBy(`${builder.alias}.id`, direction)
      .offset((page - 1) * pageSize)
      .limit(pageSize)
      .getRawMany<Row>(),
  ]);
  return { items, total: counted?.total ?? 0 };
}
