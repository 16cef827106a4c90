// How every admin list is searched, sorted and paged.

import { z } from 'zod';
import { listOf, optionalText } from './fields';

export const MAX_PAGE_SIZE = 500;

export const pageQuery = <const Sort extends readonly [string, ...string[]]>(
  sortKeys: Sort,
  order: 'asc' | 'desc' = 'asc'
) =>
  z.object({
    search: optionalText(100).optional(),
    sort: z.enum(sortKeys).default(sortKeys[0] as never),
    order: z.enum(['asc', 'desc']).default(order),
    page: z.coerce.number<number>().int().min(1).max(1_000_000).default(1),
    pageSize: z.coerce
      .number<number>()
      .int()
      .min(1)
      .max(MAX_PAGE_SIZE)
      .default(100),
  });

export interface PageQuery<Sort extends string = string> {
  search?: string;
  sort: Sort;
  order: 'asc' | 'desc';
  page: number;
  pageSize: number;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  listOf(item).extend({ total: z.number().int() });

export interface Page<Item> {
  items: Item[];
  total: number;
}
