// Hand-written SQL with named parameters, for `*.sql.ts` files. It runs on
// TypeORM's connection or open transaction.

import { channel } from 'node:diagnostics_channel';
import type { PoolClient } from 'pg';
import type { EntityManager } from 'typeorm';
import type { z } from 'zod';

interface Definition<Param, Row> {
  /** With a name, each connection plans it once. For the busiest calls. */
  name?: string;
  /** The text refers to each as `$name`. */
  params: readonly Param[];
  /** Left out when it returns no columns. */
  row?: z.ZodType<Row>;
  text: string;
}

/** Carries each result with its schema. Parsing here would slow hot paths. */
export const statementResults = channel('shiftline:statement');

export function statement<const Param extends string, Row = unknown>({
  name,
  params,
  row,
  text: namedText,
}: Definition<Param, Row>) {
  const text = namedText.replace(/\$([a-z]\w*)/gi, (_, param: Param) => {
    if (!params.includes(param)) throw new Error(`Unknown parameter ${param}`);
    return `$${params.indexOf(param) + 1}`;
  });

  return async (
    db: EntityManager,
    given: Record<Param, unknown>
  ): Promise<Row[]> => {
    const runner = db.queryRunner ?? db.dataSource.createQueryRunner();
    try {
      const connection: PoolClient = await runner.connect();
      const values = params.map(param => given[param]);
      const { rows } = await connection.query({ name, text, values });
      statementResults.publish({ text, row, rows });
      return rows as Row[];
    } finally {
      if (!db.queryRunner) await runner.release();
    }
  };
}

/**
 * Selects instants as the text that JSON would give them. In a long list,
 * making Dates only to print them again costs more than the query.
 */
export const isoText = (table: string, ...columns: string[]): string =>
  columns
    .map(
      column =>
        `to_char(${table}."${column}" AT TIME ZONE interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "${column}"`
    )
    .join(', ');
