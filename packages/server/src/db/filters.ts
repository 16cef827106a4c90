// Narrows a list by whichever of its optional filters were given.

import { spanOfDates } from '@shiftline/shared/rules/time';
import {
  IsNull,
  Not,
  type ObjectLiteral,
  type SelectQueryBuilder,
} from 'typeorm';

type Builder = SelectQueryBuilder<ObjectLiteral>;

/** Routes, stops and vehicles that aren't archived. */
export const IN_USE = { archivedAt: IsNull() };

export const whereArchived = (status: 'active' | 'archived') =>
  status === 'active' ? IN_USE : { archivedAt: Not(IsNull()) };

/** Each key names a column of the builder's own table. */
export function whereGiven(
  builder: Builder,
  filters: Record<string, string | undefined>
): void {
  for (const [column, value] of Object.entries(filters))
    if (value !== undefined) builder.andWhere({ [column]: value });
}

/** Local dates, both included. Either may be left open. */
export function whereDatesAre(
  builder: Builder,
  instantColumn: string,
  { from, to }: { from?: string; to?: string },
  timezone: string
): void {
  if (from)
    builder.andWhere(`${instantColumn} >= :spanStart`, {
      spanStart: spanOfDates(from, from, timezone).start,
    });
  if (to)
    builder.andWhere(`${instantColumn} < :spanEnd`, {
      spanEnd: spanOfDates(to, to, timezone).end,
    });
}
